export const texts = {
  title: { en: 'Offers', es: 'Ofertas' },
  newOffer: { en: 'New offer', es: 'Nueva oferta' },
  groups: {
    route: { en: 'Route', es: 'Ruta' },
    times: { en: 'Times', es: 'Horarios' },
    cargo: { en: 'Cargo', es: 'Carga' },
    pay: { en: 'Pay', es: 'Pago' },
    shipper: { en: 'Shipper', es: 'Remitente' },
  },
  pickup: { en: 'Pickup', es: 'Cargue' },
  status: { en: 'Status', es: 'Estado' },
  service: { en: 'Service', es: 'Servicio' },
  search: { en: 'Number, town or shipper', es: 'Número, municipio o remitente' },
  noMatchHelp: {
    en: 'Try another name, or empty the search box.',
    es: 'Prueba con otro nombre o borra la búsqueda.',
  },
  noneHelp: {
    en: 'Choose New offer to publish a shipper’s request.',
    es: 'Elige Nueva oferta para publicar la solicitud de un remitente.',
  },
  tabs: {
    open: { en: 'Open', es: 'Abiertas' },
    taken: { en: 'Taken', es: 'Tomadas' },
    withdrawn: { en: 'Withdrawn', es: 'Retiradas' },
    expired: { en: 'Expired', es: 'Vencidas' },
    needs_times: { en: 'Need times', es: 'Sin horario' },
  },
  none: {
    open: { en: 'No open offers', es: 'No hay ofertas abiertas' },
    taken: { en: 'No taken offers', es: 'No hay ofertas tomadas' },
    withdrawn: { en: 'No withdrawn offers', es: 'No hay ofertas retiradas' },
    expired: { en: 'No expired offers', es: 'No hay ofertas vencidas' },
    needs_times: { en: 'No offer needs new times', es: 'Ninguna oferta necesita otros horarios' },
  },
  needingTimes: {
    one: {
      en: 'A service was cancelled after its pickup window. Give its offer new times, or withdraw it.',
      es: 'Un servicio se canceló después del horario de cargue. Fija otros horarios para su oferta o retírala.',
    },
    other: {
      en: '%{count} services were cancelled after their pickup windows. Give their offers new times, or withdraw them.',
      es: '%{count} servicios se cancelaron después del horario de cargue. Fija otros horarios para sus ofertas o retíralas.',
    },
  },
  showThem: { en: 'Show', es: 'Ver' },
  unsettled: {
    en: 'A service of this offer is waiting for an agent’s decision.',
    es: 'Un servicio de esta oferta espera la decisión de un agente.',
  },
  settle: { en: 'Settle', es: 'Resolver' },
  publish: { en: 'Publish', es: 'Publicar' },
  published: {
    one: { en: 'Published: %{route}.', es: 'Publicada: %{route}.' },
    other: {
      en: 'Published for %{count} trucks, starting with %{route}.',
      es: 'Publicada para %{count} camiones, empezando por %{route}.',
    },
  },
  import: { en: 'Import loads', es: 'Importar cargas' },
  duplicate: { en: 'Duplicate', es: 'Duplicar' },
  copyOf: { en: 'Copied from %{route}.', es: 'Copiada de %{route}.' },
  trucks: { en: 'Trucks', es: 'Camiones' },
  trucksHelp: {
    en: 'Each gets an offer of its own, with this weight and pay.',
    es: 'Cada uno tiene su propia oferta, con este peso y este pago.',
  },
  save: { en: 'Save changes', es: 'Guardar cambios' },
  saved: { en: 'Saved: %{route}.', es: 'Guardada: %{route}.' },
  withdraw: { en: 'Withdraw', es: 'Retirar' },
  withdrawQuestion: { en: 'Withdraw this offer?', es: '¿Retirar esta oferta?' },
  withdrawConfirm: { en: 'Withdraw offer', es: 'Retirar oferta' },
  withdrawHelp: {
    en: 'Drivers will no longer see it. This cannot be undone.',
    es: 'Los conductores dejarán de verla. Esto no se puede deshacer.',
  },
  withdrawn: { en: 'Withdrawn: %{route}.', es: 'Retirada: %{route}.' },
  expired: {
    en: 'The pickup window has passed, so drivers do not see this offer. New times bring it back.',
    es: 'El horario de cargue ya pasó, así que los conductores no ven esta oferta. Con un horario nuevo vuelve a aparecer.',
  },
  locked: {
    en: 'This offer can no longer be changed.',
    es: 'Esta oferta ya no se puede modificar.',
  },
  taken: {
    en: 'A driver has taken this offer. Saving changes the terms of their service, and tells them what changed.',
    es: 'Un conductor ya tomó esta oferta. Al guardar cambian las condiciones de su servicio y se le avisa qué cambió.',
  },
  meanwhile: {
    roadDistance: { en: 'The road’s', es: 'La de la carretera' },
    taken: {
      en: 'A driver accepted this offer while you were editing it, on the terms saved now. Your change would alter their service.',
      es: 'Un conductor aceptó esta oferta mientras la editabas, con las condiciones guardadas. Tu cambio modificaría su servicio.',
    },
    keepMine: { en: 'Keep my change anyway', es: 'Mantener mi cambio de todos modos' },
    cancelled: {
      en: 'The service was cancelled while you were editing it. Your change would apply to the offer, and not reach that driver.',
      es: 'El servicio se canceló mientras lo editabas. Tu cambio se aplicaría a la oferta y no le llegaría a ese conductor.',
    },
    merged: {
      en: 'A colleague’s change was kept too. %{changes}.',
      es: 'También se conservó el cambio de un compañero. %{changes}.',
    },
  },
  openService: { en: 'Open service', es: 'Abrir servicio' },
  optional: { en: 'Optional', es: 'Opcional' },
  timeZone: {
    en: 'All times are %{zone} time, wherever this computer is.',
    es: 'Todas las horas son de la zona %{zone}, sin importar dónde esté este computador.',
  },
  orCoordinates: { en: 'Or enter coordinates.', es: 'O escribe las coordenadas.' },
  distanceOptional: {
    en: 'Leave it empty to use the road between the towns.',
    es: 'Déjala vacía para usar la carretera entre los municipios.',
  },
  byRoad: {
    en: 'By road: %{distance}, %{time} of driving. Leave it empty to use that.',
    es: 'Por carretera: %{distance}, %{time} de conducción. Déjala vacía para usar ese dato.',
  },
  noRoad: {
    en: '%{reason}. Check the town, or enter the distance.',
    es: '%{reason}. Revisa el municipio o escribe la distancia.',
  },
  towns: { en: 'Towns', es: 'Municipios' },
};
