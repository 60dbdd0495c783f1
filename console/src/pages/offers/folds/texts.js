export const texts = {
  groups: {
    payment: { en: 'Payment and waiting terms', es: 'Condiciones de pago y espera' },
    references: { en: 'References', es: 'Referencias' },
    pickupSite: { en: 'Where to load', es: 'Dónde cargar' },
    deliverySite: { en: 'Where to deliver', es: 'Dónde entregar' },
  },
  optional: { en: 'Optional', es: 'Opcional' },
};
