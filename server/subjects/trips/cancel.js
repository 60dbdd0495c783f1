import { NEWS } from '@freight/domain/contract/names/news';
import { distanceByRoad } from '@freight/domain/roads/offerRoute';
import { cancelRefusal, isActive } from '@freight/domain/tripFlow';
import { offers } from '../../db/schema/offers.js';
import { revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { announceOffer } from '../offers/hints.js';
import { lockOffer } from '../offers/records.js';
import { loadTrip, lockTrip, refuseIf } from './access.js';
import { notifyAboutTrip } from './notify.js';
import { announceService, loadService } from './read.js';
import { enterStatus, hasEvent, recordEvent } from './steps.js';

function roleOn(trip, user) {
  if (user.id === trip.driverId) return 'driver';
  if (user.id === trip.ownerId) return 'owner';
  throw new Refusal(403, 'driver_only');
}

function cancel(context, user, serviceId, { asAgent, id, reason, note, reopen, ...tap }) {
  return transact(context, async (tx, afterCommit) => {
    const offer = await lockOffer(tx, (await loadTrip(tx, user, serviceId)).offerId);
    const trip = await lockTrip(tx, user, serviceId);
    const cancelledBy = asAgent ? 'operations' : roleOn(trip, user);
    const before = await loadService(tx, user, serviceId);
    if (hasEvent(before, { id, status: 'cancelled' })) return before;
    if (!(asAgent && isActive(trip.status))) refuseIf(cancelRefusal(trip));

    const event = await recordEvent(tx, context, user, before, { ...tap, id, status: 'cancelled' });
    await enterStatus(tx, user, trip, event, {
      cancelledBy,
      cancelReason: reason,
      cancelNote: note,
    });
    const freed = await revise(
      tx,
      offers,
      offer,
      reopen ? { status: 'open', distanceKm: distanceByRoad(offer) } : { status: 'withdrawn' },
    );
    await announceService(tx, context, afterCommit, serviceId);
    afterCommit(() => announceOffer(context, offer, freed));
    afterCommit(
      await notifyAboutTrip(tx, context, trip, {
        userIds: [trip.driverId, trip.ownerId].filter((userId) => userId !== user.id),
        kind: NEWS.serviceCancelled,
        data: { cancelledBy },
      }),
    );
    return loadService(tx, user, serviceId);
  });
}

/** The driver or the owner gives up the trip before loading, which reopens the offer. */
export const cancelTrip = (context, user, serviceId, request) =>
  cancel(context, user, serviceId, { ...request, reopen: true });

/** Operations cancels in any active state, and chooses what becomes of the offer. */
export const cancelTripAsAgent = (context, agent, serviceId, request) =>
  cancel(context, agent, serviceId, { ...request, asAgent: true });
