import { RUNNING_STATUSES } from '@freight/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { isOneOf } from '../../db/schema/columns.js';
import { trips } from '../../db/schema/trips.js';

// A driver who has yet to start this trip may be heard from on another.
const pingedTrip = sql`case when ${trips.status} = 'assigned' then (
  select running.id from trips running
  where running.driver_id = ${trips.driverId} and ${isOneOf(sql`running.status`, RUNNING_STATUSES)}
) else ${trips.id} end`;

/** A column for queries on `trips`. Pings leave that table alone, so as not to wait on its locks. */
export const driverLastHeardAt = sql`greatest(${trips.driverLastHeardAt},
  (select heard.heard_at from positions heard where heard.service_id = ${pingedTrip}))`.mapWith(
  trips.driverLastHeardAt,
);
