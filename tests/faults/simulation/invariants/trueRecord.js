import { metresBetween } from '@freight/domain/distance';

const MINUTE = 60_000;
const TOLERANCE_MS = 2 * MINUTE;
// Of two taps this close on different phones, either may count as the later.
const TIE_MS = 10_000;

const isCalledOff = (trip) => trip.status === 'cancelled' && trip.cancelledBy !== 'driver';
const minutes = (ms) => `${Math.round(ms / MINUTE)} min`;

function* checkTime(name, { at, isDoubtful }, trueTime) {
  const error = new Date(at) - trueTime;
  if (!isDoubtful && Math.abs(error) > TOLERANCE_MS)
    yield `untrue: ${name} is ${minutes(error)} off`;
}

function* checkTaps({ trueTimes }, trip) {
  const { events, marks, photos, statusChangedAt } = trip;
  const truthOf = (shown) => trueTimes.get(Date.parse(shown)) ?? Date.parse(shown);
  for (const event of events)
    yield* checkTime(`step ${event.status}`, event, truthOf(event.occurredAt));
  for (const mark of marks) yield* checkTime('a mark', mark, truthOf(mark.occurredAt));
  for (const photo of photos) yield* checkTime('a photo', photo, truthOf(photo.takenAt));
  // An offline driver goes on after a cancellation, or after an agent has recorded the delivery.
  const isDecision = ({ id, status }) =>
    status === 'cancelled' || trip.settlements.some((one) => one.id === id);
  const own = events.filter((event) => !isDecision(event));
  const isInOrder = own.every(({ at }, index) => index === 0 || at >= own[index - 1].at);
  if (!isInOrder || statusChangedAt !== events.at(-1).at) yield 'untrue: steps are out of order';
}

/** Which sign-in should track from when, or null if a sign-out or a doubtful time leaves that open. */
function turnsOf(world, ledger, trip, storedTurns) {
  const stepOf = ({ id }) => ledger.find('step', id);
  const steps = trip.events.filter((event) => event.status !== 'cancelled' && stepOf(event));
  const takeOvers = storedTurns.filter(({ id }) => id);
  const turns = [...steps.map(stepOf), ...takeOvers.map(({ id }) => ledger.find('takeOver', id))];
  const isOpen =
    steps.length === 0 ||
    steps.some((step) => step.isDoubtful) ||
    turns.some(({ signIn }) => signIn.hasEnded);
  if (isOpen) return null;
  const times = turns.map(({ status, occurredAt }) =>
    status === 'en_route_pickup' ? 0 : world.trueTimes.get(Date.parse(occurredAt)),
  );
  // One phone may depart before the other, unaware, taps an earlier step. The departure still wins.
  const startOf = (at) => (at < steps.length ? Math.max(...times.slice(0, at + 1)) : times[at]);
  return turns
    .map(({ signIn }, at) => ({ signIn, from: startOf(at) }))
    .sort((a, b) => a.from - b.from);
}

function* checkTracker(turns, pings) {
  for (const { counts, isDoubtful, deed } of pings) {
    if (isDoubtful || turns.some(({ from }) => Math.abs(from - deed.time) <= TOLERANCE_MS))
      continue;
    const turn = turns.findLast(({ from }) => from <= deed.time);
    const isTied = ({ signIn, from }) =>
      signIn !== turn.signIn && Math.abs(from - turn.from) < TIE_MS;
    if (turns.some(isTied)) continue;
    const isTrackers = turn.signIn === deed.signIn;
    if (counts && !isTrackers) yield "wrong phone: another phone's ping moved the truck";
    if (!counts && isTrackers) yield "wrong phone: the tracking phone's ping was left out";
  }
}

// Trucks only ever drive north, so a track's true length is the distance between its ends.
function* checkDistance({ distanceKm, isDoubtful }, pings) {
  const counted = pings.filter((ping) => ping.counts).sort((a, b) => a.lat - b.lat);
  if (isDoubtful || counted.length === 0) return;
  const trueKm = metresBetween(counted[0], counted.at(-1)) / 1000;
  if (Math.abs(distanceKm - trueKm) > 0.02 * trueKm + 0.2) {
    yield `untrue: ${distanceKm} km are shown for ${trueKm.toFixed(2)}`;
  }
}

/** Every time and distance shown is true or marked as doubtful, and comes from the tracking phone. */
export function* trueRecord(world, { id: personId, ledger }, held) {
  for (const trip of held.trips.filter(({ driverId }) => driverId === personId)) {
    const pings = held.pings
      .map((ping) => ({ ...ping, deed: ledger.find('ping', ping.lat) }))
      .filter(({ serviceId, deed }) => serviceId === trip.id && deed);
    const turns = turnsOf(world, ledger, trip, held.turns[trip.id]);
    const isTooLate = ({ deed }) => deed.time > Date.parse(trip.endedAt) + TOLERANCE_MS;

    yield* checkTaps(world, trip);
    for (const ping of pings) yield* checkTime('a ping', ping, ping.deed.time);
    if (turns) yield* checkTracker(turns, pings);
    yield* checkDistance(held.tracks[trip.id], pings);
    if (isCalledOff(trip) && pings.some((ping) => isTooLate(ping) && !ping.afterCancellation)) {
      yield 'leaked: a position from after the cancellation';
    }
  }
}
