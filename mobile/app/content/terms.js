import { isOtherTrailerType } from '@freight/domain/trailerTypes';
import { currentFormat, formatDateTime, formatWindow } from './format.js';
import { t } from './index.js';

export const routeName = (offer) =>
  t('offers.route', { origin: offer.originCity, destination: offer.destCity });

export const loadName = (offer) =>
  [routeName(offer), currentFormat().load(offer)].filter(Boolean).join(' · ');

/** A screen's title with its load's number: "Service 10234". */
export const numbered = (title, { number }) => (number ? `${title} ${number}` : title);

export const pickupLine = (offer) =>
  t('offers.pickupAt', { window: formatWindow(offer.pickupFrom, offer.pickupTo) });

export const deliveryLine = (offer) =>
  t('offers.deliverBy', { time: formatDateTime(offer.deliveryBy) });

export const platesOf = ({ vehicle, trailer }) =>
  [vehicle.plate, trailer?.plate].filter(Boolean).join(' + ');

export const trailerWarning = (offer, trailer) =>
  isOtherTrailerType(offer, trailer) &&
  t('offers.otherTrailer', {
    wanted: offer.requiredTrailerType,
    plate: trailer.plate,
    type: trailer.trailerType,
  });

/** One end of a search. */
export const filterName = (town) =>
  town ? [town.name, town.department].filter(Boolean).join(', ') : t('offers.anywhere');

export const radiusName = ({ name, radiusKm }) =>
  t(radiusKm ? 'offers.within' : 'offers.onlyTown', { town: name, km: radiusKm });

/** What an owner's Earnings say is owed, in each currency. Empty when nothing is. */
export const sumsOwed = (earnings) =>
  (earnings?.currencies ?? [])
    .filter(({ owed }) => Number(owed) > 0)
    .map(({ owed, currency }) => currentFormat().money(owed, currency))
    .join(' + ');
