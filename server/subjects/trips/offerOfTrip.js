// What becomes of an offer once its trip is cancelled.
import { NEWS } from '@freight/domain/contract/names/news';
import { distanceByRoad, editTerms } from '@freight/domain/roads/offerRoute';
import { offerSchema } from '@freight/domain/schemas/offer';
import { showsLoading, wasEndedByOthers } from '@freight/domain/tripFlow';
import { and, eq } from 'drizzle-orm';
import { isLiveTrip, isUnsettledTrip } from '../../db/conditions.js';
import { trips } from '../../db/schema/trips.js';
import { isEmpty } from '../../platform/database/transact.js';
import { parseInput, refusalOf } from '../../platform/errors.js';
import { termsOf } from '../offers/present.js';

/** The trip that has the locked offer, or delivered it. */
export async function liveTripOf(tx, offer) {
  const [trip] = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.offerId, offer.id), isLiveTrip));
  return trip;
}

function withNewTimes(context, offer, { pickupFrom, pickupTo, deliveryBy }) {
  const given = Object.entries({ pickupFrom, pickupTo, deliveryBy }).filter(([, time]) => time);
  const times = Object.fromEntries(given);
  if (isEmpty(times)) return undefined;
  const { terms, problems } = editTerms(termsOf(offer), times);
  if (problems) throw refusalOf(problems);
  parseInput(offerSchema(context), terms);
  if (Date.parse(terms.pickupTo) < context.now()) {
    throw refusalOf({ pickupTo: { code: 'offer_expired' } });
  }
  return terms;
}

/** Withdraws the offer, or reopens it, perhaps with new times. A load that may be on a truck waits. */
export async function releaseOffer(held, { reopen, ...request }) {
  const { tx, context, offer } = held;
  if (!reopen) return held.reviseOffer({ status: 'withdrawn' });
  const terms = withNewTimes(context, offer, request);
  const claims = await tx.$count(trips, and(eq(trips.offerId, offer.id), isUnsettledTrip));
  const reopening = {
    status: 'open',
    reopenedAt: new Date(context.now()),
    distanceKm: distanceByRoad(offer),
  };
  return held.reviseOffer(claims > 0 ? {} : reopening, terms);
}

/** Whether the trip was ended by someone else, or cancelled on another of the driver's phones. */
export const wasEndedElsewhere = ({ trip, user }) =>
  wasEndedByOthers(trip) || ![null, user.sessionId].includes(trip.cancelledFrom);

/** If a step or photo that came after a cancellation shows loading, the load waits for an agent. */
export async function holdIfLoaded(held, work) {
  const { trip, offer, context } = held;
  if (trip.status !== 'cancelled' || !wasEndedElsewhere(held) || !showsLoading(work)) return;
  if (offer.status === 'open') await held.reviseOffer({ status: 'taken' });
  if (trip.unsettledSince) return;
  await held.reviseTrip({ unsettledSince: new Date(context.now()) });
  await held.notify(NEWS.workAfterCancellation);
}
