import { createHash, randomUUID } from 'node:crypto';
import { completeTerms } from '@freight/domain/roads/offerRoute';
import { inArray } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { differences, isEmpty, transact } from '../../platform/database/transact.js';
import { Refusal, refusalOf } from '../../platform/errors.js';
import { announceOffers } from './hints.js';
import { termsOf } from './present.js';
import { termColumns } from './records.js';

function isRepeat(offer, terms) {
  // Once edited, the offer no longer shows what the first request said.
  if (offer.termsVersion > 1) return true;
  // The atlas may have changed since, so both are read as it would read them today.
  const typed = { ...termsOf(offer), ...(offer.isDistanceApproximate && { distanceKm: null }) };
  return isEmpty(differences(completeTerms(typed).terms ?? {}, terms));
}

/** The columns of an offer that is being published, but for its id. */
export const openingColumns = ({ now }, terms) => ({
  ...termColumns(terms),
  status: 'open',
  createdAt: new Date(now()),
});

/** The same on every try, so that a repeat finds the offers of all its trucks. */
function idOfTruck(firstId, place) {
  if (place === 0) return firstId;
  const digest = createHash('sha256').update(`${firstId} ${place}`).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Gives an offer for each truck, first the one with that `id`. */
export async function publishOffer(context, { id = randomUUID(), trucks = 1, ...typed }) {
  const { terms, problems } = completeTerms(typed);
  if (problems) throw refusalOf(problems);
  const columns = openingColumns(context, terms);
  const ids = Array.from({ length: trucks }, (_, place) => idOfTruck(id, place));

  async function insert(db) {
    const first = await db
      .insert(offers)
      .values({ id, ...columns })
      .onConflictDoNothing()
      .returning();
    if (first.length === 0 || trucks === 1) return first;
    // A manifest is one truck's.
    const copies = ids.slice(1).map((each) => ({ ...columns, id: each, manifestNumber: null }));
    return [...first, ...(await db.insert(offers).values(copies).returning())];
  }
  const created = await (trucks === 1 ? insert(context.db) : transact(context, insert));
  announceOffers(context, created);
  if (created.length > 0) return created;

  const stored = await context.db
    .select()
    .from(offers)
    .where(inArray(offers.id, [...ids, idOfTruck(id, trucks)]))
    .orderBy(offers.number);
  if (stored.length !== trucks || !isRepeat(stored[0], terms)) throw new Refusal(409, 'id_reused');
  return stored;
}
