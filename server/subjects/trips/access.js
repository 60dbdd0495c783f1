import { and, eq } from 'drizzle-orm';
import { trips } from '../../db/schema/trips.js';
import { lockRows } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { involves } from '../../db/conditions.js';

/** A condition on `trips`: this trip, if the viewer is its driver, its owner or an agent. */
export const isTripOf = (viewer, id) =>
  and(eq(trips.id, id), viewer.isAgent ? undefined : involves(viewer.id));

/** Someone else's trip is answered like one that does not exist. */
export function onlyTrip([trip]) {
  if (!trip) throw new Refusal(404, 'not_found');
  return trip;
}

/** The row of a trip that the viewer (`request.user`) may see; a 404 for anyone else. */
export const loadTrip = async (db, viewer, id) =>
  onlyTrip(await db.select().from(trips).where(isTripOf(viewer, id)));

export const lockTrip = async (tx, viewer, id) =>
  onlyTrip(await lockRows(tx, trips, isTripOf(viewer, id)));

export function requireDriver(user, trip) {
  if (trip.driverId !== user.id) throw new Refusal(403, 'driver_only');
  return trip;
}

export const lockTripAsDriver = async (tx, user, id) =>
  requireDriver(user, await lockTrip(tx, user, id));

/** Refuses a decision that names a version other than the trip's. */
export const requireSeen = (trip, version = trip.version) =>
  refuseIf(version !== trip.version && 'service_moved_on');

/** Throws the 409 for a rule's verdict, if it has one. */
export function refuseIf(code) {
  if (code) throw new Refusal(409, code);
}
