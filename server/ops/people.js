import { declaredIn } from '@freight/domain/contract/trim';
import { Person, PersonRecord } from '@freight/domain/contract/users';
import { readPhone } from '@freight/domain/phone';
import { readNationalId } from '@freight/domain/typed';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { countWhere, involves, isActiveTrip, wasCancelledBy } from '../db/conditions.js';
import { trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { Refusal } from '../platform/errors.js';
import { mentions } from './mentions.js';

export const PERSON_COLUMNS = declaredIn(Person, users);

// Ten digits can be a phone or a national ID, so they are tried as both.
export function isPersonMeant(search, region) {
  const phone = readPhone(search, region);
  const nationalId = readNationalId(search);
  if (!phone && !nationalId) return mentions(search, users.fullName);
  return or(
    phone ? eq(users.phone, phone) : undefined,
    nationalId ? eq(users.nationalId, nationalId) : undefined,
  );
}

/** Users with a profile, by phone, national ID or part of the name. Newest first. */
export async function findPeople({ db, region }, { search, limit, cursor }) {
  const { where, orderBy } = keyset(users.createdAt, users.id, readCursor(cursor), {
    descending: true,
  });
  const rows = await db
    .select(PERSON_COLUMNS)
    .from(users)
    .where(and(isNotNull(users.fullName), isPersonMeant(search, region), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'createdAt', present: (row) => row });
}

export async function readPerson({ db }, id) {
  const [person] = await db
    .select(declaredIn(PersonRecord, users))
    .from(users)
    .where(eq(users.id, id));
  if (!person) throw new Refusal(404, 'not_found');
  const [services] = await db
    .select({
      active: countWhere(isActiveTrip),
      delivered: countWhere(eq(trips.status, 'delivered')),
      cancelled: countWhere(eq(trips.status, 'cancelled')),
      cancelledByThem: countWhere(and(eq(trips.status, 'cancelled'), wasCancelledBy(id))),
    })
    .from(trips)
    .where(involves(id));
  return { ...person, services };
}
