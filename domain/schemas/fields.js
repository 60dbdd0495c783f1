// The parts that schemas are made of. Every issue's message is a key of domain/messages.
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { regionDate } from '../region.js';
import {
  isStorableText,
  readDate,
  readDegrees,
  readKilometres,
  readLine,
  readWholeNumber,
  TEXT_RULES,
} from '../typed.js';

const LONGEST_TYPED_VALUE = 100;

export const isBlank = (value) =>
  value == null || (typeof value === 'string' && readLine(value) === '');

/** Says `blank` of a missing value, and `invalid` of any other. */
export const says = (invalid, blank = 'required') => ({
  error: ({ input }) => (isBlank(input) ? blank : invalid),
});

export const record = (shape) => z.object(shape, { error: 'object_expected' });

/** Left out, null and an empty box all mean null. */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).default(null);

/** A value that `read` cleans, or refuses by giving null. */
export function typed(read, invalid) {
  return z.union([z.string(), z.number()], says(invalid)).transform((input, context) => {
    const value = String(input).length > LONGEST_TYPED_VALUE ? null : read(input);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', input, message: says(invalid).error({ input }) });
    return z.NEVER;
  });
}

const text = ({ read, longest, tooLong }) =>
  z
    .string(says('text_expected'))
    .refine(isStorableText, 'text_unreadable')
    .overwrite(read)
    .min(1, 'required')
    .max(longest, tooLong);

export const line = text(TEXT_RULES.line);

export const note = text(TEXT_RULES.note);

export const reference = z.preprocess(
  (value) => (Number.isSafeInteger(value) ? String(value) : value),
  line,
);

export const choice = (values) => z.enum(values, says('choice_invalid', 'choice_required'));

// Lower case, as the database gives ids back, so that they compare as text.
export const id = z.guid(says('id_invalid')).toLowerCase();

export const photoId = z.guid(says('id_invalid', 'photo_required')).toLowerCase();

/** Names one save of a form. The server applies it once, however late a copy of it arrives. */
export const saveId = id.optional();

/** The record as the author of an edit saw it. See domain/edits/merge. */
export const seen = z.record(z.string(), z.unknown(), 'value_invalid').nullish();

export const wholeNumber = (least, most, message) =>
  typed(readWholeNumber, message).refine((number) => number >= least && number <= most, message);

export const version = wholeNumber(1, 2 ** 31 - 1, 'version_invalid');

export const kilograms = (least, outOfRange) =>
  typed(readWholeNumber, 'whole_kilograms').refine(
    (weight) => weight >= least && weight <= LIMITS.maxCapacityKg,
    outOfRange,
  );

export const kilometres = typed(readKilometres, 'distance_invalid').refine(
  (distance) => distance >= 0.1 && distance <= 20_000,
  'distance_invalid',
);

const degrees = (most, message) =>
  typed(readDegrees, message).refine((angle) => Math.abs(angle) <= most, message);

export const latitude = degrees(90, 'latitude_invalid');
export const longitude = degrees(180, 'longitude_invalid');

export const date = typed(readDate, 'date_invalid');

export const expiryDate = ({ region, now }) =>
  date.refine((day) => day > regionDate(now(), region), 'expiry_not_future');

/** Wide enough for any phone whose clock was never set, or was set wrong. */
export const isPlausibleTime = (time) => time >= 0 && time < Date.UTC(3000, 0);

export const instant = z.iso
  .datetime({ offset: true, abort: true, ...says('instant_invalid') })
  .refine((value) => isPlausibleTime(Date.parse(value)), 'instant_invalid');

/**
 * A rule over several fields, blamed on one. It runs even when others have failed, so that a form
 * shows all of its errors at once.
 */
export function across([blamed, ...others], holds, message) {
  const concerns = ({ path }) => !path?.length || [blamed, ...others].includes(path[0]);
  return z.refine(holds, {
    path: [blamed],
    error: message,
    when: ({ issues }) => !issues.some(concerns),
  });
}

export const idParams = record({ id });

const pageSize = wholeNumber(1, LIMITS.pageRows, 'limit_invalid');

export const pageFields = {
  limit: pageSize.default(50),
  cursor: optional(z.string(says('cursor_invalid')).max(500, 'cursor_invalid')),
};

/** For lists that are short, and wanted whole. */
export const wholeListSchema = record({ ...pageFields, limit: pageSize.default(LIMITS.pageRows) });
