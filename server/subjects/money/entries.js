// What agents record in a service's account.
import { NEWS } from '@freight/domain/contract/names/news';
import { LOWERING_KINDS, reversalRefusal } from '@freight/domain/money';
import { readAmount } from '@freight/domain/typedMoney';
import Big from 'big.js';
import { inArray, sql } from 'drizzle-orm';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { lockRows, transact } from '../../platform/database/transact.js';
import { Refusal, refusalOf } from '../../platform/errors.js';
import { loadEntries, writeLedger } from '../ledger/book.js';
import { followStays } from '../ledger/followStays.js';
import { openLedger } from '../ledger/followTrip.js';
import { lockTrip, onlyTrip, refuseIf } from '../trips/access.js';
import { notifyAboutTrip } from '../trips/notify.js';
import { loadService } from '../trips/read.js';
import { loadAccount, loadBalances } from './read.js';

const CONFLICTS = { ledger_entries_pkey: ['id_reused'] };

function entryFor({ kind, amount, stop, entryId }, { terms }, entries) {
  if (kind === 'reversal') {
    const undone = entries.find(({ id }) => id === entryId);
    if (!undone) throw new Refusal(404, 'not_found');
    return { undone, kind, entryId, stop: undone.stop, effect: new Big(undone.effect).neg() };
  }
  const decimal = readAmount(amount, terms);
  if (!decimal) throw refusalOf({ amount: { code: 'amount_other_currency' } });
  const effect = new Big(decimal).times(LOWERING_KINDS.includes(kind) ? -1 : 1);
  return { kind, entryId: null, stop: kind === 'waiting' ? stop : null, effect };
}

const isSameEntry = (entry, known) =>
  entry.kind === known.kind && entry.entryId === known.entryId && entry.effect.eq(known.effect);

async function tellOwner({ tx, context, afterCommit, trip }, { kind, effect }) {
  if (effect.eq(0)) return;
  const data = { entryKind: kind, amount: effect.abs().toFixed(), currency: trip.terms.currency };
  const notice = { userIds: [trip.ownerId], kind: NEWS.accountEntry, data };
  afterCommit(await notifyAboutTrip(tx, context, trip, notice));
}

/** Adds an agent's entry to a locked trip's account, opening it if need be. False for a repeat. */
export async function addEntry(held, { id, note, version, ...request }) {
  const { tx, user, trip } = held;
  const stored = await loadEntries(tx, trip.id);
  const { undone, ...entry } = entryFor(request, trip, stored);
  const known = stored.find((each) => each.id === id);
  if (known) {
    refuseIf(!isSameEntry(entry, known) && 'id_reused');
    return false;
  }
  if (undone) refuseIf(reversalRefusal(undone, stored));
  refuseIf(version !== undefined && version !== stored.length && 'account_changed');

  const entries = stored.length > 0 ? stored : await openLedger(held);
  const authorName = sql`(select ${users.givenName} from ${users} where ${users.id} = ${user.id})`;
  await writeLedger(held, entries, [{ ...entry, id, note, authorId: user.id, authorName }]);
  if ((undone ?? entry).kind === 'waiting')
    await followStays(tx, await loadService(tx, user, trip.id));
  await tellOwner(held, entry);
  return true;
}

/** Runs `work(held)` with the trip locked, and gives its account. */
export function onAccount(context, user, serviceId, work) {
  async function run(tx, afterCommit) {
    await work({ tx, context, afterCommit, user, trip: await lockTrip(tx, user, serviceId) });
    return loadAccount(tx, user, serviceId);
  }
  return transact(context, run, CONFLICTS);
}

export const recordEntry = (context, agent, serviceId, request) =>
  onAccount(context, agent, serviceId, (held) => addEntry(held, request));

/** Opens the account of a service that ended before accounts were kept. */
export const openAccount = (context, agent, serviceId) =>
  onAccount(context, agent, serviceId, async (held) => {
    if ((await loadEntries(held.tx, serviceId)).length === 0) await openLedger(held);
  });

/** Records all of the payments, or none. */
export function recordPayments(context, user, { note, payments }) {
  const isPaid = inArray(
    trips.id,
    payments.map(({ serviceId }) => serviceId),
  );
  async function run(tx, afterCommit) {
    const locked = await lockRows(tx, trips, isPaid);
    for (const { serviceId, ...payment } of payments) {
      const trip = onlyTrip(locked.filter(({ id }) => id === serviceId));
      const held = { tx, context, afterCommit, user, trip };
      await addEntry(held, { ...payment, kind: 'payment', note });
    }
    return { accounts: await loadBalances(tx, isPaid) };
  }
  return transact(context, run, CONFLICTS);
}
