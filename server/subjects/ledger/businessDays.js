import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { DAY_MS } from '@freight/domain/time/units';

const WEEKEND = [6, 0];
const calendars = new Map();

// The library holds every country, and is slow to load. A thread stalls no request meanwhile, and
// gives the memory back.
async function readHolidays(country, year) {
  const worker = new Worker(new URL('holidaysWorker.js', import.meta.url), {
    // The longest term, 365 business days, ends within these.
    workerData: { country, years: [year, year + 1, year + 2] },
    execArgv: [],
  });
  const [midnights] = await once(worker, 'message');
  return new Set(midnights);
}

function holidaysFrom(country, year) {
  const key = `${country} ${year}`;
  if (!calendars.has(key)) {
    calendars.set(key, readHolidays(country, year));
    calendars.get(key).catch(() => calendars.delete(key));
  }
  return calendars.get(key);
}

/** The day that is `count` weekdays after another, not counting the country's public holidays. */
export async function addBusinessDays(day, count, { country }) {
  if (count === 0) return day;
  const holidays = await holidaysFrom(country, Number(day.slice(0, 4)));
  let midnight = Date.parse(day);
  for (let left = count; left > 0;) {
    midnight += DAY_MS;
    if (!WEEKEND.includes(new Date(midnight).getUTCDay()) && !holidays.has(midnight)) left -= 1;
  }
  return new Date(midnight).toISOString().slice(0, 10);
}
