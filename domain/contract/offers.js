import { offerHintsSchema } from '../schemas/offer.js';
import { OFFER_STATUSES, TRIP_STATUSES } from '../vocabulary.js';
import { EVENTS } from './names/events.js';
import { flag, id, instant, integer, Nothing, oneOf, Reference, shape } from './shapes.js';
import { termFields } from './terms.js';

/** As any user sees it, which names no shipper. */
export const Offer = shape({
  id,
  ...termFields('offer'),
  status: oneOf(OFFER_STATUSES),
  version: integer,
  createdAt: instant,
});

export const AgentOffer = Offer.extend(termFields('agent'));

export const OfferRow = AgentOffer.extend({
  serviceId: id.nullable(),
  serviceStatus: oneOf(TRIP_STATUSES).nullable(),
  isExpired: flag,
  isEditable: flag,
});

export const Towns = Offer.pick({ originCity: true, destCity: true });

/** How many new offers suit the user's vehicles, and the latest of them. */
export const NewOffers = Offer.pick({
  payAmount: true,
  currency: true,
  requiredBodyType: true,
}).extend({ ...Towns.shape, count: integer, offerId: id });

export const events = {
  [EVENTS.offerPublished]: Offer.pick({ id: true, requiredBodyType: true }),
  [EVENTS.offerClosed]: Reference,
};

export const requests = {
  [EVENTS.offerHints]: { input: offerHintsSchema, acknowledgement: Nothing },
};
