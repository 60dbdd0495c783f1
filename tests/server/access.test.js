import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { opsLog } from '../../server/db/schema/opsLog.js';
import { connectSocket, makeJpeg } from '../support/client.js';
import { fixturesFor } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

const PUBLIC_ROUTES = [
  'GET /config',
  'GET /health',
  'POST /auth/google',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /stand-in/switches',
];

const nameOf = ({ method, url }) => `${method} ${url}`;
const withIds = (url) => url.replace(/:\w+/g, () => randomUUID());

/** An owner and a driver with one of everything, and a stranger who has nothing to do with them. */
async function buildWorld(server) {
  const make = fixturesFor(server);
  const { owner, driver } = await make.ownerAndDriver();
  const trailer = await make.approvedTrailer(owner);
  const service = await make.service(driver, 'loading');
  const photo = await make.addPhoto(driver, service, 'loading');
  const message = { id: randomUUID(), text: 'Mi clave es 4471', mediaId: await driver.upload() };
  await driver.ok.post('/chat/messages', message);
  const stranger = await make.driverWithTruck();
  const [agent, offer] = await Promise.all([make.agent(), make.offer()]);
  return { make, owner, driver, trailer, service, photo, message, stranger, agent, offer };
}

/** For each route and socket event: what the stranger asks of it, and the status that must come. */
function attemptsOf({ make, owner, driver, trailer, service, photo, message, stranger, offer }) {
  const { get, post, put } = stranger;
  const trip = `/services/${service.id}`;
  const vehicle = `/vehicles/${owner.vehicle.id}`;
  const intrusion = { id: randomUUID(), threadId: driver.id, text: 'Hola' };
  const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
  const stolenLicence = { ...stranger.user, licencePhotoId: driver.user.licencePhotoId };
  async function emit(...event) {
    const ack = await (await stranger.connect()).emitWithAck(...event);
    return ack.error ?? { status: 200, ack };
  }

  return {
    'POST /media': [409, () => stranger.postMedia(photo.mediaId, makeJpeg())],
    'GET /media/:id': [404, () => get(`/media/${photo.mediaId}`)],
    'GET /me': [200, () => get('/me')],
    'PUT /me': [409, () => put('/me', stolenLicence)],
    'POST /me/consent': [200, () => post('/me/consent', {})],
    'POST /me/data': [200, () => post('/me/data')],
    'GET /me/data.zip': [401, () => get(`/me/data.zip?pass=${driver.id}.9999999999999.seal`)],
    'POST /vehicles/:id/join': [404, () => post(`${vehicle}/join`)],
    'GET /vehicles': [200, () => get('/vehicles')],
    'PUT /vehicles/:id': [404, async () => put(vehicle, await make.vehicleInput(stranger))],
    'DELETE /vehicles/:id': [404, () => stranger.delete(vehicle)],
    // The stranger does not drive it, so this is answered as a repeat and changes nothing.
    'POST /vehicles/:id/leave': [200, () => post(`${vehicle}/leave`, {})],
    'GET /fleet/positions': [200, () => get('/fleet/positions')],
    'GET /trailers': [200, () => get('/trailers')],
    'PUT /trailers/:id': [
      404,
      async () => put(`/trailers/${trailer.id}`, await make.trailerInput(stranger)),
    ],
    'DELETE /trailers/:id': [404, () => stranger.delete(`/trailers/${trailer.id}`)],
    'GET /drivers/lookup': [200, () => get(`/drivers/lookup?phone=${driver.user.phone.slice(3)}`)],
    'GET /offers': [200, () => get('/offers')],
    'GET /offers/:id': [200, () => get(`/offers/${service.offerId}`)],
    'POST /offers/:id/accept': [
      404,
      () => make.tryAccept(stranger, offer, { vehicleId: owner.vehicle.id }),
    ],
    'GET /lanes': [200, () => get('/lanes')],
    'PATCH /lanes': [200, () => stranger.patch('/lanes', { limitsNotifications: false })],
    'PUT /lanes/:id': [200, () => put(`/lanes/${randomUUID()}`, { origin: 'Cali' })],
    'DELETE /lanes/:id': [200, () => stranger.delete(`/lanes/${randomUUID()}`)],
    'GET /services/:id/arrival': [404, () => get(`${trip}/arrival`)],
    'GET /services/:id/way-back': [404, () => get(`${trip}/way-back`)],
    'GET /services': [200, () => get('/services?section=active')],
    'GET /services/:id': [404, () => get(trip)],
    'POST /services/:id/status': [404, () => post(`${trip}/status`, make.stepInput('in_transit'))],
    'POST /services/:id/marks': [
      404,
      () => post(`${trip}/marks`, make.markInput('loading_started')),
    ],
    'GET /services/:id/waiting': [404, () => get(`${trip}/waiting`)],
    'POST /services/:id/tracker': [404, () => post(`${trip}/tracker`, make.stepInput())],
    'POST /services/:id/acknowledge': [
      404,
      () => post(`${trip}/acknowledge`, { changeId: randomUUID() }),
    ],
    'POST /services/:id/cancel': [404, () => post(`${trip}/cancel`, make.cancelInput())],
    'POST /services/:id/photos': [
      404,
      async () => post(`${trip}/photos`, await make.photoInput(stranger, 'incident')),
    ],
    'DELETE /services/:id/photos/:photoId': [
      404,
      () => stranger.delete(`${trip}/photos/${photo.id}`),
    ],
    'GET /services/:id/proof.pdf': [404, () => get(`${trip}/proof.pdf`)],
    'GET /proofs.zip': [401, () => get('/proofs.zip?shipper=Aceros&from=2020-01-01&to=2040-01-01')],
    'GET /services/:id/links': [404, () => get(`${trip}/links`)],
    'POST /services/:id/links': [404, () => post(`${trip}/links`, { id: randomUUID() })],
    'DELETE /services/:id/links/:linkId': [
      404,
      async () => {
        const link = await owner.ok.post(`${trip}/links`, { id: randomUUID() });
        return stranger.delete(`${trip}/links/${link.id}`);
      },
    ],
    'POST /services/:id/pings': [404, () => post(`${trip}/pings`, { pings: [ping] })],
    'GET /services/:id/pings': [404, () => get(`${trip}/pings`)],
    'GET /services/:id/track': [404, () => get(`${trip}/track`)],
    'GET /services/:id/position': [404, () => get(`${trip}/position`)],
    'GET /services/:id/account': [404, () => get(`${trip}/account`)],
    'GET /earnings': [200, () => get('/earnings')],
    'GET /earnings/accounts': [200, () => get('/earnings/accounts')],
    'GET /benefits': [200, () => get('/benefits')],
    'GET /chat/messages': [200, () => get(`/chat/messages?threadId=${driver.id}`)],
    'POST /chat/messages': [409, () => post('/chat/messages', { ...message, id: randomUUID() })],
    'POST /chat/read': [200, () => post('/chat/read', { seq: 1, threadId: driver.id })],
    'POST /chat/replies': [
      404,
      () =>
        post('/chat/replies', {
          ...message,
          senderId: owner.id,
          writtenAt: make.timeIn(),
          seal: 'x',
        }),
    ],
    'POST /services/:id/copy': [404, () => post(`${trip}/copy`, service)],
    'POST /unplaced': [
      409,
      () =>
        post('/unplaced', {
          id: photo.id,
          type: 'trip.addPhoto',
          payload: {},
          mediaIds: [photo.mediaId],
          createdAt: make.timeIn(),
          reason: 'not_found',
        }),
    ],
    'DELETE /unplaced/:id': [200, () => stranger.delete(`/unplaced/${photo.id}`)],
    'POST /diagnostics': [200, () => post('/diagnostics', { lines: [make.logLine()] })],
    'GET /notifications': [200, () => get('/notifications')],
    'socket message:send': [404, () => emit('message:send', intrusion)],
    'socket service:watch': [200, () => emit('service:watch', { serviceId: service.id })],
    'socket offers:hints': [200, () => emit('offers:hints', { enabled: true })],
    'socket stamps': [200, () => emit('stamps', {})],
    // Last, since it ends the stranger.
    'DELETE /me': [200, () => stranger.delete(`/me?id=${driver.id}`)],
  };
}

