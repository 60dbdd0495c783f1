// What terms of one kind share:
//   type    how the value is stored and sent: text, integer, number, decimal, instant, flag, object,
//           or serial, which the database counts
//   schema  how typed input is read. It is handed the builders, so the table loads without zod
//   show    the value in words, given a `createFormat` and the offer that holds it
//   unit    what a form puts after the label, given the offer
//   toText  the value as a form's text, where `String` would not read back the same
//   input   the control that a form needs, where its type does not tell
import { regionDateTime } from '../region.js';
import { groupPhone } from '../text/digits.js';

export const LINE = { type: 'text', schema: (fields) => fields.line, show: (text) => text };

export const NOTE = { ...LINE, schema: (fields) => fields.note, input: 'note' };

/** A code, which a program or a spreadsheet may give as a number. */
export const REFERENCE = { ...LINE, schema: (fields) => fields.reference };

export const PHONE = {
  type: 'text',
  schema: (fields, region) => fields.phoneNumber(region),
  show: groupPhone,
  toText: groupPhone,
  input: 'phone',
};

/** One of `choices`, whose words are the group `labels` of domain/text/labels. */
export const oneOf = (choices, labels) => ({
  type: 'text',
  choices,
  labels,
  schema: (fields) => fields.choice(choices),
  show: (choice, format) => format.label(labels, choice),
});

export const AMOUNT = {
  type: 'decimal',
  schema: (fields) => fields.amount,
  show: (amount, format, { currency }) => format.money(amount, currency),
  unit: ({ currency }) => currency,
};

export const AMOUNT_OR_ZERO = { ...AMOUNT, schema: (fields) => fields.amountOrZero };

export const BUSINESS_DAYS = {
  type: 'integer',
  schema: (fields) => fields.days,
  show: (days, format) => format.paymentDays(days),
};

export const HOURS = {
  type: 'number',
  schema: (fields) => fields.hours,
  show: (hours, format) => `${format.number(hours, 2)} h`,
};

export const CURRENCY = {
  ...LINE,
  schema: (fields) => fields.line.toUpperCase().regex(/^[A-Z]{3}$/, 'currency_invalid'),
};

export const WEIGHT = {
  type: 'integer',
  schema: (fields) => fields.kilograms(1, 'weight_out_of_range'),
  show: (kg, format) => format.weight(kg),
  unit: () => 'kg',
};

export const DISTANCE = {
  type: 'number',
  schema: (fields) => fields.kilometres,
  show: (km, format, offer) => format.loadedDistance({ ...offer, distanceKm: km }, 2),
  unit: () => 'km',
  // Three decimals would be read back as thousands.
  toText: (km) => String(Number(km.toFixed(2))),
};

export const TIME = {
  type: 'instant',
  schema: (fields, region) => fields.regionTime(region),
  show: (instant, format) => format.dateTime(instant),
  toText: regionDateTime,
};

const DEGREES = {
  type: 'number',
  isFilledIn: true,
  show: (degrees) => degrees.toFixed(4),
  input: 'degrees',
};
export const LATITUDE = { ...DEGREES, schema: (fields) => fields.latitude };
export const LONGITUDE = { ...DEGREES, schema: (fields) => fields.longitude };
