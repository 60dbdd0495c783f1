import { ENTRIES } from '@freight/domain/contract/names/entries';
import { EVENTS } from '@freight/domain/contract/names/events';
import { isActive } from '@freight/domain/tripFlow';

import { Refusal } from '../../kernel/errors.js';
import { LOST } from '../../kernel/restore/lost.js';
import { movesTrip } from './entryTypes.js';

// A truck and a driver are on one trip at a time, so trips go back in the order that they were made.
const inOrderDriven = (a, b) =>
  isActive(a.status) - isActive(b.status) ||
  Date.parse(a.statusChangedAt) - Date.parse(b.statusChangedAt);

const isProof = ({ type, mediaIds }) => type === ENTRIES.step || mediaIds.length > 0;

/** After a restore, shows the server each trip that it may lack. It puts it back, or asks an agent. */
export function startReturningTrips(session) {
  const { db, store, api, socket, records, outbox, lanes, refreshers, memory } = session;
  const givenUpListeners = [];
  const lostTrips = () => records.list('trip').filter(({ id }) => records.get(LOST, id));
  // Those that are with an agent are asked about again only when something may have changed.
  let asked = new Set(records.list(LOST).flatMap(({ id, isWithAgent }) => (isWithAgent ? id : [])));
  const closed = new Set();
  const entriesOf = (id) => outbox.entries().filter((entry) => entry.subject === id);
  const owesProof = (id) =>
    entriesOf(id).some((entry) => isProof(entry) && !entry.isHandedOver && !entry.refusal);
  const nextTrip = () =>
    lostTrips()
      .sort(inOrderDriven)
      .find(({ id }) => !asked.has(id) || (closed.has(id) && !owesProof(id)));

  const isReturningMoves = () =>
    outbox.entries().some((entry) => entry.isReturned && movesTrip(entry) && outbox.isDue(entry));

  async function giveUp(tx, id) {
    // No step or photo goes before an agent has it.
    if (owesProof(id)) {
      tx.afterCommit(() => closed.add(id));
      return records.put(tx, LOST, { id, isWithAgent: true });
    }
    for (const entry of entriesOf(id)) await outbox.remove(tx, entry);
    for (const listener of givenUpListeners) await listener(tx, id);
    await records.remove(tx, 'trip', id);
    return records.remove(tx, LOST, id);
  }

  async function show({ id, road, ...copy }) {
    const assertNoLoss = memory.watch();
    // News that overtakes the answer starts a new round, in which the trip is asked about again.
    const round = asked;
    // If even this is refused, each of the trip's entries gets a verdict of its own.
    const { outcome } = await api.post(`/services/${id}/copy`, copy).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      return {};
    });
    if (outcome === 'placed')
      await records.refetch('trip', async () => [await api.get(`/services/${id}`)]);
    await db.transaction(async (tx) => {
      assertNoLoss();
      tx.afterCommit(() => {
        round.add(id);
        closed.delete(id);
      });
      const hasEntries = entriesOf(id).length > 0;
      if (outcome === 'with_agent') await records.put(tx, LOST, { id, isWithAgent: true });
      else if (outcome === 'closed' || (!outcome && !hasEntries)) await giveUp(tx, id);
      else await records.remove(tx, LOST, id);
    });
  }

  const lane = lanes.open(
    'lostTrips',
    async () => {
      const trip = !isReturningMoves() && nextTrip();
      if (!trip) return false;
      await show(trip);
      lanes.hurry();
      return true;
    },
    { hasWork: () => records.list(LOST).length > 0 && Boolean(nextTrip()) },
  );

  function askAgain() {
    asked = new Set();
    lane.hurry();
  }

  async function markLost(tx, trips) {
    for (const { id } of trips) await records.put(tx, LOST, { id, isWithAgent: false });
    tx.afterCommit(askAgain);
  }

  memory.onLoss((tx, from) =>
    markLost(
      tx,
      records.list('trip').filter(({ endedAt }) => !endedAt || Date.parse(endedAt) >= from),
    ),
  );
  refreshers.define('lostTrips', askAgain);
  // A trip that ends frees its truck, and one that an agent has put back is announced.
  socket.on(
    EVENTS.serviceChanged,
    ({ id, status }) => (records.get(LOST, id) || !isActive(status)) && askAgain(),
  );
  socket.on(EVENTS.notificationNew, askAgain);
  store.subscribe(() => records.list(LOST).length > 0 && lane.wake());

  return {
    markLost,
    /** `listener(tx, serviceId)` joins the dropping of a trip that will not be put back. */
    onGivenUp: (listener) => void givenUpListeners.push(listener),
  };
}
