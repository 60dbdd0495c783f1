import { isActive } from '@freight/domain/tripFlow';
import Big from 'big.js';
import { and, eq, lt, sql } from 'drizzle-orm';
import { isOwed, ledgerEntries, ledgers, owedSince } from '../../db/schema/money.js';
import { trips } from '../../db/schema/trips.js';
import { jsonObject } from '../../platform/database/json.js';
import { Refusal } from '../../platform/errors.js';
import { decimalOf } from '../ledger/amounts.js';
import { isTripOf, onlyTrip } from '../trips/access.js';

/** A condition on `ledgers`. Its second part adds nothing but lets the index find the rows. */
export const isOverdueOn = (today) =>
  and(isOwed(ledgers), lt(owedSince(ledgers), today), lt(ledgers.dueOn, today));

export const sumWhere = (column, condition) =>
  sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(decimalOf);

export const plate = sql`${trips.vehicle} ->> 'plate'`;

const advance = sql`coalesce((${trips.terms} ->> 'advanceAmount')::numeric, 0)`;

/** For `trips` joined to `ledgers`. Once a trip has ended, its balance is all that matters. */
export const unpaidAdvance = sql`(case when ${trips.endedAt} is null
  then greatest(least(${advance}, ${ledgers.total}) - ${ledgers.paid}, 0) else 0 end)`;

const { id, kind, effect, stop, entryId, note, authorName, createdAt } = ledgerEntries;
const entry = jsonObject({ id, kind, effect, stop, entryId, note, authorName, createdAt });

/** A query for `presentBalance`. Add the conditions to it. */
export const selectBalances = (db, more) =>
  db
    .select({
      id: trips.id,
      status: trips.status,
      ownerId: trips.ownerId,
      vehicleId: trips.vehicleId,
      terms: trips.terms,
      plate,
      unpaidAdvance,
      ledger: ledgers,
      version: sql`(select count(*)::int from ${ledgerEntries}
        where ${ledgerEntries.serviceId} = ${trips.id})`,
      ...more,
    })
    .from(trips)
    .leftJoin(ledgers, eq(ledgers.id, trips.id));

/** The same for `presentAccount`. It is one statement, so the sums always match the entries. */
export const selectAccounts = (db, more) =>
  selectBalances(db, {
    statusChangedAt: trips.statusChangedAt,
    entries: sql`(select coalesce(json_agg(${entry} order by ${ledgerEntries.seq}), '[]')
      from ${ledgerEntries} where ${ledgerEntries.serviceId} = ${trips.id})`,
    ...more,
  });

const NAMED_TERMS = [
  ...['originCity', 'originDepartment', 'destCity', 'destDepartment'],
  ...['number', 'paymentDays'],
];

const amountsOf = (ledger, names) =>
  Object.fromEntries(names.map((name) => [name, decimalOf(ledger?.[name] ?? 0)]));

export function presentBalance({ terms, ledger, ...row }) {
  const named = Object.fromEntries(NAMED_TERMS.map((name) => [name, terms[name] ?? null]));
  const ending = isActive(row.status) ? null : row.status;
  return {
    id: row.id,
    version: row.version,
    currency: terms.currency,
    ...amountsOf(ledger, ['total', 'paid', 'balance']),
    advance: terms.advanceAmount ?? null,
    unpaidAdvance: decimalOf(row.unpaidAdvance),
    endedOn: ledger?.endedOn ?? null,
    dueOn: ledger?.dueOn ?? null,
    service: { ...named, ending, vehicleId: row.vehicleId, plate: row.plate },
  };
}

export function presentAccount(row) {
  const { ledger, statusChangedAt, entries } = row;
  const isEarly = (time) => !ledger.endedOn || Date.parse(time) < statusChangedAt;
  return {
    ...presentBalance(row),
    isOpen: ledger !== null,
    ...amountsOf(ledger, ['pay', 'extras', 'waiting', 'deductions']),
    entries: entries.map((each) => ({
      ...each,
      effect: decimalOf(each.effect),
      amount: decimalOf(new Big(each.effect).abs()),
      isAdvance: each.kind === 'payment' && isEarly(each.createdAt),
    })),
  };
}

/** A service's account, for its owner or an agent. A hired driver is paid by the owner. */
export async function loadAccount(db, viewer, serviceId) {
  const row = onlyTrip(await selectAccounts(db).where(isTripOf(viewer, serviceId)));
  if (!viewer.isAgent && row.ownerId !== viewer.id) throw new Refusal(403, 'payee_only');
  return presentAccount(row);
}

export const loadBalances = async (db, condition) =>
  (await selectBalances(db).where(condition)).map(presentBalance);
