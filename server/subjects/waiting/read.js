import { standingEntries } from '@freight/domain/money';
import { stopFor } from '@freight/domain/stops';
import { evidenceAt, evidenceSpan } from '@freight/domain/waiting/evidence';
import { withProposals } from '@freight/domain/waiting/proposal';
import { staysOf } from '@freight/domain/waiting/stays';
import { decimalOf, sumOf } from '../ledger/amounts.js';
import { loadEntries } from '../ledger/book.js';
import { loadSoundFixes } from '../tracking/read.js';
import { loadReviewedPosition } from '../tracking/review.js';
import { loadTrip } from '../trips/access.js';
import { loadService } from '../trips/read.js';

/** A service's stays, each with what its `track` says. They hold no pay. */
export async function loadStays(context, viewer, trip, service) {
  const now = context.now();
  const stays = staysOf(service, now);
  if (stays.length > 0) await loadReviewedPosition(context, trip);

  async function withTrack(stay) {
    const from = Date.parse(stay.arrivedAt);
    const to = stay.isOngoing ? now : Date.parse(stay.to ?? stay.arrivedAt);
    const fixes = await loadSoundFixes(context.db, viewer, trip, ...evidenceSpan(from, to));
    return { ...stay, track: evidenceAt(stopFor(service.offer, stay.stop), fixes, from, to) };
  }
  return Promise.all(stays.map(withTrack));
}

function presentPay({ proposal, entries, ...stay }) {
  const { note, authorName, createdAt } = entries.at(-1) ?? {};
  const amount = decimalOf(sumOf(entries.map(({ effect }) => effect)));
  return {
    ...stay,
    proposal: proposal && decimalOf(proposal),
    decision: createdAt ? { amount, note, authorName, createdAt } : null,
  };
}

/** The pay is part of the account, which a hired driver does not see. */
export async function readWaiting(context, viewer, id) {
  const trip = await loadTrip(context.db, viewer, id);
  const service = await loadService(context.db, viewer, id);
  const stays = await loadStays(context, viewer, trip, service);
  if (!viewer.isAgent && viewer.id !== trip.ownerId) return { id, stays };
  const entries = standingEntries(await loadEntries(context.db, id));
  return { id, stays: withProposals(stays, service.offer, entries).map(presentPay) };
}
