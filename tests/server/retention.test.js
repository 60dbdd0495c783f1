import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { media } from '../../server/db/schema/media.js';
import { pings, positions } from '../../server/db/schema/pings.js';
import { keyOf } from '../../server/subjects/media/photoStores.js';
import { REFERENCES } from '../../server/subjects/media/uses.js';
import { applyRetention } from '../../server/workflows/retention.js';
import { DAY, fixturesFor } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

test('old positions and abandoned uploads are deleted, and proof is not', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { context, clock } = server;
  const make = fixturesFor(server);
  const driver = await make.driverWithTruck('ana');
  const service = await make.service(driver, 'delivered');
  const abandoned = await driver.upload();
  const stored = (await context.db.select().from(media)).find(({ id }) => id === abandoned);

  const addPing = (recordedAt) =>
    context.db.insert(pings).values({
      id: randomUUID(),
      serviceId: service.id,
      lat: 4.6,
      lng: -74.1,
      recordedAt: new Date(recordedAt),
      at: new Date(recordedAt),
      receivedAt: new Date(clock.now()),
    });
  const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
  await driver.ok.post(`/services/${service.id}/pings`, { pings: [ping] });
  await addPing(clock.now() + 6 * 365 * DAY);

  clock.advance(89 * DAY);
  await addPing(clock.now());
  assert.deepEqual(await applyRetention(context), { positions: 0, uploads: 0 });

  clock.advance(2 * DAY);
  assert.deepEqual(await applyRetention(context), { positions: 0, uploads: 1 });
  assert.equal(await context.photoStore.get(keyOf(stored)), null);

  assert.equal(await context.db.$count(positions), 1);

  clock.advance(275 * DAY);
  assert.deepEqual(await applyRetention(context), { positions: 2, uploads: 0 });
  assert.equal(await context.db.$count(pings), 1);
  assert.equal(await context.db.$count(positions), 0);

  const ana = await server.signIn('ana');
  const kept = [...service.photos.map(({ mediaId }) => mediaId), ana.user.licencePhotoId];
  for (const id of kept) await ana.ok.get(`/media/${id}`);
  assert.equal(kept.length, 4);

  const { rows } = await context.db.execute(
    sql`select count(*)::int from pg_constraint where confrelid = 'media'::regclass`,
  );
  assert.equal(REFERENCES.length, rows[0].count, 'every column that names a photo keeps it');
});
