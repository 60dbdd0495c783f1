// Every table, and what becomes of it when a person downloads their data or deletes their account.
import { eq, inArray, or, sql } from 'drizzle-orm';
import { involves, wasCancelledBy } from '../../db/conditions.js';
import * as tables from '../../db/schema/index.js';
import { isOfferedTo, TRAILERS, VEHICLES } from '../../subjects/fleet/kinds.js';
import { presentRecord, selectRecords } from '../../subjects/fleet/read.js';
import { presentService, selectServices } from '../../subjects/trips/present.js';

const { trips } = tables;

const by = (column) => (table, userId) => eq(table[column], userId);

const ofTripsBy = (role) => (table, userId) =>
  inArray(
    table.serviceId,
    sql`(select ${trips.id} from ${trips} where ${trips[role]} = ${userId})`,
  );

const fleet = (kind, rows) => ({
  download: {
    rows,
    select: (db) => selectRecords(db, kind),
    present: (row, user) => presentRecord(kind, row, user),
  },
  erase: { rows: by('ownerId'), set: { plate: '', rejectReason: null } },
});

/** Rows that are one person's alone. */
const own = (column) => ({ download: { rows: by(column) }, erase: { rows: by(column) } });

const IN_SERVICE = 'It is part of each service in `trips`';
const OF_THE_LOAD = { download: IN_SERVICE, erase: 'It is the record of a load' };
const IMPERSONAL = { download: 'It is about no user', erase: 'It is about no user' };

/**
 * One entry for each export of db/schema. Where nothing is done, a text gives the reason.
 *
 * - `download`: `rows(table, userId)` is the condition. They go out whole, or as `present(row, user)`
 *   gives them, from `select(db)` if it needs a query of its own. Leave secrets and others' data out.
 * - `erase`: at the deletion, its `rows` are deleted, or changed to `set`.
 * - `lapse`, optional: the same for a deleted driver's services, once they need not prove anything.
 *   `serviceId` names the column with the service's id, if it has another name.
 */
export const HOLDINGS = {
  users: { download: { rows: by('id') }, erase: '`deleteAccount` empties the row' },
  sessions: {
    download: { rows: by('userId'), present: ({ refreshTokenHash, ...session }) => session },
    // The row stays, so that its phone is told to wipe.
    erase: { rows: by('userId'), set: { appVersion: null, model: null, system: null } },
  },
  appliedSaves: { ...own('userId'), download: 'It holds only random ids' },
  logLines: own('userId'),
  limitHits: own('userId'),
  savedLanes: own('id'),
  notifications: {
    ...own('userId'),
    download: { rows: by('userId'), present: ({ insertedIn, ...notification }) => notification },
  },
  chatMessages: own('threadId'),
  chatThreads: own('id'),
  unplacedPhotos: own('userId'),
  unplacedWork: own('userId'),
  media: {
    download: { rows: by('uploaderId') },
    erase: '`deleteAccount` erases those that no record still uses',
  },

  vehicles: fleet(VEHICLES, (table, userId) => or(eq(table.ownerId, userId), isOfferedTo(userId))),
  trailers: fleet(TRAILERS, by('ownerId')),

  trips: {
    download: {
      rows: (table, userId) => involves(userId),
      select: selectServices,
      present: presentService,
    },
    erase: { rows: (table, userId) => wasCancelledBy(userId), set: { cancelNote: null } },
    lapse: { serviceId: 'id', set: { driverName: null, turns: [] } },
  },
  tripEvents: OF_THE_LOAD,
  tripMarks: OF_THE_LOAD,
  tripChanges: OF_THE_LOAD,
  tripSettlements: OF_THE_LOAD,
  // A manifest gives the driver's name and national ID.
  manifestPages: { ...OF_THE_LOAD, lapse: {} },
  tripPhotos: { ...OF_THE_LOAD, lapse: { set: { lat: null, lng: null } } },
  pings: { ...OF_THE_LOAD, download: { rows: ofTripsBy('driverId') }, lapse: {} },
  positions: { ...OF_THE_LOAD, download: 'It is worked out from the pings', lapse: {} },
  tracks: { ...OF_THE_LOAD, download: 'It is worked out from the pings', lapse: {} },
  ledgerEntries: {
    ...OF_THE_LOAD,
    download: { rows: ofTripsBy('ownerId'), present: ({ authorId, ...entry }) => entry },
  },
  ledgers: { ...OF_THE_LOAD, download: { rows: by('ownerId') } },
  customerLinks: {
    ...own('authorId'),
    download: { rows: by('authorId'), present: ({ token, ...link }) => link },
  },

  roadTroubles: { ...OF_THE_LOAD, download: 'It is worked out from the pings', lapse: {} },
  queueStates: IMPERSONAL,
  queueActions: {
    download: { rows: by('authorId') },
    erase: 'It is the record of what agents did',
    lapse: { serviceId: 'subjectId', set: { note: null } },
  },
  opsLog: { download: { rows: by('agentId') }, erase: 'It is the record of what agents did' },
  benefits: IMPERSONAL,
  meta: IMPERSONAL,
  offers: IMPERSONAL,
  releasedPhotos: IMPERSONAL,
  removedTripPhotos: IMPERSONAL,
  serverRuns: IMPERSONAL,
  sheetLayouts: IMPERSONAL,
};

/** The entries that do something on that occasion, each with its `name` and `table`. */
export const holdingsTo = (occasion) =>
  Object.entries(HOLDINGS)
    .filter(([, holding]) => typeof holding[occasion] === 'object')
    .map(([name, holding]) => ({ name, table: tables[name], ...holding[occasion] }));
