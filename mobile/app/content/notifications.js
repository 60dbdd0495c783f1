export const notifications = {
  en: {
    channel: 'Offers, services and support',
    newOffers: {
      allFit: { one: 'New offer for your vehicle', other: '%{count} new offers for your vehicles' },
      someFit: '%{count} new offers, %{fitCount} within your capacity',
      noneFits: {
        one: 'New offer, above your capacity',
        other: '%{count} new offers, above your capacity',
      },
    },
    latestOffer: { one: '%{offer}', other: '%{offer}, and more' },
    vehicle_reviewed: {
      approved: 'Vehicle %{plate} approved',
      rejected: 'Vehicle %{plate} rejected',
    },
    trailer_reviewed: {
      approved: 'Trailer %{plate} approved',
      rejected: 'Trailer %{plate} rejected',
    },
    readyForOffers: 'It can now be used to take offers.',
    inReview: {
      title: '%{plate} is back in review',
      body: 'It cannot take new offers until it is approved.',
    },
    driver: {
      invited: {
        title: 'You are invited to drive %{plate}',
        body: 'Agree or decline in Vehicles.',
      },
      uninvited: {
        title: 'The invitation to drive %{plate} was withdrawn',
        body: 'You need do nothing.',
      },
      removed: { title: 'You no longer drive %{plate}', body: 'Its owner made this change.' },
      agreed: {
        title: 'Your driver agreed to drive %{plate}',
        body: 'It is now among their vehicles.',
      },
      declined: {
        title: 'The invitation to drive %{plate} was declined',
        body: 'It needs a driver to accept offers.',
      },
      left: { title: 'The driver of %{plate} left', body: 'It needs a driver to accept offers.' },
    },
    suspensionLifted: 'Your account is no longer suspended',
    mayAcceptAgain: 'You can accept loads again.',
    manifest_attached: 'Your manifest is ready',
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
      allFit: {
        one: 'Nueva oferta para tu vehículo',
        other: '%{count} ofertas nuevas para tus vehículos',
      },
      someFit: '%{count} ofertas nuevas, %{fitCount} dentro de tu capacidad',
      noneFits: {
        one: 'Nueva oferta que supera tu capacidad',
        other: '%{count} ofertas nuevas que superan tu capacidad',
      },
    },
    latestOffer: { one: '%{offer}', other: '%{offer}, y más' },
    vehicle_reviewed: {
      approved: 'Vehículo %{plate} aprobado',
      rejected: 'Vehículo %{plate} rechazado',
    },
    trailer_reviewed: {
      approved: 'Remolque %{plate} aprobado',
      rejected: 'Remolque %{plate} rechazado',
    },
    readyForOffers: 'Ya se puede usar para tomar ofertas.',
    inReview: {
      title: '%{plate} volvió a revisión',
      body: 'No puede tomar ofertas nuevas hasta que se apruebe.',
    },
    driver: {
      invited: {
        title: 'Te invitaron a conducir %{plate}',
        body: 'Acepta o rechaza en Vehículos.',
      },
      uninvited: {
        title: 'Retiraron la invitación a conducir %{plate}',
        body: 'No tienes que hacer nada.',
      },
      removed: { title: 'Ya no conduces %{plate}', body: 'Su propietario hizo el cambio.' },
      agreed: {
        title: 'Tu conductor aceptó conducir %{plate}',
        body: 'Ya aparece entre sus vehículos.',
      },
      declined: {
        title: 'Rechazaron la invitación a conducir %{plate}',
        body: 'Necesita un conductor para aceptar ofertas.',
      },
      left: {
        title: 'El conductor de %{plate} se retiró',
        body: 'Necesita un conductor para aceptar ofertas.',
      },
    },
    suspensionLifted: 'Tu cuenta ya no está suspendida',
    mayAcceptAgain: 'Ya puedes aceptar cargas de nuevo.',
    manifest_attached: 'Tu manifiesto está listo',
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
