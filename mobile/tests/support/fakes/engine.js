// Makes Node's engine as poor as React Native's Hermes, for the app and its libraries alike.

const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const LACKING = [
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [iterators, 'drop', 'every', 'filter', 'find', 'flatMap', 'forEach'],
  [iterators, 'map', 'reduce', 'some', 'take', 'toArray'],
  [Intl, 'DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  // Android has it, iOS does not.
  [Intl.NumberFormat.prototype, 'formatToParts'],
];

export function imitateHermes(platform) {
  for (const [owner, ...names] of LACKING) for (const name of names) delete owner[name];

  const { DateTimeFormat, NumberFormat } = Intl;
  Intl.DateTimeFormat = function (locale, options) {
    const countsTo24 = platform === 'android' && options?.hourCycle === 'h23';
    return new DateTimeFormat(locale, countsTo24 ? { ...options, hourCycle: 'h24' } : options);
  };
  Intl.NumberFormat = function (locale, options) {
    const isNarrow = options?.currencyDisplay === 'narrowSymbol';
    return new NumberFormat(locale, isNarrow ? { ...options, currencyDisplay: 'symbol' } : options);
  };
}
