import { regionDate } from '../region.js';
import { BENEFIT_CATEGORIES } from '../vocabulary.js';
import { choice, date, line, note, record } from './fields.js';

export function benefitSchema({ region, now }) {
  return record({
    partnerName: line,
    category: choice(BENEFIT_CATEGORIES),
    discountText: line,
    code: line,
    instructions: note,
    validUntil: date.refine((day) => day >= regionDate(now(), region), 'date_passed'),
  });
}
