import { watchSchema } from '@freight/domain/schemas/ping';
import { userRoom } from '../realtime/realtime.js';
import { presentPosition } from './present.js';

const GATHER_MS = 200;
const EVERY_POSITION = 'positions';
const roomOf = (serviceId) => `positions:${serviceId}`;

/**
 * Sends `service:position` to a trip's driver and owner, and to agents. Moves are gathered for a
 * moment, so that servers pass each other one message rather than one for each truck.
 */
export function startLivePositions({ realtime, now, log }) {
  const { io } = realtime;
  const gathered = new Map();
  let timer = null;

  function emitHere(moves) {
    const { rooms } = io.sockets.adapter;
    for (const { serviceId, userIds, latest, seenAt } of moves) {
      const occupied = [...userIds.map(userRoom), EVERY_POSITION, roomOf(serviceId)].filter(
        (room) => rooms.has(room),
      );
      if (occupied.length === 0) continue;
      const position = { serviceId, ...presentPosition(latest, seenAt, now()) };
      io.local.to(occupied).emit('service:position', position);
    }
  }

  async function flush() {
    const moves = [...gathered.values()];
    gathered.clear();
    timer = null;
    emitHere(moves);
    if ((await io.sockets.adapter.serverCount()) > 1) io.serverSideEmit('positions', moves);
  }

  io.on('positions', emitHere);

  // An agent hears of every truck until they name the one that they watch, or none.
  io.on('connection', (socket) => {
    if (socket.data.user.isAgent) socket.join(EVERY_POSITION);
  });
  realtime.onRequest('service:watch', watchSchema, ({ serviceId }, user, socket) => {
    for (const room of [...socket.rooms]) if (room.startsWith(EVERY_POSITION)) socket.leave(room);
    if (serviceId && user.isAgent) socket.join(roomOf(serviceId));
    return {};
  });

  return {
    announce(move) {
      if (!(gathered.get(move.serviceId)?.seenAt > move.seenAt)) gathered.set(move.serviceId, move);
      timer ??= setTimeout(() => {
        flush().catch((err) => log.warn({ err }, 'could not announce positions'));
      }, GATHER_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
