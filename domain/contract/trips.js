import {
  CANCEL_REASONS,
  CHANGE_CAUSES,
  MARK_KINDS,
  OUTCOMES,
  PHONE_SOURCES,
  PHOTO_KINDS,
  PHOTO_SOURCES,
  TRIP_STATUSES,
} from '../vocabulary.js';
import { DepartureEstimate } from './arrival.js';
import { Trailer, Vehicle } from './fleet.js';
import { ENTRIES } from './names/entries.js';
import { EVENTS } from './names/events.js';
import { NEWS } from './names/news.js';
import { Road, Towns } from './offers.js';
import { flag, id, instant, integer, listOf, number, oneOf, shape, text } from './shapes.js';
import { changesTo, termFields } from './terms.js';

const status = oneOf(TRIP_STATUSES);
const canceller = oneOf(['driver', 'owner', 'operations']);
const terms = termFields('service', 'agent');

const takenPhoto = { kind: oneOf(PHOTO_KINDS), mediaId: id, takenAt: instant };

export const trueTime = {
  at: instant.describe('The true time: the phone’s, corrected for its clock'),
  isDoubtful: flag.describe('Whether `at` is only a best guess'),
};

export const ServicePhoto = shape({
  id,
  serviceId: id,
  ...takenPhoto,
  source: oneOf(PHOTO_SOURCES)
    .nullable()
    .describe(
      'From the gallery or operations, it has no place, and its times are those of adding it',
    ),
  lat: number.nullable(),
  lng: number.nullable(),
  receiverName: text.nullable().describe('Like `remarks`, only on a delivery document'),
  remarks: text.nullable(),
  receivedAt: instant,
  ...trueTime,
});

export const ServiceEvent = shape({
  id,
  status,
  occurredAt: instant.describe('The tap, by the phone’s clock'),
  receivedAt: instant,
  ...trueTime,
});

export const ServiceMark = ServiceEvent.omit({ status: true }).extend({ kind: oneOf(MARK_KINDS) });

export const TermsChange = shape({
  id,
  occurredAt: instant,
  fields: changesTo(terms),
  cause: oneOf(CHANGE_CAUSES).describe('`delivery` undoes edits that the delivery came before'),
  awaitsDriver: flag.describe('Whether the driver has yet to acknowledge it'),
  acknowledgedAt: instant.nullable(),
});

export const Settlement = shape({
  id,
  occurredAt: instant,
  outcome: oneOf(['delivered', ...OUTCOMES]),
  note: text,
  authorName: text.nullable(),
});

export const Service = shape({
  id,
  offerId: id,
  driverId: id,
  driverName: text.nullable(),
  ownerId: id,
  vehicleId: id,
  trailerId: id.nullable(),
  status,
  acceptedAt: instant,
  statusChangedAt: instant,
  endedAt: instant.nullable(),
  cancelReason: oneOf(CANCEL_REASONS).nullable(),
  cancelNote: text.nullable(),
  cancelledBy: canceller.nullable(),
  deliveredBy: oneOf(['driver', 'operations']).nullable().describe('Who recorded the delivery'),
  unsettledSince: instant
    .nullable()
    .describe(
      'Since when an agent must decide: on work after its cancellation, or edits that missed its delivery',
    ),
  driverLastHeardAt: instant.nullable(),
  tracker: shape({ sessionId: id, phoneModel: text.nullable() })
    .nullable()
    .describe('The signed-in phone that tracks the trip. `sessionId` is its access token’s `sid`'),
  version: integer,
  offer: shape({ id, ...terms }).describe(
    'The agreed terms. After the end, only agents get phones',
  ),
  road: Road.nullable().describe('From the pickup to the delivery, while the service is active'),
  departureEstimate: DepartureEstimate.nullable().describe(
    'The arrival at the delivery, as estimated when the loaded truck left',
  ),
  manifestPages: listOf(shape({ mediaId: id })).describe('After the end, only agents get them'),
  vehicle: Vehicle.pick({ plate: true, bodyType: true, brand: true, capacityKg: true }),
  trailer: Trailer.pick({ plate: true, trailerType: true, capacityKg: true }).nullable(),
  photos: listOf(ServicePhoto),
  events: listOf(ServiceEvent).describe('In the order of the states, with the present one last'),
  marks: listOf(ServiceMark),
  changes: listOf(TermsChange),
  settlements: listOf(Settlement),
});

export const AddedPhoto = ServicePhoto.partial({ at: true, isDoubtful: true }).extend({
  receivedAt: instant.optional().describe('Absent if the driver has since removed the photo'),
  service: Service,
});

export const events = {
  [EVENTS.serviceChanged]: Service,
};

export const ServiceNews = Towns.extend({ serviceId: id });

export const news = {
  [NEWS.manifestAttached]: ServiceNews,
  [NEWS.serviceAssigned]: ServiceNews,
  [NEWS.serviceChanged]: ServiceNews.extend({ fields: listOf(text) }),
  [NEWS.serviceCancelled]: ServiceNews.extend({ cancelledBy: canceller }),
  [NEWS.serviceSettled]: ServiceNews.extend({ outcome: Settlement.shape.outcome }),
  [NEWS.workAfterCancellation]: ServiceNews,
};

const clockState = { era: number, setBack: number, skipped: number, resets: integer };
const contact = shape({ ...clockState, offset: number });

/** What the phone knew of its clock at a tap. It stays on the phone: see domain/time/phoneClock.js. */
export const stamp = shape({
  ...clockState,
  likeliest: number,
  contact: contact.nullable(),
  after: contact.nullish(),
}).optional();

// An entry's subject is the service's id.
export const entries = {
  [ENTRIES.acknowledge]: shape({ changeId: id, occurredAt: instant, stamp }),
  [ENTRIES.step]: shape({ status, occurredAt: instant, stamp, lastChangeId: id.nullish() }),
  [ENTRIES.mark]: shape({ kind: oneOf(MARK_KINDS), occurredAt: instant, stamp }),
  [ENTRIES.takeOver]: shape({ occurredAt: instant, stamp }),
  [ENTRIES.cancel]: shape({
    reason: oneOf(CANCEL_REASONS),
    note: text.optional(),
    occurredAt: instant,
    stamp,
  }),
  [ENTRIES.addPhoto]: shape({
    ...takenPhoto,
    source: oneOf(PHONE_SOURCES).optional(),
    lat: number.nullish(),
    lng: number.nullish(),
    receiverName: text.nullish(),
    remarks: text.nullish(),
    stamp,
  }),
  [ENTRIES.removePhoto]: shape({ photoId: id }),
};
