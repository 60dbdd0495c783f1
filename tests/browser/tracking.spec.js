import { startClockedTrip } from '../support/clockedTrip.js';
import { fixturesFor } from '../support/fixtures.js';
import { MINUTE, north, northbound, pingOf, storedPings, timesOf } from '../support/tracks.js';
import { button, dialog, signIn, text } from './support/app.js';
import { DESK, openConsole } from './support/console.js';
import { expect, test } from './support/test.js';
import { expectStatus, IN_BOGOTA, openService } from './support/trips.js';

const bar = (page) => page.getByRole('button', { name: /^Open the running service/ });

test.describe('with location allowed', () => {
  test.use(IN_BOGOTA);

  test('acceptance check 8: five minutes offline and hidden arrive with their own times', async ({
    page,
    context,
    server,
  }) => {
    const make = fixturesFor(server);
    const driver = await make.driverWithTruck('ana');
    const { id } = await make.service(driver, 'in_transit');
    await driver.signInAgain();
    await page.clock.install();
    await signIn(page, 'ana');
    await expect.poll(async () => (await storedPings(driver, id)).length).toBe(1);

    const setVisibility = (value) =>
      page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    await context.setOffline(true);
    await setVisibility('hidden');
    const windows = [];
    const pageTime = () => page.evaluate(() => Date.now());
    for (let minute = 1; minute <= 5; minute += 1) {
      const from = await pageTime();
      await page.clock.fastForward(MINUTE + 1000);
      await expect(bar(page)).toHaveAccessibleName(new RegExp(` ${minute} To send$`));
      windows.push([from + MINUTE, await pageTime()]);
    }
    expect(await storedPings(driver, id)).toHaveLength(1);

    await context.setOffline(false);
    await expect(bar(page)).toHaveAccessibleName(/ 0 To send$/);
    const times = timesOf(await storedPings(driver, id)).slice(1);
    expect(times).toHaveLength(5);
    windows.forEach(([from, to], index) => {
      expect(times[index]).toBeGreaterThanOrEqual(from);
      expect(times[index]).toBeLessThanOrEqual(to);
    });

    await setVisibility('visible');
    await bar(page).click();
    await expect(text(page, 'tracking works only while this page is open')).toBeVisible();
  });
});

test('the owner sees how old the position is, and sees it move', async ({ page, server }) => {
  const make = fixturesFor(server);
  const owner = await make.person('marta', { roles: ['owner'] });
  const driver = await make.person('luis', { roles: ['driver'] });
  driver.vehicle = await make.hiredVehicle(owner, driver);
  const service = await make.service(driver, 'in_transit');
  const send = (fixes) =>
    driver.ok.post(`/services/${service.id}/pings`, { pings: fixes.map(pingOf) });
  await send(
    northbound({ startAt: Date.now() - 45 * MINUTE, count: 31, everyMs: MINUTE, kmh: 60 }),
  );

  await signIn(page, 'marta');
  await openService(page, service);
  await expect(text(page, 'No recent position')).toBeVisible();
  await expect(text(page, /^1[56] min ago$/)).toBeVisible();
  await expect(text(page, '30 km', { exact: true })).toBeVisible();

  await send([{ ...north(45_000), time: Date.now() }]);
  await expect(text(page, 'just now', { exact: true })).toBeVisible();
  await expect(text(page, 'No recent position')).toBeHidden();
  await expect(text(page, '45 km', { exact: true })).toBeVisible();
  await expect(text(page, /^No positions for 1[56] min/)).toBeVisible();
  await expect(page.getByTestId('map-gap')).toBeAttached();
});

test('with only vague fixes, the owner sees that the truck stands, and an agent why it is unseen', async ({
  page,
  newPage,
  server,
}) => {
  const trip = await startClockedTrip(server, fixturesFor(server));
  const parked = northbound({ startAt: Date.now() - 25 * MINUTE, count: 26, everyMs: MINUTE });
  await trip.phone.drive(parked.map((fix) => ({ ...fix, accuracyM: 250 })));

  await signIn(page, trip.owner.user.authSubject.replace('test:', ''));
  await openService(page, trip);
  await expect(text(page, 'too vague to show')).toBeVisible();
  await expect(text(page, 'Stopped for 25 min')).toBeVisible();

  const desk = await newPage(DESK);
  await openConsole(desk, `trips/${trip.id}`);
  await expect(desk.getByText('too vague to move the marker')).toBeVisible();
});

test('at a desk where the location prompt is ignored, the demo simulates the drive', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const driver = await make.driverWithTruck('ana');
  const service = await make.service(driver);
  await page.clock.install();
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => (window.isPrompting = true);
  });
  await signIn(page, 'ana');
  await openService(page, service);
  await button(page, 'Start to pickup').click();
  await button(dialog(page), 'Continue').click();
  await page.waitForFunction(() => window.isPrompting);
  await page.clock.fastForward(12_000);
  await expect(dialog(page).getByText('Location is needed to start')).toBeVisible();
  await button(dialog(page), 'Simulate the drive').click();
  await button(dialog(page), 'Yes, start').click();
  await expectStatus(page, 'En route to pickup');

  const distanceKm = async () => (await driver.ok.get(`/services/${service.id}/track`)).distanceKm;
  await expect.poll(distanceKm).toBeGreaterThan(1);
  expect((await storedPings(driver, service.id)).every((ping) => ping.mocked)).toBe(true);

  await button(page, 'Stop simulating').click();
  await expect(text(page, 'Location is not allowed yet')).toBeVisible();
  await button(page, 'Simulate the drive').click();
  await expect(text(page, 'Simulated drive')).toBeVisible();
  await page.reload();
  await bar(page).click();
  await expect(button(page, 'Simulate the drive')).toBeVisible();
});
