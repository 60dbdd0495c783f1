import { TRIP_STATUSES } from '../vocabulary.js';
import { Estimate } from './arrival.js';
import { Offer } from './offers.js';
import { flag, id, instant, integer, listOf, number, oneOf, Point, shape, text } from './shapes.js';
import { Service } from './trips.js';
import { Contact } from './users.js';

export const Summary = shape({
  queued: integer.describe('The open lines of the queue'),
  waiting: integer,
  silent: integer,
  unanswered: integer,
  unsettled: integer,
  needingTimes: integer,
  limited: integer,
  unplaced: integer,
  arePhotosFailing: flag,
});

export const ServiceRow = shape({
  id,
  status: oneOf(TRIP_STATUSES),
  acceptedAt: instant,
  endedAt: instant.nullable(),
  offer: Offer.pick({
    number: true,
    originCity: true,
    originDepartment: true,
    destCity: true,
    destDepartment: true,
    deliveryBy: true,
  }),
  plate: text,
  driver: Contact.describe('With the name that they had at the accept'),
  owner: Contact,
  positionAgeSeconds: integer.nullable(),
  arrival: Estimate.nullable(),
  isSilent: flag,
  hasMockedPositions: flag,
  hasLateProof: flag.describe('Steps, photos or pings came after it was cancelled'),
  ...Service.pick({
    cancelledBy: true,
    cancelReason: true,
    cancelNote: true,
    deliveredBy: true,
    unsettledSince: true,
  }).shape,
  unacknowledgedSince: instant
    .nullable()
    .describe('The oldest change that awaits the driver of an active service'),
  rival: shape({ id, status: oneOf(TRIP_STATUSES), plate: text })
    .nullable()
    .describe('Another service that has the same load, or is unsettled and may have it'),
});

export const LoadBrief = Offer.pick({
  number: true,
  originCity: true,
  originDepartment: true,
  destCity: true,
  destDepartment: true,
  pickupFrom: true,
  pickupTo: true,
  deliveryBy: true,
}).extend({ shipperName: text, customerReference: text.nullable() });

const firstFew = (item) => shape({ items: listOf(item), hasMore: flag });

export const Findings = shape({
  services: firstFew(
    shape({ id, status: text, plate: text, driverName: text.nullable(), load: LoadBrief }),
  ),
  offers: firstFew(shape({ id, status: text, load: LoadBrief })),
  people: firstFew(Contact),
  fleet: firstFew(
    shape({ id, plate: text, status: text, ownerId: id, ownerName: text.nullable() }),
  ),
});

const TruckGroup = Point.extend({
  south: number,
  north: number,
  west: number,
  east: number,
  count: integer,
  silent: integer,
  serviceIds: listOf(id).describe('The first few, the longest unseen first'),
  plates: listOf(text),
});

export const TruckMap = shape({ groups: listOf(TruckGroup) });
