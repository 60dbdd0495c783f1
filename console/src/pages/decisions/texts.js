export const texts = {
  load: { en: 'Load', es: 'Carga' },
  lastStep: { en: 'Last step', es: 'Último paso' },
  lastHeard: { en: 'Phone last heard', es: 'Último contacto' },
  reason: { en: 'Reason', es: 'Motivo' },
  reasonHint: {
    en: 'The driver and the owner read this.',
    es: 'Lo leerán el conductor y el propietario.',
  },
  changeTerms: { en: 'Change terms', es: 'Cambiar condiciones' },
  cancel: {
    action: { en: 'Cancel service', es: 'Cancelar servicio' },
    question: { en: 'Cancel the service of %{plate}?', es: '¿Cancelar el servicio de %{plate}?' },
    warning: {
      en: 'A cancelled service cannot be resumed. A driver without signal may be further along than you see, so call first.',
      es: 'Un servicio cancelado no se puede reanudar. Un conductor sin señal puede ir más adelante de lo que ves, así que llámalo primero.',
    },
  },
  fate: {
    label: { en: 'What happens to the offer', es: 'Qué pasa con la oferta' },
    reopen: { en: 'Reopen it for other drivers', es: 'Reabrirla para otros conductores' },
    withNewTimes: { en: 'Reopen it with new times', es: 'Reabrirla con otros horarios' },
    withdraw: { en: 'Withdraw it', es: 'Retirarla' },
    claimed: {
      en: 'It stays off the board until the service of %{plate} is settled.',
      es: 'Seguirá sin publicarse hasta que se resuelva el servicio de %{plate}.',
    },
    loaded: {
      en: 'This truck had begun loading. Reopen the offer only if the load is back with the shipper.',
      es: 'Este camión ya había empezado a cargar. Reabre la oferta solo si la carga volvió al remitente.',
    },
    passed: {
      en: 'The pickup window has closed (%{time}), so no driver can take the load without new times.',
      es: 'El horario de cargue ya terminó (%{time}), así que nadie puede tomar la carga sin otros horarios.',
    },
  },
  needsTimes: {
    en: 'This service was cancelled after its pickup window, so no driver can see the load.',
    es: 'Este servicio se canceló después del horario de cargue, así que ningún conductor ve la carga.',
  },
  setTimes: { en: 'Set new times', es: 'Fijar otros horarios' },
  deliver: {
    action: { en: 'Record delivery', es: 'Registrar entrega' },
    title: { en: 'Record the delivery by %{plate}', es: 'Registrar la entrega de %{plate}' },
    warning: {
      en: 'The service will read as delivered, and as recorded by you. This cannot be undone.',
      es: 'El servicio quedará como entregado y registrado por ti. Esto no se puede deshacer.',
    },
    tapStands: {
      en: 'It keeps the time of the driver’s own tap.',
      es: 'Conserva la hora que marcó el conductor.',
    },
    time: { en: 'Delivered at', es: 'Hora de la entrega' },
    documents: { en: 'Signed document (optional)', es: 'Documento firmado (opcional)' },
    document: { en: 'Signed document', es: 'Documento firmado' },
    attach: { en: 'Attach pictures', es: 'Adjuntar imágenes' },
    remove: { en: 'Remove', es: 'Quitar' },
  },
  work: {
    title: { en: 'Work after the cancellation', es: 'Trabajo tras la cancelación' },
    help: {
      en: 'Steps or photos came after this service was cancelled, and they show that loading had begun. Last step: %{step} (%{time}).',
      es: 'Tras cancelar este servicio llegaron pasos o fotos que muestran que el cargue ya había empezado. Último paso: %{step} (%{time}).',
    },
    offTheBoard: {
      en: 'No driver can take the load until you decide.',
      es: 'Nadie puede tomar la carga hasta que decidas.',
    },
  },
  keep: {
    action: { en: 'Keep it cancelled', es: 'Dejarlo cancelado' },
    question: {
      en: 'Keep the service of %{plate} cancelled?',
      es: '¿Dejar cancelado el servicio de %{plate}?',
    },
  },
  rival: {
    open: { en: 'Open %{plate}', es: 'Abrir %{plate}' },
    active: {
      en: '%{plate} has since accepted this load. Cancel that service before you record this delivery.',
      es: '%{plate} aceptó después esta carga. Cancela ese servicio antes de registrar esta entrega.',
    },
    delivered: {
      en: 'This load is recorded as delivered by %{plate}.',
      es: 'Esta carga figura como entregada por %{plate}.',
    },
    cancelled: {
      en: 'This load may be on %{plate}, which reported loading after its service was cancelled.',
      es: 'Puede que esta carga vaya en %{plate}, que reportó el cargue después de cancelarse su servicio.',
    },
  },
  terms: {
    title: {
      en: 'Changes that missed the delivery',
      es: 'Cambios que no llegaron antes de la entrega',
    },
    help: {
      en: 'The load was delivered before these changes reached the driver, so the earlier terms stand until you decide.',
      es: 'La carga se entregó antes de que estos cambios le llegaran al conductor, así que valen las condiciones anteriores hasta que decidas.',
    },
    action: { en: 'Settle the terms', es: 'Resolver las condiciones' },
    label: { en: 'Which terms hold', es: 'Qué condiciones valen' },
    outcomes: {
      terms_kept: { en: 'Keep those of the delivery', es: 'Dejar las de la entrega' },
      terms_changed: { en: 'Apply the changes', es: 'Aplicar los cambios' },
    },
  },
};
