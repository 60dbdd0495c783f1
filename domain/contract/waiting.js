import { STOPS } from '../stops.js';
import { decimal, flag, id, instant, integer, listOf, oneOf, shape, text } from './shapes.js';

const Stay = shape({
  stop: oneOf(Object.keys(STOPS)),
  arrivedAt: instant,
  workStartedAt: instant.nullable().describe('When loading or unloading was marked as started'),
  from: instant.describe('The arrival, or the opening of the pickup window if that was later'),
  to: instant.nullable().describe('The departure, the delivery or the cancellation'),
  isOngoing: flag,
  minutes: integer.nullable().describe('Null if either end is doubtful or missing'),
  freeUntil: instant.nullable(),
  overMinutes: integer.describe('Past the free hours'),
  obstacle: oneOf(['doubtful', 'unended', 'late', 'cancelled'])
    .nullable()
    .describe('Why the stay proposes no pay by itself'),
  track: shape({
    verdict: oneOf(['agrees', 'elsewhere', 'no_positions']),
    minutesElsewhere: integer,
  }),
  proposal: decimal.nullish().describe('Like `decision`, only for the owner and agents'),
  decision: shape({
    amount: decimal,
    note: text.nullable(),
    authorName: text.nullable(),
    createdAt: instant,
  }).nullish(),
});

export const Waiting = shape({ id, stays: listOf(Stay).describe('One for each stop reached') });
