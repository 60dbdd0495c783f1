import { LIMITS } from '@freight/domain/limits';
import { Server } from 'socket.io';
import { PRIORITY } from '../capacity.js';
import { errorBody, isWorthLogging, parseInput, Refusal, toRefusal } from '../errors.js';
import { languageOf } from '../language.js';
import { endWithToken } from './expiry.js';
import { createWire } from './wire.js';

const AGENTS = 'agents';
export const userRoom = (id) => `user:${id}`;
/** A user's phone that is tracking a trip. */
export const trackerRoom = (id) => `tracker:${id}`;
const sessionRoom = (id) => `session:${id}`;

/**
 * The signed-in socket. Its events are hints: whatever they say can also be fetched.
 * `switches` is the stand-in's, and absent in production.
 */
export function createRealtime({ sessions, runs, capacity, switches, now, log, onBreach }) {
  const wire = createWire(onBreach);
  const handlers = new Map();
  const narrowedRooms = new Map();
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    // A weak signal, or an upload that fills it, delays the heartbeat's answer.
    pingTimeout: 60_000,
    // How long a connection may stay without having signed in.
    connectTimeout: 20_000,
    allowRequest: (request, decide) => decide(null, !switches?.current.offline),
  });
  let isOverLimit;
  let forward;

  function requireRoomFor(user) {
    const open = io.sockets.adapter.rooms.get(userRoom(user.id))?.size;
    if (open >= LIMITS.socketsPerAccount) throw new Refusal(429, 'too_many_sockets');
  }

  io.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    const asked = typeof auth.language === 'string' ? auth.language : headers['accept-language'];
    socket.data.language = languageOf(asked);
    try {
      Object.assign(socket.data, sessions.authenticate(auth.token));
      if (runs.forgottenAround(Number(auth.heardAt))) throw new Refusal(401, 'sign_in_required');
      requireRoomFor(socket.data.user);
      next();
    } catch (error) {
      const refusal = toRefusal(error);
      const data = errorBody(refusal, socket.data.language);
      next(Object.assign(new Error(refusal.code), { data }));
    }
  });

  async function answer(socket, { input, handle, write, priority }, payload) {
    const { user, language } = socket.data;
    try {
      await switches?.beforeWrite();
      sessions.authenticate(socket.handshake.auth.token);
      if (await isOverLimit(user)) throw new Refusal(429, 'rate_limited');
      capacity.admit(priority);
      return write(await capacity.hold(() => handle(parseInput(input, payload), user, socket)));
    } catch (err) {
      const refusal = toRefusal(err);
      if (isWorthLogging(refusal)) log.error({ err }, 'a socket request failed');
      const error = { ...errorBody(refusal, language), status: refusal.statusCode };
      return wire.failure({ error });
    }
  }

  io.on('connection', (socket) => {
    const { user } = socket.data;
    socket.join([
      userRoom(user.id),
      sessionRoom(user.sessionId),
      ...(user.isAgent ? [AGENTS] : []),
    ]);

    endWithToken(socket, { sessions, now });

    for (const [event, handler] of handlers) {
      socket.on(event, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
        acknowledge(await answer(socket, handler, args[0]));
      });
    }
  });

  sessions.onRevoked((ids) => io.local.in(ids.map(sessionRoom)).disconnectSockets(true));

  /** Cuts the connections as a lost network would, so that clients reconnect by themselves. */
  function dropConnections() {
    for (const connection of Object.values(io.engine.clients)) connection.close(true);
  }
  switches?.onOffline(dropConnections);
  runs.onLoss(dropConnections);

  function audienceIn(room, hint) {
    const members = io.sockets.adapter.rooms.get(room);
    const concerns = narrowedRooms.get(room);
    if (!members) return [];
    return concerns
      ? [...members].filter((id) => concerns(io.sockets.sockets.get(id), hint))
      : room;
  }

  /** Emits to this server's own sockets. */
  function deliver(hint) {
    // To Socket.IO no rooms means everyone, and it encodes an event even when nobody is there.
    const audience = hint.rooms.flatMap((room) => audienceIn(room, hint));
    if (audience.length > 0)
      io.local
        .to(audience)
        .except(hint.except ?? [])
        .emit(hint.event, hint.payload);
  }

  function toRooms(rooms, event, payload, { subjects, except } = {}) {
    const hint = { rooms, event, payload: wire.event(event, payload), subjects, except };
    deliver(hint);
    forward?.(hint);
  }

  return {
    io,
    deliver,
    forwardWith: (toOtherServers) => void (forward = toOtherServers),
    dropConnections,
    events: () => [...handlers.keys()],

    attach(server, limiter) {
      isOverLimit = limiter;
      io.attach(server);
    },

    /**
     * Answers a client's event. `handle(input, user, socket)` returns the acknowledgement or throws a
     * Refusal, which is acknowledged as `{error: {code, message, fields?, status}}`.
     */
    onRequest(event, handle, priority = PRIORITY.urgent) {
      handlers.set(event, { ...wire.request(event), handle, priority });
    },

    /** One copy to each of these users' sockets, and to the agents' too if asked. */
    toUsers(userIds, event, payload, { andAgents = false } = {}) {
      toRooms([...userIds.map(userRoom), ...(andAgents ? [AGENTS] : [])], event, payload);
    },
    toAgents: (event, payload) => toRooms([AGENTS], event, payload),
    toRooms,
    /** An event to this room reaches a socket only if `concerns(socket, {event, subjects})`. */
    narrowRoom: (room, concerns) => void narrowedRooms.set(room, concerns),
  };
}
