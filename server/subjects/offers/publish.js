import { randomUUID } from 'node:crypto';
import { offers } from '../../db/schema/offers.js';
import { differences, isEmpty } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { announceOffer } from './hints.js';
import { termsOf } from './present.js';
import { loadOffer, termColumns } from './records.js';
import { withTownsSpelt } from './spelling.js';

export async function publishOffer(context, { id = randomUUID(), ...typed }) {
  const terms = withTownsSpelt(typed);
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
  // Once edited, the offer no longer shows what the first request said.
  const isRepeat = offer.termsVersion > 1 || isEmpty(differences(termsOf(offer), terms));
  if (!isRepeat) throw new Refusal(409, 'id_reused');
  return offer;
}
