import { z } from 'zod';
import { CANCEL_REASONS, PHOTO_KINDS, TRIP_STATUSES } from '../vocabulary.js';
import {
  choice,
  id,
  instant,
  latitude,
  longitude,
  note,
  optional,
  pageFields,
  photoId,
  record,
  version,
} from './fields.js';

export const acceptSchema = record({
  serviceId: id,
  vehicleId: id,
  trailerId: optional(id),
  offerVersion: version,
});

export const stepSchema = record({ id, status: choice(TRIP_STATUSES), occurredAt: instant });

export const cancelSchema = record({
  id,
  reason: choice(CANCEL_REASONS),
  note: optional(note),
  occurredAt: instant,
});

export const opsCancelSchema = record({ id, note, reopen: z.boolean('choice_required') });

export const tripPhotoSchema = record({
  id,
  kind: choice(PHOTO_KINDS),
  mediaId: photoId,
  takenAt: instant,
  lat: optional(latitude),
  lng: optional(longitude),
});

export const tripListSchema = record({
  ...pageFields,
  section: optional(choice(['active', 'history'])),
});
