import { LIMITS } from '../limits.js';

export const tripMessages = {
  offer_taken: { en: 'Offer already taken', es: 'La oferta ya fue tomada' },
  offer_withdrawn: { en: 'This offer was withdrawn', es: 'Esta oferta fue retirada' },
  offer_expired: { en: 'The pickup window has passed', es: 'Ya pasó el horario de cargue' },
  offer_changed: {
    en: 'The terms of this offer changed. Check them and accept again.',
    es: 'Las condiciones de la oferta cambiaron. Revísalas y acepta de nuevo.',
  },
  offer_on_service: {
    en: 'This offer is taken. Cancel its service to withdraw it.',
    es: 'La oferta está tomada. Cancela su servicio para retirarla.',
  },
  offer_unsettled: {
    en: 'This load may be on a truck. Settle its cancelled service first.',
    es: 'Puede que esta carga ya vaya en un camión. Resuelve primero su servicio cancelado.',
  },
  currency_fixed: {
    en: 'A taken offer keeps its currency. Cancel its service to change it.',
    es: 'Una oferta tomada conserva su moneda. Cancela su servicio para cambiarla.',
  },
  manifest_page_limit: {
    en: `A manifest has ${LIMITS.manifestPages} pages at most`,
    es: `Un manifiesto tiene máximo ${LIMITS.manifestPages} páginas`,
  },
  id_reused: {
    en: 'Something else was already saved with this id',
    es: 'Ya se guardó algo distinto con este identificador',
  },
  no_approved_vehicle: {
    en: 'Register and get a vehicle approved first',
    es: 'Primero registra un vehículo y espera su aprobación',
  },
  vehicle_not_approved: { en: 'This vehicle is not approved', es: 'El vehículo no está aprobado' },
  wrong_body_type: {
    en: 'The load needs another body type',
    es: 'La carga requiere otra carrocería',
  },
  vehicle_too_small: {
    en: 'The load is over this vehicle’s capacity',
    es: 'La carga supera la capacidad del vehículo',
  },
  no_driver: { en: 'This vehicle has no driver', es: 'El vehículo no tiene conductor' },
  licence_expired: {
    en: 'The driver’s licence is not valid on the pickup date',
    es: 'La licencia del conductor no está vigente el día del cargue',
  },
  insurance_expired: {
    en: 'The insurance is not valid on the pickup date',
    es: 'El seguro no está vigente el día del cargue',
  },
  vehicle_busy: {
    en: 'This vehicle is on an active service',
    es: 'El vehículo está en un servicio activo',
  },
  trailer_required: {
    en: 'This vehicle needs an approved trailer',
    es: 'El vehículo necesita un remolque aprobado',
  },
  trailer_of_another_owner: {
    en: 'The trailer must belong to the vehicle’s owner',
    es: 'El remolque debe ser del propietario del vehículo',
  },
  trailer_not_approved: { en: 'This trailer is not approved', es: 'El remolque no está aprobado' },
  trailer_too_small: {
    en: 'The load is over the trailer’s capacity',
    es: 'La carga supera la capacidad del remolque',
  },
  trailer_busy: {
    en: 'This trailer is on an active service',
    es: 'El remolque está en un servicio activo',
  },
  driver_busy: {
    en: 'Finish the service that you are running before you start another',
    es: 'Termina el servicio en curso antes de iniciar otro',
  },
  driver_only: {
    en: 'Only the driver can do this',
    es: 'Solo el conductor puede hacer esto',
  },
  step_out_of_order: {
    en: 'That is not the next step of this service',
    es: 'Ese no es el siguiente paso de este servicio',
  },
  mark_too_early: {
    en: 'The service has not reached that stop',
    es: 'El servicio no ha llegado a esa parada',
  },
  waiting_decided: {
    en: 'An agent has already decided on this wait. Reverse that entry to decide again.',
    es: 'Un agente ya decidió sobre esta espera. Reversa ese movimiento para decidir de nuevo.',
  },
  waiting_needs_note: {
    en: 'Say why, since this is not the amount proposed',
    es: 'Escribe el motivo, porque no es el valor propuesto',
  },
  waiting_unfinished: {
    en: 'The truck has not finished at that stop',
    es: 'El camión no ha terminado en esa parada',
  },
  service_cancelled: { en: 'This service was cancelled', es: 'Este servicio fue cancelado' },
  service_delivered: {
    en: 'This service is already delivered',
    es: 'Este servicio ya fue entregado',
  },
  service_moved_on: {
    en: 'Something new arrived on this service after you opened it. Look at it, then decide again.',
    es: 'Llegó algo nuevo a este servicio después de que lo abriste. Revísalo y decide de nuevo.',
  },
  nothing_to_settle: {
    en: 'This service has nothing of that kind to settle. A colleague may have settled it: see its timeline.',
    es: 'Este servicio no tiene nada de ese tipo por resolver. Puede que un colega ya lo haya resuelto: revisa su línea de tiempo.',
  },
  second_service: {
    en: 'Another service has this load. Cancel it first.',
    es: 'Otro servicio tiene esta carga. Cancélalo primero.',
  },
  delivered_by_another: {
    en: 'Another service has already delivered this load',
    es: 'Otro servicio ya entregó esta carga',
  },
  time_in_future: { en: 'That time has not come yet', es: 'Esa hora aún no ha llegado' },
  delivery_before_step: {
    en: 'Enter a time after the driver’s last step',
    es: 'Escribe una hora posterior al último paso del conductor',
  },
  cancel_needs_support: {
    en: 'Contact support to cancel',
    es: 'Comunícate con soporte para cancelar',
  },
  loading_photo_required: {
    en: 'Add a loading photo first',
    es: 'Primero agrega una foto del cargue',
  },
  delivery_photo_required: {
    en: 'Add a delivery photo first',
    es: 'Primero agrega una foto de la entrega',
  },
  delivery_document_photo_required: {
    en: 'Add the signed delivery document first',
    es: 'Primero agrega el documento de entrega firmado',
  },
  photo_limit: {
    en: `A service keeps ${LIMITS.photosPerTrip} photos at most, with places kept for the required ones`,
    es: `Un servicio admite máximo ${LIMITS.photosPerTrip} fotos, con cupos reservados para las obligatorias`,
  },
  photo_locked: {
    en: 'This photo is proof of a finished step and cannot be removed',
    es: 'Esta foto es prueba de un paso terminado y no se puede quitar',
  },
};
