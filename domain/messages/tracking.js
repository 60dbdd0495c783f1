import { LIMITS } from '../limits.js';

export const trackingMessages = {
  too_many_pings: {
    en: `A batch holds at most ${LIMITS.pingsPerBatch} pings`,
    es: `Un lote admite como máximo ${LIMITS.pingsPerBatch} posiciones`,
  },
};
