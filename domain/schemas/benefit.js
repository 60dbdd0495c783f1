import { regionDate } from '../region.js';
import { BENEFIT_CATEGORIES } from '../vocabulary.js';
import { choice, date, line, note, record, seen } from './fields.js';

export function benefitSchema({ region, now }) {
  return record({
    seen,
    partnerName: line,
    category: choice(BENEFIT_CATEGORIES),
    discountText: line,
    code: line,
    instructions: note,
    validUntil: date.refine((day) => day >= regionDate(now(), region), 'date_passed'),
  });
}
