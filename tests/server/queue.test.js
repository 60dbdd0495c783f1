import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signIn } from '../support/client.js';
import { addOrdinaryTrips } from '../support/desk.js';
import { HOUR } from '../support/fixtures.js';
import { AGENT_EMAIL, PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { allPages, startMarketplace } from '../support/marketplace.js';
import { PLANTING_BEGINS, plantTroubles } from '../support/plantedTroubles.js';
import { MINUTE } from '../support/tracks.js';

const google = await startGoogle();
after(google.stop);
const market = await startMarketplace({
  now: PLANTING_BEGINS,
  env: PRODUCTION_ENV,
  settings: { googleKeysUrl: google.keysUrl },
});
const { server, make, agent } = market;
const planted = await plantTroubles(market);
await addOrdinaryTrips(server, planted.silent, 200);
// Long enough for a round to be due, whenever the last one was.
server.clock.advance(100_000);
const colleague = await signIn(
  server.url,
  await google.idToken({ email: AGENT_EMAIL, given_name: 'Irene', exp: 2 ** 31 }),
);

const linesIn = (section = 'open', client = agent) =>
  allPages(client, `/ops/queue?section=${section}&limit=5`);
const kindsIn = async (...where) => (await linesIn(...where)).map(({ kind }) => kind);
const lineOf = async (kind, ...where) =>
  (await linesIn(...where)).find((line) => line.kind === kind);
const act = (client, line, action, more) =>
  client.post(`/ops/queue/${line.id}/actions`, { id: randomUUID(), action, ...more });

test('among 200 ordinary trips, the queue holds exactly the planted troubles, most urgent first', async () => {
  const lines = await linesIn();
  assert.deepEqual(
    lines.map(({ kind, serviceId, offerId }) => [kind, serviceId ?? offerId]),
    Object.entries(planted).map(([kind, { id }]) => [kind, id]),
  );
  assert.equal((await agent.ok.get('/ops/summary')).queued, lines.length);

  const { silent, stopped, waiting, remarks, overdue } = Object.fromEntries(
    lines.map((line) => [line.kind, line]),
  );
  const minutesOf = ({ since }) =>
    Math.floor((server.clock.now() - Date.parse(since)) / MINUTE / 5) * 5;
  assert.deepEqual([silent, stopped, waiting, overdue].map(minutesOf), [80, 240, 120, 33.5 * 60]);
  assert.equal(silent.person.phone, planted.silent.driver.user.phone);
  assert.deepEqual(
    [stopped, waiting, remarks, overdue].map(({ facts }) => facts),
    [
      { near: { town: 'Villeta', km: 0 } },
      { stop: 'pickup' },
      { remarks: 'Faltan 3 atados' },
      { balance: '2500000', currency: 'COP' },
    ],
  );
});

test('of two agents who take a line at once, one has it, and the other sees who and what they wrote', async (t) => {
  const line = await lineOf('off_road');
  const socket = await colleague.connect();
  t.after(() => socket.close());
  const replies = await Promise.all([agent, colleague].map((client) => act(client, line, 'take')));
  assert.deepEqual(replies.map(({ body }) => body.code).sort(), ['line_taken', undefined]);
  await socket.waitFor('queue:changed', ({ id }) => id === line.id);

  await act(colleague, line, 'take_over');
  const noting = { id: randomUUID(), note: 'Desvío por derrumbe' };
  for (const copy of [noting, noting])
    assert.equal((await act(colleague, line, 'note', copy)).status, 200);
  assert.equal((await act(agent, line, 'release')).body.code, 'line_taken');

  const { taker, notes } = await lineOf('off_road');
  assert.deepEqual(taker, { id: colleague.id, name: 'Irene' });
  assert.deepEqual(
    notes.map(({ note, authorName }) => [note, authorName]),
    [[noting.note, 'Irene']],
  );
  assert.deepEqual([await kindsIn('mine'), await kindsIn('mine', colleague)], [[], ['off_road']]);
  for (const action of ['note', 'snooze'])
    assert.equal((await act(agent, line, action)).status, 400);
});

test('a service’s log names who took each step, changed the terms and wrote a note, for agents alone', async () => {
  const { id, offerId, driver } = planted.off_road;
  await colleague.ok.patch(`/ops/offers/${offerId}`, { payAmount: '2700000' });
  const service = await driver.ok.get(`/services/${id}`);
  await driver.ok.post(`/services/${id}/acknowledge`, { changeId: service.changes[0].id });
  const { authors, actions } = await agent.ok.get(`/ops/services/${id}/log`);
  assert.deepEqual(
    [authors.assigned, authors.in_transit, authors[service.changes[0].id]],
    ['Ana María Rojas', 'Ana María Rojas', 'Irene'],
  );
  assert.deepEqual(
    actions.map(({ action }) => action),
    ['take', 'take_over', 'note'],
  );
  assert.doesNotMatch(JSON.stringify(service), /Irene|derrumbe/);
});

test('a snoozed line comes back by itself, and a closed one when it is reopened', async () => {
  await act(agent, await lineOf('silent'), 'snooze', { minutes: 10 });
  await act(agent, await lineOf('remarks'), 'close', { note: 'El cliente no reclama' });
  assert.deepEqual(
    [await kindsIn('snoozed', colleague), await kindsIn('closed', colleague)],
    [['silent'], ['remarks']],
  );
  const { counts } = await agent.ok.get('/ops/queue');
  assert.deepEqual(counts, { open: 10, mine: 0, snoozed: 1, closed: 1 });

  server.clock.advance(11 * MINUTE);
  assert.deepEqual(
    await kindsIn(),
    Object.keys(planted).filter((kind) => kind !== 'remarks'),
  );
  await act(colleague, await lineOf('remarks', 'closed'), 'reopen');
  assert.equal((await lineOf('remarks')).notes[0].note, 'El cliente no reclama');
});

const CURES = {
  off_road: (trip) => make.deliverAsAgent(trip),
  silent: (trip) => trip.passes('Honda'),
  stopped: (trip) => trip.passes('Guaduas'),
  work_after_cancellation: (trip) => make.settle(trip, 'stays_cancelled'),
  not_started: (trip) => make.driveTo(trip.driver, trip, 'en_route_pickup'),
  untaken: async (offer) => make.tryAccept(await make.driverWithTruck(), offer),
  late: ({ offerId }) =>
    agent.ok.patch(`/ops/offers/${offerId}`, { deliveryBy: make.timeIn(30 * HOUR) }),
  async unacknowledged({ id, driver }) {
    const { changes } = await driver.ok.get(`/services/${id}`);
    await driver.ok.post(`/services/${id}/acknowledge`, { changeId: changes[0].id });
  },
  async waiting(trip) {
    await make.driveTo(trip.driver, trip, 'in_transit');
    assert.equal((await lineOf('waiting_pay')).serviceId, trip.id);
    const decision = { id: randomUUID(), stop: 'pickup', amount: '90000', note: 'Acordado' };
    await agent.ok.post(`/ops/services/${trip.id}/waiting`, decision);
  },
  overdue: ({ id }) =>
    agent.ok.post(`/ops/services/${id}/account`, {
      id: randomUUID(),
      kind: 'payment',
      amount: '2500000',
    }),
};

test('a line leaves as soon as its cause does', async () => {
  const silent = await lineOf('silent');
  const left = new Set(await kindsIn());
  for (const [kind, cure] of Object.entries(CURES)) {
    await cure(planted[kind]);
    left.delete(kind);
    assert.deepEqual(await kindsIn(), [...left], kind);
  }
  assert.equal((await act(agent, silent, 'take')).body.code, 'line_gone');

  const about = { kind: silent.kind, subjectId: silent.subjectId };
  await act(agent, silent, 'close', { note: 'Ya prendió el teléfono', about });
  const { actions } = await agent.ok.get(`/ops/services/${silent.serviceId}/log`);
  assert.deepEqual(
    [actions.at(-1).action, actions.at(-1).note],
    ['note', 'Ya prendió el teléfono'],
  );
});

test('a trouble that was closed and happens again is a new line, with the earlier notes', async () => {
  const silenceOf = async (section) =>
    (await linesIn(section)).find(
      ({ kind, serviceId }) => kind === 'silent' && serviceId === planted.silent.id,
    );
  server.clock.advance(HOUR + MINUTE);
  await act(agent, await silenceOf('open'), 'close', { note: 'Sin batería' });
  server.clock.advance(5 * MINUTE);
  assert.ok(await silenceOf('closed'));

  await planted.silent.passes('La Dorada');
  server.clock.advance(HOUR + MINUTE);
  assert.equal((await silenceOf('open')).notes.at(-1).note, 'Sin batería');
});
