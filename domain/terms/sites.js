import * as kinds from './kinds.js';

/** The row of a stop's site. `stop` is its name, such as `{en: 'Pickup', es: 'cargue'}`. */
export function siteTerm(group, stop, changeNote) {
  const named = (en, es) => ({ en: `${stop.en} ${en}`, es: `${es} de ${stop.es}` });
  const part = (kind, en, es) => ({ ...kind, isOptional: true, label: named(en, es) });
  const ofPoint = { shownWith: `${group}.address`, changeNote };
  return {
    type: 'object',
    group,
    seenWith: 'service',
    label: named('site', 'Sitio'),
    isOptional: true,
    parts: {
      name: part(kinds.LINE, 'site', 'Sitio'),
      address: part(kinds.LINE, 'address', 'Dirección'),
      notes: part(kinds.NOTE, 'notes', 'Indicaciones'),
      contactName: part(kinds.LINE, 'contact', 'Contacto'),
      contactPhone: { ...part(kinds.PHONE, 'phone', 'Teléfono'), seenWith: 'activeService' },
      lat: { ...part(kinds.LATITUDE, 'latitude', 'Latitud'), ...ofPoint },
      lng: { ...part(kinds.LONGITUDE, 'longitude', 'Longitud'), ...ofPoint },
    },
  };
}
