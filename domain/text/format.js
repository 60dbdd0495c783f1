import { TERMS } from '../terms/table.js';
import { groupNationalId, groupPhone } from './digits.js';
import { LABELS } from './labels.js';
import { numberFormats } from './numbers.js';
import { texts } from './texts.js';
import { timeFormats } from './times.js';
import { translator } from './translate.js';

const WHEREABOUTS = {
  in: { en: 'In %{town}', es: 'En %{town}' },
  from: { en: '%{km} km from %{town}', es: 'A %{km} km de %{town}' },
};

/**
 * How values are written in one language, with times by the region's clocks. A screen passes
 * `now`, a function, and gets days such as "Today". A document leaves it out, and gets dates.
 */
export function createFormat({ language, region, now }) {
  const times = timeFormats({ language, region, now });
  const t = translator(texts, language);
  return {
    language,
    ...numberFormats({ language, region }),
    ...times,
    /** An estimate, so to five minutes, and to half an hour from two hours on. */
    drivingTime(minutes) {
      const step = minutes < 120 ? 5 : 30;
      return `~${times.duration(Math.max(step, Math.round(minutes / step) * step))}`;
    },
    /** "12 km from Ibagué", for the atlas's `whereabouts`. */
    whereabouts: ({ town, km }) =>
      translator(WHEREABOUTS, language)(km > 1 ? 'from' : 'in', { town, km }),
    paymentDays: (count) => t(count === 0 ? 'onDelivery' : 'afterDelivery', { count }),
    /** "Load #10234". Null for a copy of an offer that a phone stored before it had a number. */
    load: ({ number }) => (number ? t('load', { number }) : null),
    /** A value from a newer server than these words is shown as it came. */
    label: (group, value) => LABELS[group][value]?.[language] ?? value,
    term: (name) => TERMS[name].label[language],
    point: ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    phone: groupPhone,
    nationalId: groupNationalId,
  };
}
