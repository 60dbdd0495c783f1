// What a phone queues about its profile, vehicles and trailers. An entry's subject is the record's id.
import { BODY_TYPES, ROLES } from '../vocabulary.js';
import { ENTRIES } from './names/entries.js';
import { date, id, integer, listOf, oneOf, shape, text, variants } from './shapes.js';

function form(fields) {
  const seen = Object.entries(fields).map(([name, field]) => [name, field.nullish()]);
  return shape({ values: shape(fields), seen: shape(Object.fromEntries(seen)).optional() });
}

export const entries = {
  [ENTRIES.save]: variants('kind', {
    profile: form({
      fullName: text,
      nationalId: text,
      phone: text,
      roles: listOf(oneOf(ROLES)),
      licenceNumber: text.nullish(),
      licenceCategory: text.nullish(),
      licenceExpiry: date.nullish(),
      licencePhotoId: id.nullish(),
    }),
    vehicle: form({
      plate: text,
      bodyType: oneOf(BODY_TYPES),
      brand: text,
      modelYear: integer,
      capacityKg: integer,
      driverPhone: text.nullish(),
      registrationPhotoId: id,
      insuranceExpiry: date,
      insurancePhotoId: id,
      roadworthinessExpiry: date.nullish(),
    }),
    trailer: form({ plate: text, trailerType: text, capacityKg: integer, registrationPhotoId: id }),
  }),
  [ENTRIES.delete]: shape({ kind: oneOf(['vehicle', 'trailer']) }),
  [ENTRIES.consent]: shape({ policyVersion: text.optional() }),
  [ENTRIES.join]: shape({ kind: oneOf(['vehicle']) }),
  [ENTRIES.leave]: shape({ kind: oneOf(['vehicle']) }),
};
