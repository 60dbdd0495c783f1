// What an owner is owed and has been paid. A service counts in the month in which it ended.
import { regionDate } from '@freight/domain/region';
import { date } from '@freight/domain/contract/shapes';
import { and, count, eq, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import { vehicles } from '../../db/schema/fleet.js';
import { isOwed, ledgers } from '../../db/schema/money.js';
import { trips } from '../../db/schema/trips.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { decimalOf, sumOf } from '../ledger/amounts.js';
import { isOverdueOn, presentAccount, selectAccounts, sumWhere } from './read.js';

const groupsOf = (rows, name) =>
  [...new Set(rows.map((row) => row[name]))].map((key) => rows.filter((row) => row[name] === key));

/** An advance on a service that is still running counts in the current month. */
const monthOn = (today) => sql`to_char(coalesce(${ledgers.endedOn}, ${today}::date), 'YYYY-MM')`;

function figuresOf(rows) {
  const total = (name) => decimalOf(sumOf(rows.map((row) => row[name])));
  return {
    services: Number(total('services')),
    paid: total('paid'),
    owed: total('owed'),
    overdue: total('overdue'),
  };
}

const byTruck = (rows) => ({
  ...figuresOf(rows),
  trucks: groupsOf(rows, 'vehicleId')
    .map((its) => ({ vehicleId: its[0].vehicleId, plate: its[0].plate, ...figuresOf(its) }))
    .sort((one, other) => one.plate.localeCompare(other.plate)),
});

// Every change of an account rewrites its ledger's row, which then has a new `xmin`.
async function revisionOf(db, owner) {
  const [{ revision }] = await db
    .select({ revision: sql`coalesce(sum(hashtext(xmin::text)), 0)::text` })
    .from(ledgers)
    .where(eq(ledgers.ownerId, owner.id));
  return revision;
}

export async function sumEarnings({ db, now, region }, owner) {
  const today = regionDate(now(), region);
  // First, so that a change during this reading makes the next revision differ.
  const revision = await revisionOf(db, owner);
  const rows = await db
    .select({
      currency: ledgers.currency,
      month: monthOn(today).as('month'),
      vehicleId: vehicles.id,
      plate: vehicles.plate,
      services: count(),
      paid: sql`sum(${ledgers.paid})`,
      owed: sumWhere(ledgers.balance, isOwed(ledgers)),
      overdue: sumWhere(ledgers.balance, isOverdueOn(today)),
    })
    .from(ledgers)
    .innerJoin(vehicles, eq(vehicles.id, ledgers.vehicleId))
    .where(and(eq(ledgers.ownerId, owner.id), or(ne(ledgers.paid, 0), isOwed(ledgers))))
    .groupBy(ledgers.currency, sql`month`, vehicles.id)
    .orderBy(ne(ledgers.currency, region.currency), ledgers.currency, sql`month`);

  const yearAgo = `${today.slice(0, 4) - 1}${today.slice(4, 7)}`;
  const monthsOf = (its) =>
    groupsOf(its, 'month')
      .map((ofMonth) => ({ month: ofMonth[0].month, ...byTruck(ofMonth) }))
      .filter(({ month }) => month > yearAgo);
  return {
    today,
    revision,
    currencies: groupsOf(rows, 'currency').map((its) => ({
      currency: its[0].currency,
      ...byTruck(its),
      months: monthsOf(its),
    })),
  };
}

const isUnfinished = or(isNull(ledgers.endedOn), ne(ledgers.balance, 0));
const SECTIONS = { open: isUnfinished, settled: not(isUnfinished) };
const lastDay = sql`coalesce(${ledgers.endedOn}, '2999-12-31')`;

/** The owner's accounts: those of running services, and then the latest to end. */
export async function listAccounts({ db, now, region }, owner, { month, section, limit, cursor }) {
  const after = readCursor(cursor, date);
  const { where, orderBy } = keyset(lastDay, ledgers.id, after, { descending: true });
  const isInMonth = month ? eq(monthOn(regionDate(now(), region)), month) : undefined;
  const page = db
    .select({ id: ledgers.id })
    .from(ledgers)
    .where(and(eq(ledgers.ownerId, owner.id), SECTIONS[section], isInMonth, where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  const rows = await selectAccounts(db, { lastDay: sql`${lastDay}::text` })
    .where(inArray(trips.id, page))
    .orderBy(...orderBy);
  return toPage(rows, { limit, sortedBy: 'lastDay', present: presentAccount });
}
