import { randomUUID } from 'node:crypto';
import { BOGOTA, pingOf } from '../support/tracks.js';
import { expect, openConsole, test } from './support/console.js';

test('an open console fetches only what a message or a ping has changed', async ({
  page,
  make,
  server,
}) => {
  const [watched, other] = [await make.driverWithTruck(), await make.driverWithTruck()];
  for (const driver of [watched, other]) driver.trip = await make.service(driver, 'in_transit');
  const ping = (driver) =>
    driver.ok.post(`/services/${driver.trip.id}/pings`, {
      pings: [pingOf({ ...BOGOTA, time: Date.now(), accuracyM: 8 })],
    });
  // A hidden page does not poll, so events cause every request.
  await page.addInitScript(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' }),
  );
  await openConsole(page, `trips/${watched.trip.id}`);
  await expect(page.locator('.map')).toBeVisible();
  const { rooms } = server.context.realtime.io.sockets.adapter;
  await expect.poll(() => rooms.has(`positions:${watched.trip.id}`)).toBe(true);
  // By the time this shows, so has the refresh that follows connecting.
  const write = (driver) => driver.ok.post('/chat/messages', { id: randomUUID(), text: 'Hola' });
  const inbox = page.getByRole('link', { name: 'Inbox' }).locator('.count');
  await write(watched);
  await expect(inbox).toHaveText('1');

  const asked = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') asked.push(new URL(request.url()).pathname);
  });
  await ping(other);
  await write(other);
  await expect(inbox).toHaveText('2');
  await ping(watched);
  await expect
    .poll(() => [...new Set(asked)])
    .toEqual(['/ops/unanswered', `/services/${watched.trip.id}/track`]);
});
