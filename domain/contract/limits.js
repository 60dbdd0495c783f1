import { id, instant, integer, oneOf, shape } from './shapes.js';
import { Contact } from './users.js';

export const LimitHit = shape({
  id,
  kind: oneOf(['cancellations', 'storage']),
  person: Contact,
  count: integer.describe('How many requests were refused'),
  firstAt: instant,
  lastAt: instant,
});
