import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { selectTrip } from '../../mobile/app/services/features/trips/selectors.js';
import { linesOn, replyTo } from '../support/chat.js';
import { startDrivingPhone } from '../support/drivingPhone.js';
import { fixturesFor, HOUR } from '../support/fixtures.js';
import { startServer } from '../support/server.js';
import { phoneOf } from '../support/signedInPhone.js';
import { BOGOTA, pingOf, timesOf } from '../support/tracks.js';
import { waitFor } from '../support/waitFor.js';

const server = await startServer();
const make = fixturesFor(server);
after(() => server.stop());

test('news that came while the disk was full shows once there is room', async (t) => {
  const [ana, agent] = [await make.driverWithTruck(), await make.agent()];
  const { id } = await make.service(ana);
  const phone = await phoneOf(t, ana);
  await phone.until(({ loads }) => Object.values(loads).every((load) => !load.loading));
  const { hardware } = phone;
  const whileFull = async (cause) => {
    let hasFailed = false;
    hardware.isDiskFull = true;
    hardware.beforeWrite = (name) => (hasFailed ||= name === 'row');
    await cause();
    await waitFor(() => hasFailed);
    hardware.isDiskFull = false;
  };

  await whileFull(() =>
    agent.ok.post(`/ops/services/${id}/cancel`, { id: randomUUID(), note: 'Off', reopen: false }),
  );
  await phone.until((state) => selectTrip(state, id).status === 'cancelled');
  await whileFull(() => replyTo(agent, ana, 'Call us'));
  await waitFor(() => linesOn(phone).length > 0);
  assert.deepEqual(linesOn(phone), ['Call us: sent']);
});

test('a first save that arrives after its delete registers nothing', async () => {
  const [ana, luis] = [await make.person(), await make.person()];
  for (const [kind, input] of [
    ['vehicles', make.vehicleInput],
    ['trailers', make.trailerInput],
  ]) {
    const path = `/${kind}/${randomUUID()}`;
    await ana.delete(path);
    assert.equal((await ana.put(path, await input(ana))).body.code, 'record_deleted');
    assert.deepEqual((await ana.ok.get(`/${kind}`)).items, []);
    assert.equal((await luis.put(path, await input(luis))).status, 200);
  }
});

for (const when of ['queued', 'on its way']) {
  test(`a ping that is ${when} survives an ending tapped after the clock was set back`, async (t) => {
    const trip = await startDrivingPhone(t, server, make, { status: 'en_route_pickup' });
    const { phone, driver, id } = trip;
    const hasEnded = async () => (await driver.ok.get(`/services/${id}`)).status === 'cancelled';
    let isHeld = false;
    phone.link.intercept = async ({ path }) => {
      if (!path.endsWith('/pings') || (await hasEnded())) return;
      isHeld = true;
      if (when === 'queued') return 'dropRequest';
      await waitFor(hasEnded);
    };
    const time = server.clock.now() + 1000;
    phone.hardware.gps.deliver([{ ...BOGOTA, time, accuracyM: 5 }]);
    await waitFor(() => isHeld);

    phone.hardware.now = () => server.clock.now() - HOUR;
    await phone.commands.trips.cancel(id, { reason: 'personal' });
    await waitFor(() => trip.waiting() === 0);
    assert.deepEqual(timesOf(await trip.stored()), [time]);

    const ofAnotherPhone = {
      pings: [pingOf({ ...BOGOTA, time: time + HOUR / 6 })],
      endTappedAt: make.timeIn(HOUR),
    };
    const { rejected } = await driver.ok.post(`/services/${id}/pings`, ofAnotherPhone);
    assert.equal(rejected[0].code, 'recorded_after_end');
  });
}
