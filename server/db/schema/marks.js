import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, trueTime } from './columns.js';
import { tripReference } from './trips.js';

/** Moments at a stop that are no state of the trip. `id` is the client's. */
export const tripMarks = pgTable(
  'trip_marks',
  {
    id: uuid().notNull(),
    serviceId: tripReference().notNull(),
    kind: text().notNull(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull(),
    ...trueTime(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.kind] })],
);
