import { sql } from 'drizzle-orm';
import { foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { media } from './media.js';
import { userReference } from './users.js';

/** What a phone gave back after a restore and the server could not place. It is the phone's word. */
export const unplacedWork = pgTable(
  'unplaced_work',
  {
    userId: userReference().notNull(),
    id: text().notNull(),
    // What an agent deals with as one: a service's id, or else the user's.
    caseId: uuid().notNull(),
    // An outbox entry's type, or 'service' for the phone's copy of one.
    type: text().notNull(),
    payload: jsonb().notNull(),
    reason: text().notNull(),
    madeAt: instant().notNull(),
    receivedAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('open_unplaced_work')
      .on(table.caseId, table.receivedAt)
      .where(sql`${table.closedAt} is null`),
  ],
);

export const unplacedPhotos = pgTable(
  'unplaced_photos',
  {
    userId: uuid().notNull(),
    workId: text().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.workId, table.mediaId] }),
    foreignKey({
      name: 'unplaced_photos_work_fk',
      columns: [table.userId, table.workId],
      foreignColumns: [unplacedWork.userId, unplacedWork.id],
    }).onDelete('cascade'),
    index('unplaced_photos_by_media').on(table.mediaId),
  ],
);
