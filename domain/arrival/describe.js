import { stopFor } from '../stops.js';
import { translator } from '../text/translate.js';

const TEXTS = {
  atSite: { en: 'At the site: %{time}', es: 'En el sitio: %{time}' },
  inTown: { en: 'Stopped in %{town}: %{time}', es: 'Detenido en %{town}: %{time}' },
  position: { en: 'Last position: %{age}', es: 'Última posición: %{age}' },
  in_transit: {
    en: 'Left %{age}, with no position since',
    es: 'Salió %{age}, sin posición desde entonces',
  },
  loading: { en: 'Includes time to load', es: 'Incluye el tiempo de cargue' },
  mark: { en: 'Marked by the driver', es: 'Marcada por el conductor' },
  on_time: { en: 'On time', es: 'A tiempo' },
  tight: { en: 'May be late', es: 'Justo de tiempo' },
  late: { en: 'Running late', es: 'Con retraso' },
  cameLate: { en: 'Arrived late', es: 'Llegó tarde' },
};

const TONES = { on_time: 'success', tight: 'warning', late: 'error' };

/** An estimate in words: `{when, verdict, tone, basis}`. Its times may be instants. */
export function describeArrival(estimate, offer, format, now) {
  const t = translator(TEXTS, format.language);
  const { earliest, latest, punctuality, isThere, basis } = estimate;
  const { town, isExact } = stopFor(offer, estimate.stop);
  const place = isExact || basis === 'mark' ? 'atSite' : 'inTown';
  return {
    when: isThere
      ? t(place, { town, time: format.dateTime(earliest, now) })
      : format.window(earliest, latest, now),
    verdict: t(isThere && punctuality === 'late' ? 'cameLate' : punctuality),
    tone: TONES[punctuality],
    basis: t(basis, { age: format.age(estimate.basisAt, now) }),
  };
}
