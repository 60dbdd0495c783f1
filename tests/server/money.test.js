import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { addBusinessDays } from '../../server/subjects/ledger/businessDays.js';
import { allPages, idsOf, startMarketplace } from '../support/marketplace.js';

// The Wednesday of Holy Week, at 21:00 in Bogotá, where it is not yet Thursday.
const { server, make, agent, notificationsOf } = await startMarketplace({
  now: '2026-04-02T02:00:00Z',
});

const accountOf = ({ id }, client = agent) => client.ok.get(`/services/${id}/account`);
const sumsOf = ({ total, paid, balance }) => [total, paid, balance];
const effectsOf = ({ entries }) => entries.map(({ kind, effect }) => `${kind} ${effect}`);
const outcomeOf = ({ status, body }) => [status, body.code];
const reverse = (service, entryId) =>
  make.entry(service, 'reversal', undefined, { entryId, note: 'Wrong service' });
const changePay = ({ offerId }, payAmount) =>
  agent.ok.patch(`/ops/offers/${offerId}`, { payAmount });

describe('a service’s account', () => {
  test('goes from the agreed pay to a zero balance, and tells only the owner', async () => {
    const { owner, driver } = await make.ownerAndDriver();
    const terms = { advanceAmount: '1000000', paymentDays: 2 };
    const service = await make.service(driver, 'assigned', terms);
    const opened = await accountOf(service, owner);
    assert.deepEqual(sumsOf(opened), ['2500000', '0', '2500000']);
    assert.deepEqual([opened.unpaidAdvance, opened.dueOn], ['1000000', null]);

    await make.entry(service, 'payment', '$ 1.000.000');
    await changePay(service, '2600000');
    await make.driveTo(driver, service, 'delivered');
    await make.entry(service, 'extra', '0.10');
    await make.entry(service, 'waiting', '90000.20', { stop: 'pickup' });
    await make.entry(service, 'deduction', 40_000);
    const { body: paid } = await make.entry(service, 'payment', '1.650.000,30');

    assert.deepEqual(sumsOf(paid), ['2650000.30', '2650000.30', '0']);
    assert.deepEqual(effectsOf(paid), [
      ...['pay 2500000', 'payment -1000000', 'pay_change 100000', 'extra 0.10'],
      ...['waiting 90000.20', 'deduction -40000', 'payment -1650000.30'],
    ]);
    assert.deepEqual([paid.entries[1].isAdvance, paid.entries[6].isAdvance], [true, false]);
    assert.deepEqual([paid.endedOn, paid.dueOn], ['2026-04-01', '2026-04-07']);

    const toldOf = async (person) =>
      (await notificationsOf(person)).flatMap(({ data }) => data.entryKind ?? []);
    assert.deepEqual(await toldOf(owner), ['payment', 'extra', 'waiting', 'deduction', 'payment']);
    assert.deepEqual(await toldOf(driver), []);
    const refused = await driver.get(`/services/${service.id}/account`);
    assert.deepEqual(outcomeOf(refused), [403, 'payee_only']);
    assert.deepEqual((await driver.ok.get('/earnings')).currencies, []);
    assert.deepEqual((await driver.ok.get('/earnings/accounts')).items, []);
  });

  test('owes nothing once cancelled, shows its advance, and comes back with a delivery', async () => {
    const service = await make.service(await make.driverWithTruck());
    await make.entry(service, 'payment', '500000');
    await make.cancelAsAgent(service);
    assert.deepEqual(sumsOf(await accountOf(service)), ['0', '500000', '-500000']);
    const overpaid = await agent.ok.get('/ops/accounts?section=overpaid');
    assert.deepEqual(idsOf(overpaid.items), [service.id]);

    await make.entry(service, 'extra', '200000');
    await make.deliverAsAgent(service);
    const account = await accountOf(service);
    assert.deepEqual(sumsOf(account), ['2700000', '500000', '2200000']);
    assert.equal(account.entries.at(-1).entryId, account.entries[2].id);
  });

  test('takes an entry once, reverses it once, and refuses what makes no sense', async () => {
    const service = await make.service(await make.driverWithTruck());
    const other = await make.service(await make.driverWithTruck());
    const id = randomUUID();
    await make.entry(service, 'payment', '700000', { id, version: 1 });
    const { body: repeated } = await make.entry(service, 'payment', '700.000', { id, version: 1 });
    assert.equal(repeated.paid, '700000');
    const { body: reversed } = await reverse(service, id);
    assert.deepEqual(sumsOf(reversed), ['2500000', '0', '2500000']);

    for (const [reply, outcome] of [
      [await make.entry(service, 'payment', '800000', { id }), [409, 'id_reused']],
      [await make.entry(other, 'payment', '700000', { id }), [409, 'id_reused']],
      [await make.entry(service, 'payment', '1', { version: 1 }), [409, 'account_changed']],
      [await reverse(service, id), [409, 'entry_reversed']],
      [await reverse(service, reversed.entries[0].id), [409, 'entry_not_reversible']],
      [await reverse(service, reversed.entries[2].id), [409, 'entry_not_reversible']],
      [await reverse(other, id), [404, 'not_found']],
      [await make.entry(service, 'extra', 'USD 50'), [400, 'amount_other_currency']],
      [await make.entry(service, 'pay', '5'), [400, 'invalid_input']],
    ]) {
      assert.deepEqual(outcomeOf(reply), outcome);
    }
    for (const amount of [undefined, '0', '-5', '1e3', 'mucho', '1000000000000']) {
      assert.ok((await make.entry(service, 'extra', amount)).body.fields.amount, String(amount));
    }
    assert.deepEqual(await accountOf(service), reversed);
  });
});

