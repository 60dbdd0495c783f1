import { standingEntries } from '@freight/domain/money';
import { withProposals } from '@freight/domain/waiting/proposal';
import { staysOf } from '@freight/domain/waiting/stays';
import { refusalOf } from '../../platform/errors.js';
import { loadEntries } from '../ledger/book.js';
import { addEntry, onAccount } from '../money/entries.js';
import { refuseIf } from '../trips/access.js';
import { loadService } from '../trips/read.js';
import { readWaiting } from './read.js';

function requireDecidable(service, entries, { stop, amount, note }) {
  const stays = withProposals(staysOf(service), service.offer, standingEntries(entries));
  const stay = stays.find((each) => each.stop === stop);
  refuseIf((!stay || stay.isOngoing) && 'waiting_unfinished');
  refuseIf(stay.entries.length > 0 && 'waiting_decided');
  const isAsProposed = parseFloat(amount) === parseFloat(stay.proposal);
  if (!isAsProposed && !note) throw refusalOf({ note: { code: 'waiting_needs_note' } });
}

/** An agent settles a stop's waiting pay, once. An amount of zero declines it. */
export async function decideWaitingPay(context, agent, serviceId, decision) {
  await onAccount(context, agent, serviceId, async (held) => {
    const entries = await loadEntries(held.tx, serviceId);
    const isRepeat = entries.some(({ id }) => id === decision.id);
    if (!isRepeat)
      requireDecidable(await loadService(held.tx, agent, serviceId), entries, decision);
    await addEntry(held, { ...decision, kind: 'waiting' });
  });
  return readWaiting(context, agent, serviceId);
}
