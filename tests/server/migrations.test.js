import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { offers } from '../../server/db/schema/offers.js';
import { users } from '../../server/db/schema/users.js';
import { mentions } from '../../server/ops/mentions.js';
import { searchedText } from '../../server/ops/offers.js';
import { pings } from '../../server/db/schema/pings.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { needsEmbedded } from '../support/database.js';
import { fixturesFor } from '../support/fixtures.js';
import { temporaryFolder } from '../support/process.js';
import { startServer } from '../support/server.js';
import { emptySnapshot } from '../support/templates.js';

const MIGRATIONS = fileURLToPath(new URL('../../server/db/migrations', import.meta.url));

function firstMigrationOnly() {
  const folder = temporaryFolder();
  cpSync(MIGRATIONS, folder, { recursive: true });
  const file = path.join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(file));
  writeFileSync(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  return folder;
}

/** A database with no extensions and one user, migrated as far as the folder goes. */
async function databaseOf(t, migrationsFolder) {
  const client = await PGlite.create({ loadDataDir: await emptySnapshot() });
  t.after(() => client.close());
  const db = drizzle(client, { casing: 'snake_case' });
  await migrate(db, { migrationsFolder });
  await db.execute(
    sql`insert into users (id, full_name, created_at) values (gen_random_uuid(), 'Íñigo Muñoz', now())`,
  );
  return db;
}

test('a database of the first release opens whole', needsEmbedded, async (t) => {
  const earlier = await databaseOf(t, firstMigrationOnly());
  const memorySnapshot = await earlier.$client.dumpDataDir('none');
  const server = await startServer({ settings: { memorySnapshot } });
  t.after(() => server.stop());

  const { items } = await (await server.signIn('agent')).ok.get('/ops/users?search=munoz');
  assert.deepEqual(
    items.map(({ fullName }) => fullName),
    ['Íñigo Muñoz'],
  );
});

// Trip 1's clock was 40 min slow for its first 60 km, and 5 h slow at Delivered. Trip 2's was two
// years slow throughout.
const TRIPS_WITH_WRONG_CLOCKS = `
  alter table trips drop constraint trips_offer_id_offers_id_fk,
    drop constraint trips_vehicle_id_vehicles_id_fk;
  create temporary table story as
    select n, lpad(n::text, 32, '0')::uuid as id, now() - interval '3 hours' as began from generate_series(1, 2) n;
  insert into trips (id, offer_id, driver_id, owner_id, vehicle_id, status, accepted_at,
    status_changed_at, ended_at, terms, vehicle)
  select story.id, story.id, users.id, users.id, story.id, 'delivered', began,
    now() - interval '5 hours', now(), '{}', '{}' from story, users;
  insert into trip_events (id, service_id, status, occurred_at, received_at)
  select id, id, 'assigned', began, began from story union all
  select id, id, 'delivered', now() - ('{5 hours,730 days}'::interval[])[n], now() from story;
  insert into pings (id, service_id, lat, lng, recorded_at, received_at)
  select gen_random_uuid(), id, 4 + km / 111.195, -74,
    at - (case when n = 2 then '730 days' when km < 60 then '40 minutes' else '0' end)::interval, at
  from story, generate_series(0, 120) km, lateral (select began + km * interval '1 minute' as at) t;
  insert into positions (service_id, lat, lng, recorded_at, seen_at, heard_at, revision, any_mocked,
    any_after_cancellation)
  select service_id, max(lat), -74, max(recorded_at), max(received_at), max(received_at), 1, false, false
  from pings group by 1`;

