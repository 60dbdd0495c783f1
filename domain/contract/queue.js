import { LINE_ACTIONS, LINE_KINDS, QUEUE_SECTIONS } from '../queue/vocabulary.js';
import { STOPS } from '../stops.js';
import { EVENTS } from './names/events.js';
import { LoadBrief } from './ops.js';
import {
  decimal,
  id,
  instant,
  integer,
  listOf,
  mapOf,
  oneOf,
  pageOf,
  Reference,
  shape,
  text,
} from './shapes.js';
import { Contact } from './users.js';

const kind = oneOf(LINE_KINDS);

export const LineAction = shape({
  id,
  kind,
  action: oneOf(LINE_ACTIONS),
  note: text.nullable(),
  until: instant.nullable(),
  authorName: text.nullable(),
  at: instant,
});

const Facts = shape({
  near: shape({ town: text, km: integer }).describe('Where the truck last was'),
  offRoadKm: integer,
  stop: oneOf(Object.keys(STOPS)),
  expectedAt: instant,
  remarks: text,
  balance: decimal,
  currency: text,
  limit: text,
}).partial();

const Line = shape({
  id: id.describe('The same while the trouble lasts. If it comes back, it is another line'),
  kind,
  subjectId: id,
  since: instant,
  facts: Facts,
  offerId: id.nullable(),
  load: LoadBrief.nullable(),
  serviceId: id.nullable(),
  plate: text.nullable(),
  person: Contact.nullable().describe('The driver, or whoever else it is about'),
  taker: shape({ id, name: text.nullable() }).nullable(),
  snoozedUntil: instant.nullable(),
  closedAt: instant.nullable(),
  notes: listOf(LineAction).describe('Also those from earlier times that it had this trouble'),
});

export const Queue = pageOf(Line).extend({
  counts: shape(Object.fromEntries(QUEUE_SECTIONS.map((section) => [section, integer]))),
  readAt: instant.describe('The server’s time, for ages'),
});

export const ServiceLog = shape({
  authors: mapOf(text).describe('Names, by the id of a change or the status of a step'),
  manifestPages: listOf(shape({ id, at: instant, authorName: text.nullable() })),
  actions: listOf(LineAction).describe('What agents did about it in the queue'),
});

export const events = { [EVENTS.queueChanged]: Reference };
