import { LIMITS } from '../limits.js';
import { regionDate } from '../region.js';
import { readPlate, readWholeNumber } from '../typed.js';
import { BODY_TYPES } from '../vocabulary.js';
import {
  choice,
  date,
  expiryDate,
  kilograms,
  line,
  optional,
  photoId,
  record,
  saveId,
  seen,
  typed,
} from './fields.js';
import { phoneNumber } from './phone.js';

export function vehicleSchema({ region, now }) {
  const nextYear = () => Number(regionDate(now(), region).slice(0, 4)) + 1;
  return record({
    saveId,
    seen,
    plate: typed(readPlate, 'plate_invalid'),
    bodyType: choice(BODY_TYPES),
    brand: line,
    modelYear: typed(readWholeNumber, 'model_year_invalid').refine(
      (year) => year >= LIMITS.minModelYear && year <= nextYear(),
      'model_year_invalid',
    ),
    capacityKg: kilograms(LIMITS.minCapacityKg, 'capacity_out_of_range'),
    driverPhone: optional(phoneNumber(region)),
    registrationPhotoId: photoId,
    insuranceExpiry: expiryDate({ region, now }),
    insurancePhotoId: photoId,
    // Left out, it stays. It may be past, or a lapsed test would stop the insurance's renewal.
    roadworthinessExpiry: optional(date).unwrap().optional(),
  });
}
