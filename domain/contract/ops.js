import { TRIP_STATUSES } from '../vocabulary.js';
import { Offer } from './offers.js';
import { flag, id, instant, integer, listOf, number, oneOf, Point, shape, text } from './shapes.js';
import { Contact } from './users.js';

export const Summary = shape({ waiting: integer, silent: integer, unanswered: integer });

export const ServiceRow = shape({
  id,
  status: oneOf(TRIP_STATUSES),
  acceptedAt: instant,
  endedAt: instant.nullable(),
  offer: Offer.pick({
    originCity: true,
    originDepartment: true,
    destCity: true,
    destDepartment: true,
    deliveryBy: true,
  }),
  plate: text,
  driver: Contact,
  owner: Contact,
  positionAgeSeconds: integer.nullable(),
  isSilent: flag,
  hasMockedPositions: flag,
  hasLateProof: flag.describe('Photos or pings came after it was cancelled'),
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
