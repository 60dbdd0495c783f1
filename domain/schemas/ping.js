import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, instant, optional, pageFields, record } from './fields.js';

const LARGEST_MEASURE = 10_000_000;

// A position is worth keeping even when the phone's word on its speed or accuracy is nonsense.
const measure = z.number().min(0).max(LARGEST_MEASURE).nullish().catch(null);

const flag = z.boolean().optional().catch(false);

const ping = z.object({
  id,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  recordedAt: instant.describe('As the fix gave it: by GPS or by the phone’s clock'),
  speedKmh: measure,
  accuracyM: measure.describe('Above 100, the ping moves no marker and adds no distance'),
  mocked: flag,
  at: instant.optional().catch(undefined).describe('The true time, if the client knows it'),
  isDoubtful: flag,
});

const FIELD_CODES = {
  lat: 'latitude_invalid',
  lng: 'longitude_invalid',
  recordedAt: 'instant_invalid',
};

const rejection = z.unknown().transform((input) => ({
  id: typeof input?.id === 'string' ? input.id : null,
  code: FIELD_CODES[ping.safeParse(input).error.issues[0].path[0]] ?? 'id_invalid',
}));

/** A bad ping comes out as its rejection, `{id, code}`, so that it cannot hold up the others. */
export const pingBatchSchema = record({
  pings: z
    .array(z.unknown())
    .max(LIMITS.pingsPerBatch, 'too_many_pings')
    .pipe(z.array(z.union([ping, rejection])))
    .meta({ items: z.toJSONSchema(ping, { io: 'input', target: 'openapi-3.0' }) }),
  sentAt: optional(instant)
    .catch(null)
    .describe('The phone’s clock as it sends, which shows the server that clock’s error'),
  isTimed: flag.describe('Each ping without `at` has its true time in `recordedAt`'),
  endTappedAt: optional(instant)
    .catch(null)
    .describe('The `occurredAt` of this phone’s Delivered or Cancel, if it made that tap'),
});

export const pingListSchema = record({
  ...pageFields,
  limit: pageFields.limit.unwrap().default(LIMITS.pageRows),
});

export const watchSchema = record({ serviceId: optional(id) });
