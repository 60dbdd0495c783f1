import { declaredIn } from '@freight/domain/contract/trim';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { holdsPlate } from '../db/schema/fleet.js';
import { users } from '../db/schema/users.js';
import { chosenDriverOf } from '../subjects/fleet/drivers.js';
import { TRAILERS, VEHICLES } from '../subjects/fleet/kinds.js';
import { PERSON_COLUMNS } from './people.js';

export const REVIEWED_KINDS = [VEHICLES, TRAILERS];

export const isWaiting = (table) =>
  and(sql`${table.status} = 'pending_review'`, isNull(table.deletedAt));

async function oldestWaiting(db, { name, shape, table }, { limit, after }) {
  const { where, orderBy } = keyset(table.updatedAt, table.id, after);
  const rows = await db
    .select()
    .from(table)
    .where(and(isWaiting(table), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  // Approval would be refused while another record holds the plate, so the agent is told whose.
  const holders = await db
    .select({ id: table.id, plate: table.plate, userId: users.id, name: users.fullName })
    .from(table)
    .innerJoin(users, eq(users.id, table.ownerId))
    .where(
      and(
        inArray(
          table.plate,
          rows.map(({ plate }) => plate),
        ),
        holdsPlate(table),
      ),
    );
  return rows.map((row) => {
    const holder = holders.find(({ id, plate }) => plate === row.plate && id !== row.id);
    return {
      ...declaredIn(shape, row),
      kind: name,
      chosenId: chosenDriverOf(row),
      isDriverInvited: Boolean(row.invitedId),
      plateHolder: holder?.name ?? null,
      plateHolderId: holder?.userId ?? null,
    };
  });
}

/** Vehicles and trailers in one queue, oldest first, each with its owner and driver. */
export async function listReviews({ db }, { limit, cursor }) {
  const page = { limit, after: readCursor(cursor) };
  const waiting = await Promise.all(REVIEWED_KINDS.map((kind) => oldestWaiting(db, kind, page)));
  const rows = waiting.flat().sort((a, b) => a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1));

  const userIds = rows.flatMap(({ ownerId, chosenId }) => [ownerId, chosenId ?? ownerId]);
  const people = await db.select(PERSON_COLUMNS).from(users).where(inArray(users.id, userIds));
  const personOf = new Map(people.map((person) => [person.id, person]));

  return toPage(rows, {
    limit,
    sortedBy: 'updatedAt',
    present: ({ chosenId, ...row }) => ({
      ...row,
      owner: personOf.get(row.ownerId),
      driver: personOf.get(chosenId) ?? null,
    }),
  });
}
