export const texts = {
  title: { en: 'App errors', es: 'Errores de la app' },
  titleOf: { en: 'App errors: %{name}', es: 'Errores de la app: %{name}' },
  everyone: { en: 'All phones', es: 'Todos los teléfonos' },
  show: { en: 'Show', es: 'Mostrar' },
  sections: {
    faults: { en: 'Errors', es: 'Errores' },
    all: { en: 'With background starts', es: 'Con inicios en segundo plano' },
  },
  none: { en: 'Nothing reported', es: 'No hay reportes' },
  noneHelp: {
    en: 'Phones report their errors when they have signal. Reports are kept for 30 days.',
    es: 'Los teléfonos reportan sus errores cuando tienen señal. Los reportes se guardan 30 días.',
  },
  kinds: {
    crash: { en: 'Crash', es: 'Falla grave' },
    stuck: { en: 'Stuck', es: 'Sin enviar' },
    error: { en: 'Error', es: 'Error' },
    start: { en: 'Start', es: 'Inicio' },
  },
  meanings: {
    crash: {
      en: 'The app closed, or a screen could not be drawn. What was saved is still on the phone.',
      es: 'La app se cerró o no pudo mostrar una pantalla. Lo guardado sigue en el teléfono.',
    },
    stuck: {
      en: 'A bug kept saved work from being sent. It may have gone since. While the app shows a red bar, they should update it, and neither sign out nor uninstall it.',
      es: 'Un error impidió enviar algo guardado. Puede que ya se haya enviado. Mientras la app muestre una barra roja, la persona debe actualizarla, sin cerrar sesión ni desinstalarla.',
    },
    error: {
      en: 'Something failed, and the app went on.',
      es: 'Algo falló y la app siguió funcionando.',
    },
    start: {
      en: 'The system ran the app to track or to send. Many starts of the location task mean that it keeps closing the app, often to save battery.',
      es: 'El sistema inició la app para el seguimiento o para enviar. Muchos inicios de la tarea de ubicación indican que la cierra a cada rato, casi siempre para ahorrar batería.',
    },
  },
  what: { en: 'What happened', es: 'Qué pasó' },
  person: { en: 'Person', es: 'Persona' },
  noProfile: { en: 'No profile yet', es: 'Aún sin perfil' },
  phone: { en: 'Phone', es: 'Teléfono' },
  version: { en: 'App', es: 'App' },
  times: { en: 'Times', es: 'Veces' },
  received: { en: 'Received', es: 'Recibido' },
  first: { en: 'First, by the phone’s clock', es: 'Primera vez, según el teléfono' },
  last: { en: 'Last, by the phone’s clock', es: 'Última vez, según el teléfono' },
  forDevelopers: { en: 'For the developers', es: 'Para los desarrolladores' },
  phones: { en: 'Phones', es: 'Teléfonos' },
  unknown: { en: 'Not reported', es: 'Sin reportar' },
  signedIn: { en: 'Signed in', es: 'Inicio de sesión' },
  lastUsed: { en: 'Last used', es: 'Último uso' },
  signedOut: { en: 'Signed out: %{time}', es: 'Cierre de sesión: %{time}' },
};
