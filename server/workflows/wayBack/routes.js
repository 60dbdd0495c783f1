import { ListedOffer } from '@freight/domain/contract/offers';
import { pageOf } from '@freight/domain/contract/shapes';
import { destinationOf, originOf } from '@freight/domain/distance';
import { withRests } from '@freight/domain/roads/feasibility';
import { idParams } from '@freight/domain/schemas/fields';
import { createWayBackSearch } from '../../subjects/offers/wayBack.js';
import { loadService } from '../../subjects/trips/read.js';

/** The soonest that the truck could be at its delivery. */
function freeAt({ offer, road, events }, now) {
  const departure = events.find(({ status }) => status === 'in_transit');
  const leavesAt = departure
    ? Date.parse(departure.at)
    : Math.max(now, Date.parse(offer.pickupFrom));
  return Math.max(now, road ? leavesAt + withRests(road.drivingMinutes) * 60_000 : 0);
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
      const service = await loadService(context.db, user, params.id);
      const { offer, vehicle, trailer } = service;
      const items = await find({
        from: destinationOf(offer),
        home: originOf(offer),
        freeAt: freeAt(service, context.now()),
        bodyType: vehicle.bodyType,
        capacityKg: Math.min(vehicle.capacityKg, trailer?.capacityKg ?? Infinity),
      });
      return { items, nextCursor: null };
    },
  );
}
