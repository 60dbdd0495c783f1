import { RUNNING_STATUSES } from '@freight/domain/vocabulary';
import { and, eq, isNotNull } from 'drizzle-orm';
import { isOneOf } from '../../db/schema/columns.js';
import { positions } from '../../db/schema/pings.js';
import { trips } from '../../db/schema/trips.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { presentArrival } from './present.js';

/** A page of Sightings: where each of an owner's running trips was last seen. */
export async function listSightings({ db, now }, ownerId, { limit, cursor }) {
  const { id, acceptedAt, status, statusChangedAt, terms, vehicle } = trips;
  const { lat, lng, seenAt, stoppedSince } = positions;
  const { where, orderBy } = keyset(acceptedAt, id, readCursor(cursor));
  const isLocated = and(isOneOf(status, RUNNING_STATUSES), isNotNull(seenAt));
  const rows = await db
    .select({
      ...{ id, acceptedAt, status, statusChangedAt, terms, vehicle },
      marker: { lat, lng, seenAt, stoppedSince },
    })
    .from(trips)
    .innerJoin(positions, eq(positions.serviceId, id))
    .where(and(eq(trips.ownerId, ownerId), isLocated, where))
    .orderBy(...orderBy)
    .limit(limit + 1);

  const present = ({ marker, ...trip }) => ({
    id: trip.id,
    ...marker,
    line: presentArrival(trip, marker, now()).line,
  });
  return toPage(rows, { limit, sortedBy: 'acceptedAt', present });
}
