import { isActive, isStepTaken, stepRefusal } from '@freight/domain/tripFlow';
import { tripEvents, trips } from '../../db/schema/trips.js';
import { revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { lockTripAsDriver, refuseIf } from './access.js';
import { announceService, loadService } from './read.js';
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

/** Stores a tap on a locked trip with its phone's time, its arrival and its true time. */
export async function recordEvent(tx, context, user, service, { id, status, ...tap }) {
  const arriving = { id, serviceId: service.id, status, ...arrivingTap(context, user, tap) };
  const event = await timeEvent(tx, service, arriving);
  await tx.insert(tripEvents).values(event);
  return event;
}

/** Moves a locked trip into a recorded event's state. */
export const enterStatus = (tx, user, trip, { status, at, receivedAt }, values) =>
  revise(tx, trips, trip, {
    ...values,
    status,
    statusChangedAt: at,
    endedAt: isActive(status) ? null : receivedAt,
    ...(user.id === trip.driverId && { driverLastHeardAt: receivedAt }),
  });

export function advanceTrip(context, user, serviceId, step) {
  async function advance(tx, afterCommit) {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    const service = await loadService(tx, user, serviceId);
    if (hasEvent(service, step) || isStepTaken(service, step.status)) return service;
    refuseIf(stepRefusal(service, step.status));
    const event = await recordEvent(tx, context, user, service, step);
    await enterStatus(tx, user, trip, event, turnOfStep(trip, user, { ...step, ...event }));
    return announceService(tx, context, afterCommit, serviceId);
  }
  return transact(context, advance, CONFLICTS);
}