test('trips stored under wrong clocks get their true times', needsEmbedded, async (t) => {
  const earlier = await databaseOf(t, firstMigrationOnly());
  await earlier.$client.exec(TRIPS_WITH_WRONG_CLOCKS);
  const memorySnapshot = await earlier.$client.dumpDataDir('none');
  const server = await startServer({ settings: { memorySnapshot } });
  t.after(() => server.stop());
  const { db } = server.context;

  await applyRetention(server.context);
  assert.equal(await db.$count(pings), 242);
  const { rows } = await db.execute(sql`
    select trips.id, is_doubtful, status_changed_at = ended_at as is_true
    from trips join trip_events on (service_id, trip_events.status) = (trips.id, trips.status) order by 1`);
  assert.deepEqual(
    rows.map((row) => [row.is_true, row.is_doubtful]),
    [
      [true, true],
      [true, false],
    ],
  );
  const agent = await server.signIn('agent');
  for (const { id } of rows) {
    const { distanceKm, stops, isDoubtful } = await agent.ok.get(`/services/${id}/track`);
    assert.deepEqual([distanceKm, stops, isDoubtful], [120, [], false]);
  }
});

// All are in review but 4. Vehicle 2 was last rejected, 3 has lost its plate to 4, and 5 changed its own.
const RENEWED_VEHICLES = `
  insert into vehicles (id, owner_id, plate, status, capacity_kg, body_type, brand, model_year,
    insurance_expiry, created_at, updated_at)
  select lpad(n::text, 32, '0')::uuid, id, ('{A,B,C,C,D}'::text[])[n],
    case when n = 4 then 'approved' else 'pending_review' end, n, 'box', '', 2020, now(), now(), now()
  from users, generate_series(1, 5) n;
  insert into notifications (user_id, kind, data, created_at)
  select id, 'vehicle_reviewed', jsonb_build_object('id', lpad(n::text, 32, '0')::uuid,
    'plate', plate, 'status', status), now() - days * interval '1 day'
  from users, (values (1, 'A', 'approved', 2), (2, 'B', 'approved', 2), (2, 'B', 'rejected', 1),
    (3, 'C', 'approved', 2), (4, 'C', 'approved', 1), (5, 'E', 'approved', 2)) told (n, plate, status, days)`;

test(
  'a vehicle that the first release left in review holds its plate',
  needsEmbedded,
  async (t) => {
    const db = await databaseOf(t, firstMigrationOnly());
    await db.$client.exec(RENEWED_VEHICLES);
    await migrate(db, { migrationsFolder: MIGRATIONS });
    const { rows } = await db.execute(sql`select plate from vehicles where keeps_plate`);
    assert.deepEqual(rows, [{ plate: 'A' }]);
  },
);

test('a database that lacks pg_trgm still migrates and searches', needsEmbedded, async (t) => {
  const db = await databaseOf(t, MIGRATIONS);
  assert.equal(await db.$count(users, mentions('munoz', users.fullName)), 1);
});

test('a search by its index finds a name whatever the accents, case and punctuation', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  await fixturesFor(server).person('inigo', { fullName: "ÍÑIGO D'Ángelo Muñoz-Peña" });

  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const searches = ['inigo', 'd angelo', 'MUÑOZ PEÑA', 'oz pena', 'eñ', 'pardo'];
    const found = [];
    for (const search of searches) {
      const isMentioned = mentions(search, users.fullName);
      const { rows } = await tx.execute(sql`explain select from ${users} where ${isMentioned}`);
      assert.match(JSON.stringify(rows), /users_by_name/);
      if (await tx.$count(users, isMentioned)) found.push(search);
    }
    assert.deepEqual(found, ['inigo', 'd angelo', 'MUÑOZ PEÑA', 'oz pena', 'eñ']);
  });
});

test('the text index of offers serves the console’s search, and never a driver’s', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());

  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`set local enable_seqscan = off`);
    const planOf = async (condition) =>
      JSON.stringify(
        (await tx.execute(sql`explain select from ${offers} where ${condition}`)).rows,
      );
    assert.match(await planOf(mentions('atlantis', searchedText)), /offers_by_text/);
    assert.doesNotMatch(await planOf(eq(offers.originKey, 'cali')), /offers_by_text/);
  });
});
