import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { regionDate, regionDateTime } from '../region.js';
import { MINUTE_MS } from '../time/units.js';
import { texts } from './texts.js';
import { translator } from './translate.js';

const DATE_LOCALES = { en: enUS, es };
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAY_MINUTES = 24 * 60;

/** A `YYYY-MM-DD` day as a Date at local noon, which no clock change moves to another day. */
export const dayToDate = (day) => new Date(`${day}T12:00:00`);
export const dateToDay = (date) => format(date, 'yyyy-MM-dd');

export const daysBetween = (fromDay, toDay) =>
  (Date.parse(toDay) - Date.parse(fromDay)) / (DAY_MINUTES * MINUTE_MS);

export function timeFormats({ language, region, now: clock }) {
  const t = translator(texts, language);
  const dayOf = (value) => (/^\d{4}-\d\d-\d\d$/.test(value) ? value : regionDate(value, region));
  const spell = (day, pattern) =>
    format(dayToDate(day), pattern, { locale: DATE_LOCALES[language] });

  /** "15 Mar 2027", from a `YYYY-MM-DD` day or an instant. */
  const date = (value) => spell(dayOf(value), 'd MMM yyyy');

  /** "March 2027", from `YYYY-MM`. It is a title, so Spanish has its capital too. */
  const month = (value) =>
    spell(`${value}-01`, 'MMMM yyyy').replace(/^./, (letter) => letter.toUpperCase());

  const shortMonth = (value) => spell(`${value}-01`, 'MMM');

  /** "Today", "Tomorrow" or "Mon 15 Mar"; the whole date in another year, or with no clock. */
  function day(value, now = clock?.()) {
    if (now === undefined) return date(value);
    const [named, today] = [dayOf(value), dayOf(now)];
    const nearDay = NEAR_DAYS[daysBetween(today, named)];
    if (nearDay) return t(nearDay);
    return named.slice(0, 4) === today.slice(0, 4) ? spell(named, 'EEE d MMM') : date(named);
  }

  const time = (instant) => regionDateTime(instant, region).slice(11);

  const dateTime = (instant, now) => `${day(instant, now)}, ${time(instant)}`;

  /** "08:00 – 12:00"; the second day is named only when it differs. */
  const hoursOf = (from, to, now) =>
    `${time(from)} – ${dayOf(from) === dayOf(to) ? time(to) : dateTime(to, now)}`;

  const window = (from, to, now) => `${day(from, now)}, ${hoursOf(from, to, now)}`;

  /** "45 min", "5 h 30 min", "2 days 3 h". */
  function duration(totalMinutes) {
    const whole = Math.max(0, Math.round(totalMinutes));
    const days = Math.floor(whole / DAY_MINUTES);
    const hours = Math.floor((whole % DAY_MINUTES) / 60);
    const minutes = days ? 0 : whole % 60;
    const parts = [
      days && t('days', { count: days }),
      hours && `${hours} h`,
      minutes && `${minutes} min`,
    ];
    return parts.filter(Boolean).join(' ') || '0 min';
  }

  /** "just now", "12 min ago". */
  const ago = (minutes) =>
    minutes < 1 ? t('justNow') : t('ago', { duration: duration(Math.floor(minutes)) });

  const age = (instant, now = clock()) => ago((now - new Date(instant).getTime()) / MINUTE_MS);

  return { date, month, shortMonth, day, time, dateTime, hoursOf, window, duration, ago, age };
}
