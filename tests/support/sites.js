/** Sites and references for the usual offer, from Bogotá to Medellín. */
export const SITES = {
  pickupSite: {
    name: 'Bodega Fontibón',
    address: 'Calle 17 # 96-45',
    notes: 'Portería 2. Piden casco.',
    contactName: 'Hernán Ospina',
    contactPhone: '+573105550142',
    lat: 4.6697,
    lng: -74.1441,
  },
  deliverySite: {
    name: 'Obra Guayabal',
    address: 'Carrera 52 # 10-70',
    notes: null,
    contactName: 'Nubia Cárdenas',
    contactPhone: '+573205550177',
    lat: 6.2154,
    lng: -75.5851,
  },
  customerReference: 'OC-4471',
  manifestNumber: '0098123456',
};
