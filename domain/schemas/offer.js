import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { readAmount, readDate, readKilometres, readSymbols } from '../typed.js';
import { BODY_TYPES, OFFER_SORTS, SHIPPER_TYPES } from '../vocabulary.js';
import {
  across,
  choice,
  date,
  id,
  instant,
  isPlausibleTime,
  kilograms,
  latitude,
  line,
  longitude,
  note,
  optional,
  pageFields,
  record,
  typed,
  version,
} from './fields.js';
import { phoneNumber } from './phone.js';

const WALL_TIME = /^(.+?)(?:T|,? )([01]?\d|2[0-3]):([0-5]\d)(?::00)?$/;

/** An instant, or a date and time with no zone, which is read on the region's clock. */
export function readRegionTime(value, region) {
  const text = readSymbols(value);
  if (instant.safeParse(text).success) return new Date(text).toISOString();
  const [, typedDay = '', hour, minute] = WALL_TIME.exec(text) ?? [];
  const [year, month, day] = readDate(typedDay)?.split('-').map(Number) ?? [];
  if (!year) return null;
  const time = +new TZDate(year, month - 1, day, Number(hour), Number(minute), region.timeZone);
  return isPlausibleTime(time) ? new Date(time).toISOString() : null;
}

const kilometres = typed(readKilometres, 'distance_invalid').refine(
  (distance) => distance >= 0.1 && distance <= 20_000,
  'distance_invalid',
);

function termFields(region) {
  const time = typed((value) => readRegionTime(value, region), 'time_invalid');
  return {
    shipperType: choice(SHIPPER_TYPES),
    shipperName: line,
    shipperPhone: phoneNumber(region),
    originCity: line,
    originDepartment: optional(line),
    originLat: latitude,
    originLng: longitude,
    destCity: line,
    destDepartment: optional(line),
    destLat: latitude,
    destLng: longitude,
    distanceKm: kilometres,
    cargoType: line,
    cargoDescription: note,
    weightKg: kilograms(1, 'weight_out_of_range'),
    requiredBodyType: choice(BODY_TYPES),
    pickupFrom: time,
    pickupTo: time,
    deliveryBy: time,
    payAmount: typed((value) => readAmount(value, region), 'amount_invalid').refine(
      (amount) => Number(amount) > 0 && Number(amount) < 1e12,
      'amount_invalid',
    ),
    currency: line
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'currency_invalid')
      .default(region.currency),
  };
}

const notBeforePickup = (field, message) =>
  across([field, 'pickupFrom'], (offer) => offer[field] >= offer.pickupFrom, message);

export function offerSchema({ region }) {
  return record({ id: id.optional(), ...termFields(region) }).check(
    notBeforePickup('pickupTo', 'pickup_ends_before_start'),
    notBeforePickup('deliveryBy', 'delivery_before_pickup'),
  );
}

/** Only the fields that were sent. With `version`, the edit is refused if the offer has moved on. */
export function offerPatchSchema({ region }) {
  const withoutDefault = (field) => (field instanceof z.ZodDefault ? field.unwrap() : field);
  const fields = Object.entries(termFields(region)).map(([name, field]) => [
    name,
    withoutDefault(field),
  ]);
  return record({
    ...Object.fromEntries(fields),
    status: choice(['withdrawn']),
    version,
  }).partial();
}

const needsPosition = (field) =>
  across(
    [field, 'sort', 'withinKm'],
    (search) => search[field] !== null || (search.sort !== 'nearest' && search.withinKm === null),
    'position_required',
  );

export const offerSearchSchema = record({
  ...pageFields,
  origin: optional(line),
  originDepartment: optional(line),
  destination: optional(line),
  destDepartment: optional(line),
  bodyType: optional(choice(BODY_TYPES)),
  date: optional(date),
  sort: choice(OFFER_SORTS).default('pickup'),
  lat: optional(latitude),
  lng: optional(longitude),
  withinKm: optional(kilometres),
  fitsMyVehicles: z.union([z.boolean(), z.stringbool()], 'choice_invalid').default(false),
}).check(needsPosition('lat'), needsPosition('lng'));

export const offerHintsSchema = record({ enabled: z.boolean('choice_invalid') });
