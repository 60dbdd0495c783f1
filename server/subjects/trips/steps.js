import { departureEstimateOf } from '@freight/domain/arrival/outcome';
import { isActive, isStepTaken, lateStepRefusal, stepRefusal } from '@freight/domain/tripFlow';
import { tripEvents } from '../../db/schema/trips.js';
import { Refusal } from '../../platform/errors.js';
import { refuseIf, requireDriver } from './access.js';
import { restoreTermsAt, restoreTermsAtLateTap } from './changeTerms.js';
import { holdIfLoaded, wasEndedElsewhere } from './offerOfTrip.js';
import { onTrip } from './onTrip.js';
import { arrivingTap, timeEvent } from './times.js';
import { turnOfStep } from './tracker.js';

// The index, not a look-up, decides this, since two starts lock two different trips.
const CONFLICTS = { one_running_trip_per_driver: ['driver_busy'] };

/** Whether the Service already has this event. */
export function hasEvent(service, { id, status }) {
  const event = service.events.find((known) => known.id === id);
  if (event && event.status !== status) throw new Refusal(409, 'id_reused');
  return event !== undefined;
}

/** Stores a tap on a held trip with its author, its phone's time, its arrival and its true time. */
export async function recordEvent({ tx, context, user }, service, { id, status, ...tap }) {
  const arriving = { id, serviceId: service.id, status, ...arrivingTap(context, user, tap) };
  const event = await timeEvent(tx, service, arriving);
  await tx.insert(tripEvents).values({ ...event, authorId: user.id });
  return event;
}

/** Moves a held trip into a recorded event's state. */
export const enterStatus = ({ user, trip, reviseTrip }, { status, at, receivedAt }, values) =>
  reviseTrip({
    ...values,
    status,
    statusChangedAt: at,
    endedAt: isActive(status) ? null : receivedAt,
    ...(user.id === trip.driverId && { driverLastHeardAt: receivedAt }),
  });

const estimateKeptBy = ({ status, at }, service) =>
  status === 'in_transit' && { departureEstimate: departureEstimateOf(service, at) };

/**
 * A step that comes after the trip was ended elsewhere is kept, and changes no state. Refusing it
 * would have the phone set aside the steps behind it, and hide where the load is.
 */
export function advanceTrip(context, user, serviceId, step) {
  async function advance(held, service) {
    const { status, lastChangeId } = step;
    const trip = requireDriver(user, held.trip);
    if (hasEvent(service, step)) return;
    if (isStepTaken(service, status)) return restoreTermsAtLateTap(held, service, step);
    const isLate = wasEndedElsewhere(held);
    refuseIf(isLate ? lateStepRefusal(service, status) : stepRefusal(service, status));

    const event = await recordEvent(held, service, step);
    const turn = turnOfStep(trip, user, { ...step, ...event });
    const deliveredBy = status === 'delivered' ? 'driver' : null;
    if (isLate) await held.reviseTrip({ ...turn, driverLastHeardAt: event.receivedAt });
    else
      await enterStatus(held, event, { ...turn, ...estimateKeptBy(event, service), deliveredBy });
    await holdIfLoaded(held, event);
    if (deliveredBy) await restoreTermsAt(held, service, { ...event, lastChangeId });
  }
  return onTrip(context, user, serviceId, advance, CONFLICTS);
}
