import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns.js';
import { tripReference } from './trips.js';
import { userReference } from './users.js';

/** A service's account. Rows are only ever added, under their trip's lock. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey(),
    serviceId: tripReference().notNull(),
    seq: integer().notNull(),
    kind: text().notNull(),
    // What it adds to the balance.
    effect: numeric().notNull(),
    stop: text(),
    // The entry that it reverses.
    entryId: uuid(),
    note: text(),
    // Null when it follows from the service's terms or state.
    authorId: userReference(),
    authorName: text(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('ledger_entries_in_order').on(table.serviceId, table.seq)],
);

const sum = () => numeric().notNull().default('0');

export const isOwed = (table) => sql`${table.endedOn} is not null and ${table.balance} > 0`;
export const isOverpaid = (table) => sql`${table.endedOn} is not null and ${table.balance} < 0`;
/** Without payment days there is no due date, and the debt is as old as the service's end. */
export const owedSince = (table) => sql`coalesce(${table.dueOn}, ${table.endedOn})`;

/** What a trip and its entries come to, for lists and sums. Written with every change to either. */
export const ledgers = pgTable(
  'ledgers',
  {
    id: tripReference().primaryKey(),
    ownerId: userReference().notNull(),
    vehicleId: uuid().notNull(),
    currency: text().notNull(),
    pay: sum(),
    extras: sum(),
    waiting: sum(),
    deductions: sum(),
    total: sum(),
    paid: sum(),
    balance: sum(),
    // The region's day of the delivery or the cancellation.
    endedOn: date(),
    dueOn: date(),
    // While the truck is at a stop, when its free hours run out.
    freeUntil: instant(),
    // The end of the oldest stay whose waiting pay is proposed and that no agent has decided on.
    proposedSince: instant(),
  },
  (table) => [
    index('ledgers_by_owner').on(table.ownerId, table.endedOn, table.id),
    index('owed_ledgers').on(owedSince(table), table.id).where(isOwed(table)),
    index('overpaid_ledgers').on(table.endedOn, table.id).where(isOverpaid(table)),
    index('waiting_ledgers')
      .on(table.freeUntil)
      .where(sql`${table.freeUntil} is not null`),
    index('proposing_ledgers')
      .on(table.proposedSince, table.id)
      .where(sql`${table.proposedSince} is not null`),
  ],
);
