export const notifications = {
  en: {
    channel: 'Offers, services and support',
    newOffers: {
      one: 'New offer for your vehicle',
      other: '%{count} new offers for your vehicles',
    },
    latestOffer: { one: '%{route} · %{pay}', other: '%{route} · %{pay}, and more' },
    vehicle_reviewed: {
      approved: 'Vehicle %{plate} approved',
      rejected: 'Vehicle %{plate} rejected',
    },
    trailer_reviewed: {
      approved: 'Trailer %{plate} approved',
      rejected: 'Trailer %{plate} rejected',
    },
    readyForOffers: 'It can now be used to take offers.',
    service_assigned: 'You have a new service',
    service_changed: 'Your service has changed',
    service_cancelled: 'Your service was cancelled',
    service_settled: 'Operations has closed your service',
    work_after_cancellation: 'Your service was cancelled, but loading had begun',
    supportReply: 'Support replied',
    agentReply: '%{name} from support replied',
    photo: 'Sent you a photo',
  },
  es: {
    channel: 'Ofertas, servicios y soporte',
    newOffers: {
      one: 'Nueva oferta para tu vehículo',
      other: '%{count} ofertas nuevas para tus vehículos',
    },
    latestOffer: { one: '%{route} · %{pay}', other: '%{route} · %{pay}, y más' },
    vehicle_reviewed: {
      approved: 'Vehículo %{plate} aprobado',
      rejected: 'Vehículo %{plate} rechazado',
    },
    trailer_reviewed: {
      approved: 'Remolque %{plate} aprobado',
      rejected: 'Remolque %{plate} rechazado',
    },
    readyForOffers: 'Ya se puede usar para tomar ofertas.',
    service_assigned: 'Tienes un servicio nuevo',
    service_changed: 'Tu servicio cambió',
    service_cancelled: 'Tu servicio fue cancelado',
    service_settled: 'Operaciones cerró tu servicio',
    work_after_cancellation: 'Tu servicio fue cancelado, pero el cargue ya había empezado',
    supportReply: 'Soporte respondió',
    agentReply: '%{name}, de soporte, respondió',
    photo: 'Te envió una foto',
  },
};
