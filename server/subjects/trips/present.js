import { roadOfService } from '@freight/domain/arrival/onRoads';
import { declaredIn } from '@freight/domain/contract/trim';
import {
  Service,
  ServiceEvent,
  ServiceMark,
  ServicePhoto,
  Settlement,
  TermsChange,
} from '@freight/domain/contract/trips';
import { changesSeenWith, termsSeenWith } from '@freight/domain/terms/access';
import { isActive, mayHaveLoad } from '@freight/domain/tripFlow';
import { MARK_KINDS, TRIP_STATUSES } from '@freight/domain/vocabulary';
import { getTableColumns, sql } from 'drizzle-orm';
import { jsonObject } from '../../platform/database/json.js';
import { manifestPages } from '../../db/schema/manifests.js';
import { tripMarks } from '../../db/schema/marks.js';
import {
  tripChanges,
  tripEvents,
  tripPhotos,
  trips,
  tripSettlements,
} from '../../db/schema/trips.js';
import { sessions } from '../../db/schema/users.js';
import { driverLastHeardAt } from './lastHeard.js';

/** A trip's rows in another table, as a JSON array. */
function childRows(table, shape, order, isKept = sql`true`) {
  const row = jsonObject(declaredIn(shape, table));
  return sql`(
    select coalesce(json_agg(${row} order by ${order}), '[]')
    from ${table} where ${table.serviceId} = ${trips.id} and ${isKept})`;
}

const placeAmong = (values, column) =>
  sql`array_position(${sql.raw(`'{${values}}'`)}::text[], ${column})`;

/** A column for queries that join `trips` to another table. */
export const marksOfTrip = childRows(
  tripMarks,
  ServiceMark,
  placeAmong(MARK_KINDS, tripMarks.kind),
);

const lastTurn = sql`${trips.turns} -> -1`;

const tracker = sql`(
  select json_build_object('sessionId', ${sessions.id}, 'phoneModel', ${lastTurn} -> 'phoneModel')
  from ${sessions}
  where ${sessions.id} = (${lastTurn} ->> 'sessionId')::uuid and ${sessions.revokedAt} is null
    and ${trips.endedAt} is null)`;

const SERVICE_COLUMNS = {
  ...getTableColumns(trips),
  driverLastHeardAt,
  tracker,
  photos: childRows(tripPhotos, ServicePhoto, sql`${tripPhotos.at}, ${tripPhotos.id}`),
  // By state, since steps can share a time.
  events: childRows(
    tripEvents,
    ServiceEvent,
    sql`${tripEvents.status} = ${trips.status}, ${placeAmong(TRIP_STATUSES, tripEvents.status)}`,
  ),
  marks: marksOfTrip,
  changes: childRows(tripChanges, TermsChange, tripChanges.version),
  manifestPages: childRows(
    manifestPages,
    Service.shape.manifestPages.element,
    manifestPages.version,
    sql`${manifestPages.mediaId} is not null`,
  ),
  settlements: childRows(tripSettlements, Settlement, tripSettlements.version),
};

/**
 * A query for whole trips, for `presentService`. Add the conditions to it. It is one statement, so
 * a trip's version always matches its photos and events.
 */
export const selectServices = (db) =>
  // Without a join, Drizzle would drop the tables' names from the columns of the subqueries.
  db
    .select(SERVICE_COLUMNS)
    .from(trips)
    .crossJoin(sql`(select) nothing`);

/** A Service. Once it has ended, only agents still get its phones and its manifest. */
export function presentService(trip, { isAgent = false } = {}) {
  const ofItsPeople = isActive(trip.status) ? 'activeService' : 'service';
  const access = isAgent ? 'agent' : ofItsPeople;
  return {
    ...declaredIn(Service, trip),
    offer: { id: trip.offerId, ...termsSeenWith(access, trip.terms) },
    road: isActive(trip.status) ? roadOfService(trip.terms) : null,
    manifestPages: isAgent || mayHaveLoad(trip) ? trip.manifestPages : [],
    changes: changesSeenWith(access, trip.changes),
  };
}
