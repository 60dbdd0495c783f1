import { sql } from 'drizzle-orm';
import QuickLRU from 'quick-lru';
import { offers } from '../../db/schema/offers.js';
import { jsonObject } from '../../platform/database/json.js';
import { prepared } from '../../platform/database/prepared.js';
import { presentOffer } from './present.js';

const OFFERS_KEPT = 10_000;

/** Names one state of one offer: PostgreSQL gives a row a new `xmin` at every write. */
export const offerState = sql`${offers.id} || '/' || ${offers}.xmin::text`;

// Decoding each column only to encode it again would cost more than the search.
const readJson = prepared('offers_json', (db, { ids }) =>
  db
    .select({ state: offerState, json: sql`${jsonObject(presentOffer(offers))}::text` })
    .from(offers)
    .where(sql`${offers.id} = any(${ids}::uuid[])`),
);

/**
 * Returns `addJson(rows)`, which gives each `{id, state}` its offer's `json`, written once for each
 * state. It resolves to false if an offer has changed since its row was read.
 */
export function keepOfferJson(db) {
  const kept = new QuickLRU({ maxSize: OFFERS_KEPT });
  return async (rows) => {
    for (const row of rows) row.json = kept.get(row.state);
    const lacking = rows.filter((row) => !row.json);
    if (lacking.length === 0) return true;
    const read = await readJson(db, { ids: lacking.map(({ id }) => id) });
    for (const { state, json } of read) kept.set(state, json);
    for (const row of lacking) row.json = kept.get(row.state);
    return lacking.every((row) => row.json);
  };
}
