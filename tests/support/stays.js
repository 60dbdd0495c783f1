import { HOUR } from './fixtures.js';
import { SITES } from './sites.js';
import { pingOf } from './tracks.js';

const FIXES = 48;

/** A service, with 4 free hours at 60,000 an hour, whose truck has just arrived at the pickup. */
export function arriveToLoad(make, driver) {
  return make.service(driver, 'loading', {
    ...SITES,
    pickupFrom: make.timeIn(-HOUR),
    pickupTo: make.timeIn(HOUR),
    freeWaitingHours: 4,
    waitingRatePerHour: '60000',
  });
}

/** Lets hours pass on the server's `clock`, during which the truck pings from one place. */
export async function standAt({ lat, lng, mocked }, hours, { clock, driver, service }) {
  const timeOf = (index) => clock.now() + Math.round(((index + 1) * hours * HOUR) / FIXES);
  const pings = Array.from({ length: FIXES }, (_, index) => ({
    ...pingOf({ lat, lng, time: timeOf(index) }),
    mocked,
  }));
  clock.advance(hours * HOUR);
  await driver.ok.post(`/services/${service.id}/pings`, { pings, isTimed: true });
}
