import { BENEFIT_CATEGORIES } from '../vocabulary.js';
import { date, id, instant, oneOf, shape, text } from './shapes.js';

export const Benefit = shape({
  id,
  partnerName: text,
  category: oneOf(BENEFIT_CATEGORIES),
  discountText: text,
  code: text,
  instructions: text,
  validUntil: date,
});

export const AgentBenefit = Benefit.extend({ createdAt: instant, endedAt: instant.nullable() });
