import { LIMITS } from '../limits.js';
import { DEFAULT_REGION } from '../region.js';
import { readTrailerPlate } from '../typed.js';
import { kilograms, line, photoId, record, saveId, seen, typed } from './fields.js';

export function trailerSchema({ region }) {
  const hasExample = region.trailerPlatePattern === DEFAULT_REGION.trailerPlatePattern;
  return record({
    saveId,
    seen,
    plate: typed(
      (value) => readTrailerPlate(value, region),
      hasExample ? 'trailer_plate_invalid' : 'trailer_plate_not_local',
    ),
    trailerType: line,
    capacityKg: kilograms(LIMITS.minCapacityKg, 'capacity_out_of_range'),
    registrationPhotoId: photoId,
  });
}
