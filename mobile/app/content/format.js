import { DEFAULT_REGION } from '@freight/domain/region';
import { createFormat } from '@freight/domain/text/format';
import { atOf } from '@freight/domain/time/trueTime';
import { wasTakenElsewhere } from '@freight/domain/tripFlow';
import { currentLanguage, t } from './index.js';

let region = DEFAULT_REGION;
let formats = {};
let clock = Date;

/** Times are shown in the region's zone, whatever the phone is set to. */
export function setRegion(served) {
  region = served;
  formats = {};
}

/** The screens go by the session's clock, which knows better than the phone's. */
export function setClock(sessionClock) {
  clock = sessionClock ?? Date;
}

export const trueNow = () => clock.now();

/** The formats of domain/text, in the phone's language. The functions below are short for its own. */
export function currentFormat() {
  const language = currentLanguage();
  return (formats[language] ??= createFormat({ language, region, now: trueNow }));
}

const formatOf =
  (name) =>
  (...values) =>
    currentFormat()[name](...values);

export const formatNumber = formatOf('number');
export const formatMoney = formatOf('money');
export const formatWeight = formatOf('weight');
export const formatDistance = formatOf('distance');
export const formatDate = formatOf('date');
export const formatDay = formatOf('day');
export const formatTime = formatOf('time');
export const formatDateTime = formatOf('dateTime');
export const formatWindow = formatOf('window');
export const formatDuration = formatOf('duration');
export const formatAge = formatOf('age');
export const formatPhone = formatOf('phone');
export const formatNationalId = formatOf('nationalId');

/** When a photo was taken or, if that is unknown, added; with a warning if it is only a guess. */
export function formatTakenAt(photo) {
  const time = formatDateTime(atOf(photo));
  const said = wasTakenElsewhere(photo) ? t('trips.addedAt', { time }) : time;
  return markDoubt(said, photo.isDoubtful);
}

export const markDoubt = (time, isDoubtful) =>
  isDoubtful ? `${time} · ${t('clock.doubtful')}` : time;
