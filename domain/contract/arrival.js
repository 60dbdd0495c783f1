import { Road } from './offers.js';
import { flag, id, instant, integer, oneOf, Point, shape } from './shapes.js';

const range = { earliest: instant, likeliest: instant, latest: instant };

export const Estimate = shape({
  stop: oneOf(['pickup', 'delivery']),
  ...range,
  punctuality: oneOf(['on_time', 'tight', 'late']).describe(
    '`tight` if `latest` is after the stop’s deadline, and `late` if `likeliest` is',
  ),
  remainingKm: integer,
  isThere: flag.describe('The truck stands at the stop, and the three times are when it came'),
  basis: oneOf(['position', 'loading', 'in_transit', 'mark']).describe(
    'What says where the truck is: a position, a step at the pickup, or the driver’s mark at the delivery',
  ),
  basisAt: instant,
});

export const Arrival = shape({
  estimate: Estimate.nullable().describe('Null unless the truck is running, located and on a road'),
  line: Road.shape.line
    .nullable()
    .describe('The way to the stop, when the truck is not on the service’s `road`'),
});

/** Where a running trip was last seen. */
export const Sighting = Point.extend({
  id: id.describe('The service’s'),
  seenAt: instant,
  stoppedSince: instant.nullable(),
  line: Arrival.shape.line,
});

/** The point is the delivery's at the time. */
export const DepartureEstimate = Point.extend({ madeAt: instant, ...range });
