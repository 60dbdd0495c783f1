export const texts = {
  menu: { en: 'Sections', es: 'Secciones' },
  sections: {
    queue: { en: 'Queue', es: 'Pendientes' },
    offers: { en: 'Offers', es: 'Ofertas' },
    review: { en: 'Review', es: 'Revisión' },
    trips: { en: 'Trips', es: 'Viajes' },
    inbox: { en: 'Inbox', es: 'Mensajes' },
    payments: { en: 'Payments', es: 'Pagos' },
    people: { en: 'People', es: 'Personas' },
    benefits: { en: 'Benefits', es: 'Beneficios' },
    alerts: { en: 'Alerts', es: 'Alertas' },
    diagnostics: { en: 'App errors', es: 'Errores' },
  },
  counts: {
    queued: { en: '%{count} to see to', es: '%{count} por atender' },
    waiting: { en: '%{count} waiting', es: '%{count} en espera' },
    needingTimes: { en: '%{count} without times', es: '%{count} sin horario' },
    unsettled: { en: '%{count} to settle', es: '%{count} por resolver' },
    unplaced: { en: '%{count} to put back', es: '%{count} por recuperar' },
    limited: { en: '%{count} at a limit', es: '%{count} en un límite' },
    unanswered: { en: '%{count} unanswered', es: '%{count} sin responder' },
  },
  photosFailing: {
    en: 'The server cannot store photos. Phones keep them meanwhile. Tell whoever runs it.',
    es: 'El servidor no puede guardar fotos. Los teléfonos las conservan mientras tanto. Avisa a quien lo administra.',
  },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  unsent: {
    question: {
      en: 'Sign out with replies unsent?',
      es: '¿Cerrar sesión con respuestas sin enviar?',
    },
    help: {
      en: 'Replies that have not been sent: %{number}. Signing out deletes them.',
      es: 'Respuestas que no se han enviado: %{number}. Al cerrar sesión se eliminan.',
    },
    confirm: { en: 'Delete and sign out', es: 'Eliminar y cerrar sesión' },
  },
  pageMissing: {
    en: 'This page could not be loaded. Check the connection.',
    es: 'No se pudo cargar esta página. Revisa la conexión.',
  },
  noPage: { en: 'There is no such page', es: 'Esta página no existe' },
  noPageHelp: { en: 'Choose a section from the menu.', es: 'Elige una sección del menú.' },
};
