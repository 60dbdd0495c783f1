import { NEWS } from '@freight/domain/contract/names/news';
import { cancelRefusal, isActive } from '@freight/domain/tripFlow';
import { Refusal } from '../../platform/errors.js';
import { refuseIf, requireSeen } from './access.js';
import { releaseOffer } from './offerOfTrip.js';
import { onTrip } from './onTrip.js';
import { enterStatus, hasEvent, recordEvent } from './steps.js';

function roleOn(trip, user) {
  if (user.id === trip.driverId) return 'driver';
  if (user.id === trip.ownerId) return 'owner';
  throw new Refusal(403, 'driver_only');
}

function cancel(context, user, serviceId, { asAgent, ...request }) {
  return onTrip(context, user, serviceId, async (held, service) => {
    const { trip } = held;
    const tap = { ...request, status: 'cancelled' };
    const cancelledBy = asAgent ? 'operations' : roleOn(trip, user);
    if (hasEvent(service, tap)) return;
    if (!(asAgent && isActive(trip.status))) refuseIf(cancelRefusal(trip));
    requireSeen(trip, request.version);

    await enterStatus(held, await recordEvent(held, service, tap), {
      cancelledBy,
      cancelledFrom: user.sessionId,
      cancelReason: request.reason,
      cancelNote: request.note,
      // A batch of pings that is being stored now was judged without it.
      trackingVersion: trip.trackingVersion + 1,
    });
    await releaseOffer(held, request);
    const others = [trip.driverId, trip.ownerId].filter((userId) => userId !== user.id);
    await held.notify(NEWS.serviceCancelled, { cancelledBy }, others);
  });
}

/** The driver or the owner gives up the trip before loading, which reopens the offer. */
export const cancelTrip = (context, user, serviceId, request) =>
  cancel(context, user, serviceId, { ...request, reopen: true });

/** Operations cancels in any active state, and chooses what becomes of the offer. */
export const cancelTripAsAgent = (context, agent, serviceId, request) =>
  cancel(context, agent, serviceId, { ...request, asAgent: true });
