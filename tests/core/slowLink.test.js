import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEFAULT_TIMING } from '../../mobile/app/services/kernel/timing.js';
import { makeJpeg } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

// The link and the app's timeouts run this much faster than in life, so their ratio is the real one.
const SPEED_UP = 5;
const timing = {
  request: DEFAULT_TIMING.request / SPEED_UP,
  slowestKilobyte: DEFAULT_TIMING.slowestKilobyte / SPEED_UP,
};
const BYTES_PER_TENTH_OF_A_SECOND = (50_000 / 8 / 10) * SPEED_UP;

const { server, make } = await startMarketplace();

async function* at50Kbit(chunks) {
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += BYTES_PER_TENTH_OF_A_SECOND) {
      await sleep(100);
      yield chunk.subarray(start, start + BYTES_PER_TENTH_OF_A_SECOND);
    }
  }
}

/** A proxy whose upward direction is slow. Like a phone's, its buffers take a whole photo at once. */
async function startSlowUplink(t, serverUrl) {
  const proxy = net.createServer(async (phoneSide) => {
    const serverSide = net.connect(new URL(serverUrl).port, '127.0.0.1');
    serverSide.on('error', () => phoneSide.destroy()).pipe(phoneSide);
    try {
      for await (const piece of at50Kbit(phoneSide)) serverSide.write(piece);
    } catch {
      // The phone hung up.
    }
    serverSide.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}

test('a 500 KB photo gets through a 50 kbit/s link at the first try', async (t) => {
  const { phone, service, driver } = await driverOnTrip(t, make, 'loading', { timing });
  phone.link.serverUrl = await startSlowUplink(t, server.url);
  const jpeg = makeJpeg(720, 540);
  assert.ok(jpeg.length >= 500_000, `the photo has only ${jpeg.length} bytes`);

  const mediaId = await phone.photograph(service, 'loading', jpeg);
  await waitFor(() => phone.state.outbox.length === 0, { timeoutMs: 60_000 });

  assert.equal(phone.requestsTo('/media').length, 1);
  assert.deepEqual(await driver.ok.get(`/media/${mediaId}`), jpeg);
});

test('an upload that stays silent is given up, and tried again', async (t) => {
  const trip = await driverOnTrip(t, make, 'loading', { timing });
  const fates = [new Promise(() => {})];
  trip.phone.link.intercept = ({ path }) => (path === '/media' ? fates.shift() : undefined);

  await trip.phone.photograph(trip.service, 'loading');
  await trip.phone.untilSent();
  assert.equal((await trip.onServer()).photos.length, 1);
});
