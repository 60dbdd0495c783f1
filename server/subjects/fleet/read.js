import { declaredIn } from '@freight/domain/contract/trim';
import { needsTrailer } from '@freight/domain/eligibility';
import { and, arrayContains, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { vehicles } from '../../db/schema/fleet.js';
import { users } from '../../db/schema/users.js';
import { isBusy, VEHICLES, withoutDocuments } from './kinds.js';

const owners = alias(users, 'owners');
const invited = alias(users, 'invited');

/** "Ana María Rojas Díaz" as "Ana M. R. D.": enough to confirm a person whom one already knows. */
export function shortName(fullName) {
  const [first, ...others] = fullName.split(' ');
  return [first, ...others.map(([initial]) => `${initial.toUpperCase()}.`)].join(' ');
}

/** A query for vehicles or trailers, with what `presentRecord` needs. Add the conditions to it. */
export function selectRecords(db, kind) {
  const columns = { ...getTableColumns(kind.table), busy: isBusy(kind).mapWith(Boolean) };
  if (kind !== VEHICLES) return db.select(columns).from(kind.table);

  const { id, fullName, phone, licenceExpiry, licenceCategory } = users;
  // Someone without the driver role, such as an owner who does not drive, is no driver.
  const drivesIt = and(eq(users.id, vehicles.driverId), arrayContains(users.roles, ['driver']));
  return db
    .select({
      ...columns,
      driver: { id, fullName, phone, licenceExpiry, licenceCategory },
      ownerName: owners.fullName,
      invitedName: invited.fullName,
    })
    .from(vehicles)
    .innerJoin(owners, eq(owners.id, vehicles.ownerId))
    .leftJoin(invited, eq(invited.id, vehicles.invitedId))
    .leftJoin(users, drivesIt);
}

function presentDriver({ driver, ownerId, invitedId, invitedName, invitedPhone }, viewer, seesAll) {
  const hiredPhone = driver && driver.id !== ownerId ? driver.phone : invitedPhone;
  // Anyone can invite any phone number, so that must reveal no more of a name than a look-up does.
  const showName = viewer.isAgent || viewer.id === (driver?.id ?? invitedId) ? String : shortName;
  return {
    driverId: driver?.id ?? null,
    driverName: driver && showName(driver.fullName),
    invitedName: invitedName && showName(invitedName),
    driverPhone: seesAll ? hiredPhone : null,
    driverLicenceExpiry: driver?.licenceExpiry ?? null,
    driverLicenceCategory: driver?.licenceCategory ?? null,
  };
}

/** A Vehicle or a Trailer. Its documents are for its owner and for agents. */
export function presentRecord(kind, row, viewer) {
  const seesAll = viewer.isAgent || viewer.id === row.ownerId;
  return {
    ...declaredIn(kind.shape, row),
    ...(!seesAll && withoutDocuments(kind)),
    ...(kind === VEHICLES && {
      needsTrailer: needsTrailer(row.bodyType),
      ...presentDriver(row, viewer, seesAll),
    }),
  };
}

export async function loadRecord(db, kind, id, viewer) {
  const [row] = await selectRecords(db, kind).where(eq(kind.table.id, id));
  return presentRecord(kind, row, viewer);
}

export async function listRecords(db, kind, condition, viewer, { limit, cursor }) {
  const { where, orderBy } = keyset(kind.table.createdAt, kind.table.id, readCursor(cursor));
  const rows = await selectRecords(db, kind)
    .where(and(condition, where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  const present = (row) => presentRecord(kind, row, viewer);
  return toPage(rows, { limit, sortedBy: 'createdAt', present });
}