test('business days skip weekends and the country’s holidays', async () => {
  for (const [country, day, count, due] of [
    ['CO', '2026-04-04', 0, '2026-04-04'],
    ['CO', '2026-04-04', 1, '2026-04-06'],
    // Christmas, the New Year, and Epiphany, which moves to Monday the 11th.
    ['CO', '2026-12-24', 10, '2027-01-12'],
    ['US', '2026-11-25', 1, '2026-11-27'],
  ]) {
    assert.equal(await addBusinessDays(day, count, { country }), due);
  }
});

test('what is due is listed oldest first, summed by currency, and paid all at once or not at all', async () => {
  let owner = await make.person('payee', { fullName: 'Íñigo Zuluaga' });
  const trucks = [await make.approvedVehicle(owner), await make.approvedVehicle(owner)];
  const run = (truck, ...rest) => make.service({ ...owner, vehicle: trucks[truck] }, ...rest);
  const later = await run(0, 'delivered', { paymentDays: 30, payAmount: '1000000' });
  const late = await run(1, 'delivered', { paymentDays: 1, payAmount: '300000' });
  const dollars = await run(0, 'delivered', {
    payAmount: '900.50',
    currency: 'USD',
    paymentDays: 0,
  });
  await make.entry(late, 'payment', '100000');

  server.clock.set('2026-05-04T15:00:00Z');
  owner = await server.signIn('payee');
  Object.assign(agent, await server.signIn('agent'));
  const running = await run(0, 'assigned', { advanceAmount: '800000' });
  await make.entry(running, 'payment', '50000');

  const figuresOf = ({ owed, overdue, paid }) => [owed, overdue, paid].join(' ');
  const [pesos, inDollars] = (await owner.ok.get('/earnings')).currencies;
  assert.deepEqual([pesos, inDollars].map(figuresOf), ['1200000 200000 150000', '900.50 900.50 0']);
  assert.deepEqual(
    pesos.months.map((month) => `${month.month}: ${figuresOf(month)}`),
    ['2026-04: 1200000 200000 100000', '2026-05: 0 0 50000'],
  );
  assert.deepEqual(
    trucks.map(({ plate }) => figuresOf(pesos.trucks.find((truck) => truck.plate === plate))),
    ['1000000 0 50000', '200000 200000 100000'],
  );
  const own = await allPages(owner, '/earnings/accounts?limit=1');
  assert.deepEqual([own.length, own[0].id], [4, running.id]);
  assert.equal((await allPages(owner, '/earnings/accounts?month=2026-04')).length, 3);

  const path = '/ops/accounts?search=inigo';
  const due = await allPages(agent, `${path}&limit=1`);
  assert.deepEqual(idsOf(due), idsOf([dollars, late, later]));
  assert.deepEqual((await agent.ok.get(`${path}&limit=1`)).sums, [
    { currency: 'COP', services: 2, amount: '1200000', overdue: '200000' },
    { currency: 'USD', services: 1, amount: '900.50', overdue: '900.50' },
  ]);
  const [advance] = await allPages(agent, `${path}&section=advances`);
  assert.deepEqual([advance.id, advance.unpaidAdvance], [running.id, '750000']);

  const payments = due.map(({ id, balance, version }) => ({
    id: randomUUID(),
    serviceId: id,
    amount: balance,
    version,
  }));
  const stale = await agent.post('/ops/payments', {
    payments: payments.with(2, { ...payments[2], version: 9 }),
  });
  assert.deepEqual(outcomeOf(stale), [409, 'account_changed']);
  assert.deepEqual(await allPages(agent, path), due);
  await agent.ok.post('/ops/payments', { payments });
  const { accounts } = await agent.ok.post('/ops/payments', { payments });
  assert.deepEqual(
    accounts.map(({ balance }) => balance),
    ['0', '0', '0'],
  );
  assert.deepEqual(await allPages(agent, path), []);
  assert.deepEqual(idsOf(await allPages(owner, '/earnings/accounts?section=open')), [running.id]);
});
