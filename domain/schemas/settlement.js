// What an agent decides of a service.
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CLOCK_SLACK_MS } from '../time/trueTime.js';
import { OUTCOMES } from '../vocabulary.js';
import { choice, id, note, optional, photoId, record, version } from './fields.js';
import { regionTime } from './offer.js';

/** With `version`, the decision is refused if the service has moved on since the agent saw it. */
const decision = { id, note, version: version.optional() };

/** For an offer that opens again. */
function newTimes({ region }) {
  const time = regionTime(region).optional();
  return { pickupFrom: time, pickupTo: time, deliveryBy: time };
}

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

export const OFFER_FATES = ['reopen', 'withdraw'];

/** The console's question of what becomes of an offer. Times count only if it reopens. */
export const offerFateForm = (context) =>
  z.preprocess(
    ({ note, fate, ...times }) => ({ note, fate, ...(fate === 'reopen' && times) }),
    record({ note, fate: choice(OFFER_FATES), ...newTimes(context) }),
  );

/** The console's form refuses a time that the server would store as doubtful. */
export const deliveryForm = ({ region, now, lastStepAt }) =>
  deliverSchema({ region })
    .pick({ note: true, mediaIds: true })
    .extend({
      occurredAt: regionTime(region)
        .refine((time) => Date.parse(time) <= now() + CLOCK_SLACK_MS, 'time_in_future')
        .refine(
          (time) => Date.parse(time) >= Date.parse(lastStepAt) - CLOCK_SLACK_MS,
          'delivery_before_step',
        ),
    });
