import { EVENTS } from '@freight/domain/contract/names/events';
import { userRoom } from '../../platform/realtime/realtime.js';
import { presentPosition, presentProgress } from './present.js';

const GATHER_MS = 200;
const EVERY_POSITION = 'positions';
const roomOf = (serviceId) => `positions:${serviceId}`;

/**
 * Sends `service:position` to a trip's driver and owner, and to agents. Moves are gathered for a
 * moment, so that a truck that is sending its backlog is announced once and not for each batch.
 */
export function startLivePositions({ realtime, now }) {
  const gathered = new Map();
  let timer = null;

  function flush() {
    for (const [serviceId, { trip, position }] of gathered) {
      const userIds =
        trip.status === 'cancelled' || position.anyAfterCancellation
          ? []
          : [trip.driverId, trip.ownerId];
      const rooms = [...userIds.map(userRoom), EVERY_POSITION, roomOf(serviceId)];
      const event = {
        serviceId,
        ...presentPosition(position, now()),
        ...presentProgress(position),
      };
      realtime.toRooms(rooms, EVENTS.servicePosition, event);
    }
    gathered.clear();
    timer = null;
  }

  // An agent hears of every truck until they name the one that they watch, or none.
  realtime.io.on('connection', (socket) => {
    if (socket.data.user.isAgent) socket.join(EVERY_POSITION);
  });
  realtime.onRequest(EVENTS.serviceWatch, ({ serviceId }, user, socket) => {
    for (const room of [...socket.rooms]) if (room.startsWith(EVERY_POSITION)) socket.leave(room);
    if (serviceId && user.isAgent) socket.join(roomOf(serviceId));
    return {};
  });

  return {
    /** `position` has the columns of `positions`. */
    announce(trip, position) {
      if (!position.seenAt || gathered.get(trip.id)?.position.lastFixAt > position.lastFixAt)
        return;
      gathered.set(trip.id, { trip, position });
      timer ??= setTimeout(flush, GATHER_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
