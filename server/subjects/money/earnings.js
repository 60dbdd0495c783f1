// What an owner is owed and has been paid. A service counts in the month in which it ended.
import { regionDate } from '@freight/domain/region';
import { date } from '@freight/domain/contract/shapes';
import { and, count, eq, gt, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import { vehicles } from '../../db/schema/fleet.js';
import { isOwed, ledgers } from '../../db/schema/money.js';
import { trips } from '../../db/schema/trips.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { decimalOf } from '../ledger/amounts.js';
import { isOverdueOn, presentAccount, selectAccounts, sumWhere } from './read.js';

/** An advance on a service that is still running counts in the current month. */
const monthOn = (today) => sql`to_char(coalesce(${ledgers.endedOn}, ${today}::date), 'YYYY-MM')`;

/** Nests rows of sums in which the month, the truck or both are null, and the wider come first. */
function nest(rows) {
  const currencies = [];
  for (const { currency, month, vehicleId, plate, ...figures } of rows) {
    const sums = currencies.at(-1);
    if (vehicleId)
      (month ? sums.months.at(-1) : sums).trucks.push({ vehicleId, plate, ...figures });
    else if (month) sums.months.push({ month, ...figures, trucks: [] });
    else currencies.push({ currency, ...figures, trucks: [], months: [] });
  }
  return currencies;
}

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
  const { currency, vehicleId } = ledgers;
  const sums = db
    .select({
      currency,
      vehicleId,
      month: monthOn(today).as('month'),
      services: count().as('services'),
      paid: sql`sum(${ledgers.paid})`.mapWith(decimalOf).as('paid'),
      owed: sumWhere(ledgers.balance, isOwed(ledgers)).as('owed'),
      overdue: sumWhere(ledgers.balance, isOverdueOn(today)).as('overdue'),
    })
    .from(ledgers)
    .where(and(eq(ledgers.ownerId, owner.id), or(ne(ledgers.paid, 0), isOwed(ledgers))))
    .groupBy(currency, sql`cube(month, ${vehicleId})`)
    .as('sums');
  const { month, services, paid, owed, overdue } = sums;
  const yearAgo = `${today.slice(0, 4) - 1}${today.slice(4, 7)}`;
  const rows = await db
    .select({
      ...{ currency: sums.currency, month, vehicleId: sums.vehicleId, plate: vehicles.plate },
      ...{ services, paid, owed, overdue },
    })
    .from(sums)
    .leftJoin(vehicles, eq(vehicles.id, sums.vehicleId))
    .where(or(isNull(month), gt(month, yearAgo)))
    .orderBy(
      ne(sums.currency, region.currency),
      sums.currency,
      sql`${month} nulls first, ${vehicles.plate} nulls first`,
    );
  return { today, revision, currencies: nest(rows) };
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
