import { parentPort, workerData } from 'node:worker_threads';
import { DAY_MS } from '@freight/domain/time/units';
import Holidays from 'date-holidays';

const { country, years } = workerData;
const calendar = new Holidays(country, { types: ['public'] });

/** A holiday may last several days, or only an afternoon. */
function midnightsOf({ date, start, end }) {
  const length = Math.floor((end - start + 3_600_000) / DAY_MS);
  return Array.from({ length }, (_, day) => Date.parse(date.slice(0, 10)) + day * DAY_MS);
}

parentPort.postMessage(years.flatMap((year) => calendar.getHolidays(year)).flatMap(midnightsOf));
