import { ACTIVE_STATUSES } from '@freight/domain/vocabulary';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { isOneOf } from './schema/columns.js';
import { tripChanges, trips } from './schema/trips.js';

export const isActiveTrip = isOneOf(trips.status, ACTIVE_STATUSES);

/** An offer has at most one such trip. */
export const isLiveTrip = sql`${trips.status} <> 'cancelled'`;

export const isUnsettledTrip = isNotNull(trips.unsettledSince);

export const involves = (userId) => or(eq(trips.driverId, userId), eq(trips.ownerId, userId));

export const wasCancelledBy = (userId) =>
  or(
    and(eq(trips.cancelledBy, 'driver'), eq(trips.driverId, userId)),
    and(eq(trips.cancelledBy, 'owner'), eq(trips.ownerId, userId)),
  );

/** A column for queries on `trips`: the oldest change that the driver of an active one has not seen. */
export const unacknowledgedSince = sql`(case when ${isActiveTrip} then (
  select min(${tripChanges.occurredAt}) from ${tripChanges}
  where ${tripChanges.serviceId} = ${trips.id} and ${tripChanges.awaitsDriver}) end)`.mapWith(
  tripChanges.occurredAt,
);

export const countWhere = (condition) => sql`count(*) filter (where ${condition})`.mapWith(Number);
