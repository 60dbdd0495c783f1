import { LIMITS } from '../limits.js';

export const proofMessages = {
  proof_not_ready: {
    en: 'The proof is ready once the service is delivered',
    es: 'La prueba estará lista cuando se entregue el servicio',
  },
  period_reversed: {
    en: 'The last day cannot be before the first',
    es: 'El último día no puede ser anterior al primero',
  },
  no_proofs: {
    en: 'That shipper has no deliveries on those days',
    es: 'Ese remitente no tiene entregas en esos días',
  },
  too_many_proofs: {
    en: `One download holds at most ${LIMITS.proofsPerArchive} proofs. Choose fewer days.`,
    es: `Una descarga admite máximo ${LIMITS.proofsPerArchive} pruebas. Elige menos días.`,
  },
  too_many_links: {
    en: `A service can have ${LIMITS.linksPerTrip} links. Revoke one, or send one of them again.`,
    es: `Un servicio puede tener ${LIMITS.linksPerTrip} enlaces. Revoca uno o vuelve a enviar alguno.`,
  },
  link_too_late: {
    en: `Links end ${LIMITS.linkDays} days after the service. Send the proof of delivery instead.`,
    es: `Los enlaces vencen ${LIMITS.linkDays} días después del servicio. Envía la prueba de entrega.`,
  },
};
