// Which rows are new, given what is already published.
import { offerRefusal } from '@freight/domain/eligibility';
import { desc, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { isEmpty } from '../../platform/database/transact.js';
import { shipperKey } from '../offers/records.js';

const each = (texts) => sql`json_array_elements_text(${JSON.stringify(texts)}::text::json)`;

/** The offers that came from these rows, by each row's key. */
async function offersFrom(db, rows) {
  const keys = rows.flatMap(({ key }) => key ?? []);
  const stored = await db
    .select()
    .from(offers)
    .where(sql`${offers.importKey} = any(array(select value from ${each(keys)}))`);
  return new Map(stored.map((offer) => [offer.importKey, offer]));
}

const referenceOf = ({ shipperName, customerReference }) =>
  `${shipperKey(shipperName)} ${customerReference.toLowerCase()}`;

/**
 * By `referenceOf`, the latest offer with the reference of a new row. It `isReplaced` if it is on
 * the board or taken, and its own row is gone from the sheet: the new row is then its correction.
 */
async function earlierOffers(db, newRows, unchanged, now) {
  const references = newRows.flatMap(({ terms }) => terms.customerReference ?? []);
  const { id, number, shipperName, customerReference, importKey, status, pickupTo } = offers;
  const found = await db
    .select({ id, number, shipperName, customerReference, importKey, status, pickupTo })
    .from(offers)
    .where(
      sql`${customerReference} is not null and
        lower(${customerReference}) = any(array(select lower(value) from ${each(references)}))`,
    )
    .orderBy(desc(number));
  const earlier = new Map();
  for (const offer of found) {
    const isLive = [null, 'offer_taken'].includes(offerRefusal(offer, now));
    const isReplaced = isLive && !unchanged.has(offer.importKey);
    const later = earlier.get(referenceOf(offer));
    if (later && (later.isReplaced || !isReplaced)) continue;
    earlier.set(referenceOf(offer), { id: offer.id, number: offer.number, isReplaced });
  }
  return earlier;
}

function judgeNewRow(row, { isReplaced, ...earlier } = {}, isConfirmed) {
  const reference = earlier.id && {
    customerReference: { code: 'reference_published', number: earlier.number },
  };
  const holds = {
    ...(row.isTooWide && { row: { code: 'row_too_wide' } }),
    ...(row.isHidden && { row: { code: 'row_hidden' } }),
    ...(isReplaced && reference),
  };
  const verdict =
    isConfirmed || isEmpty(holds)
      ? { state: 'ready', warnings: { ...row.warnings, ...reference, ...holds } }
      : { state: 'held', errors: holds };
  return { ...verdict, ...(reference && { earlier }) };
}

/** The rows of `readOffers`, each with its `state`, and its `offer` if that is stored. */
export async function judgeRows(db, rows, { choices, now }) {
  const unchanged = await offersFrom(db, rows);
  const newRows = rows.filter(({ key }) => key && !unchanged.has(key));
  const earlier = await earlierOffers(db, newRows, unchanged, now);
  const [skipped, confirmed] = [new Set(choices.skipped), new Set(choices.confirmed)];

  function judge(row) {
    const { line, key, terms, errors } = row;
    if (unchanged.has(key)) return { state: 'unchanged', offer: unchanged.get(key), warnings: {} };
    if (skipped.has(line)) return { state: 'skipped', errors: {}, warnings: {} };
    if (errors) {
      const cause = row.isTooWide && { row: { code: 'row_too_wide' } };
      return { state: 'invalid', errors: { ...cause, ...errors } };
    }
    if (offerRefusal(terms, now)) {
      return { state: 'invalid', errors: { pickupTo: { code: 'pickup_passed' } } };
    }
    const namesake = terms.customerReference ? earlier.get(referenceOf(terms)) : undefined;
    return judgeNewRow(row, namesake, confirmed.has(line));
  }
  return rows.map((row) => ({ ...row, ...judge(row) }));
}
