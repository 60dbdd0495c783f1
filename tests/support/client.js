import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import jpeg from 'jpeg-js';
import { io } from 'socket.io-client';
import { waitFor } from './waitFor.js';

const QUANTISATION_MARKER = Buffer.from([0xff, 0xdb]);
const noiseBySize = {};

/** A real JPEG of noise, different each time. */
export function makeJpeg(width = 16, height = 12) {
  const encode = () => jpeg.encode({ width, height, data: randomBytes(width * height * 4) }, 80);
  // Setting up the encoder costs more than an upload. Other quantisation steps make another picture.
  const bytes = Buffer.from((noiseBySize[[width, height]] ??= encode().data));
  const steps = randomBytes(64).map((byte) => 1 + (byte % 32));
  bytes.set(steps, bytes.indexOf(QUANTISATION_MARKER) + 5);
  return bytes;
}

/** A connected socket. `received(event)` lists payloads; `waitFor(event, test?)` finds one. */
export function connectSocket(url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const log = [];
  socket.onAny((event, payload) => log.push({ event, payload }));
  socket.received = (name) =>
    log.filter(({ event }) => event === name).map(({ payload }) => payload);
  socket.waitFor = (name, test = () => true) => waitFor(() => socket.received(name).find(test));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/**
 * `get`, `post`, `put`, `patch` and `delete` take `(path, body?, headers?)` and resolve with
 * `{status, body, headers}` whatever the status. The same under `ok` assert a 2xx and give the body.
 * Given a `session`, it refreshes once on a 401 as the app does, so a test can move the clock.
 */
export function createClient(url, session = {}) {
  const client = { ...session, url, id: session.user?.id, ok: {} };

  async function send(method, path, body, headers) {
    const isJson = body !== undefined && body?.constructor !== FormData && typeof body !== 'string';
    const response = await fetch(client.url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const holdsJson = response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, body: holdsJson ? JSON.parse(bytes) : bytes };
  }

  async function refresh() {
    const { status, body } = await send('POST', '/auth/refresh', {
      refreshToken: client.refreshToken,
    });
    if (status === 200) client.accessToken = body.accessToken;
    return status === 200;
  }

  client.request = async (...request) => {
    const reply = await send(...request);
    return reply.status === 401 && client.refreshToken && (await refresh())
      ? send(...request)
      : reply;
  };

  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client[verb] = (...rest) => client.request(verb.toUpperCase(), ...rest);
    client.ok[verb] = async (path, ...rest) => {
      const { status, body } = await client[verb](path, ...rest);
      assert.ok(status < 300, `${verb} ${path} gave ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }

  client.postMedia = (id, bytes) => {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return client.post('/media', form);
  };

  /** Uploads a photo and gives its media id. */
  client.upload = async (bytes = makeJpeg()) => {
    const { status, body } = await client.postMedia(randomUUID(), bytes);
    assert.equal(status, 200, JSON.stringify(body));
    return body.id;
  };

  /** Ends the sign-in that started the client's trips, which leaves them for a phone to track. */
  client.signInAgain = async () => {
    await client.ok.post('/auth/sign-out', { refreshToken: client.refreshToken });
    const { accessToken, refreshToken } = await signIn(client.url, client.user.authSubject);
    Object.assign(client, { accessToken, refreshToken });
  };

  client.connect = async (options) => {
    if (client.refreshToken) await refresh();
    return connectSocket(client.url, client.accessToken, options);
  };

  return client;
}

/** A client with `id`, `user`, `isNew`, `accessToken` and `refreshToken`. */
export async function signIn(url, idToken) {
  return createClient(url, await createClient(url).ok.post('/auth/google', { idToken }));
}
