// What an agent decides of a service.
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { OUTCOMES } from '../vocabulary.js';
import { choice, id, note, optional, photoId, record, version } from './fields.js';
import { regionTime } from './offer.js';

/** With `version`, the decision is refused if the service has moved on since the agent saw it. */
const decision = { id, note, version: version.optional() };

/** For an offer that opens again. */
export function newTimesSchema({ region }) {
  const time = regionTime(region);
  return record({ pickupFrom: time, pickupTo: time, deliveryBy: time });
}

const newTimes = (context) => newTimesSchema(context).partial().shape;

export const opsCancelSchema = (context) =>
  record({ ...decision, reopen: z.boolean('choice_required'), ...newTimes(context) });

export const settleSchema = (context) =>
  record({
    ...decision,
    outcome: choice(OUTCOMES),
    reopen: z.boolean('choice_invalid').default(false),
    ...newTimes(context),
  });

export const deliverSchema = ({ region }) =>
  record({
    ...decision,
    occurredAt: regionTime(region),
    mediaIds: optional(z.array(photoId, 'value_invalid').max(LIMITS.photosPerTrip, 'photo_limit')),
  });
