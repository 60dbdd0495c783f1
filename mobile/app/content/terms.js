import {
  formatDateTime,
  formatDistance,
  formatMoney,
  formatPhone,
  formatWeight,
  formatWindow,
} from './format.js';
import { t } from './index.js';

const asText = (value) => value;
const asTime = (value) => formatDateTime(value);

// In the order in which a driver cares about them.
const FORMATS = {
  payAmount: formatMoney,
  currency: asText,
  originCity: asText,
  originDepartment: asText,
  destCity: asText,
  destDepartment: asText,
  distanceKm: formatDistance,
  pickupFrom: asTime,
  pickupTo: asTime,
  deliveryBy: asTime,
  cargoType: asText,
  weightKg: formatWeight,
  requiredBodyType: (value) => t(`labels.bodyType.${value}`),
  cargoDescription: asText,
  shipperType: (value) => t(`labels.shipperType.${value}`),
  shipperName: asText,
  shipperPhone: (value) => formatPhone(value),
};

export const routeName = (offer) =>
  t('offers.route', { origin: offer.originCity, destination: offer.destCity });

export const pickupLine = (offer) =>
  t('offers.pickupAt', { window: formatWindow(offer.pickupFrom, offer.pickupTo) });

export const deliveryLine = (offer) =>
  t('offers.deliverBy', { time: formatDateTime(offer.deliveryBy) });

export const platesOf = ({ vehicle, trailer }) =>
  [vehicle.plate, trailer?.plate].filter(Boolean).join(' + ');

/** What differs between two copies of an offer, as `{field: {from, to}}`. */
export const changedTerms = (before, after) =>
  Object.fromEntries(
    Object.keys(after)
      .filter((field) => before[field] !== after[field])
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );

/** A line for each changed term, such as "Pay: $2,000,000 → $2,400,000". */
export function describeChanges(fields, currency) {
  const spell = (field, side) => {
    const value = fields[field][side];
    return value == null ? '—' : FORMATS[field](value, fields.currency?.[side] ?? currency);
  };
  const lines = Object.keys(FORMATS)
    .filter((field) => fields[field])
    .map(
      (field) => `${t(`offers.terms.${field}`)}: ${spell(field, 'from')} → ${spell(field, 'to')}`,
    );
  const movedAlone = (end) => (fields[`${end}Lat`] || fields[`${end}Lng`]) && !fields[`${end}City`];
  if (movedAlone('origin')) lines.push(t('offers.originMoved'));
  if (movedAlone('dest')) lines.push(t('offers.destinationMoved'));
  return lines;
}
