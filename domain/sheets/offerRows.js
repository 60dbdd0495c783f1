// From the texts of one row to an offer, by the same schema and rules as the form.
import { z } from 'zod';
import { locate } from '../atlas/places.js';
import { MESSAGES } from '../messages/index.js';
import { remembering } from '../remembering.js';
import { completeTerms, placeAt, warningsOf } from '../roads/offerRoute.js';
import { offerSchema, readRegionTime } from '../schemas/offer.js';
import { TERM_FIELDS, termField } from '../terms/fields.js';
import { readWholeNumber } from '../typed.js';
import { dateOrder, readTimeParts } from '../typedTime.js';
import { choiceNames, choiceReader, damageTo } from './cells.js';

// No truck carries more tonnes than this, and no load is so few kilograms.
const MOST_TONNES = 60;
// Taking a day for a month moves a date by at least this much.
const SWAPPED_DATE_MS = 25 * 24 * 3_600_000;

const TIMES = TERM_FIELDS.filter(({ type }) => type === 'instant').map(({ name }) => name);
const FIELDS = TERM_FIELDS.map((field) => ({
  ...field,
  path: field.name.split('.'),
  readChoice: field.choices && choiceReader(field),
}));

/** Whether a row has a date that can only be read with its month first. */
export const hasMonthFirst = (texts) =>
  TIMES.some((name) => texts[name] && dateOrder(texts[name]) === 'month');

function timeProblem(text) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return { code: 'date_is_number' };
  if (dateOrder(text) === 'month') return { code: 'date_month_first', text };
  return { code: readTimeParts(text).day && !text.includes(':') ? 'time_missing' : 'time_invalid' };
}

function timeText(name, texts) {
  // A window may end with only an hour.
  const isSameDay = name === 'pickupTo' && texts.pickupFrom && !readTimeParts(texts[name]).dayText;
  return isSameDay ? `${readTimeParts(texts.pickupFrom).dayText} ${texts[name]}` : texts[name];
}

function doubtsOf(terms, texts, now) {
  const doubts = warningsOf(terms);
  if (terms.weightKg <= MOST_TONNES) doubts.weightKg = { code: 'weight_light', kg: terms.weightKg };
  const starts = { pickupFrom: now, deliveryBy: Date.parse(terms.pickupFrom) };
  for (const [name, start] of Object.entries(starts)) {
    const isFar = Date.parse(terms[name]) - start > SWAPPED_DATE_MS;
    if (isFar && dateOrder(texts[name]) === 'either') doubts[name] = { code: 'date_far' };
  }
  return doubts;
}

// So that a row shows all of its errors at once, and not its towns' after the others are corrected.
function townProblems(texts, errors) {
  const named = ['origin', 'dest'].filter((end) => !errors[`${end}City`] && !texts[`${end}Lat`]);
  const found = named.map((end) => [`${end}City`, locate({ ...placeAt(texts, end), lat: null })]);
  return Object.fromEntries(
    found.flatMap(([name, { problem }]) => (problem ? [[name, problem]] : [])),
  );
}

/**
 * Returns `read(texts, clashes)`, which gives `{errors}` or `{terms, warnings}`. `monthFirstLine`
 * is where the sheet has a date with its month first, which puts its other dates in doubt.
 */
export function offerReader({ region, now, language, monthFirstLine }) {
  const schema = z.compile(offerSchema({ region }));

  // A sheet's rows share a few times, and a zone's offset is slow to look up.
  const instantOf = remembering((text) => readRegionTime(text, region) ?? text);

  function valueOf({ name, type, readChoice }, texts) {
    if (type !== 'instant') return readChoice?.(texts[name]) ?? texts[name];
    return instantOf(timeText(name, texts));
  }

  function ambiguityIn({ name, type }, text) {
    if (type === 'instant' && monthFirstLine && dateOrder(text) === 'either') {
      return { code: 'date_order_unclear', text, line: monthFirstLine };
    }
    const figure = name === 'weightKg' && !/k/i.test(text) && readWholeNumber(text);
    return figure && figure <= MOST_TONNES ? { code: 'weight_unit_unclear', figure } : null;
  }

  function problemOf({ path, message }, texts) {
    const name = path.join('.');
    if (message === 'time_invalid') return timeProblem(texts[name]);
    if (message !== 'choice_invalid') {
      return { code: Object.hasOwn(MESSAGES, message) ? message : 'value_invalid' };
    }
    return {
      code: 'choice_unknown',
      text: texts[name].slice(0, 40),
      choices: choiceNames(termField(name), language),
    };
  }

  return (texts, clashes) => {
    const [input, errors] = [{}, {}];
    for (const field of FIELDS.filter(({ name }) => texts[name])) {
      const { name, path } = field;
      const problem = clashes.includes(name)
        ? { code: 'columns_disagree' }
        : (damageTo(texts[name]) ?? ambiguityIn(field, texts[name]));
      if (problem) errors[name] = problem;
      const holder = path.length > 1 ? (input[path[0]] ??= {}) : input;
      holder[path.at(-1)] = valueOf(field, texts);
    }

    const { data, error } = schema.safeParse(input);
    for (const issue of error?.issues ?? [])
      errors[issue.path.join('.')] ??= problemOf(issue, texts);
    const { terms, problems } = data
      ? completeTerms(data)
      : { problems: townProblems(texts, errors) };
    const all = { ...problems, ...errors };
    if (Object.keys(all).length > 0) return { errors: all };
    return { terms, warnings: doubtsOf(terms, texts, now) };
  };
}
