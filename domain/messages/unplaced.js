export const unplacedMessages = {
  offer_lost: {
    en: 'The offer was published after the backup',
    es: 'La oferta se publicó después de la copia de seguridad',
  },
  terms_differ: {
    en: 'The offer’s terms are not those on the phone',
    es: 'Las condiciones de la oferta no son las que tiene el teléfono',
  },
  vehicle_lost: {
    en: 'The vehicle, its trailer or its driver is not as it was. Its owner must set it up again.',
    es: 'El vehículo, su remolque o su conductor no están como estaban. El propietario debe registrarlos de nuevo.',
  },
  ended_by_others: {
    en: 'On the phone, it was cancelled or an agent recorded its delivery',
    es: 'En el teléfono aparece cancelado o con la entrega registrada por un agente',
  },
  reported_late: {
    en: 'The phone reported it more than a week after the restore',
    es: 'El teléfono lo reportó más de una semana después de la restauración',
  },
  changes_lost: {
    en: 'The phone knows of a change of terms, or an ending, that the server has lost',
    es: 'El teléfono conoce un cambio de condiciones, o un cierre, que el servidor perdió',
  },
  service_lost: { en: 'The server lacked its service', es: 'El servidor no tenía su servicio' },
  not_placed: { en: 'The server could not take it', es: 'El servidor no pudo recibirlo' },
  too_much_unplaced: {
    en: 'This could not be sent again, and support already has too much of yours to go through',
    es: 'Esto no se pudo reenviar, y soporte ya tiene demasiados pendientes tuyos por revisar',
  },
};
