import { ENTRIES } from '@freight/domain/contract/names/entries';
import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';
import { TOPICS } from '@freight/domain/contract/names/topics';
import { editableIn } from '@freight/domain/edits/editable';
import { seenBeneath } from '@freight/domain/edits/merge';
import { isActive } from '@freight/domain/tripFlow';

import { refuseWith } from '../../kernel/errors.js';
import { removeDraft } from '../../kernel/storage/drafts.js';
import { selectOnline } from '../../kernel/sync/slice.js';
import { waitAtMost } from '../../kernel/timing.js';
import { tripsFeature } from '../trips/feature.js';
import { startConsent } from './consent.js';
import { selectEditable } from './selectors.js';
import { accountsSlice, saveAwaited } from './slice.js';
import { defineAccountWrites } from './writes.js';

// Long enough for a good connection to put a refusal beside its field, too short to feel stuck.
const VERDICT_WAIT_MS = 3000;

const LIST_FILTERS = { vehicle: { withInvitations: true } };

const hasFailed = (entry) => entry.refusal || entry.stuck;

const photoIdsIn = (values) =>
  Object.entries(values)
    .filter(([field, value]) => field.endsWith('PhotoId') && value)
    .map(([, mediaId]) => mediaId);

function startFetching({ socket, records, refreshers }, refetch) {
  refreshers.define(
    'profile',
    () => refetch('profile'),
    () => [TOPICS.profile],
  );
  refreshers.define(
    'fleet',
    () => Promise.all([refetch('vehicle'), refetch('trailer')]),
    () => [TOPICS.fleet, TOPICS.trips, TOPICS.news],
  );
  refreshers.define(
    'benefits',
    () => refetch('benefit'),
    () => [TOPICS.benefits],
  );

  socket.on(EVENTS.notificationNew, ({ kind }) =>
    refreshers.request(kind === NEWS.suspensionChanged ? 'profile' : 'fleet'),
  );
  socket.on(EVENTS.serviceChanged, ({ vehicleId, status }) => {
    if (records.get('vehicle', vehicleId)?.busy !== isActive(status)) refreshers.request('fleet');
  });
}

function start(session) {
  const { device, db, store, api, outbox, records } = session;
  const awaitingVerdict = new Map();
  const refetch = (kind) =>
    kind === 'profile'
      ? records.refetch(kind, async () => [await api.get('/me')])
      : records.refetch(kind, () => api.getAll(`/${kind}s`, LIST_FILTERS[kind]), {
          isWholeList: true,
        });
  defineAccountWrites(session, { refetch, onVerdict: (id) => awaitingVerdict.get(id)?.() });
  startFetching(session, refetch);

  async function queue(tx, entry, isReplaced = hasFailed) {
    const replaced = outbox
      .entries()
      .filter((other) => other.subject === entry.subject && isReplaced(other));
    await outbox.add(tx, entry);
    for (const earlier of replaced) await outbox.remove(tx, earlier);
  }

  /** Gives the server a moment to answer an entry. Resolves to `{isWaiting, refusal}`. */
  async function outcomeOf(entryId) {
    const isWaiting = () => Boolean(outbox.find(entryId)) && !outbox.find(entryId).refusal;
    if (isWaiting() && selectOnline(store.getState())) {
      await waitAtMost(
        VERDICT_WAIT_MS,
        new Promise((resolve) => awaitingVerdict.set(entryId, resolve)),
      );
      awaitingVerdict.delete(entryId);
    }
    session.scope.assertOpen();
    return { isWaiting: isWaiting(), refusal: outbox.find(entryId)?.refusal ?? null };
  }

  // A stuck save shows as if it were on its way, and the one that replaces it must carry its changes.
  function seenOnServer(kind, id, seen) {
    const shown = selectEditable(store.getState(), kind, id);
    const fields = shown && (seen ?? editableIn(kind, shown));
    const stuck = outbox.entries().find((entry) => entry.subject === id && entry.stuck);
    return stuck ? seenBeneath(stuck.payload, fields) : fields;
  }

  /**
   * Queues a profile, vehicle or trailer, whose `values` have passed its schema, and drops its
   * draft. `seen` is its fields as the user saw them, by default as they show now.
   * Resolves to the record's `id`, and to the `refusal` if the server gave one at once.
   */
  async function save({ kind, id = device.uuid(), values, seen, draftKey }) {
    const entryId = device.uuid();
    store.dispatch(saveAwaited(entryId));
    try {
      await db.transaction(async (tx) => {
        const payload = { kind, values, seen: seenOnServer(kind, id, seen) };
        await queue(tx, {
          id: entryId,
          type: ENTRIES.save,
          subject: id,
          payload,
          mediaIds: photoIdsIn(values),
        });
        if (draftKey) await removeDraft(tx, draftKey);
      });
      return { id, refusal: (await outcomeOf(entryId)).refusal };
    } finally {
      store.dispatch(saveAwaited(null));
    }
  }

  /** Resolves to its entry's id, for `outcomeOf`. */
  async function drop(type, { kind, id, draftKey }) {
    const record = selectEditable(store.getState(), kind, id);
    refuseWith(record?.busy && `${kind}_busy`);
    // The saves of a record that the server has never confirmed need not be sent just to be undone.
    const isReplaced = (earlier) => hasFailed(earlier) || !records.get(kind, id);
    const entryId = device.uuid();
    await db.transaction(async (tx) => {
      await queue(tx, { id: entryId, type, subject: id, payload: { kind } }, isReplaced);
      if (draftKey) await removeDraft(tx, draftKey);
    });
    return entryId;
  }

  return {
    ...startConsent(session),
    save,
    outcomeOf,
    remove: (target) => drop(ENTRIES.delete, target),
    joinVehicle: (id) =>
      db.transaction((tx) =>
        queue(tx, { type: ENTRIES.join, subject: id, payload: { kind: 'vehicle' } }),
      ),
    /** Also declines an invitation. */
    leaveVehicle: (id) => drop(ENTRIES.leave, { kind: 'vehicle', id }),
    /** The shortened name of the driver who has that phone. Needs a connection. */
    lookUpDriver: async (phone) => (await api.get('/drivers/lookup', { phone })).name,
    /** Where a browser can download the user's data, for a few minutes. Needs a connection. */
    ownDataUrl: async () => session.config.apiUrl + (await api.post('/me/data')).url,
    async deleteAccount() {
      await api.delete('/me');
      await session.wipe();
    },
  };
}

export const accountsFeature = {
  name: 'accounts',
  needs: [tripsFeature],
  reducer: accountsSlice.reducer,
  start,
};
