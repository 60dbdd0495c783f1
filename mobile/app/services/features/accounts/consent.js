import { ENTRIES } from '@freight/domain/contract/names/entries';

import { selectOutbox } from '../../kernel/outbox/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { selectDrivenTrip } from '../trips/selectors.js';
import { selectProfile } from './selectors.js';
import { LANE } from './writes.js';

const PUT_OFF = 'policyPutOff';

const selectPolicyVersion = (state) => state.session.config.policyVersion;

const selectHasConsented = (state) =>
  selectOutbox(state).some(({ type }) => type === ENTRIES.consent) ||
  selectProfile(state).consents?.some(
    (given) => given.policyVersion === selectPolicyVersion(state),
  );

/** Whether someone with a profile is known to have given no authorisation under today's policy. */
export function selectOwesConsent(state) {
  const { consents, isNew } = selectProfile(state) ?? {};
  return Boolean(consents && !isNew && selectPolicyVersion(state)) && !selectHasConsented(state);
}

/** They are asked until they first answer, and never while they drive. */
export const selectAsksConsent = (state) =>
  selectOwesConsent(state) &&
  !selectRecords(state, PUT_OFF)[selectPolicyVersion(state)] &&
  !selectDrivenTrip(state);

export function startConsent({ db, store, api, outbox, records }) {
  // In the profile's lane, so that it reaches the server before the data that it authorises.
  outbox.define(ENTRIES.consent, {
    lane: LANE,
    send: ({ payload }) => api.post('/me/consent', payload),
    confirm: (tx, user) => records.put(tx, 'profile', user),
    // The user is then asked again.
    onRefused: (tx, entry) => outbox.remove(tx, entry),
  });

  return {
    consent: () =>
      db.transaction(async (tx) => {
        if (selectHasConsented(store.getState())) return;
        const payload = { policyVersion: selectPolicyVersion(store.getState()) };
        await outbox.add(tx, { type: ENTRIES.consent, subject: 'consent', payload });
      }),
    putOffConsent: () => records.save(PUT_OFF, { id: selectPolicyVersion(store.getState()) }),
  };
}
