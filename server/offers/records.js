import { offerRefusal } from '@freight/domain/eligibility';
import { placeKey } from '@freight/domain/typed';
import { eq } from 'drizzle-orm';
import { offers } from '../db/schema/offers.js';
import { lockRows } from '../db/transact.js';
import { Refusal } from '../errors.js';

function found([offer]) {
  if (!offer) throw new Refusal(404, 'not_found');
  return offer;
}

export const loadOffer = async (db, id) =>
  found(await db.select().from(offers).where(eq(offers.id, id)));

export const lockOffer = async (tx, id) => found(await lockRows(tx, offers, eq(offers.id, id)));

/** Validated terms as columns of `offers`. */
export function termColumns(terms) {
  return {
    ...terms,
    pickupFrom: new Date(terms.pickupFrom),
    pickupTo: new Date(terms.pickupTo),
    deliveryBy: new Date(terms.deliveryBy),
    originKey: placeKey(terms.originCity),
    originDepartmentKey: terms.originDepartment && placeKey(terms.originDepartment),
    destKey: placeKey(terms.destCity),
    destDepartmentKey: terms.destDepartment && placeKey(terms.destDepartment),
  };
}

/** Tells every phone that an offer joined or left the list. `before` is null for a new one. */
export function announceOffer({ realtime, now }, before, after) {
  const isListed = (offer) => offer !== null && offerRefusal(offer, now()) === null;
  if (isListed(before) === isListed(after)) return;
  const { id, requiredBodyType } = after;
  if (isListed(after)) realtime.toEveryone('offer:published', { id, requiredBodyType });
  else realtime.toEveryone('offer:closed', { id });
}
