import { TERMS } from '../terms/table.js';
import { LABELS } from './labels.js';
import { numberFormats } from './numbers.js';
import { timeFormats } from './times.js';

// Countries that group ten digits in this way. Ecuador's +593 and nine digits is as long.
const GROUPED_PHONE = /^(\+(?:1|52|57|58))(\d{3})(\d{3})(\d{4})$/;

/**
 * How values are written in one language, with times by the region's clocks. A screen passes
 * `now`, a function, and gets days such as "Today". A document leaves it out, and gets dates.
 */
export function createFormat({ language, region, now }) {
  return {
    language,
    ...numberFormats({ language, region }),
    ...timeFormats({ language, region, now }),
    /** A value from a newer server than these words is shown as it came. */
    label: (group, value) => LABELS[group][value]?.[language] ?? value,
    term: (name) => TERMS[name].label[language],
    point: ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    /** "+57 300 123 4567". A number of another shape is left as it is. */
    phone: (phone) => phone.replace(GROUPED_PHONE, '$1 $2 $3 $4'),
    /** "1.020.304.050", as the card prints it, in either language. */
    nationalId: (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '.'),
  };
}
