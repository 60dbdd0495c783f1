import { Readable } from 'node:stream';
import { staysOf } from '@freight/domain/waiting/stays';
import { stringify } from 'csv-stringify/sync';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { tripMarks } from '../../db/schema/marks.js';
import { ledgers } from '../../db/schema/money.js';
import { positions } from '../../db/schema/pings.js';
import { tripEvents, trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { jsonObject } from '../../platform/database/json.js';
import { isTrackBehind } from '../../subjects/tracking/keeper.js';
import { readPosition } from '../../subjects/tracking/read.js';
import { isListed } from '../services.js';
import { columnsFor } from './columns.js';

const BATCH = 250;
// With commas and tabs quoted too, a spreadsheet that splits on them finds fewer cells in typed text.
const DIALECT = { delimiter: ';', record_delimiter: 'windows', quoted_match: /[\t\n\r]|,(?!\d+$)/ };
const NEWEST_FIRST = [desc(trips.acceptedAt), desc(trips.id)];

const tapsIn = (table, name) => sql`(
  select coalesce(json_agg(${jsonObject({ [name]: table[name], at: table.at, isDoubtful: table.isDoubtful })}), '[]')
  from ${table} where ${table.serviceId} = ${trips.id})`;

const withPositions = (query) =>
  query.from(trips).leftJoin(positions, eq(positions.serviceId, trips.id));

const loadRows = (db, ids) =>
  withPositions(
    db.select({
      id: trips.id,
      status: trips.status,
      offer: trips.terms,
      plate: sql`${trips.vehicle} ->> 'plate'`,
      trailer: sql`${trips.trailer} ->> 'plate'`,
      driverName: trips.driverName,
      ownerName: users.fullName,
      events: tapsIn(tripEvents, 'status'),
      marks: tapsIn(tripMarks, 'kind'),
      drivenKm: positions.distanceKm,
      trackingVersion: trips.trackingVersion,
      isTrackBehind,
      account: ledgers,
    }),
  )
    .innerJoin(users, eq(users.id, trips.ownerId))
    .leftJoin(ledgers, eq(ledgers.id, trips.id))
    .where(inArray(trips.id, ids))
    .orderBy(...NEWEST_FIRST);

/** A stream of the filtered list. Its services are chosen at once, and read as the client takes them. */
export async function servicesAsCsv(context, filters, language) {
  const { db, region } = context;
  const now = context.now();
  const chosen = await withPositions(db.select({ id: trips.id }))
    .where(await isListed(context, filters, now))
    .orderBy(...NEWEST_FIRST);
  const columns = columnsFor({ language, region });
  const cellsOf = (row) => columns.map(([, read]) => read(row));

  async function* chunks() {
    yield stringify([columns.map(([heading]) => heading)], { ...DIALECT, bom: true });
    for (let at = 0; at < chosen.length; at += BATCH) {
      const ids = chosen.slice(at, at + BATCH).map(({ id }) => id);
      const rows = await loadRows(db, ids);
      for (const row of rows.filter((trip) => trip.isTrackBehind)) {
        row.drivenKm = (await readPosition(context, { isAgent: true }, row)).distanceKm;
      }
      yield stringify(
        rows.map((row) => cellsOf({ ...row, stays: staysOf(row, now) })),
        DIALECT,
      );
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
