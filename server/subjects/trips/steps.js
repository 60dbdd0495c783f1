import { isActive, stepRefusal } from '@freight/domain/tripFlow';
import { tripEvents, trips } from '../../db/schema/trips.js';
import { revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { lockTripAsDriver, refuseIf } from './access.js';
import { announceService, loadService } from './read.js';

// The index, not a look-up, decides this, since two starts lock two different trips.
const CONFLICTS = { one_running_trip_per_driver: ['driver_busy'] };

/** Whether the Service already has this event. */
export function hasEvent(service, { id, status }) {
  const event = service.events.find((known) => known.id === id);
  if (event && event.status !== status) throw new Refusal(409, 'id_reused');
  return event !== undefined;
}

/** Moves a locked trip into a state, keeping both the time of the tap and the time it arrived. */
export async function enterStatus(tx, context, trip, { id, status, occurredAt, userId, values }) {
  const receivedAt = new Date(context.now());
  const tappedAt = occurredAt ? new Date(occurredAt) : receivedAt;
  await tx
    .insert(tripEvents)
    .values({ id, serviceId: trip.id, status, occurredAt: tappedAt, receivedAt });
  await revise(tx, trips, trip, {
    ...values,
    status,
    statusChangedAt: tappedAt,
    endedAt: isActive(status) ? null : receivedAt,
    ...(userId === trip.driverId && { driverLastHeardAt: receivedAt }),
  });
}

export function advanceTrip(context, user, serviceId, step) {
  async function advance(tx, afterCommit) {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    const service = await loadService(tx, user, serviceId);
    if (hasEvent(service, step)) return service;
    refuseIf(stepRefusal(service, step.status));
    await enterStatus(tx, context, trip, { ...step, userId: user.id });
    return announceService(tx, context, afterCommit, serviceId);
  }
  return transact(context, advance, CONFLICTS);
}
