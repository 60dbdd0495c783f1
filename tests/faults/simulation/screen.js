import { ENTRIES } from '@freight/domain/contract/names/entries';
import { selectVehicles } from '../../../mobile/app/services/features/accounts/selectors.js';
import { selectMessages } from '../../../mobile/app/services/features/chat/selectors.js';
import { selectOwnTracking } from '../../../mobile/app/services/features/tracking/selectors.js';
import {
  selectTripRefusals,
  selectTripsById,
} from '../../../mobile/app/services/features/trips/selectors.js';

const flag = (deed, name) => deed && (deed[name] = true);

function readTrips(state, ledger, signIn, { restored }) {
  for (const { id: serviceId, events, marks, photos, offer: terms } of Object.values(
    selectTripsById(state),
  )) {
    ledger.note('trip', serviceId, { isShown: true });
    for (const { id, status, occurredAt } of events.filter((event) => event.pending)) {
      ledger.note('step', id, { serviceId, status, occurredAt, signIn, terms, isShown: true });
    }
    for (const { id, kind: status, occurredAt } of marks.filter((mark) => mark.pending)) {
      ledger.note('mark', id, { serviceId, status, occurredAt, signIn, isShown: true });
    }
    for (const { lat } of photos) flag(ledger.find('photo', lat), 'isShown');
  }
  for (const { id, payload } of state.outbox.filter(({ type }) => type === ENTRIES.takeOver)) {
    ledger.note('takeOver', id, { occurredAt: payload.occurredAt, signIn, isShown: true });
  }
  const refused = selectTripRefusals(state).flatMap((entry) => [entry, ...entry.setAside]);
  for (const { id, type, payload, refusal } of refused) {
    // After a restore, the other phone may have yet to give back the step before.
    if (refusal.code === 'step_out_of_order' && !restored)
      flag(ledger.find('step', id), 'isOutOfOrder');
    if (refusal.code === 'service_cancelled' && type === ENTRIES.step)
      flag(ledger.find('step', id), 'isDropped');
    if (type === ENTRIES.addPhoto) flag(ledger.find('photo', payload.lat), 'isRefused');
    else if (type === ENTRIES.mark) {
      flag(
        ledger.find('mark', id),
        refusal.code === 'mark_too_early' && !restored ? 'isEarly' : 'isRefused',
      );
    } else if (type !== ENTRIES.removePhoto) flag(ledger.find('step', id), 'isRefused');
    else {
      const removals = ledger.all('removal').filter(({ photoId }) => photoId === payload.photoId);
      for (const removal of removals) flag(removal, 'isRefused');
    }
  }
}

function readChat(state, ledger) {
  for (const { text, refusal } of selectMessages(state)) {
    flag(ledger.find('message', text), refusal ? 'isRefused' : 'isShown');
  }
}

function readVehicles(state, ledger) {
  for (const { id, brand, capacityKg, refusal } of selectVehicles(state)) {
    flag(ledger.find('vehicle', brand), 'isShown');
    flag(ledger.find('capacity', capacityKg), 'isShown');
    if (!refusal) continue;
    flag(ledger.find('capacity', refusal.values?.capacityKg), 'isRefused');
    const removal = ledger.all('vehicle').findLast((deed) => deed.id === id && deed.isRemoval);
    flag(refusal.values ? ledger.find('vehicle', refusal.values.brand) : removal, 'isRefused');
  }
}

function readTracking(state, ledger) {
  const serviceId = selectOwnTracking(state)?.serviceId;
  const deed = ledger.find('ping', state.tracking.logs[serviceId]?.lastPing?.lat);
  if (deed) Object.assign(deed, { serviceId, isShown: true });
}

/** Reads every state that this run of the app shows, through the screens' selectors, into the model. */
export function watchScreen(world, seat) {
  const { store } = seat.phone.core;
  store.subscribe(() => {
    if (store !== seat.phone.core.store || !seat.isSignedIn()) return;
    const state = store.getState();
    const { ledger } = world.people.find(({ id }) => id === state.session.userId);
    for (const read of [readTrips, readChat, readVehicles, readTracking])
      read(state, ledger, seat.signIn, world);
  });
}
