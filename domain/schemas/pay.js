import { z } from 'zod';
import { readDecimal } from '../typed.js';
import { readAmount, readMoney } from '../typedMoney.js';
import { across, typed } from './fields.js';

const money = (least, invalid) =>
  typed(readMoney, invalid).refine(
    (text) => parseFloat(text) >= least && parseFloat(text) < 1e12,
    invalid,
  );

/** Money above zero. It keeps the name of its currency until `inCurrency` has checked that. */
export const amount = money(0.01, 'amount_invalid');
export const amountOrZero = money(0, 'amount_or_zero_invalid');

/** The checks that turn a record's amounts into decimal strings of `currency`, or of its own. */
export function inCurrency(names, currency) {
  const read = (record, name) =>
    readAmount(record[name], { currency: record.currency ?? currency });
  return names.flatMap((name) => [
    across(
      [name, 'currency'],
      (record) => !record[name] || read(record, name),
      'amount_other_currency',
    ),
    z.overwrite((record) => (record[name] ? { ...record, [name]: read(record, name) } : record)),
  ]);
}

function count(unit, isValid, invalid) {
  const read = (value) => {
    const decimal = readDecimal(value, unit);
    return decimal && Number(decimal);
  };
  return typed(read, invalid).refine(isValid, invalid);
}

export const days = count(
  /(d[ií]as?( h[aá]bil(es)?)?|(business |working )?days?|d)\.?$/i,
  (number) => Number.isInteger(number) && number <= 365,
  'days_invalid',
);

export const hours = count(
  /(horas?|hours?|hr?s?)\.?$/i,
  (number) => number <= 240,
  'hours_invalid',
);
