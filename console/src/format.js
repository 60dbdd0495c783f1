import { regionDate } from '@freight/domain/region';

const MINUTE_MS = 60_000;

/** A length of time in its two largest units, such as `2 h 5 min`. */
export function formatDuration(milliseconds) {
  const minutes = Math.floor(milliseconds / MINUTE_MS);
  if (minutes < 1) return 'under 1 min';
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? `${hours} h ${minutes % 60} min`
    : `${Math.floor(hours / 24)} d ${hours % 24} h`;
}

/** Numbers as the region writes them, and times by its clocks, whatever the browser's zone. */
export function createFormat(region) {
  const numberLocale = new Intl.Locale(`und-${region.country}`).maximize().baseName;
  const numbers = new Intl.NumberFormat(numberLocale, {
    maximumFractionDigits: 2,
    useGrouping: 'always',
  });
  const dayParts = { day: 'numeric', month: 'short' };
  const timeParts = { ...dayParts, hour: '2-digit', minute: '2-digit', timeZone: region.timeZone };
  const thisYear = new Intl.DateTimeFormat('en-GB', timeParts);
  const otherYear = new Intl.DateTimeFormat('en-GB', { ...timeParts, year: 'numeric' });
  const dates = new Intl.DateTimeFormat('en-GB', { ...dayParts, year: 'numeric', timeZone: 'UTC' });
  const yearOf = (instant) => regionDate(instant, region).slice(0, 4);

  return {
    number: (value) => numbers.format(value),
    kg: (value) => `${numbers.format(value)} kg`,
    km: (value) => `${numbers.format(Math.round(value))} km`,
    money: (amount, currency = region.currency) => `${numbers.format(amount)} ${currency}`,
    date: (date) => dates.format(new Date(date)),
    time: (instant) =>
      (yearOf(instant) === yearOf(Date.now()) ? thisYear : otherYear).format(new Date(instant)),
    today: () => regionDate(Date.now(), region),
  };
}
