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

const progress = {
  distanceKm: number,
  stoppedSince: instant.nullable().describe('Null unless the truck was at a stop at its last fix'),
};
const span = { from: instant, to: instant };

export const LatestPosition = shape({ latest: Position.nullable(), ...progress });

const countForAgents = integer.optional().describe('For agents only');

export const Track = LatestPosition.extend({
  lastFixAt: instant.nullable().describe('Later than `latest` while fixes are too poor to show'),
  isDoubtful: flag.describe('Whether the time of some ping could not be established'),
  path: listOf(
    Point.extend({
      isAfterGap: flag.optional().describe('Present when no fix saw the way to this point'),
    }),
  ),
  stops: listOf(Point.extend(span)),
  gaps: listOf(shape(span)),
  mockedPings: countForAgents,
  pingsAfterCancellation: countForAgents,
});

export const events = {
  [EVENTS.servicePosition]: Position.extend({ serviceId: id, ...progress }),
};

export const requests = {
  [EVENTS.serviceWatch]: { input: watchSchema, acknowledgement: Nothing },
};
