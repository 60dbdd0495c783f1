import { randomUUID } from 'node:crypto';
import { EVENTS } from '@freight/domain/contract/names/events';
import { OWN_KINDS, RECORDED_KINDS, standingEntries } from '@freight/domain/money';
import { eq } from 'drizzle-orm';
import { ledgerEntries, ledgers } from '../../db/schema/money.js';
import { decimalOf, sumOf } from './amounts.js';

export const loadEntries = (db, serviceId) =>
  db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.serviceId, serviceId))
    .orderBy(ledgerEntries.seq);

export function sumsOf(entries) {
  const standing = standingEntries(entries);
  const effectOf = (...kinds) =>
    sumOf(standing.filter(({ kind }) => kinds.includes(kind)).map(({ effect }) => effect));
  return {
    pay: decimalOf(effectOf(...OWN_KINDS)),
    extras: decimalOf(effectOf('extra')),
    waiting: decimalOf(effectOf('waiting')),
    deductions: decimalOf(effectOf('deduction').abs()),
    total: decimalOf(effectOf(...OWN_KINDS, 'extra', 'waiting', 'deduction')),
    paid: decimalOf(effectOf('payment').abs()),
    balance: decimalOf(effectOf(...OWN_KINDS, ...RECORDED_KINDS)),
  };
}

/**
 * The one way in which a locked trip's ledger changes: `added` goes after its `entries`, and the
 * sums are worked out anew from them all. Gives the entries as they then are.
 */
export async function writeLedger({ tx, context, afterCommit, trip }, entries, added, dates) {
  const { id, ownerId, vehicleId, terms } = trip;
  const rows = added.map((entry, index) => ({
    id: randomUUID(),
    ...entry,
    serviceId: id,
    seq: entries.length + index + 1,
    effect: decimalOf(entry.effect),
    createdAt: new Date(context.now()),
  }));
  if (rows.length > 0) await tx.insert(ledgerEntries).values(rows);
  const written = [...entries, ...rows];
  const set = { ...sumsOf(written), ...dates };
  await tx
    .insert(ledgers)
    .values({ id, ownerId, vehicleId, currency: terms.currency, ...set })
    .onConflictDoUpdate({ target: ledgers.id, set });
  afterCommit(() =>
    context.realtime.toUsers([ownerId], EVENTS.accountChanged, { id }, { andAgents: true }),
  );
  return written;
}
