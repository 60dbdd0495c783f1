import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { tripReference } from './trips.js';
import { userReference } from './users.js';

/** What a trip's position said was wrong, when it was last looked at. */
export const roadTroubles = pgTable(
  'road_troubles',
  {
    serviceId: tripReference().notNull(),
    kind: text().notNull(),
    since: instant().notNull(),
    facts: jsonb().notNull(),
    // Of the trip and its position. Once either has moved on, the trip is due another look.
    version: integer().notNull(),
    revision: integer(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.kind] })],
);

/** How agents stand with a line of the queue. A line that nobody has touched has no row. */
export const queueStates = pgTable('queue_states', {
  id: uuid().primaryKey(),
  takerId: userReference(),
  snoozedUntil: instant(),
  closedAt: instant(),
});

/** What agents did and wrote. It outlasts the line, in its service's timeline. */
export const queueActions = pgTable(
  'queue_actions',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    subjectId: uuid().notNull(),
    action: text().notNull(),
    note: text(),
    until: instant(),
    authorId: userReference().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('queue_actions_by_subject').on(table.subjectId)],
);
