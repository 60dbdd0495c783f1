import { identityOf } from '@freight/domain/atlas/places';
import { foldText } from '@freight/domain/foldText';
import { gatewaysOf } from '@freight/domain/roads/gateways';
import { placeAt } from '@freight/domain/roads/offerRoute';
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

/** The columns by which an offer's places are searched. */
export function placeColumns(terms) {
  const places = [placeAt(terms, 'origin'), placeAt(terms, 'dest')];
  const [origin, dest] = places.map(identityOf);
  const [[pickup], [delivery]] = places.map(gatewaysOf);
  return {
    originKey: origin.key,
    originDepartmentKey: origin.departmentKey,
    destKey: dest.key,
    destDepartmentKey: dest.departmentKey,
    pickupTown: Number(pickup?.town.code ?? 0),
    pickupLegKm: pickup?.km ?? 0,
    deliveryTown: Number(delivery?.town.code ?? 0),
  };
}

/** What "Aceros S.A.S." and "aceros sas" share. */
export const shipperKey = (name) => foldText(name).replaceAll(' ', '');

/** Complete terms as columns of `offers`. */
export function termColumns(terms) {
  return {
    ...terms,
    pickupFrom: new Date(terms.pickupFrom),
    pickupTo: new Date(terms.pickupTo),
    deliveryBy: new Date(terms.deliveryBy),
    ...placeColumns(terms),
    siteShipperKey: terms.pickupSite || terms.deliverySite ? shipperKey(terms.shipperName) : null,
  };
}
