import { placeKey } from '@freight/domain/typed';
import { eq } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { lockRows } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';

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
