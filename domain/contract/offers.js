import { LIMITS } from '../limits.js';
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

const Circle = Point.extend({ radiusKm: number });

const End = shape({
  places: listOf(shape({ key: text.nullable(), departmentKey: text.nullable() })).max(
    LIMITS.pageRows,
  ),
  circle: Circle.optional(),
});

/** A search as domain/offerSearch takes it. */
const Criteria = shape({
  origin: End,
  dest: End,
  within: Circle,
  bodyType: Offer.shape.requiredBodyType,
  dayStart: instant,
  dayEnd: instant,
  heaviestKg: mapOf(integer).describe('By body type'),
}).partial();

export const OfferPage = pageOf(ListedOffer).extend({
  criteria: Criteria.optional().describe('With `withCriteria`: what to compare hints with'),
});

/** Enough of an offer to tell which searches list it. */
export const OfferHint = Offer.pick({
  id: true,
  requiredBodyType: true,
  weightKg: true,
  pickupFrom: true,
  originLat: true,
  originLng: true,
}).extend({
  originKey: text,
  originDepartmentKey: text.nullable(),
  destKey: text,
  destDepartmentKey: text.nullable(),
});

export const ChangedOffer = Offer.extend(OfferHint.shape);

export const Road = shape({
  drivingMinutes: integer.describe('A loaded truck’s, without rests'),
  line: listOf(listOf(number)).describe('`[lat, lng, km, minutes]` of each town on the way'),
});

export const OfferWithRoad = Offer.extend({ road: Road.nullable() });

export const SavedOffer = AgentOffer.extend({
  warnings: mapOf(text).optional().describe('What is possible but doubtful, by field'),
});

export const PublishedOffer = SavedOffer.extend({
  copies: listOf(Offer.pick({ id: true, number: true }))
    .optional()
    .describe('The offers for the other trucks, when there are several'),
});

const Place = Point.extend({ code: text.nullable(), name: text, department: text.nullable() });

export const Route = shape({
  origin: Place,
  destination: Place,
  source: oneOf(['listed', 'estimated', 'no_road']),
  distanceKm: number.nullable(),
  drivingMinutes: integer.nullable(),
  path: listOf(Place).describe('The two ends, and the towns between them'),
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

/** The new offers for the user's body types, and the latest, of those that fit if any does. */
export const NewOffers = OfferHint.omit({ id: true }).extend({
  ...Offer.pick({ payAmount: true, currency: true }).shape,
  ...Towns.shape,
  offerId: id,
  count: integer,
  fitCount: integer.describe('How many of them the user’s vehicles can carry'),
});

export const events = {
  [EVENTS.offerPublished]: OfferHint.extend({
    standsForOthers: flag
      .optional()
      .describe('Different offers of its body type came with it, and have no event of their own'),
  }),
  [EVENTS.offerChanged]: ChangedOffer,
  [EVENTS.offerClosed]: Reference,
};

const HintsWanted = shape({
  enabled: flag,
  isTracking: flag.optional().describe('It then gets no positions of the user’s own trip either'),
  interest: shape({
    criteria: Criteria,
    bodyTypes: listOf(Offer.shape.requiredBodyType)
      .max(LIMITS.pageRows)
      .describe('New offers of these too'),
    offerIds: listOf(id).max(LIMITS.pageRows).describe('And these, whatever the criteria'),
  }).optional(),
});

export const requests = {
  [EVENTS.offerHints]: { input: HintsWanted, acknowledgement: Nothing },
};

// An entry's subject is the lane's id, or the user's.
export const entries = {
  [ENTRIES.saveLane]: Lane.omit({ id: true }).partial(),
  [ENTRIES.removeLane]: Nothing,
  [ENTRIES.laneSettings]: Lanes.pick({ limitsNotifications: true }),
};
