import { AMOUNTS, TERMS } from '../terms/table.js';

const TYPED_TERMS = Object.keys(TERMS).filter((name) => !TERMS[name].isDerived);

/** The terms of the origin, and those of the destination. */
export const PLACES = ['origin', 'dest'].map((end) =>
  ['City', 'Department', 'Lat', 'Lng'].map((part) => end + part),
);

/** How two edits of an offer merge. The same edit means more once a driver has taken the offer. */
export const OFFER_MERGING = {
  together: [
    ...PLACES.map((place) => [...place, 'distanceKm']),
    [...PLACES[0], 'pickupSite'],
    [...PLACES[1], 'deliverySite'],
    ...AMOUNTS.map((amount) => [amount, 'currency']),
  ],
  premises: ['serviceId'],
};

/** What an edit of an offer starts from. A distance that follows the road is one that nobody set. */
export function editableInOffer(offer) {
  const names = [...TYPED_TERMS, 'serviceId'].filter((name) => name in offer);
  const isUnset = (name) => name === 'distanceKm' && offer.isDistanceApproximate;
  return Object.fromEntries(names.map((name) => [name, isUnset(name) ? null : offer[name]]));
}
