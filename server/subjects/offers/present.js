const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

const PUBLIC_TERMS = [
  'shipperType',
  'originCity',
  'originDepartment',
  'originLat',
  'originLng',
  'destCity',
  'destDepartment',
  'destLat',
  'destLng',
  'distanceKm',
  'cargoType',
  'cargoDescription',
  'weightKg',
  'requiredBodyType',
  'pickupFrom',
  'pickupTo',
  'deliveryBy',
  'payAmount',
  'currency',
];
const SHIPPER = ['shipperName', 'shipperPhone'];
const PUBLIC_FIELDS = ['id', ...PUBLIC_TERMS, 'status', 'version', 'createdAt'];

/** An Offer as any user sees it, which names no shipper. Given the table, it picks the columns. */
export const presentOffer = (row) => pick(row, PUBLIC_FIELDS);

export const presentOfferToAgent = (row) => pick(row, [...PUBLIC_FIELDS, ...SHIPPER]);

/** What was agreed, as plain JSON. A trip keeps a copy. */
export const termsOf = (row) =>
  JSON.parse(JSON.stringify(pick(row, [...PUBLIC_TERMS, ...SHIPPER])));
