import { whereabouts } from '@freight/domain/atlas/nearest';
import { presentArrival } from '../../subjects/arrival/present.js';
import { readPosition } from '../../subjects/tracking/read.js';
import { loadService } from '../../subjects/trips/read.js';
import { asOwner, loadedSince, shownIn } from '../proof/copies.js';

const WITH_THE_LOAD = ['loading', 'in_transit'];

/** All that a customer's page is made from: `{service, isWithLoad, position?, estimate?}`. */
export async function readProgress(context, trip) {
  const service = shownIn('customer', await loadService(context.db, asOwner(trip), trip.id));
  if (!WITH_THE_LOAD.includes(service.status)) return { service, isWithLoad: false };

  const { latest, stoppedSince } = await readPosition(context, asOwner(trip), trip);
  const isShown = latest && Date.parse(latest.seenAt) >= loadedSince(service);
  const marker = isShown ? { ...latest, stoppedSince } : null;
  const { estimate } = presentArrival({ ...trip, marks: service.marks }, marker, context.now());
  return {
    service,
    isWithLoad: true,
    position: marker && { town: whereabouts(marker).town, seenAt: marker.seenAt },
    estimate: estimate?.stop === 'delivery' ? estimate : null,
  };
}
