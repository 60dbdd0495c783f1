import { offerRefusal } from '@freight/domain/eligibility';
import { foldText } from '@freight/domain/foldText';
import { isActive } from '@freight/domain/tripFlow';
import { readWholeNumber } from '@freight/domain/typed';
import { and, eq, gte, lt, or, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { isLiveTrip } from '../db/conditions.js';
import { needsNewTimes, offers } from '../db/schema/offers.js';
import { trips } from '../db/schema/trips.js';
import { Refusal } from '../platform/errors.js';
import { presentOfferToAgent } from '../subjects/offers/present.js';
import { mentionsLoad, textOf } from './mentions.js';

// As in the index `offers_by_text`.
export const searchedText = textOf([
  ...[offers.originKey, offers.destKey, offers.shipperName],
  ...[offers.customerReference, offers.manifestNumber, sql`${offers.number}::text`],
  offers.shipperPhone,
  ...[offers.pickupSite, offers.deliverySite].map((site) => sql`${site} ->> 'contactPhone'`),
]);

const unsettledServiceId = sql`(select unsettled.id from trips unsettled
  where unsettled.offer_id = ${offers.id} and unsettled.unsettled_since is not null limit 1)`;

const selectOffers = (db) =>
  db
    .select({
      ...presentOfferToAgent(offers),
      serviceId: trips.id,
      serviceStatus: trips.status,
      unsettledServiceId,
      needsNewTimes: sql`${needsNewTimes(offers)} is true`,
    })
    .from(offers)
    .leftJoin(trips, and(eq(trips.offerId, offers.id), isLiveTrip));

export const isExpired = (offer, now) =>
  offer.status === 'open' && offerRefusal(offer, now) !== null;

const present = (offer, now) => ({
  ...offer,
  isExpired: isExpired(offer, now),
  isEditable: offer.status === 'open' || isActive(offer.serviceStatus),
});

// An offer that nobody took in time is still stored as open.
function hasStatus(status, now) {
  if (status === 'needs_times') return needsNewTimes(offers);
  if (status !== 'open' && status !== 'expired') return eq(offers.status, status);
  const compare = status === 'open' ? gte : lt;
  return and(eq(offers.status, 'open'), compare(offers.pickupTo, new Date(now)));
}

/** A condition on `offers`, if the search is a load's number: `10234`, `#10.234` or `carga 10234`. */
export function hasNumber(search) {
  const number = readWholeNumber(foldText(search).replace(/^(load|carga)? ?#?/, ''));
  return number && number < 2 ** 31 ? eq(offers.number, number) : undefined;
}

export const isOfferMeant = (search, region) =>
  or(hasNumber(search), mentionsLoad(search, searchedText, region));

/** Newest first. */
export async function listOffers({ db, now, region }, { status, search, limit, cursor }) {
  const at = now();
  const { where, orderBy } = keyset(offers.createdAt, offers.id, readCursor(cursor), {
    descending: true,
  });
  const rows = await selectOffers(db)
    .where(
      and(
        status ? hasStatus(status, at) : undefined,
        search ? isOfferMeant(search, region) : undefined,
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'createdAt', present: (row) => present(row, at) });
}

export async function readOffer({ db, now }, id) {
  const [offer] = await selectOffers(db).where(eq(offers.id, id));
  if (!offer) throw new Refusal(404, 'not_found');
  return present(offer, now());
}
