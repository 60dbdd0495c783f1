const FIELDS = {
  profile: [
    'fullName',
    'nationalId',
    'phone',
    'roles',
    'licenceNumber',
    'licenceCategory',
    'licenceExpiry',
    'licencePhotoId',
  ],
  vehicle: [
    'plate',
    'bodyType',
    'brand',
    'modelYear',
    'capacityKg',
    'driverPhone',
    'registrationPhotoId',
    'insuranceExpiry',
    'insurancePhotoId',
    'roadworthinessExpiry',
  ],
  trailer: ['plate', 'trailerType', 'capacityKg', 'registrationPhotoId'],
  benefit: ['partnerName', 'category', 'discountText', 'code', 'instructions', 'validUntil'],
};

/** The fields of a record that the form of its `kind` edits. */
export const editableIn = (kind, record) =>
  Object.fromEntries(FIELDS[kind].map((name) => [name, record?.[name] ?? null]));
