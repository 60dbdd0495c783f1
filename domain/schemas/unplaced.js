import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { TRIP_STATUSES } from '../vocabulary.js';
import { choice, id, instant, line, optional, record } from './fields.js';
import { termFields } from './offer.js';

const LONGEST_PAYLOAD = 32_000;

const entryId = z.string().regex(/^[!-~]{1,100}$/);
// A phone no longer has it once the service has ended.
const shipperPhone = (region) => optional(termFields(region).shipperPhone);

/** What is read of a Service as a phone holds it. */
export const serviceCopySchema = ({ region }) =>
  record({
    offerId: id,
    driverId: id,
    vehicleId: id,
    trailerId: optional(id),
    status: choice(TRIP_STATUSES),
    acceptedAt: instant,
    cancelledBy: optional(line),
    deliveredBy: optional(line),
    offer: record({ ...termFields(region), shipperPhone: shipperPhone(region) }),
    vehicle: record({ plate: line }),
    events: z.array(record({ status: choice(TRIP_STATUSES) })).max(TRIP_STATUSES.length),
    changes: z.array(record({ id, cause: optional(line) })),
  });

export const unplacedEntrySchema = record({
  id: entryId,
  type: z.string().regex(/^\w{1,30}\.\w{1,30}$/),
  subject: optional(id).catch(null),
  payload: z
    .record(z.string(), z.unknown())
    .refine((payload) => JSON.stringify(payload).length <= LONGEST_PAYLOAD),
  mediaIds: z.array(id).max(LIMITS.photosPerTrip),
  createdAt: instant,
  reason: line,
});

export const entryParams = record({ id: entryId });

export const reinstatementSchema = ({ region }) =>
  record({ userId: id, shipperPhone: shipperPhone(region) });

export const closingSchema = record({ lastReceivedAt: instant });
