import { EVENTS } from '@freight/domain/contract/names/events';
import { trackerRoom, userRoom } from '../../platform/realtime/realtime.js';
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
    for (const [serviceId, move] of gathered) {
      const rooms = [...move.userIds.map(userRoom), EVERY_POSITION, roomOf(serviceId)];
      const event = Object.assign(presentPosition(move, now()), presentProgress(move), {
        serviceId,
      });
      realtime.toRooms(rooms, EVENTS.servicePosition, event, {
        except: trackerRoom(move.driverId),
      });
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
    /** Takes the columns of `positions`, and holds on to no more of them than it needs. */
    announce(
      trip,
      { lat, lng, recordedAt, seenAt, distanceKm, stoppedSince, lastFixAt, anyAfterCancellation },
    ) {
      if (!seenAt || gathered.get(trip.id)?.lastFixAt > lastFixAt) return;
      const isPrivate = trip.status === 'cancelled' || anyAfterCancellation;
      const userIds = isPrivate ? [] : [trip.driverId, trip.ownerId];
      gathered.set(trip.id, {
        userIds,
        driverId: trip.driverId,
        lat,
        lng,
        recordedAt,
        seenAt,
        distanceKm,
        stoppedSince,
        lastFixAt,
      });
      timer ??= setTimeout(flush, GATHER_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
