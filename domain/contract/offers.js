import { offerHintsSchema } from '../schemas/offer.js';
import { OFFER_STATUSES, TRIP_STATUSES } from '../vocabulary.js';
import { ENTRIES } from './names/entries.js';
import { EVENTS } from './names/events.js';
import {
  flag,
  id,
  instant,
  integer,
  listOf,
  mapOf,
  Nothing,
  number,
  oneOf,
  pageOf,
  Point,
  Reference,
  shape,
  text,
} from './shapes.js';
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

export const ListedOffer = Offer.extend({
  emptyKm: number
    .nullish()
    .describe('By road from `lat` and `lng` to the pickup, approximately. Null without a road'),
});

export const Road = shape({
  drivingMinutes: integer.describe('A loaded truck’s, without rests'),
  line: listOf(listOf(number)).describe('`[lat, lng, km, minutes]` of each town on the way'),
});

export const OfferWithRoad = Offer.extend({ road: Road.nullable() });

export const SavedOffer = AgentOffer.extend({
  warnings: mapOf(text).optional().describe('What is possible but doubtful, by field'),
});

const Place = Point.extend({ code: text.nullable(), name: text, department: text.nullable() });

export const Route = shape({
  origin: Place,
  destination: Place,
  source: oneOf(['listed', 'estimated', 'no_road']),
  distanceKm: number.nullable(),
  drivingMinutes: integer.nullable(),
  path: listOf(Point),
  message: text.optional().describe('Names the place that has no road'),
});

/** A site, with the town that it was used in. */
export const UsedSite = Point.extend({
  city: text,
  department: text.nullable(),
  site: AgentOffer.shape.pickupSite.unwrap(),
});

const Lane = shape({
  id,
  origin: text.nullable(),
  originDepartment: text.nullable(),
  originRadiusKm: number.nullable(),
  destination: text.nullable(),
  destDepartment: text.nullable(),
});

export const Lanes = pageOf(Lane).extend({ limitsNotifications: flag, version: integer });

export const OfferRow = AgentOffer.extend({
  serviceId: id.nullable(),
  serviceStatus: oneOf(TRIP_STATUSES).nullable(),
  unsettledServiceId: id.nullable().describe('A service of this offer that an agent must settle'),
  isExpired: flag,
  needsNewTimes: flag.describe('A cancellation gave it back after its pickup window'),
  isEditable: flag,
});

/** How a notification or a message names a load. */
export const Towns = Offer.pick({ originCity: true, destCity: true }).extend({
  number: integer.nullish(),
});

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

// An entry's subject is the lane's id, or the user's.
export const entries = {
  [ENTRIES.saveLane]: Lane.omit({ id: true }).partial(),
  [ENTRIES.removeLane]: Nothing,
  [ENTRIES.laneSettings]: Lanes.pick({ limitsNotifications: true }),
};
