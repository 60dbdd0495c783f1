import { date } from '@freight/domain/contract/shapes';
import { regionDate } from '@freight/domain/region';
import { and, count, eq, gt, or, sql } from 'drizzle-orm';
import { isActiveTrip, isUnsettledTrip } from '../db/conditions.js';
import { isOverpaid, isOwed, ledgers, owedSince } from '../db/schema/money.js';
import { trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { decimalOf } from '../subjects/ledger/amounts.js';
import {
  isOverdueOn,
  plate,
  presentBalance,
  selectBalances,
  sumWhere,
  unpaidAdvance,
} from '../subjects/money/read.js';
import { mentions } from './mentions.js';

const byDay = (day) => ({ order: day, key: sql`${day}::text`, cursorValue: date });

const SECTIONS = {
  due: { where: isOwed(ledgers), amount: ledgers.balance, ...byDay(owedSince(ledgers)) },
  overpaid: { where: isOverpaid(ledgers), amount: ledgers.balance, ...byDay(ledgers.endedOn) },
  advances: {
    where: and(isActiveTrip, gt(unpaidAdvance, 0)),
    amount: unpaidAdvance,
    order: trips.acceptedAt,
    key: trips.acceptedAt,
  },
};

const isOwner = eq(users.id, trips.ownerId);

const matches = (search) =>
  or(
    eq(sql`${trips.terms} ->> 'number'`, search.replace(/[#\s.,]/g, '')),
    mentions(search, plate),
    mentions(search, users.fullName),
  );

/** What the operator has to pay, oldest first, and what the whole list comes to in each currency. */
export async function listDues({ db, now, region }, { section, search, limit, cursor }) {
  const today = regionDate(now(), region);
  const { where: inSection, amount, order, key, cursorValue } = SECTIONS[section];
  const isListed = and(inSection, search ? matches(search) : undefined);
  const { where, orderBy } = keyset(order, ledgers.id, readCursor(cursor, cursorValue));
  const owner = { id: users.id, fullName: users.fullName, phone: users.phone };

  const rows = await selectBalances(db, { key, owner, isUnsettled: isUnsettledTrip })
    .innerJoin(users, isOwner)
    .where(and(isListed, where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  // Left joins, which the database skips unless a condition needs them.
  const sums = await db
    .select({
      currency: ledgers.currency,
      services: count(),
      amount: sql`sum(${amount})`.mapWith(decimalOf),
      overdue: sumWhere(amount, isOverdueOn(today)),
    })
    .from(ledgers)
    .leftJoin(trips, eq(trips.id, ledgers.id))
    .leftJoin(users, isOwner)
    .where(isListed)
    .groupBy(ledgers.currency)
    .orderBy(ledgers.currency);

  const present = (row) => ({
    ...presentBalance(row),
    owner: row.owner,
    status: row.status,
    isUnsettled: row.isUnsettled,
  });
  return { ...toPage(rows, { limit, sortedBy: 'key', present }), today, sums };
}
