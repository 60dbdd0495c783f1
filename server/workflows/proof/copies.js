// What of a service may leave the product, in a proof or on a customer's page. A field that is not
// named here never does.
import { townLabel } from '@freight/domain/atlas/towns';
import { pick } from '@freight/domain/edits/merge';
import { stopFor, STOPS, townPointOf } from '@freight/domain/stops';
import { maskPrivate } from './masking.js';

const TERMS = [
  ...['id', 'number', 'customerReference', 'manifestNumber'],
  ...['weightKg', 'pickupFrom', 'pickupTo', 'deliveryBy', 'destCity'],
];
const TYPED_TERMS = ['shipperName', 'cargoType', 'cargoDescription'];
const TIME = ['at', 'isDoubtful'];

/** No copy has what only agents see, such as the positions after a cancellation. */
export const asOwner = (trip) => ({ id: trip.ownerId, isAgent: false });

/** From when the truck is known to have been with the load. Before that it may have been at home. */
export function loadedSince({ events }) {
  const times = events
    .filter(({ status }) => ['loading', 'in_transit'].includes(status))
    .map(({ at, receivedAt, isDoubtful }) => Date.parse(isDoubtful ? receivedAt : at));
  return Math.min(...times);
}

/** A Service as the `customer` or the `full` copy shows it. Neither has the pay or a phone. */
export function shownIn(copy, service) {
  const { offer } = service;
  const isFull = copy === 'full';
  const typed = (text) => (isFull ? text : maskPrivate(text));

  function stopShown(kind) {
    const { town, department, site, point } = stopFor(offer, kind);
    return {
      ...{ kind, town, department, label: townLabel(town, department) },
      name: typed(site?.name),
      address: typed(site?.address),
      contactName: isFull ? site?.contactName : null,
      point: isFull ? point : townPointOf(offer, kind),
    };
  }

  const photoShown = (photo) => ({
    ...pick(photo, ['id', 'kind', 'source', 'mediaId', ...TIME, ...(isFull ? ['lat', 'lng'] : [])]),
    receiverName: typed(photo.receiverName),
    remarks: typed(photo.remarks),
  });

  return {
    ...pick(service, ['status', 'deliveredBy', 'driverName', 'vehicle', 'trailer']),
    offer: {
      ...pick(offer, TERMS),
      ...Object.fromEntries(TYPED_TERMS.map((name) => [name, typed(offer[name])])),
    },
    stops: Object.keys(STOPS).map(stopShown),
    events: service.events.map((event) => pick(event, ['status', 'receivedAt', ...TIME])),
    marks: service.marks.map((mark) => pick(mark, ['kind', ...TIME])),
    photos: service.photos.map(photoShown),
  };
}
