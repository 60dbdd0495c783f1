import { LIMITS } from '../limits.js';

export const trackingMessages = {
  too_many_takeovers: {
    en: `A service's tracking can change phones at most ${LIMITS.trackingTurns} times`,
    es: `El seguimiento de un servicio puede cambiar de teléfono máximo ${LIMITS.trackingTurns} veces`,
  },
  too_many_pings: {
    en: `A batch holds at most ${LIMITS.pingsPerBatch} pings`,
    es: `Un lote admite como máximo ${LIMITS.pingsPerBatch} posiciones`,
  },
};
