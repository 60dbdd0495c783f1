import { LIMITS } from '@freight/domain/limits';
import { RUNNING_STATUSES } from '@freight/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { isOneOf } from '../db/schema/columns.js';
import { positions } from '../db/schema/pings.js';
import { tripEvents, trips } from '../db/schema/trips.js';

// Conditions on `trips` left-joined to `positions`.

export const isRunningTrip = isOneOf(trips.status, RUNNING_STATUSES);

/** When the truck last had a fix, however poor, or else when the server learnt that it set off. */
export const lastSignAt = sql`coalesce(${positions.lastFixAt}, (
  select ${tripEvents.receivedAt} from ${tripEvents}
  where ${tripEvents.serviceId} = ${trips.id} and ${tripEvents.status} = 'en_route_pickup'))`;

export function isSilentAt(now) {
  const threshold = new Date(now - LIMITS.silentMinutes * 60_000).toISOString();
  return sql`(${isRunningTrip} and ${lastSignAt} <= ${threshold}::timestamptz)`;
}
