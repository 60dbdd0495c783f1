import { TRIP_STATUSES } from '../vocabulary.js';
import { flag, id, instant, listOf, mapOf, oneOf, shape, text } from './shapes.js';
import { termFields } from './terms.js';
import { Contact } from './users.js';

export const Placing = shape({
  outcome: oneOf(['placed', 'with_agent', 'closed']).describe('`closed`: it will not be put back'),
});

const Report = shape({
  id: text,
  person: Contact,
  madeAt: instant,
  reason: text.describe('Why it was not placed'),
});

export const UnplacedCase = shape({
  id: id.describe('The service’s id, or else that of the record or person concerned'),
  since: instant,
  lastReceivedAt: instant,
  hasService: flag.describe('Whether the server has a service with this id'),
  copies: listOf(
    Report.extend({
      status: oneOf(TRIP_STATUSES),
      plate: text,
      offer: shape(termFields('service', 'agent')).partial(),
    }),
  ).describe('The service as each phone holds it'),
  entries: listOf(Report.extend({ type: text, facts: mapOf(text), mediaIds: listOf(id) })),
});
