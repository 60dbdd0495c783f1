// A phone's clock can be wrong by any amount, and can be put right in mid-trip.
import { CLOCK_SLACK_MS } from '../time/trueTime.js';
import { follow, isPoor, relocate } from './odometer.js';

/** Whether `earlier` claims a time that has not come, while `point` is of the present. */
export const wasDatedAhead = (earlier, point, now) =>
  earlier?.time > now + CLOCK_SLACK_MS && Math.abs(point.time - now) <= CLOCK_SLACK_MS;

/** As `follow`, for points as they come: one that was dated ahead must not freeze the rest. */
export function followLive(odometer, point, now) {
  return wasDatedAhead(odometer.latest, point, now) && !isPoor(point)
    ? relocate(odometer, point)
    : follow(odometer, point);
}
