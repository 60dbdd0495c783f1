// A date and a time of day, as people and their spreadsheets write them.
import { readDate, readSymbols } from './typed.js';

const MONTHS = [
  ...['enero january', 'febrero february', 'marzo march', 'abril april', 'mayo', 'junio june'],
  ...['julio july', 'agosto august', 'septiembre september', 'octubre october'],
  ...['noviembre november', 'diciembre december'],
];
const WEEKDAY =
  /^(lun|mar(?=tes|\W+\d+\W+[a-z])|mi[eé]|jue|vie|s[aá]b|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const CLOCK =
  /(?:^|t|,? (?:- |a las? |at )?)(\d\d?)(?::([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?)? ?(?:([ap])\.? ?m\.?|h(?:rs?|oras)?\.?)?$/;
// Colombia writes noon as `12:00 m.`.
const NOON = /((?:^| )12(?::[0-5]\d){0,2}) ?m\.?$/;
const ZONE = /(:\d\d(?:[.,]\d+)?) ?(?:z|utc|([+-])([01]\d):?([0-5]\d))$/;

/** As `readDate`, and also with a weekday, a month's name or a year of two digits. */
function readDay(text) {
  const parts = text.replace(WEEKDAY, '').split(/ del? |[-/., ]+/);
  if (parts.length !== 3) return null;
  if (/^[a-z]/.test(parts[0])) parts.unshift(...parts.splice(1, 1));
  const [first, month, last] = parts;
  const named =
    month.length >= 3 && MONTHS.findIndex((names) => ` ${names}`.includes(` ${month}`)) + 1;
  const isShortYear = first.length <= 2 && last.length === 2;
  return readDate([first, named || month, isShortYear ? `20${last}` : last].join('/'));
}

function readClock([, hours, minutes, seconds = '0', half]) {
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (hours > (half ? 12 : 23)) return null;
  const ms = Math.round(seconds.replace(',', '.') * 1000);
  return { hour, minute: Number(minutes ?? 0), ms };
}

/**
 * `{dayText, day, clock, zoneMinutes}`, each null unless the text has it. `day` is `dayText` as
 * `YYYY-MM-DD`, and `clock` is `{hour, minute, ms}`.
 */
export function readTimeParts(value) {
  const whole = readSymbols(value).toLowerCase();
  const [zone, , sign = '+', hours = 0, minutes = 0] = ZONE.exec(whole) ?? [];
  const text = whole.replace(ZONE, '$1').replace(NOON, '$1 pm');
  const match = CLOCK.exec(text);
  // With neither minutes nor a.m. or p.m., the last number belongs to the date.
  const clock = match && (match[2] || match[4]) ? match : null;
  const dayText = text.slice(0, clock?.index) || null;
  return {
    dayText,
    day: dayText && readDay(dayText),
    clock: clock && readClock(clock),
    zoneMinutes: zone ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : null,
  };
}

/** Whether a date in numbers has its `day` first, its `month`, or could have `either`. Else null. */
export function dateOrder(value) {
  const [, first, second] =
    /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ]/.exec(readSymbols(value))?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return 'day';
  return second > 12 ? 'month' : 'either';
}
