import { isDeepStrictEqual } from 'node:util';
import {
  selectTrailers,
  selectVehicles,
} from '../../../../mobile/app/services/features/accounts/selectors.js';
import { selectMessages } from '../../../../mobile/app/services/features/chat/selectors.js';
import { LEDGER } from '../../../../mobile/app/services/features/money/selectors.js';
import {
  selectAcceptOutcomes,
  selectTripsById,
} from '../../../../mobile/app/services/features/trips/selectors.js';
import { selectRecords } from '../../../../mobile/app/services/kernel/records/slice.js';

/** Every queue is empty, in the store and on disk. */
export function* queuesEmpty({ state, hardware }) {
  for (const { type, refusal } of state.outbox) {
    yield `stuck: a ${type} is still ${refusal ? `refused (${refusal.code})` : 'queued'}`;
  }
  for (const table of ['outbox', 'pings']) {
    const { count } = hardware.database.get(`SELECT count(*) AS count FROM ${table}`);
    if (count > 0) yield `stuck: ${count} rows in ${table}`;
  }
  if (selectAcceptOutcomes(state).some(({ outcome }) => outcome === 'unknown')) {
    yield 'stuck: the outcome of an accept is unknown';
  }
}

// Pings move this without a new version of the trip, and it is read with the track.
const UNVERSIONED = ['driverLastHeardAt'];

function* compare(kind, shown, stored) {
  for (const id of new Set([...shown, ...stored].map((row) => row.id))) {
    const [ours, theirs] = [shown, stored].map((rows) => rows.find((row) => row.id === id));
    if (!ours || !theirs) {
      yield `out of step: a ${kind} is only on the ${ours ? 'phone' : 'server'}`;
      continue;
    }
    const fields = Object.keys(theirs).filter(
      (field) => !UNVERSIONED.includes(field) && !isDeepStrictEqual(ours[field], theirs[field]),
    );
    if (fields.length > 0) yield `out of step: a ${kind} differs in ${fields.join(', ')}`;
  }
}

/** The phone shows what the server holds. */
export function* agrees({ state }, held) {
  yield* compare('trip', Object.values(selectTripsById(state)), held.trips);
  yield* compare('ledger', Object.values(selectRecords(state, LEDGER)), held.accounts);
  yield* compare('message', selectMessages(state), held.messages);
  yield* compare('vehicle', selectVehicles(state), held.vehicles);
  yield* compare('trailer', selectTrailers(state), held.trailers);
}
