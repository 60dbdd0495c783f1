import { Trailer, Vehicle } from '@freight/domain/contract/fleet';
import { NEWS } from '@freight/domain/contract/names/news';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { trailers, vehicles } from '../../db/schema/fleet.js';
import { trips } from '../../db/schema/trips.js';
import { isActiveTrip } from '../../db/conditions.js';
import { lockRows } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';

// Vehicles and trailers are saved, reviewed and deleted by the same rules. A kind holds what differs.

export const VEHICLES = {
  name: 'vehicle',
  reviewNews: NEWS.vehicleReviewed,
  shape: Vehicle,
  table: vehicles,
  tripColumn: trips.vehicleId,
  documents: ['registrationPhotoId', 'insurancePhotoId'],
  usableBy: (userId) =>
    and(
      isNull(vehicles.deletedAt),
      or(eq(vehicles.ownerId, userId), eq(vehicles.driverId, userId)),
    ),
};

/** A condition on `vehicles`: the user drives it, or is invited to. */
export const isOfferedTo = (userId) =>
  and(
    isNull(vehicles.deletedAt),
    or(eq(vehicles.driverId, userId), eq(vehicles.invitedId, userId)),
  );

export const concernsUser = (userId) => or(VEHICLES.usableBy(userId), isOfferedTo(userId));

/** Accepting locks the vehicle, so while these are held the user can begin no service. */
export const lockVehiclesOf = (tx, userId) => lockRows(tx, vehicles, concernsUser(userId));

// An array, not a join, so that the search starts from the few owners that the user drives for.
const employersOf = (userId) =>
  sql`array(select ${vehicles.ownerId} from ${vehicles}
    where ${vehicles.driverId} = ${userId} and ${vehicles.deletedAt} is null)`;

export const TRAILERS = {
  name: 'trailer',
  reviewNews: NEWS.trailerReviewed,
  shape: Trailer,
  table: trailers,
  tripColumn: trips.trailerId,
  documents: ['registrationPhotoId'],
  usableBy: (userId) =>
    and(
      isNull(trailers.deletedAt),
      or(
        eq(trailers.ownerId, userId),
        and(
          eq(trailers.status, 'approved'),
          sql`${trailers.ownerId} = any(${employersOf(userId)})`,
        ),
      ),
    ),
};

// The conditions are nested, since Drizzle drops the table from a column that is selected directly.
export const isBusy = ({ table, tripColumn }) =>
  sql`exists (select from ${trips} where ${and(eq(tripColumn, table.id), isActiveTrip)})`;

export async function requireIdle(tx, kind, id, refusal = `${kind.name}_busy`) {
  if ((await tx.$count(kind.table, and(eq(kind.table.id, id), isBusy(kind)))) > 0) {
    throw new Refusal(409, refusal);
  }
}

export const withoutDocuments = (kind) =>
  Object.fromEntries(kind.documents.map((name) => [name, null]));
