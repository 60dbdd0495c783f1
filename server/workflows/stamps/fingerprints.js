import { TOPICS } from '@freight/domain/contract/names/topics';
import { sql } from 'drizzle-orm';
import { isActiveTrip } from '../../db/conditions.js';
import { driverLastHeardAt } from '../../subjects/trips/lastHeard.js';

// More than one, since a row that was written earlier may be committed later.
const LATEST = sql.raw('10');
// The page of History that a phone keeps fresh.
const LATEST_TRIPS = sql.raw('30');

const me = sql`${sql.placeholder('userId')}::uuid`;
const today = sql`${sql.placeholder('today')}::date`;

// PostgreSQL gives a row a new `xmin` at every write, so no writer has to know about stamps.
const fingerprint = (...selections) => sql`(
  select sum(hashtext(found::text)) from (${sql.join(
    selections.map((selection) => sql`(${selection})`),
    sql` union all `,
  )}) found)`;

const written = (rows) => sql`select id, xmin::text from ${rows}`;

const myVehicles = sql`vehicles where owner_id = ${me} or driver_id = ${me} or invited_id = ${me}`;

// A hired driver is shown the owner's trailers, and which of them are busy.
const myOwners = sql`array(select owner_id from vehicles where driver_id = ${me}) || ${me}`;

const tripsAs = (role) => [
  written(sql`trips where ${role} = ${me} and ${isActiveTrip}`),
  written(sql`trips where ${role} = ${me} order by status_changed_at desc limit ${LATEST_TRIPS}`),
];

/** For each topic, SQL that sums up the rows behind it, for a `userId` and the region's `today`. */
export const FINGERPRINTS = {
  [TOPICS.benefits]: fingerprint(written(sql`benefits where valid_until >= ${today}`)),
  [TOPICS.chat]: fingerprint(written(sql`chat_threads where id = ${me}`)),
  [TOPICS.fleet]: fingerprint(
    written(myVehicles),
    written(sql`trailers where owner_id = any(${myOwners})`),
    sql`select trailer_id, null from trips
      where owner_id = any(${myOwners}) and trailer_id is not null and ${isActiveTrip}`,
    written(sql`users where id = any(array(
      select unnest(array[owner_id, driver_id, invited_id]) from ${myVehicles}))`),
  ),
  [TOPICS.market]: fingerprint(written(sql`offers order by written_at desc limit ${LATEST}`)),
  [TOPICS.news]: fingerprint(
    written(sql`notifications where user_id = ${me} order by inserted_in desc limit ${LATEST}`),
  ),
  [TOPICS.profile]: fingerprint(written(sql`users where id = ${me}`)),
  [TOPICS.trips]: fingerprint(
    ...tripsAs(sql`driver_id`),
    ...tripsAs(sql`owner_id`),
    sql`select id, ${driverLastHeardAt}::text from trips
      where owner_id = ${me} and driver_id <> ${me} and ${isActiveTrip}`,
    // A trip loses its tracking phone when that phone's sign-in ends.
    sql`select id, null from sessions where user_id = ${me} and revoked_at is not null`,
  ),
};
