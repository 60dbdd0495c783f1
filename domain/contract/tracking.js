import { watchSchema } from '../schemas/ping.js';
import { TRIP_STATUSES } from '../vocabulary.js';
import { EVENTS } from './names/events.js';
import {
  flag,
  id,
  instant,
  integer,
  listOf,
  Nothing,
  number,
  oneOf,
  Point,
  shape,
  text,
} from './shapes.js';
import { trueTime } from './trips.js';

export const Ping = Point.extend({
  id,
  serviceId: id,
  speedKmh: number.nullable(),
  accuracyM: number.nullable(),
  mocked: flag,
  afterCancellation: flag,
  recordedAt: instant,
  receivedAt: instant,
  ...trueTime,
  counts: flag.describe('False for another phone’s ping, and for an impossible date'),
});

export const PingReceipt = shape({
  rejected: listOf(shape({ id: text.nullable(), code: text })),
  serviceStatus: oneOf(TRIP_STATUSES),
  isTrackedElsewhere: flag.optional().describe('Present when another phone tracks the trip'),
});

const Position = Point.extend({
  recordedAt: instant,
  seenAt: instant.describe('The same moment, by the server’s clock'),
  ageSeconds: integer,
});

export const LatestPosition = shape({ latest: Position.nullable() });

const countForAgents = integer.optional().describe('For agents only');

export const Track = LatestPosition.extend({
  distanceKm: number,
  isDoubtful: flag.describe('Whether the time of some ping could not be established'),
  path: listOf(Point),
  stops: listOf(Point.extend({ from: instant, to: instant })),
  mockedPings: countForAgents,
  pingsAfterCancellation: countForAgents,
});

export const events = {
  [EVENTS.servicePosition]: Position.extend({ serviceId: id }),
};

export const requests = {
  [EVENTS.serviceWatch]: { input: watchSchema, acknowledgement: Nothing },
};
