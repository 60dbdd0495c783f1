import { eventOf } from '@freight/domain/tripFlow';
import { unacknowledgedChanges } from '../../../../mobile/app/services/features/trips/progress.js';
import { selectChangedTrips } from '../../../../mobile/app/services/features/trips/selectors.js';
import { differing } from './seenFirst.js';

function* checkListed({ edits }, trip) {
  for (const { current, saved } of edits.filter((edit) => edit.current.serviceId === trip.id)) {
    for (const name of differing(current, saved)) {
      const moved = { [name]: { from: current[name], to: saved[name] } };
      const isListed = trip.changes.some(
        ({ fields }) => differing(fields, moved, [name]).length === 0,
      );
      if (!isListed) yield `unshown: a change of ${name} is not on its service`;
    }
  }
}

// Another of the driver's phones may have shown later terms than the one that delivered.
function* checkDeliveredTerms(ledger, trip) {
  const tap = ledger.find('step', eventOf(trip, 'delivered')?.id);
  const isReadElsewhere = ({ id }) =>
    ledger.find('reading', id)?.signIns.some((one) => one !== tap.signIn);
  const isApplied = trip.settlements.some(({ outcome }) => outcome === 'terms_changed');
  if (!tap || isApplied || trip.changes.some(isReadElsewhere)) return;
  for (const name of differing(tap.terms, trip.offer))
    yield `unshown: delivered under another ${name}`;
}

/** Every change of a service is in front of its driver, or was when they acknowledged it. */
export function* changesShown(world, person, held) {
  const { ledger } = person;
  const inFrontOn = ({ phone }) => selectChangedTrips(phone.state).flatMap(unacknowledgedChanges);
  const screens = world.seats.filter((seat) => seat.person === person).map(inFrontOn);
  for (const trip of held.trips.filter(({ driverId }) => driverId === person.id)) {
    for (const { id, awaitsDriver } of trip.changes) {
      const isInFront = screens.every((changes) => changes.some((change) => change.id === id));
      if (!ledger.find('reading', id) && !(awaitsDriver && isInFront)) {
        yield 'unshown: a change went away that the driver never acknowledged';
      }
    }
  }
  for (const trip of held.wholeTrips) {
    yield* checkListed(world, trip);
    yield* checkDeliveredTerms(ledger, trip);
  }
}
