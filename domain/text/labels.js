/** The words for the values in domain/vocabulary, by group. */
export const LABELS = {
  bodyType: {
    box: { en: 'Box', es: 'Furgón' },
    flatbed: { en: 'Flatbed', es: 'Planchón' },
    tanker: { en: 'Tanker', es: 'Cisterna' },
    refrigerated: { en: 'Refrigerated', es: 'Refrigerado' },
    tractor: { en: 'Tractor', es: 'Tractocamión' },
    van: { en: 'Van', es: 'Camioneta' },
    dump: { en: 'Dump', es: 'Volqueta' },
  },
  status: {
    pending_review: { en: 'Pending review', es: 'En revisión' },
    approved: { en: 'Approved', es: 'Aprobado' },
    rejected: { en: 'Rejected', es: 'Rechazado' },
    open: { en: 'Open', es: 'Abierta' },
    taken: { en: 'Taken', es: 'Tomada' },
    withdrawn: { en: 'Withdrawn', es: 'Retirada' },
    expired: { en: 'Expired', es: 'Vencida' },
    assigned: { en: 'Assigned', es: 'Asignado' },
    en_route_pickup: { en: 'En route to pickup', es: 'Rumbo al cargue' },
    loading: { en: 'Loading', es: 'En cargue' },
    in_transit: { en: 'In transit', es: 'En tránsito' },
    delivered: { en: 'Delivered', es: 'Entregado' },
    cancelled: { en: 'Cancelled', es: 'Cancelado' },
  },
  mark: {
    loading_started: { en: 'Loading started', es: 'Inició el cargue' },
    arrived_delivery: { en: 'Arrived at delivery', es: 'Llegada a la entrega' },
    unloading_started: { en: 'Unloading started', es: 'Inició el descargue' },
  },
  photoKind: {
    loading: { en: 'Loading photo', es: 'Foto del cargue' },
    delivery: { en: 'Delivery photo', es: 'Foto de la entrega' },
    delivery_document: { en: 'Signed delivery document', es: 'Documento de entrega firmado' },
    incident: { en: 'Incident photo', es: 'Foto de novedad' },
  },
  photoSource: {
    camera: { en: 'Camera', es: 'Cámara' },
    gallery: { en: 'From the gallery', es: 'De la galería' },
    signature: { en: 'Signed on the screen', es: 'Firmado en pantalla' },
    operations: { en: 'From operations', es: 'De operaciones' },
  },
  changeCause: {
    edit: { en: 'Changed by operations', es: 'Cambio de operaciones' },
    delivery: { en: 'Back to the terms at delivery', es: 'Vuelven las condiciones de la entrega' },
    settlement: { en: 'Terms as settled', es: 'Condiciones definitivas' },
  },
  outcome: {
    delivered: { en: 'Delivery recorded by operations', es: 'Entrega registrada por operaciones' },
    stays_cancelled: { en: 'Settled: it stays cancelled', es: 'Resuelto: sigue cancelado' },
    terms_kept: {
      en: 'Settled: the terms at delivery stand',
      es: 'Resuelto: quedan las condiciones de la entrega',
    },
    terms_changed: {
      en: 'Settled: the changed terms apply',
      es: 'Resuelto: se aplican los cambios',
    },
  },
  cancelReason: {
    vehicle_breakdown: { en: 'Vehicle breakdown', es: 'Vehículo varado' },
    personal: { en: 'Personal reasons', es: 'Motivos personales' },
    shipper_request: { en: 'Shipper request', es: 'Solicitud del remitente' },
    other: { en: 'Other', es: 'Otro' },
  },
  fleetKind: {
    vehicle: { en: 'Vehicle', es: 'Vehículo' },
    trailer: { en: 'Trailer', es: 'Remolque' },
  },
  shipperType: {
    person: { en: 'Person', es: 'Persona' },
    company: { en: 'Company', es: 'Empresa' },
  },
  role: {
    driver: { en: 'Driver', es: 'Conductor' },
    owner: { en: 'Owner', es: 'Propietario' },
    both: { en: 'Driver and owner', es: 'Conductor y propietario' },
  },
  benefitCategory: {
    fuel: { en: 'Fuel', es: 'Combustible' },
    tyres: { en: 'Tyres', es: 'Llantas' },
    lubricants: { en: 'Lubricants', es: 'Lubricantes' },
    parts: { en: 'Parts', es: 'Repuestos' },
  },
  cancelledBy: {
    driver: { en: 'Cancelled by the driver', es: 'Cancelado por el conductor' },
    owner: { en: 'Cancelled by the owner', es: 'Cancelado por el propietario' },
    operations: { en: 'Cancelled by operations', es: 'Cancelado por operaciones' },
  },
};
