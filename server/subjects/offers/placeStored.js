import { destinationOf, kmBetween, originOf } from '@freight/domain/distance';
import { distanceByRoad } from '@freight/domain/roads/offerRoute';
import { isNull, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { presentOffer } from './present.js';
import { placeColumns } from './records.js';

const BATCH = 1000;

function placed(offer) {
  // The console of 0.1.0 filled in the straight line, in whole kilometres.
  const straightKm = kmBetween(originOf(offer), destinationOf(offer));
  const isDistanceApproximate = Math.abs(offer.distanceKm - straightKm) <= 0.5;
  const distanceKm =
    offer.status === 'open'
      ? distanceByRoad({ ...offer, isDistanceApproximate })
      : offer.distanceKm;
  const version = offer.version + (distanceKm === offer.distanceKm ? 0 : 1);
  return { id: offer.id, ...placeColumns(offer), isDistanceApproximate, distanceKm, version };
}

async function placeBatch(tx) {
  const rows = await tx
    .select(presentOffer(offers))
    .from(offers)
    .where(isNull(offers.isDistanceApproximate))
    .orderBy(offers.id)
    .limit(BATCH)
    .for('no key update');
  if (rows.length === 0) return false;
  const values = rows.map(placed);
  const names = Object.keys(values[0]);
  const columns = sql.raw(names.map((name) => `"${name}" ${offers[name].getSQLType()}`).join());
  await tx
    .update(offers)
    .set(Object.fromEntries(names.map((name) => [name, sql`placed.${sql.identifier(name)}`])))
    .from(sql`json_to_recordset(${JSON.stringify(values)}::text::json) placed(${columns})`)
    .where(sql`placed.id = ${offers.id}`);
  return true;
}

/** Finishes the migration of offers that were stored before there were roads. SQL has no atlas. */
export async function placeStoredOffers(db) {
  while (await db.transaction(placeBatch));
}
