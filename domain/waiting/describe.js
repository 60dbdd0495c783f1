import { translator } from '../text/translate.js';

const TEXTS = {
  pickup: { en: 'Waiting at the pickup', es: 'Espera en el cargue' },
  delivery: { en: 'Waiting at the delivery', es: 'Espera en la entrega' },
  unknown: { en: 'Not known', es: 'Sin establecer' },
  soFar: { en: '%{duration} so far', es: '%{duration} hasta ahora' },
  arrived: { en: 'Arrived: %{time}', es: 'Llegada: %{time}' },
  early: {
    en: '%{span}. Counted from the pickup window: %{time}',
    es: '%{span}. Cuenta desde el horario de cargue: %{time}',
  },
  free: {
    until: { en: 'Free hours end: %{time}', es: 'Las horas libres terminan: %{time}' },
    within: { en: 'Within the free hours', es: 'Dentro de las horas libres' },
    over: {
      en: '%{duration} past the free hours (ended: %{time})',
      es: '%{duration} más que las horas libres (terminaron: %{time})',
    },
  },
  obstacle: {
    doubtful: {
      en: 'A time is doubtful, so this wait is not counted',
      es: 'Hay una hora dudosa, así que esta espera no se cuenta',
    },
    unended: { en: 'No departure was recorded', es: 'No se registró la salida' },
    late: {
      en: 'The truck came after the agreed time',
      es: 'El camión llegó después de la hora acordada',
    },
    cancelled: {
      en: 'The truck came after the cancellation',
      es: 'El camión llegó después de la cancelación',
    },
  },
  track: {
    agrees: { en: 'The track agrees', es: 'El recorrido lo confirma' },
    elsewhere: {
      en: 'The truck was elsewhere for %{duration}',
      es: 'El camión estuvo en otro lugar durante %{duration}',
    },
    no_positions: {
      en: 'No positions for most of this time',
      es: 'Sin posiciones en la mayor parte de este tiempo',
    },
  },
};

const TONES = { agrees: 'success', elsewhere: 'error', no_positions: 'neutral' };

function spanOf({ arrivedAt, from, to, minutes }, t, format) {
  const span =
    to && minutes !== null
      ? format.window(arrivedAt, to)
      : t('arrived', { time: format.dateTime(arrivedAt) });
  const cameEarly = from > arrivedAt && from !== to && minutes !== null;
  return cameEarly ? t('early', { span, time: format.dateTime(from) }) : span;
}

function freeHoursOf({ freeUntil, overMinutes, isOngoing }, t, format) {
  const [time, duration] = [format.dateTime(freeUntil), format.duration(overMinutes)];
  if (overMinutes > 0) return t('free.over', { time, duration });
  return t(isOngoing ? 'free.until' : 'free.within', { time });
}

/** A stay in words, none of them about pay: `{title, waited, span, free, obstacle, track}`. */
export function describeStay(stay, format) {
  const t = translator(TEXTS, format.language);
  const { stop, minutes, isOngoing, freeUntil, obstacle, track = null } = stay;
  const duration = format.duration(minutes);
  const waited = isOngoing ? t('soFar', { duration }) : duration;
  return {
    title: t(stop),
    waited: minutes === null ? t('unknown') : waited,
    span: spanOf(stay, t, format),
    free: freeUntil && freeHoursOf(stay, t, format),
    obstacle: obstacle && t(`obstacle.${obstacle}`),
    track: track && {
      text: t(`track.${track.verdict}`, {
        duration: format.duration(Math.max(1, track.minutesElsewhere)),
      }),
      tone: TONES[track.verdict],
    },
  };
}
