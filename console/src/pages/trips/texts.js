export const texts = {
  title: { en: 'Trips', es: 'Viajes' },
  section: { en: 'Section', es: 'Sección' },
  tabs: {
    active: { en: 'Active', es: 'Activos' },
    flagged: { en: 'Flagged', es: 'Con alertas' },
    history: { en: 'History', es: 'Historial' },
  },
  search: { en: 'Plate or driver', es: 'Placa o conductor' },
  services: { en: 'Services', es: 'Servicios' },
  truck: { en: 'Truck', es: 'Camión' },
  route: { en: 'Route', es: 'Ruta' },
  status: { en: 'Status', es: 'Estado' },
  tracking: { en: 'Tracking', es: 'Seguimiento' },
  deliverBy: { en: 'Deliver by: %{time}', es: 'Entrega máxima: %{time}' },
  ended: { en: 'Ended: %{time}', es: 'Terminó: %{time}' },
  mocked: { en: 'Mocked positions', es: 'Posiciones simuladas' },
  lateProof: { en: 'Proof after cancellation', es: 'Pruebas tras la cancelación' },
  none: { en: 'No services', es: 'No hay servicios' },
  noMatchHelp: {
    en: 'Try another plate or name, or another tab.',
    es: 'Prueba con otra placa, otro nombre u otra pestaña.',
  },
  noneHelp: {
    active: {
      en: 'A service appears here when a driver accepts an offer.',
      es: 'Un servicio aparece aquí cuando un conductor acepta una oferta.',
    },
    flagged: {
      en: 'Mocked positions, and proof that came after a cancellation, are listed here.',
      es: 'Aquí aparecen las posiciones simuladas y las pruebas que llegaron tras una cancelación.',
    },
    history: {
      en: 'Delivered and cancelled services are kept here.',
      es: 'Aquí quedan los servicios entregados y cancelados.',
    },
  },
  position: {
    notStarted: { en: 'Not started', es: 'Sin iniciar' },
    noneYet: { en: 'No position yet', es: 'Aún sin posición' },
    seen: { en: 'Seen %{age}', es: 'Visto %{age}' },
    silent: { en: 'Silent %{duration}', es: '%{duration} sin reportar' },
    neverSeen: { en: 'Silent, never seen', es: 'Nunca ha reportado' },
  },
  map: {
    title: { en: 'Live map', es: 'Mapa en vivo' },
    reporting: { en: 'Reporting', es: 'Reportando' },
    silent: {
      en: 'Has a truck silent for %{minutes} min',
      es: 'Algún camión lleva %{minutes} min sin reportar',
    },
    silentTruck: { en: '%{plate}, silent', es: '%{plate}, sin reportar' },
    trucks: {
      en: '%{count} trucks, %{silent} silent',
      es: '%{count} camiones, %{silent} sin reportar',
    },
    outOfDate: { en: 'The map is not up to date.', es: 'El mapa no está al día.' },
  },
  changeTerms: { en: 'Change terms', es: 'Cambiar condiciones' },
  cancel: {
    action: { en: 'Cancel service', es: 'Cancelar servicio' },
    question: { en: 'Cancel the service of %{plate}?', es: '¿Cancelar el servicio de %{plate}?' },
    warning: {
      en: 'This cannot be undone. A driver without signal may be further along than you see, so call first.',
      es: 'Esto no se puede deshacer. Un conductor sin señal puede ir más adelante de lo que ves, así que llámalo primero.',
    },
    lastHeard: {
      en: 'Their phone was last heard from: %{time}.',
      es: 'Último contacto con su teléfono: %{time}.',
    },
    reason: { en: 'Reason', es: 'Motivo' },
    reasonHint: {
      en: 'The driver and the owner read this.',
      es: 'Lo leerán el conductor y el propietario.',
    },
    outcome: { en: 'What happens to the offer', es: 'Qué pasa con la oferta' },
    outcomes: {
      reopen: { en: 'Reopen it for other drivers', es: 'Reabrirla para otros conductores' },
      withdraw: { en: 'Withdraw it', es: 'Retirarla' },
    },
  },
  mockedHelp: {
    en: 'Mocked positions: the phone marked some as made by an app, not by its GPS.',
    es: 'Posiciones simuladas: el teléfono marcó algunas como generadas por una app y no por su GPS.',
  },
  lateProofHelp: {
    en: 'Proof after cancellation: photos or positions arrived after this service was cancelled. The driver may have gone on without signal.',
    es: 'Pruebas tras la cancelación: llegaron fotos o posiciones después de cancelar este servicio. Puede que el conductor haya seguido sin señal.',
  },
  people: {
    title: { en: 'People', es: 'Personas' },
    deleted: { en: 'Deleted account', es: 'Cuenta eliminada' },
    write: { en: 'Write', es: 'Escribir' },
    writeTo: { en: 'Write to %{name}', es: 'Escribir a %{name}' },
  },
  terms: { en: 'Terms', es: 'Condiciones' },
  photos: {
    title: { en: 'Photos', es: 'Fotos' },
    none: { en: 'No photos have arrived.', es: 'No han llegado fotos.' },
    taken: { en: 'Taken: %{time}', es: 'Tomada: %{time}' },
    late: { en: 'After cancellation', es: 'Tras la cancelación' },
  },
  timeline: {
    title: { en: 'Timeline', es: 'Línea de tiempo' },
    changes: { en: 'Changed terms', es: 'Cambios de condiciones' },
    shown: { en: 'The phone’s clock said: %{time}', es: 'El reloj del teléfono decía: %{time}' },
    doubtful: { en: 'Doubtful time', es: 'Hora dudosa' },
    received: { en: 'Received: %{time}', es: 'Recibido: %{time}' },
  },
  track: {
    title: { en: 'Track', es: 'Recorrido' },
    doubtful: {
      en: 'Some positions have a doubtful time, so these figures may be off.',
      es: 'Algunas posiciones tienen hora dudosa, así que estas cifras pueden variar.',
    },
    driven: { en: 'driven', es: 'recorridos' },
    lastAt: { en: 'last position: %{point}', es: 'última posición: %{point}' },
    stops: { en: 'Stops', es: 'Paradas' },
    stop: { en: 'Stop %{number}', es: 'Parada %{number}' },
    pickup: { en: 'Pickup: %{town}', es: 'Cargue: %{town}' },
    delivery: { en: 'Delivery: %{town}', es: 'Entrega: %{town}' },
    truckAt: { en: 'Truck: %{point}', es: 'Camión: %{point}' },
  },
};
