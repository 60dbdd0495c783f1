// Money as people type it, which may name its currency.
import { readDecimal, readSymbols } from './typed.js';

// "mil" is a thousand, and no currency's code.
const CURRENCY_NAME =
  /(?:us|col) ?\$|u\$s|[$€]|m\/cte\.?|pesos?|d[oó]ll?are?s?|euros?|(?!mil)[a-z]{3}(?![a-z])/gi;

const PESOS = '\\$|pesos?';
const OTHER_NAMES = {
  ...{ ARS: PESOS, CLP: PESOS, DOP: PESOS, MXN: PESOS, UYU: PESOS },
  COP: `${PESOS}|col\\$|m/cte\\.?`,
  USD: '(us)?\\$|u\\$s|d[oó]ll?are?s?',
  EUR: '€|euros?',
};

/** A decimal string, followed by whatever was typed of its currency: `900.50 usd`. */
export function readMoney(value) {
  const decimal = readDecimal(value, CURRENCY_NAME);
  const names = readSymbols(value).toLowerCase().match(CURRENCY_NAME) ?? [];
  return decimal && [decimal, ...new Set(names.map((name) => name.replace(' ', '')))].join(' ');
}

/** Money as a decimal string, or null if it names another currency than this offer's or region's. */
export function readAmount(value, { currency }) {
  const [decimal = null, ...names] = readMoney(value)?.split(' ') ?? [];
  const otherName = new RegExp(`^(${OTHER_NAMES[currency] ?? '\\$'})$`);
  const isOwn = (name) => name.toUpperCase() === currency || otherName.test(name);
  return names.every(isOwn) ? decimal : null;
}
