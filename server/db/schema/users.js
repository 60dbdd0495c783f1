import { date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, version } from './columns.js';
import { media } from './media.js';

/** A user is new until `fullName` is saved. A deleted user keeps only the id, for past trips. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: text().unique('one_user_per_subject'),
    email: text(),
    // From Google. It signs an agent's chat messages, since agents fill in no profile.
    givenName: text(),
    fullName: text(),
    nationalId: text().unique('one_user_per_national_id'),
    phone: text().unique('one_user_per_phone'),
    roles: text().array().notNull().default([]),
    licenceNumber: text(),
    licenceCategory: text(),
    licenceExpiry: date(),
    licencePhotoId: uuid().references(() => media.id),
    // Each authorisation of the use of their data, as `{policyVersion, givenAt}`.
    consents: jsonb().notNull().default([]),
    suspendedAt: instant(),
    suspensionNote: text(),
    version: version(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index('users_by_licence_photo').on(table.licencePhotoId)],
);

export const userReference = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    refreshTokenHash: text().notNull().unique('one_session_per_token'),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    revokedAt: instant(),
    // What the app said of itself at its sign-in or its last refresh.
    appVersion: text(),
    model: text(),
    system: text(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_revocation').on(table.revokedAt),
  ],
);

/** The `saveId` of every form save that was applied, so that a late copy cannot undo a newer one. */
export const appliedSaves = pgTable(
  'applied_saves',
  {
    userId: userReference().notNull(),
    id: uuid().notNull(),
    notedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
