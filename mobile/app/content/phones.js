export const phones = {
  en: {
    elsewhere: 'Tracked on your other phone',
    elsewhereOn: 'Tracked on your other phone (%{model})',
    elsewhereHelp:
      'This phone is not recording the trip. If it is the one in the truck, track here.',
    takeOver: 'Track on this phone',
    moved: {
      title: 'Tracking moved to your other phone',
      body: 'This phone has stopped recording the trip. Open the service to take it back.',
    },
  },
  es: {
    elsewhere: 'El seguimiento está en tu otro teléfono',
    elsewhereOn: 'El seguimiento está en tu otro teléfono (%{model})',
    elsewhereHelp:
      'Este teléfono no está registrando el viaje. Úsalo si es el que va en el camión.',
    takeOver: 'Usar este teléfono',
    moved: {
      title: 'El seguimiento pasó a tu otro teléfono',
      body: 'Este teléfono dejó de registrar el viaje. Abre el servicio para retomarlo.',
    },
  },
};
