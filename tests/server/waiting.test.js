import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { ledgers } from '../../server/db/schema/money.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { assertRefused, tally } from '../support/refusals.js';
import { SITES } from '../support/sites.js';
import { arriveToLoad, standAt } from '../support/stays.js';

const { server, make, agent } = await startMarketplace();
const { clock } = server;
const { pickupSite, deliverySite } = SITES;

async function atPickup() {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await arriveToLoad(make, driver);
  const path = `/services/${service.id}`;
  const { freeUntil, proposedSince } = ledgers;
  const post = (route, body) => agent.post(`/ops${path}/${route}`, { id: randomUUID(), ...body });
  return {
    ...{ owner, driver, service, post },
    stand: (place, hours) => standAt(place, hours, { clock, driver, service }),
    driveTo: (status) => make.driveTo(driver, service, status),
    mark: (kind, more) => driver.ok.post(`${path}/marks`, make.markInput(kind, more)),
    stays: async (viewer = owner) => (await viewer.ok.get(`${path}/waiting`)).stays,
    account: () => owner.ok.get(`${path}/account`),
    async listed() {
      const [row] = await server.context.db
        .select({ freeUntil, proposedSince })
        .from(ledgers)
        .where(eq(ledgers.id, service.id));
      return Object.values(row).map((time) => time?.toISOString() ?? null);
    },
  };
}

test('five and a half hours at the dock propose 90,000, which is owed once an agent approves', async () => {
  const trip = await atPickup();
  const approval = { stop: 'pickup', amount: '$ 90.000' };
  await trip.stand(pickupSite, 5.5);
  const [ongoing] = await trip.stays();
  assert.deepEqual([ongoing.overMinutes, ongoing.proposal], [90, null]);
  assert.equal(Date.parse(ongoing.freeUntil) - Date.parse(ongoing.arrivedAt), 4 * HOUR);
  assert.deepEqual(await trip.listed(), [ongoing.freeUntil, null]);
  await assertRefused(trip.post('waiting', approval), 409, 'waiting_unfinished');

  await trip.driveTo('in_transit');
  const [{ proposal, decision, ...stay }] = await trip.stays();
  assert.deepEqual(
    [stay.minutes, proposal, decision, stay.track.verdict],
    [330, '90000', null, 'agrees'],
  );
  assert.deepEqual(await trip.stays(trip.driver), [stay]);
  assert.deepEqual(await trip.listed(), [null, stay.to]);
  assert.equal((await trip.account()).total, '2500000');

  const replies = await Promise.all([1, 2].map(() => trip.post('waiting', approval)));
  assert.deepEqual(tally(replies), { ok: 1, waiting_decided: 1 });
  const { id } = (await trip.account()).entries.at(-1);
  assert.equal((await trip.post('waiting', { ...approval, id })).status, 200);
  assert.equal((await trip.account()).total, '2590000');
  assert.deepEqual(await trip.listed(), [null, null]);

  await trip.post('account', { kind: 'reversal', entryId: id, note: 'Too soon' });
  assert.deepEqual(await trip.listed(), [null, stay.to]);
  await trip.post('account', { kind: 'waiting', amount: '60000' });
  assert.equal((await trip.stays())[0].decision.amount, '60000');
  assert.deepEqual(await trip.listed(), [null, null]);
});

test('an arrival marked from afar is shown up by the track, and is declined with a reason', async () => {
  const trip = await atPickup();
  await trip.driveTo('in_transit');
  await trip.mark('arrived_delivery');
  await trip.stand({ ...deliverySite, lat: deliverySite.lat - 0.1 }, 4);
  await trip.stand(deliverySite, 1);
  await trip.driveTo('delivered');
  const [, { track, proposal }] = await trip.stays();
  assert.deepEqual([track, proposal], [{ verdict: 'elsewhere', minutesElsewhere: 241 }, '60000']);

  const decline = (note) => trip.post('waiting', { stop: 'delivery', amount: '0', note });
  await assertRefused(decline(), 400, 'waiting_needs_note');
  const { body } = await decline('Llegó a las 4');
  assert.deepEqual(
    body.stays.map(({ decision }) => decision?.amount),
    [undefined, '0'],
  );
  assert.equal((await trip.account()).total, '2500000');
  assert.deepEqual(await trip.listed(), [null, null]);
});

test('a wait under a roof is borne out by the positions just before and after it', async () => {
  const trip = await atPickup();
  await trip.driveTo('in_transit');
  await trip.stand(deliverySite, 0.05);
  clock.advance(0.1 * HOUR);
  await trip.mark('arrived_delivery');
  clock.advance(5 * HOUR);
  await trip.driveTo('delivered');
  const verdicts = async () => (await trip.stays()).map(({ track }) => track.verdict);
  assert.deepEqual(await verdicts(), ['no_positions', 'no_positions']);
  await trip.stand(deliverySite, 0.05);
  assert.deepEqual(await verdicts(), ['no_positions', 'agrees']);
});

test('mocked positions bear nothing out, and a doubtful time proposes nothing', async () => {
  const trip = await atPickup();
  await trip.stand({ ...pickupSite, mocked: true }, 1);
  await trip.driveTo('in_transit');
  await trip.mark('arrived_delivery', { at: make.timeIn(), isDoubtful: true });
  clock.advance(6 * HOUR);
  await trip.driveTo('delivered');
  const [pickup, { minutes, proposal, obstacle }] = await trip.stays();
  assert.equal(pickup.track.verdict, 'no_positions');
  assert.deepEqual([minutes, proposal, obstacle], [null, null, 'doubtful']);
  assert.deepEqual(await trip.listed(), [null, null]);
});

test('a change of the free hours moves their end', async () => {
  const trip = await atPickup();
  const [before] = await trip.listed();
  await agent.ok.patch(`/ops/offers/${trip.service.offerId}`, { freeWaitingHours: 6 });
  const [after] = await trip.listed();
  assert.equal(Date.parse(after) - Date.parse(before), 2 * HOUR);
});
