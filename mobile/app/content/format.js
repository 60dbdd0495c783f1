import { DEFAULT_REGION, regionDate, regionDateTime } from '@freight/domain/region';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { currentLanguage, t } from './index.js';

const DATE_LOCALES = { en: enUS, es };
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

let region = DEFAULT_REGION;

/** Times are shown in the region's zone, whatever the phone is set to. */
export function setRegion(served) {
  region = served;
}

// Building a NumberFormat is slow on Hermes, and a list formats hundreds of values.
const numberFormats = new Map();

function formatWith(options, value, language = currentLanguage()) {
  const locale = `${language}-${region.country}`;
  const key = locale + JSON.stringify(options);
  if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(locale, options));
  return numberFormats.get(key).format(value);
}

export const formatNumber = (value, decimals = 0) =>
  formatWith({ maximumFractionDigits: decimals }, value);

const spanishSignOf = (currency) =>
  formatWith({ style: 'currency', currency }, 0, 'es').replace(/[\d\s.,]/g, '');

/** Cents appear only when there are some. */
export function formatMoney(amount, currency = region.currency) {
  const decimals = Number.isInteger(Number(amount)) ? 0 : 2;
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const spelled = (currencyDisplay) =>
    formatWith({ style: 'currency', currency, currencyDisplay, ...digits }, Number(amount));
  if (currency !== region.currency) return spelled('code');
  // Hermes ignores `narrowSymbol`, and in English writes "COP 900". Spanish knows the local sign.
  return spelled('narrowSymbol').replace(/^[A-Z]{3}\s?/, () => spanishSignOf(currency));
}

export const formatWeight = (kg) => `${formatNumber(kg)} kg`;
export const formatDistance = (km) => `${formatNumber(km, km < 10 ? 1 : 0)} km`;

/** A `YYYY-MM-DD` day as a Date at local noon, which no clock change moves to another day. */
export const dayToDate = (day) => new Date(`${day}T12:00:00`);
export const dateToDay = (date) => format(date, 'yyyy-MM-dd');

export const daysBetween = (fromDay, toDay) =>
  (Date.parse(toDay) - Date.parse(fromDay)) / (DAY_MINUTES * MINUTE_MS);

const dayOf = (value) => (/^\d{4}-\d\d-\d\d$/.test(value) ? value : regionDate(value, region));
const spell = (day, pattern) =>
  format(dayToDate(day), pattern, { locale: DATE_LOCALES[currentLanguage()] });

/** "15 Mar 2027", from a `YYYY-MM-DD` day or an instant. */
export const formatDate = (value) => spell(dayOf(value), 'd MMM yyyy');

/** "Today", "Tomorrow" or "Mon 15 Mar", with the year when it is not this one. */
export function formatDay(value, now = Date.now()) {
  const [day, today] = [dayOf(value), dayOf(now)];
  const nearDay = NEAR_DAYS[daysBetween(today, day)];
  if (nearDay) return t(nearDay);
  return day.slice(0, 4) === today.slice(0, 4) ? spell(day, 'EEE d MMM') : formatDate(day);
}

export const formatTime = (instant) => regionDateTime(instant, region).slice(11);

export const formatDateTime = (instant, now) =>
  `${formatDay(instant, now)}, ${formatTime(instant)}`;

/** "Today, 08:00 – 12:00"; the second day is named only when it differs. */
export function formatWindow(from, to, now) {
  const end = dayOf(from) === dayOf(to) ? formatTime(to) : formatDateTime(to, now);
  return `${formatDateTime(from, now)} – ${end}`;
}

/** "45 min", "5 h 30 min", "2 days 3 h". */
export function formatDuration(totalMinutes) {
  const whole = Math.round(totalMinutes);
  const days = Math.floor(whole / DAY_MINUTES);
  const hours = Math.floor((whole % DAY_MINUTES) / 60);
  const minutes = days ? 0 : whole % 60;
  const parts = [
    days && t('common.days', { count: days }),
    hours && `${hours} h`,
    minutes && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** "just now", "12 min ago". */
export function formatAge(instant, now = Date.now()) {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  return minutes < 1 ? t('common.justNow') : t('common.ago', { duration: formatDuration(minutes) });
}

/** "+57 300 123 4567". A number of another shape is left as it is. */
export const formatPhone = (phone) =>
  phone.replace(/^(\+\d\d)(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3 $4');
