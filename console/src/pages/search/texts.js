export const texts = {
  title: { en: 'Find', es: 'Buscar todo' },
  box: {
    en: 'Load number, reference, plate, phone, shipper or person',
    es: 'Número de carga, referencia, placa, teléfono, remitente o persona',
  },
  results: { en: 'Results', es: 'Resultados' },
  keys: {
    en: 'The arrows choose, Enter opens and Esc closes.',
    es: 'Elige con las flechas, abre con Enter y cierra con Esc.',
  },
  searching: { en: 'Searching…', es: 'Buscando…' },
  none: {
    en: 'Nothing has all of those words. Try fewer, or a whole phone number.',
    es: 'Nada tiene todas esas palabras. Prueba con menos, o con el teléfono completo.',
  },
  groups: {
    services: { en: 'Services', es: 'Servicios' },
    offers: { en: 'Offers', es: 'Ofertas' },
    people: { en: 'People', es: 'Personas' },
    fleet: { en: 'Vehicles and trailers', es: 'Vehículos y remolques' },
  },
  firstOnly: {
    en: '%{group}: type more to see the rest',
    es: '%{group}: escribe más para ver el resto',
  },
  allServices: { en: 'All the services that match', es: 'Todos los servicios que coinciden' },
};
