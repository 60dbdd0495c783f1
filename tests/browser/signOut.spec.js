import { randomUUID } from 'node:crypto';
import { fixturesFor } from '../support/fixtures.js';
import { button, dialog, signIn, signOut, tab, text } from './support/app.js';
import { fillVehicle, openNewForm } from './support/forms.js';
import { isInHttpCache, readStorage } from './support/storage.js';
import { expect, test } from './support/test.js';

/** Signs in someone with a service, its photos and a chat, and gives what would betray her. */
async function useAsRosa(page, server) {
  const make = fixturesFor(server);
  const rosa = await make.person('rosa', { fullName: 'Rosa Quintero' });
  rosa.vehicle = await make.approvedVehicle(rosa, { plate: 'ROS777' });
  const service = await make.service(rosa, 'in_transit', { destCity: 'Sogamoso' });
  await rosa.signInAgain();
  const reply = { id: randomUUID(), text: 'Your advance is paid' };
  await (await make.agent()).ok.post(`/ops/threads/${rosa.id}/messages`, reply);
  await make.offer({ destCity: 'Tumaco' });

  await signIn(page, 'rosa');
  await tab(page, 'Account').click();
  await page.getByRole('button', { name: /Support chat/ }).click();
  await expect(text(page, reply.text).first()).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Vehicles').click();
  await page.getByRole('button', { name: /ROS777.*Kenworth/ }).click();
  await expect.poll(async () => (await readStorage(page)).photos).toBeGreaterThan(0);
  await button(page, 'Back').click();

  const { refreshToken } = await page.evaluate(() => JSON.parse(localStorage['freight.session']));
  const traces = [
    rosa.id,
    'Rosa Quintero',
    rosa.user.nationalId,
    'ROS777',
    service.id,
    'Sogamoso',
    'Tumaco',
    reply.text,
    refreshToken,
  ];
  expect(await leftOf(page, traces)).toMatchObject({ traces });
  return { rosa, traces };
}

async function leftOf(page, traces) {
  const stored = await readStorage(page);
  return { traces: traces.filter((trace) => stored.text.includes(trace)), photos: stored.photos };
}

const expectWiped = (page, traces) =>
  expect.poll(() => leftOf(page, traces)).toEqual({ traces: [], photos: 0 });

async function expectNothingOfRosa(page) {
  await tab(page, 'My services').click();
  await tab(page, 'Vehicles').click();
  await expect(text(page, 'No vehicles yet')).toBeVisible();
  await tab(page, 'Account').click();
  await page.getByRole('button', { name: /Support chat/ }).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Rosa|ROS777|UPL555|Sogamoso|advance/);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
}

test('acceptance check 12: after a sign-out in the middle of an upload, nothing reaches the next account', async ({
  page,
  server,
}) => {
  const make = fixturesFor(server);
  const ben = await make.person('ben');
  const { rosa, traces } = await useAsRosa(page, server);

  const heldUploads = [];
  await page.route('**/media', (route) => heldUploads.push(route));
  await openNewForm(page, 'Vehicle');
  await fillVehicle(page, make.dateIn(200), { Plate: 'UPL555' });
  await button(page, 'Save').click();
  await expect.poll(() => heldUploads.length).toBeGreaterThan(0);

  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText(/not been sent/);
  await expect(dialog(page)).toContainText('A trip is being tracked');
  await button(dialog(page), 'Sign out').click();
  await expectWiped(page, [...traces, 'UPL555']);
  expect(await isInHttpCache(page, `/media/${rosa.vehicle.registrationPhotoId}`)).toBe(false);

  await signIn(page, 'ben');
  // The upload's connection was closed at sign-out, so letting it go on may find nothing.
  await Promise.allSettled(heldUploads.map((route) => route.continue()));
  await expectNothingOfRosa(page);
  // Open offers are the same for everyone.
  await expectWiped(page, [...traces.filter((trace) => trace !== 'Tumaco'), 'UPL555']);
  expect((await ben.ok.get('/vehicles')).items).toEqual([]);
});

test('acceptance check 12: a wipe that is cut short finishes at the next start', async ({
  page,
  server,
}) => {
  await fixturesFor(server).person('ben');
  const { traces } = await useAsRosa(page, server);
  await page.evaluate(() => {
    Storage.prototype.removeItem = IDBObjectStore.prototype.clear = () => {
      throw new Error('The page died here');
    };
  });
  await signOut(page);
  expect((await leftOf(page, traces)).photos).toBeGreaterThan(0);

  await page.reload();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await expectWiped(page, traces);
  await signIn(page, 'ben');
  await expectNothingOfRosa(page);
});
