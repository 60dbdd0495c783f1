import { standingEntries } from '@freight/domain/money';
import { waitingColumns } from '@freight/domain/waiting/proposal';
import { staysOf } from '@freight/domain/waiting/stays';
import { eq } from 'drizzle-orm';
import { ledgers } from '../../db/schema/money.js';
import { loadEntries } from './book.js';

/** Notes on a locked trip's ledger which of its waits need an agent, for the lists to find. */
export async function followStays(tx, service) {
  const stays = staysOf(service);
  if (stays.length === 0) return;
  const mayPropose = stays.some(({ overMinutes }) => overMinutes > 0);
  const entries = mayPropose ? await loadEntries(tx, service.id) : [];
  await tx
    .update(ledgers)
    .set(waitingColumns(service, standingEntries(entries)))
    .where(eq(ledgers.id, service.id));
}
