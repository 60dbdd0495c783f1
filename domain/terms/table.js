import { BODY_TYPES, SHIPPER_TYPES } from '../vocabulary.js';
import * as kinds from './kinds.js';
import { PAY_TERMS } from './pay.js';
import { siteTerm } from './sites.js';

const PICKUP_MOVED = {
  en: 'The pickup point moved on the map',
  es: 'El punto de cargue cambió en el mapa',
};
const DELIVERY_MOVED = {
  en: 'The delivery point moved on the map',
  es: 'El punto de entrega cambió en el mapa',
};

export const TERM_GROUPS = [
  ...['route', 'times', 'cargo', 'pay', 'payment', 'shipper'],
  ...['pickupSite', 'deliverySite', 'references'],
];

/**
 * An offer's terms, in the order in which a driver cares about them. Columns, schemas, replies,
 * forms, details and lists of changes all come from here. A row is a kind, and:
 *   group       its card in the console's form, one of `TERM_GROUPS`
 *   seenWith    what a user needs to get it: the `offer`, its `service`, or an `activeService`
 *   label       its name beside a value; `formLabel` too, if an empty box needs a fuller one
 *   isOptional  it may be null; `defaultIn(region, currency)` is what it takes when left out
 *   isFilledIn  it may be left out, and is then worked out; one that `isDerived` is never typed
 *   shownWith   the term that stands for it in a detail, where it has no row of its own
 *   changeNote  said in place of its two values, unless the term that it is shown with changed too
 *   parts       the rows of an `object`, which have its `group` and `seenWith` unless they say
 */
export const TERMS = {
  number: {
    type: 'serial',
    seenWith: 'offer',
    label: { en: 'Load number', es: 'Número de carga' },
    isDerived: true,
  },
  ...PAY_TERMS,
  originCity: {
    ...kinds.LINE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Origin', es: 'Origen' },
    formLabel: { en: 'Origin town', es: 'Municipio de origen' },
  },
  originDepartment: {
    ...kinds.LINE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Origin department', es: 'Departamento de origen' },
    isOptional: true,
    shownWith: 'originCity',
  },
  originLat: {
    ...kinds.LATITUDE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Origin latitude', es: 'Latitud de origen' },
    shownWith: 'originCity',
    changeNote: PICKUP_MOVED,
  },
  originLng: {
    ...kinds.LONGITUDE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Origin longitude', es: 'Longitud de origen' },
    shownWith: 'originCity',
    changeNote: PICKUP_MOVED,
  },
  destCity: {
    ...kinds.LINE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Destination', es: 'Destino' },
    formLabel: { en: 'Destination town', es: 'Municipio de destino' },
  },
  destDepartment: {
    ...kinds.LINE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Destination department', es: 'Departamento de destino' },
    isOptional: true,
    shownWith: 'destCity',
  },
  destLat: {
    ...kinds.LATITUDE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Destination latitude', es: 'Latitud de destino' },
    shownWith: 'destCity',
    changeNote: DELIVERY_MOVED,
  },
  destLng: {
    ...kinds.LONGITUDE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Destination longitude', es: 'Longitud de destino' },
    shownWith: 'destCity',
    changeNote: DELIVERY_MOVED,
  },
  distanceKm: {
    ...kinds.DISTANCE,
    group: 'route',
    seenWith: 'offer',
    label: { en: 'Distance', es: 'Distancia' },
    isFilledIn: true,
  },
  isDistanceApproximate: {
    type: 'flag',
    seenWith: 'offer',
    label: { en: 'Distance', es: 'Distancia' },
    isOptional: true,
    isDerived: true,
    shownWith: 'distanceKm',
  },
  pickupSite: siteTerm('pickupSite', { en: 'Pickup', es: 'cargue' }, PICKUP_MOVED),
  deliverySite: siteTerm('deliverySite', { en: 'Delivery', es: 'entrega' }, DELIVERY_MOVED),
  pickupFrom: {
    ...kinds.TIME,
    group: 'times',
    seenWith: 'offer',
    label: { en: 'Pickup from', es: 'Cargue desde' },
  },
  pickupTo: {
    ...kinds.TIME,
    group: 'times',
    seenWith: 'offer',
    label: { en: 'Pickup until', es: 'Cargue hasta' },
  },
  deliveryBy: {
    ...kinds.TIME,
    group: 'times',
    seenWith: 'offer',
    label: { en: 'Deliver by', es: 'Entrega máxima' },
  },
  cargoType: {
    ...kinds.LINE,
    group: 'cargo',
    seenWith: 'offer',
    label: { en: 'Cargo', es: 'Carga' },
    formLabel: { en: 'Cargo type', es: 'Tipo de carga' },
  },
  weightKg: {
    ...kinds.WEIGHT,
    group: 'cargo',
    seenWith: 'offer',
    label: { en: 'Weight', es: 'Peso' },
  },
  requiredBodyType: {
    ...kinds.oneOf(BODY_TYPES, 'bodyType'),
    group: 'cargo',
    seenWith: 'offer',
    label: { en: 'Body type', es: 'Carrocería' },
  },
  requiredTrailerType: {
    ...kinds.LINE,
    group: 'cargo',
    seenWith: 'offer',
    label: { en: 'Trailer type', es: 'Tipo de remolque' },
    isOptional: true,
  },
  cargoDescription: {
    ...kinds.NOTE,
    group: 'cargo',
    seenWith: 'offer',
    label: { en: 'Description', es: 'Descripción' },
    formLabel: { en: 'Cargo description', es: 'Descripción de la carga' },
  },
  shipperName: {
    ...kinds.LINE,
    group: 'shipper',
    seenWith: 'service',
    label: { en: 'Shipper', es: 'Remitente' },
    formLabel: { en: 'Shipper name', es: 'Nombre del remitente' },
  },
  shipperType: {
    ...kinds.oneOf(SHIPPER_TYPES, 'shipperType'),
    group: 'shipper',
    seenWith: 'offer',
    label: { en: 'Shipper type', es: 'Tipo de remitente' },
  },
  shipperPhone: {
    ...kinds.PHONE,
    group: 'shipper',
    seenWith: 'activeService',
    label: { en: 'Shipper phone', es: 'Teléfono del remitente' },
  },
  customerReference: {
    ...kinds.REFERENCE,
    group: 'references',
    seenWith: 'service',
    label: { en: 'Customer reference', es: 'Referencia del cliente' },
    isOptional: true,
  },
  manifestNumber: {
    ...kinds.REFERENCE,
    group: 'references',
    seenWith: 'service',
    label: { en: 'Manifest number', es: 'Número de manifiesto' },
    isOptional: true,
  },
};

export const AMOUNTS = Object.keys(TERMS).filter((name) => TERMS[name].type === 'decimal');
