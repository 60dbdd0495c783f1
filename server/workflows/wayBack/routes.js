import { roadOfService } from '@freight/domain/arrival/onRoads';
import { ListedOffer } from '@freight/domain/contract/offers';
import { pageOf } from '@freight/domain/contract/shapes';
import { destinationOf, originOf } from '@freight/domain/distance';
import { withRests } from '@freight/domain/roads/feasibility';
import { idParams } from '@freight/domain/schemas/fields';
import { nextStop } from '@freight/domain/stops';
import { readArrival } from '../../subjects/arrival/read.js';
import { createWayBackSearch } from '../../subjects/offers/wayBack.js';
import { loadTrip } from '../../subjects/trips/access.js';

/** When the truck is likely to be at its delivery. */
async function freeAt(context, user, trip) {
  const now = context.now();
  const { estimate } = await readArrival(context, user, trip);
  const arrives = estimate ? Math.max(now, Date.parse(estimate.likeliest)) : now;
  const road =
    nextStop({ ...trip, offer: trip.terms })?.kind === 'pickup' && roadOfService(trip.terms);
  if (!road) return arrives;
  return (
    Math.max(arrives, Date.parse(trip.terms.pickupFrom)) + withRests(road.drivingMinutes) * 60_000
  );
}

export async function wayBackRoutes(app, { context }) {
  const find = createWayBackSearch(context);

  app.get(
    '/services/:id/way-back',
    {
      schema: {
        summary: 'Loads for the way back from a service',
        params: idParams,
        reply: pageOf(ListedOffer),
      },
    },
    async ({ user, params }) => {
      const trip = await loadTrip(context.db, user, params.id);
      const { terms: offer, vehicle, trailer } = trip;
      const items = await find({
        from: destinationOf(offer),
        home: originOf(offer),
        freeAt: await freeAt(context, user, trip),
        bodyType: vehicle.bodyType,
        capacityKg: Math.min(vehicle.capacityKg, trailer?.capacityKg ?? Infinity),
      });
      return { items, nextCursor: null };
    },
  );
}
