import { sectionOf } from '@freight/domain/schemas/serviceFilters';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { positions } from '../db/schema/pings.js';
import { tripEvents, tripPhotos, trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { Refusal } from '../platform/errors.js';
import { isActiveTrip, isUnsettledTrip, unacknowledgedSince } from '../db/conditions.js';
import { presentArrival } from '../subjects/arrival/present.js';
import { marksOfTrip } from '../subjects/trips/present.js';
import { fitsFilters } from './serviceFilters.js';
import { isSilentAt, lastSignAt } from './silence.js';

const drivers = alias(users, 'drivers');
const owners = alias(users, 'owners');

const plate = sql`${trips.vehicle} ->> 'plate'`;
const epochMs = (time) => sql`(date_part('epoch', ${time}) * 1000)`;

const cameAfterEnd = (table) => sql`exists (
  select from ${table} where ${table.serviceId} = ${trips.id} and ${table.receivedAt} > ${trips.endedAt})`;

const hasLateProof = sql`(${trips.status} = 'cancelled' and (${positions.anyAfterCancellation} is true
  or ${cameAfterEnd(tripPhotos)} or ${cameAfterEnd(tripEvents)}))`;

// The live one first: it is what an agent must deal with before a delivery can be recorded.
const rival = sql`(
  select json_build_object('id', other.id, 'status', other.status, 'plate', other.vehicle ->> 'plate')
  from trips other
  where other.offer_id = ${trips.offerId} and other.id <> ${trips.id}
    and (other.status <> 'cancelled' or other.unsettled_since is not null)
  order by other.status = 'cancelled' limit 1)`;

// One descending number puts the silent trucks first, longest silent on top, and then the rest by
// their accept. Ordering those by position too would shuffle the table at every ping.
const ABOVE_ANY_TIME = sql.raw('1e14');
const urgency = (now) =>
  sql`round(case when ${isSilentAt(now)} then ${ABOVE_ANY_TIME} - ${epochMs(lastSignAt)}
    else ${epochMs(trips.acceptedAt)} end)`.mapWith(Number);

const SECTIONS = {
  active: (now) => ({ where: isActiveTrip, key: urgency(now), cursorValue: z.int() }),
  unsettled: () => ({ where: isUnsettledTrip, key: trips.unsettledSince }),
  flagged: () => ({ where: or(positions.anyMocked, hasLateProof), key: trips.acceptedAt }),
  history: () => ({ where: isNotNull(trips.endedAt), key: trips.endedAt }),
  cancelled: () => ({
    where: and(isNotNull(trips.endedAt), eq(trips.status, 'cancelled')),
    key: trips.endedAt,
  }),
  all: () => ({ key: trips.acceptedAt }),
};

const person = ({ id, fullName, phone }) => ({ id, fullName, phone });

function selectRows(db, now) {
  const { lat, lng, seenAt, stoppedSince } = positions;
  return db
    .select({
      id: trips.id,
      status: trips.status,
      acceptedAt: trips.acceptedAt,
      endedAt: trips.endedAt,
      terms: trips.terms,
      plate,
      driver: person(drivers),
      driverName: trips.driverName,
      owner: person(owners),
      statusChangedAt: trips.statusChangedAt,
      vehicle: trips.vehicle,
      marks: marksOfTrip,
      marker: { lat, lng, seenAt, stoppedSince },
      isSilent: isSilentAt(now),
      hasMockedPositions: sql`${positions.anyMocked} is true`,
      hasLateProof,
      cancelledBy: trips.cancelledBy,
      cancelReason: trips.cancelReason,
      cancelNote: trips.cancelNote,
      deliveredBy: trips.deliveredBy,
      unsettledSince: trips.unsettledSince,
      unacknowledgedSince,
      rival,
    })
    .from(trips)
    .leftJoin(positions, eq(positions.serviceId, trips.id))
    .innerJoin(drivers, eq(drivers.id, trips.driverId))
    .innerJoin(owners, eq(owners.id, trips.ownerId));
}

function present({ terms, statusChangedAt, vehicle, marks, marker, driverName, ...row }, now) {
  const trip = { status: row.status, statusChangedAt, terms, vehicle, marks };
  const seenAt = marker?.seenAt ?? null;
  const { number, originCity, originDepartment, destCity, destDepartment, deliveryBy } = terms;
  return {
    ...row,
    driver: { ...row.driver, fullName: driverName },
    arrival: presentArrival(trip, marker, now).estimate,
    offer: { number, originCity, originDepartment, destCity, destDepartment, deliveryBy },
    // By the server's clock, since the agent's may be off.
    positionAgeSeconds: seenAt && Math.max(0, Math.round((now - seenAt) / 1000)),
  };
}

/** The condition, on `trips` left-joined to `positions`, for being in a filtered list. */
export const isListed = async (context, filters, now) =>
  and(SECTIONS[sectionOf(filters)](now).where, await fitsFilters(context, filters));

export async function listServiceRows(context, { limit, cursor, ...filters }) {
  const { db, now } = context;
  const at = now();
  const { key, cursorValue } = SECTIONS[sectionOf(filters)](at);
  const { where, orderBy } = keyset(key, trips.id, readCursor(cursor, cursorValue), {
    descending: true,
  });
  // The page is chosen on narrow rows, and only its own trips are then read in full.
  const chosen = await db
    .select({ id: trips.id, key })
    .from(trips)
    .leftJoin(positions, eq(positions.serviceId, trips.id))
    .where(and(await isListed(context, filters, at), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  const rows = await selectRows(db, at).where(
    inArray(
      trips.id,
      chosen.map(({ id }) => id),
    ),
  );
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return toPage(chosen, {
    limit,
    sortedBy: 'key',
    present: ({ id }) => present(rowOf.get(id), at),
  });
}

export async function readServiceRow({ db, now }, id) {
  const at = now();
  const [row] = await selectRows(db, at).where(eq(trips.id, id));
  if (!row) throw new Refusal(404, 'not_found');
  return present(row, at);
}
