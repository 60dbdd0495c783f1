import { TERMS } from '../terms/table.js';
import { LABELS } from './labels.js';
import { numberFormats } from './numbers.js';
import { timeFormats } from './times.js';
import { translator } from './translate.js';

const WHEREABOUTS = {
  in: { en: 'In %{town}', es: 'En %{town}' },
  from: { en: '%{km} km from %{town}', es: 'A %{km} km de %{town}' },
};

// Countries that group ten digits in this way. Ecuador's +593 and nine digits is as long.
const GROUPED_PHONE = /^(\+(?:1|52|57|58))(\d{3})(\d{3})(\d{4})$/;

/**
 * How values are written in one language, with times by the region's clocks. A screen passes
 * `now`, a function, and gets days such as "Today". A document leaves it out, and gets dates.
 */
export function createFormat({ language, region, now }) {
  const times = timeFormats({ language, region, now });
  return {
    language,
    ...numberFormats({ language, region }),
    ...times,
    /** An estimate, so to five minutes, and to half an hour from two hours on. */
    drivingTime(minutes) {
      const step = minutes < 120 ? 5 : 30;
      return `≈\u00a0${times.duration(Math.max(step, Math.round(minutes / step) * step))}`;
    },
    /** "12 km from Ibagué", for the atlas's `whereabouts`. */
    whereabouts: ({ town, km }) =>
      translator(WHEREABOUTS, language)(km > 1 ? 'from' : 'in', { town, km }),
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
