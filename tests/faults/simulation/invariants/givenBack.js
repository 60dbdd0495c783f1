import { ENTRIES } from '@freight/domain/contract/names/entries';
import { eventOf } from '@freight/domain/tripFlow';

const PLACEABLE = [ENTRIES.step, ENTRIES.addPhoto, ENTRIES.message, ENTRIES.reply];

const has = (rows, id) => rows.some((row) => row.id === id);
const cameToNothing = (trip) => trip.status === 'cancelled' && !eventOf(trip, 'en_route_pickup');

/** Whether the restore took this service off the server. */
export function wasLost({ restored }, id) {
  const isIn = (server) => [...server.values()].some(({ trips }) => has(trips, id));
  return Boolean(restored) && isIn(restored.before) && !isIn(restored.after);
}

function deedsOf(ledger, { id, caseId, type, payload }) {
  const removalsOf = (kind, test) => ledger.all(kind).filter(test);
  return {
    [ENTRIES.step]: [ledger.find('step', id)],
    [ENTRIES.cancel]: [ledger.find('step', id)],
    [ENTRIES.mark]: [ledger.find('mark', id)],
    [ENTRIES.takeOver]: [ledger.find('takeOver', id)],
    [ENTRIES.addPhoto]: [ledger.find('photo', payload.lat)],
    [ENTRIES.removePhoto]: removalsOf('removal', ({ photoId }) => photoId === payload.photoId),
    [ENTRIES.message]: [ledger.find('message', payload.text)],
    [ENTRIES.save]: [
      ledger.find('vehicle', payload.values?.brand),
      ledger.find('capacity', payload.values?.capacityKg),
    ],
    [ENTRIES.delete]: removalsOf('vehicle', (deed) => deed.isRemoval && deed.id === caseId),
  }[type];
}

/** Marks the deeds that an agent was given, and the services and pings that went with a closed case. */
export function noteHandedOver(world, { ledger }, held) {
  const isGone = (id) => wasLost(world, id) && !has(held.trips, id);
  const isUnstarted = (id) =>
    !ledger.all('step').some(({ serviceId, status }) => serviceId === id && status !== 'cancelled');
  const isGivenUp = (id) => isGone(id) && (has(held.unplaced, id) || isUnstarted(id));
  const deeds = [
    ...held.unplaced.flatMap((work) => deedsOf(ledger, work)),
    ...ledger.all('trip').filter(({ mark }) => isGivenUp(mark)),
    ...ledger.all('ping').filter(({ serviceId }) => isGivenUp(serviceId)),
  ];
  for (const deed of deeds.filter(Boolean)) deed.isWithAgent = true;
}

/** A service that a restore took is back or with an agent, and work that has a place needs no agent. */
export function* givenBack({ restored, seats }, person, held) {
  if (!restored) return;
  const before = restored.before.get(person);
  const driven = before.trips.filter(({ driverId }) => driverId === person.id);
  for (const trip of driven) {
    const isKnown = person.ledger.find('trip', trip.id) && !cameToNothing(trip);
    if (isKnown && !has(held.trips, trip.id) && !has(held.unplaced, trip.id)) {
      yield `not given back: a ${trip.status} service`;
    }
  }

  // A full phone gives up its spare pictures, and two phones' steps can return out of order.
  const phones = seats.filter((seat) => seat.person === person);
  if (phones.length > 1 || phones.some((seat) => seat.hasBeenFull)) return;
  for (const { type, reason, caseId } of held.unplaced) {
    if (PLACEABLE.includes(type) && !wasLost({ restored }, caseId)) {
      yield `not given back: a ${type} that had a place went to an agent (${reason})`;
    }
  }
}
