export const texts = {
  groups: {
    payment: { en: 'Payment and waiting terms', es: 'Condiciones de pago y espera' },
    references: { en: 'References', es: 'Referencias' },
    pickupSite: { en: 'Where to load', es: 'Dónde cargar' },
    deliverySite: { en: 'Where to deliver', es: 'Dónde entregar' },
  },
  sites: { en: 'Sites', es: 'Sitios' },
  earlier: {
    pickup: { en: 'Load at an earlier site…', es: 'Cargar en un sitio anterior…' },
    delivery: { en: 'Deliver to an earlier site…', es: 'Entregar en un sitio anterior…' },
  },
  pastePoint: { en: 'Or paste both from a map.', es: 'O pega las dos desde un mapa.' },
  townMoved: {
    en: 'This site was entered for %{town}, and the town has changed.',
    es: 'Este sitio se escribió para %{town} y el municipio cambió.',
  },
  clear: { en: 'Clear site', es: 'Borrar sitio' },
  optional: { en: 'Optional', es: 'Opcional' },
};
