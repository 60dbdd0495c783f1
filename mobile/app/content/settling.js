export const settling = {
  en: {
    changes: {
      banner: 'The terms of your service changed. See how.',
      chip: 'New terms',
      help: 'Read them, and let operations know that you have.',
      unseen: 'The driver has not acknowledged this yet.',
      acknowledge: 'Got it',
      ask: 'Ask support',
    },
    keptAnyway:
      'Your steps and photos reached us after that. They are kept with their times, and operations sees them.',
    unsettled: {
      chip: 'Being settled',
      ask: 'Ask what to do with the load',
      cancelled: {
        title: 'Operations has to settle this service',
        message:
          'Loading had begun. The steps and photos are kept, and an agent will decide what becomes of the load and the pay.',
      },
      delivered: {
        title: 'The terms at delivery stand',
        message:
          'Operations made changes that the driver did not have at the delivery. An agent will settle them.',
      },
    },
  },
  es: {
    changes: {
      banner: 'Cambiaron las condiciones de tu servicio. Revísalas.',
      chip: 'Nuevas condiciones',
      help: 'Léelas y confírmale a operaciones que las viste.',
      unseen: 'El conductor aún no confirma que las vio.',
      acknowledge: 'Ya las vi',
      ask: 'Tengo dudas',
    },
    keptAnyway:
      'Tus pasos y fotos llegaron después. Quedaron guardados con sus horas y operaciones los ve.',
    unsettled: {
      chip: 'Por resolver',
      ask: 'Preguntar qué hacer con la carga',
      cancelled: {
        title: 'Operaciones debe resolver este servicio',
        message:
          'El cargue ya había empezado. Los pasos y las fotos están guardados, y un agente decidirá qué pasa con la carga y el pago.',
      },
      delivered: {
        title: 'Valen las condiciones de la entrega',
        message:
          'Operaciones hizo cambios que el conductor no tenía al entregar. Un agente los resolverá.',
      },
    },
  },
};
