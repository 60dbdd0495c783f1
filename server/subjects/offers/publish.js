import { randomUUID } from 'node:crypto';
import { completeTerms } from '@freight/domain/roads/offerRoute';
import { offers } from '../../db/schema/offers.js';
import { differences, isEmpty } from '../../platform/database/transact.js';
import { Refusal, refusalOf } from '../../platform/errors.js';
import { announceOffer } from './hints.js';
import { termsOf } from './present.js';
import { loadOffer, termColumns } from './records.js';

function isRepeat(offer, terms) {
  // Once edited, the offer no longer shows what the first request said.
  if (offer.termsVersion > 1) return true;
  // The atlas may have changed since, so both are read as it would read them today.
  const typed = { ...termsOf(offer), ...(offer.isDistanceApproximate && { distanceKm: null }) };
  return isEmpty(differences(completeTerms(typed).terms ?? {}, terms));
}

export async function publishOffer(context, { id = randomUUID(), ...typed }) {
  const { terms, problems } = completeTerms(typed);
  if (problems) throw refusalOf(problems);
  const [created] = await context.db
    .insert(offers)
    .values({ id, ...termColumns(terms), status: 'open', createdAt: new Date(context.now()) })
    .onConflictDoNothing()
    .returning();
  if (created) {
    announceOffer(context, null, created);
    return created;
  }

  const offer = await loadOffer(context.db, id);
  if (!isRepeat(offer, terms)) throw new Refusal(409, 'id_reused');
  return offer;
}