describe('who can reach what', () => {
  let server;
  let world;
  const routes = () => server.app.routeTable;
  const opsRoutes = () => routes().filter(({ url }) => url.startsWith('/ops'));

  before(async () => {
    server = await startServer();
    world = await buildWorld(server);
  });
  after(() => server.stop());

  test('without a token, only the public routes answer, and no socket opens', async () => {
    const answering = [];
    for (const route of routes()) {
      const { status } = await server.anonymous.request(route.method, withIds(route.url));
      if (status !== 401) answering.push(nameOf(route));
    }
    assert.deepEqual(answering.sort(), PUBLIC_ROUTES);
    await assert.rejects(connectSocket(server.url), /sign_in_required/);
  });

  test('every /ops route is closed to a driver, however its path is spelt', async () => {
    assert.ok(opsRoutes().length > 0);
    for (const { method, url } of opsRoutes()) {
      for (const path of [url, url.replace('/ops', '/%6Fps')]) {
        const { status } = await world.driver.request(method, withIds(path));
        assert.equal(status, 403, `${method} ${path}`);
      }
    }
  });

  test('a write under /ops is recorded with its agent, unless it is refused', async () => {
    const [path, missing] = [world.offer.id, randomUUID()].map((id) => `/ops/offers/${id}`);
    world.offer = await world.agent.ok.patch(path, { weightKg: 7000 });
    await world.agent.patch(missing, { weightKg: 7000 });

    const entries = await server.context.db.select().from(opsLog);
    assert.deepEqual(
      entries.filter(({ method }) => method === 'PATCH').map((row) => [row.path, row.agentId]),
      [[path, world.agent.id]],
    );
  });

  test('a photo opens only for those whom its record concerns', async () => {
    const { owner, driver, agent, stranger, trailer, photo, message } = world;
    const reply = { id: randomUUID(), mediaId: await agent.upload() };
    await agent.ok.post(`/ops/threads/${driver.id}/messages`, reply);
    const audiences = [
      ['licence', driver.user.licencePhotoId, 'driver agent'],
      ['registration', owner.vehicle.registrationPhotoId, 'owner agent'],
      ['insurance', owner.vehicle.insurancePhotoId, 'owner agent'],
      ['trailer', trailer.registrationPhotoId, 'owner agent'],
      ['proof', photo.mediaId, 'owner driver agent'],
      ['chat', message.mediaId, 'driver agent'],
      ['reply', reply.mediaId, 'driver agent'],
      ['unattached', await driver.upload(), 'driver'],
    ];
    for (const [kind, id, expected] of audiences) {
      const admitted = [];
      for (const [name, person] of Object.entries({ owner, driver, agent, stranger })) {
        if ((await person.get(`/media/${id}`)).status === 200) admitted.push(name);
      }
      assert.equal(admitted.join(' '), expected, kind);
    }
  });

  test('a stranger’s socket hears nothing of other people’s services or chats', async () => {
    const { make, driver, agent, stranger, service } = world;
    const [theirs, strangers] = await Promise.all([driver.connect(), stranger.connect()]);
    const heard = new Set();
    strangers.onAny((event) => heard.add(event));
    await strangers.emitWithAck('service:watch', { serviceId: service.id });

    const ping = { id: randomUUID(), lat: 4.6, lng: -74.1, recordedAt: make.timeIn() };
    await driver.ok.post(`/services/${service.id}/pings`, { pings: [ping] });
    await make.addPhoto(driver, service, 'incident');
    await agent.ok.post(`/ops/threads/${driver.id}/messages`, { id: randomUUID(), text: 'Listo' });
    for (const event of ['service:position', 'service:changed', 'message:new']) {
      await theirs.waitFor(event);
    }
    // Events arrive in order, so once this one is here, any leak would be too.
    await make.offer();
    await strangers.waitFor('offer:published');
    assert.deepEqual([...heard], ['offer:published']);
  });

  test('an unrelated user reads and changes nothing, through any route or socket event', async () => {
    const { owner, driver, service, trailer, message } = world;
    const attempts = attemptsOf(world);
    const uncovered = [
      ...routes()
        .filter((route) => !opsRoutes().includes(route))
        .map(nameOf),
      ...server.context.realtime.events().map((event) => `socket ${event}`),
    ].filter((name) => !PUBLIC_ROUTES.includes(name) && !attempts[name]);
    assert.deepEqual(uncovered, [], 'add an attempt for each new route or event to attemptsOf');

    const paths = ['/me', '/vehicles', '/trailers', '/chat/messages', `/services/${service.id}`];
    const readAll = (person) => Promise.all(paths.map((path) => person.ok.get(path)));
    const theirData = () => Promise.all([owner, driver].map(readAll));
    const untouched = await theirData();
    const secrets = [
      ...[owner, driver].flatMap(({ user }) => [user.id, user.phone, user.nationalId]),
      ...[owner.vehicle, trailer].flatMap(({ plate, registrationPhotoId }) => [
        plate,
        registrationPhotoId,
      ]),
      ...[driver.user.fullName, service.id, message.text],
      ...[service.offer.shipperName, service.offer.shipperPhone],
    ];

    for (const [name, [status, attempt]] of Object.entries(attempts)) {
      const reply = await attempt();
      const text = JSON.stringify(reply);
      assert.equal(reply.status, status, `${name} gave ${text}`);
      const leaked = secrets.filter((secret) => text.includes(secret));
      assert.deepEqual(leaked, [], name);
    }
    assert.deepEqual(await theirData(), untouched);
  });
});
