export const texts = {
  title: { en: 'Review', es: 'Revisión' },
  queue: { en: 'Waiting for review', es: 'Pendientes de revisión' },
  none: { en: 'Nothing is waiting for review', es: 'No hay nada pendiente de revisión' },
  noneHelp: {
    en: 'New and edited vehicles and trailers appear here, oldest first.',
    es: 'Aquí aparecen los vehículos y remolques nuevos o editados, empezando por el más antiguo.',
  },
  done: {
    approved: { en: '%{plate} is approved.', es: '%{plate} quedó aprobado.' },
    rejected: { en: '%{plate} is rejected.', es: '%{plate} quedó rechazado.' },
  },
  documents: {
    registration: { en: 'Registration card', es: 'Tarjeta de propiedad' },
    insurance: { en: 'Insurance', es: 'Seguro' },
    licence: { en: 'Driver’s licence', es: 'Licencia de conducción' },
  },
  type: { en: 'Type', es: 'Tipo' },
  model: { en: 'Model', es: 'Modelo' },
  capacity: { en: 'Capacity', es: 'Capacidad' },
  insuredUntil: { en: 'Insured until', es: 'Seguro hasta' },
  licence: { en: 'Licence', es: 'Licencia' },
  licenceUntil: { en: 'Licence until', es: 'Licencia hasta' },
  expired: { en: 'Expired', es: 'Venció' },
  noDriver: { en: 'No driver', es: 'Sin conductor' },
  write: { en: 'Write to them', es: 'Escribirle' },
  nationalId: { en: 'ID %{number}', es: 'Cédula %{number}' },
  idReleased: { en: 'ID released', es: 'Cédula liberada' },
  approve: { en: 'Approve', es: 'Aprobar' },
  reject: { en: 'Reject', es: 'Rechazar' },
  rejectTitle: { en: 'Reject %{plate}', es: 'Rechazar %{plate}' },
  reason: { en: 'Reason', es: 'Motivo' },
  reasonHint: {
    en: 'The owner reads this, so say what to correct.',
    es: 'Lo leerá el propietario, así que indica qué debe corregir.',
  },
  changed: {
    record: {
      en: 'The owner has changed this since you opened it.',
      es: 'El propietario hizo cambios después de que lo abriste.',
    },
    people: {
      en: 'A name, ID or licence here has changed since you opened it.',
      es: 'Un nombre, una cédula o la licencia cambió después de que lo abriste.',
    },
  },
  showNew: { en: 'Show the new version', es: 'Ver la versión nueva' },
  gone: { en: 'This is no longer waiting.', es: 'Ya no está pendiente.' },
  next: { en: 'Next', es: 'Siguiente' },
  plateHeld: {
    en: 'This plate is already approved for %{name}.',
    es: 'Esta placa ya está aprobada a nombre de %{name}.',
  },
};
