import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { AMOUNTS, TERMS } from '../terms/table.js';
import { readTimeParts } from '../typedTime.js';
import { BODY_TYPES, OFFER_SORTS, SORTS_BY_POSITION } from '../vocabulary.js';
import * as fields from './fields.js';
import {
  across,
  choice,
  date,
  id,
  isBlank,
  isPlausibleTime,
  kilometres,
  latitude,
  line,
  longitude,
  optional,
  pageFields,
  record,
  seen,
  typed,
  version,
  wholeNumber,
} from './fields.js';
import * as pay from './pay.js';
import { phoneNumber } from './phone.js';

/** An instant, or a date and time with no zone, which is read on the region's clock. */
export function readRegionTime(value, region) {
  const { day, clock, zoneMinutes } = readTimeParts(value);
  if (!day || !clock) return null;
  const [year, month, date] = day.split('-').map(Number);
  const wall = [year, month - 1, date, clock.hour, clock.minute];
  const minuteBegan =
    zoneMinutes === null
      ? +new TZDate(...wall, region.timeZone)
      : Date.UTC(...wall) - zoneMinutes * 60_000;
  return isPlausibleTime(minuteBegan) ? new Date(minuteBegan + clock.ms).toISOString() : null;
}

export const regionTime = (region) =>
  typed((value) => readRegionTime(value, region), 'time_invalid');

const BUILDERS = { ...fields, ...pay, phoneNumber, regionTime };

const eachTerm = (table, toField) =>
  Object.fromEntries(
    Object.entries(table)
      .filter(([, term]) => !term.isDerived)
      .map(([name, term]) => [name, toField(term)]),
  );

// A form sends an object whose boxes were all left empty.
const isLeftEmpty = (value, { parts }) =>
  isBlank(value) || (parts && typeof value === 'object' && Object.values(value).every(isBlank));

const mayBeLeftOut = ({ isOptional, isFilledIn }) => isOptional || isFilledIn;

const wholePoint = [
  ['lat', 'lng'],
  ['lng', 'lat'],
].map(([part, other]) =>
  across([part, other], (site) => site[part] !== null || site[other] === null, 'point_incomplete'),
);

function sentTerm(term, region) {
  const field = term.parts
    ? record(termFields(region, term.parts)).check(...wholePoint)
    : term.schema(BUILDERS, region);
  if (!mayBeLeftOut(term)) return field;
  return z.preprocess((value) => (isLeftEmpty(value, term) ? null : value), field.nullable());
}

/** The shape of a table's terms. One that is left out takes its default, if it has one. */
export const termFields = (region, table = TERMS) =>
  eachTerm(table, (term) => {
    const field = sentTerm(term, region);
    if (term.defaultIn && term.type === 'decimal') return field.optional();
    if (term.defaultIn) return field.default(term.defaultIn(region));
    return mayBeLeftOut(term) ? field.default(null) : field;
  });

// An amount's default waits until the currency has been read.
const withDefaultAmounts = (region) =>
  z.overwrite((offer) => {
    const leftOut = AMOUNTS.filter((name) => offer[name] === undefined);
    const defaultOf = (name) => [name, TERMS[name].defaultIn?.(region, offer.currency)];
    return { ...offer, ...Object.fromEntries(leftOut.map(defaultOf)) };
  });

const isAdvanceWithinPay = (offer) =>
  !(parseFloat(offer.advanceAmount) > parseFloat(offer.payAmount));

const notBeforePickup = (field, message) =>
  across([field, 'pickupFrom'], (offer) => offer[field] >= offer.pickupFrom, message);

export function offerSchema({ region }, otherFields) {
  return record({ id: id.optional(), ...termFields(region), ...otherFields }).check(
    ...pay.inCurrency(AMOUNTS),
    withDefaultAmounts(region),
    across(['advanceAmount', 'payAmount'], isAdvanceWithinPay, 'advance_over_pay'),
    notBeforePickup('pickupTo', 'pickup_ends_before_start'),
    notBeforePickup('deliveryBy', 'delivery_before_pickup'),
  );
}

/** An offer to publish, once for each of its `trucks`. */
export const newOfferSchema = (context) =>
  offerSchema(context, {
    trucks: wholeNumber(1, LIMITS.trucksPerOffer, 'trucks_invalid').default(1),
  });

/**
 * Only the fields that were sent. If the offer has moved on, an edit with `seen` is merged, and one
 * with `version` is refused.
 */
export function offerPatchSchema({ region }) {
  return record({
    ...eachTerm(TERMS, (term) => sentTerm(term, region)),
    status: choice(['withdrawn']),
    version,
    seen,
  }).partial();
}

/** Reads the amounts of an edit, once the currency of its offer is known. */
export const editedAmountsSchema = ({ currency }) =>
  z.looseObject({}).check(...pay.inCurrency(AMOUNTS, currency));

const needsPosition = (field) =>
  across(
    [field, 'sort', 'withinKm'],
    (search) =>
      search[field] !== null ||
      (!SORTS_BY_POSITION.includes(search.sort) && search.withinKm === null),
    'position_required',
  );

const laneFields = {
  origin: optional(line),
  originDepartment: optional(line),
  originRadiusKm: optional(kilometres),
  destination: optional(line),
  destDepartment: optional(line),
};

export const laneSchema = record(laneFields).check(
  across(['origin', 'destination'], (lane) => lane.origin || lane.destination, 'lane_needs_town'),
);

export const laneSettingsSchema = record({ limitsNotifications: z.boolean('choice_invalid') });

export const routeQuerySchema = record({
  origin: line,
  originDepartment: optional(line),
  originLat: optional(latitude),
  originLng: optional(longitude),
  destination: line,
  destDepartment: optional(line),
  destLat: optional(latitude),
  destLng: optional(longitude),
});

const isAskedFor = z.union([z.boolean(), z.stringbool()], 'choice_invalid').default(false);

export const offerSearchSchema = record({
  ...pageFields,
  ...laneFields,
  bodyType: optional(choice(BODY_TYPES)),
  date: optional(date),
  sort: choice(OFFER_SORTS).default('pickup'),
  lat: optional(latitude),
  lng: optional(longitude),
  withinKm: optional(kilometres),
  fitsMyVehicles: isAskedFor,
  withCriteria: isAskedFor,
}).check(needsPosition('lat'), needsPosition('lng'));
