import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editableIn } from '@freight/domain/edits/editable';
import { DAY, HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();
server.clock.set(Date.parse(`${make.dateIn(1)}T12:00:00-05:00`));

const phoneWithReminders = (t, person) =>
  phoneOf(t, person, { now: server.clock.now, timing: { reminderPause: 100 } });
const titlesOf = (notifications) => [...notifications.values()].map(({ title }) => title);

async function untilScheduled({ hardware: { scheduled }, until }, count) {
  await until(({ records }) => {
    const keys = Object.values(records.reminder ?? {}).map(({ key }) => key);
    return scheduled.size === count && [...scheduled.keys()].every((key) => keys.includes(key));
  });
  return [...scheduled.values()];
}

test('reminders are set for 09:00, 30 and 7 days before, and each comes once', async (t) => {
  const ana = await make.person(undefined, { licenceExpiry: make.dateIn(100) });
  const truck = await make.approvedVehicle(ana, {
    insuranceExpiry: make.dateIn(31),
    roadworthinessExpiry: make.dateIn(32),
  });
  const phone = await phoneWithReminders(t, ana);
  const { scheduled, notifications } = phone.hardware;
  const set = await untilScheduled(phone, 6);
  assert.deepEqual(
    set.map(({ inMs, data: { target } }) => [
      (Math.round(inMs / HOUR) + 3) / 24,
      `${target.screen} ${target.params.field}`,
      target.params.id,
    ]),
    [
      [1, 'VehicleForm insuranceExpiry', truck.id],
      [2, 'VehicleForm roadworthinessExpiry', truck.id],
      [24, 'VehicleForm insuranceExpiry', truck.id],
      [25, 'VehicleForm roadworthinessExpiry', truck.id],
      [70, 'Profile licenceExpiry', undefined],
      [93, 'Profile licenceExpiry', undefined],
    ],
  );

  // The system shows the first while the app is closed, and fails to show the second.
  phone.kill();
  phone.setOffline(true);
  scheduled.delete(set[0].key);
  server.clock.advance(3 * DAY);
  await phone.launch();
  await untilScheduled(phone, 4);
  phone.kill();
  scheduled.clear();
  await phone.launch();
  await untilScheduled(phone, 4);
  assert.deepEqual(titlesOf(notifications), [
    `The roadworthiness test of ${truck.plate} runs out soon`,
  ]);
});

test('a renewal made offline withdraws its reminder, and a sign-out all of them', async (t) => {
  const { owner, driver } = await make.ownerAndDriver({ insuranceExpiry: make.dateIn(5) });
  const [phone, drivers] = [
    await phoneWithReminders(t, owner),
    await phoneWithReminders(t, driver),
  ];
  const { tray, scheduled } = phone.hardware;
  await waitFor(() => tray.size > 0);
  assert.deepEqual(titlesOf(tray), [`The insurance of ${owner.vehicle.plate} runs out soon`]);

  phone.setOffline(true);
  const values = { ...editableIn('vehicle', owner.vehicle), insuranceExpiry: make.dateIn(370) };
  await phone.commands.accounts.save({ kind: 'vehicle', id: owner.vehicle.id, values });
  await untilScheduled(phone, 4);
  assert.equal(tray.size, 0);
  await untilScheduled(drivers, 2);
  assert.deepEqual(drivers.hardware.notifications, []);

  phone.setOffline(false);
  await phone.untilSent();
  await phone.core.signOut();
  assert.equal(scheduled.size, 0);
});

test('a fleet’s documents that run out together are one notification', async (t) => {
  const owner = await make.person();
  for (const plate of ['AAA111', 'BBB222', 'CCC333', 'DDD444']) {
    await make.vehicle(owner, { plate, insuranceExpiry: make.dateIn(20) });
  }
  const phone = await phoneWithReminders(t, owner);
  const [next] = await untilScheduled(phone, 3);
  assert.deepEqual(
    [...phone.hardware.notifications, next].map(({ title, body }) => `${title} | ${body}`),
    Array(2).fill('4 documents run out soon | AAA111, BBB222, CCC333, DDD444'),
  );
});
