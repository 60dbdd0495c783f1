import { desc, eq, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { shipperKey } from './records.js';

const RECENT_OFFERS = 2000;
const MOST_SITES = 200;

const sitesAt = (end, site) =>
  sql.raw(`select ${end}_city as city, ${end}_department as department, ${end}_lat as lat,
    ${end}_lng as lng, ${end}_key as town, ${site} as site, number from recent`);

const spelling = (part) =>
  sql`regexp_replace(lower(site ->> ${part}::text), '[^[:alnum:]]', '', 'g')`;

/** The sites of a shipper's recent offers, at either end: each once, as last written, newest first. */
export async function listSites(db, { shipper }) {
  const recent = db
    .select()
    .from(offers)
    .where(eq(offers.siteShipperKey, shipperKey(shipper)))
    .orderBy(desc(offers.createdAt))
    .limit(RECENT_OFFERS);
  const { rows } = await db.execute(sql`
    with recent as not materialized ${recent}, used as (
      select *, row_number() over (
        partition by town, ${spelling('name')}, ${spelling('address')} order by number desc) as age
      from (${sitesAt('origin', 'pickup_site')} union all ${sitesAt('dest', 'delivery_site')}) ends
      where coalesce(site ->> 'name', site ->> 'address') is not null)
    select city, department, lat, lng, site from used
    where age = 1 order by number desc, city limit ${MOST_SITES}`);
  return { items: rows, nextCursor: null };
}
