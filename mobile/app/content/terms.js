import { formatDateTime, formatWindow } from './format.js';
import { t } from './index.js';

export const routeName = (offer) =>
  t('offers.route', { origin: offer.originCity, destination: offer.destCity });

export const pickupLine = (offer) =>
  t('offers.pickupAt', { window: formatWindow(offer.pickupFrom, offer.pickupTo) });

export const deliveryLine = (offer) =>
  t('offers.deliverBy', { time: formatDateTime(offer.deliveryBy) });

export const platesOf = ({ vehicle, trailer }) =>
  [vehicle.plate, trailer?.plate].filter(Boolean).join(' + ');
