import { z } from 'zod';
import {
  CANCEL_REASONS,
  MARK_KINDS,
  PHONE_SOURCES,
  PHOTO_KINDS,
  TRIP_STATUSES,
} from '../vocabulary.js';
import {
  choice,
  id,
  instant,
  latitude,
  line,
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

/** A tap's true time, from a phone that has worked it out. Otherwise the server does its best. */
const trueTimeFields = {
  at: optional(instant).describe('The true time, if the client knows it'),
  isDoubtful: z.boolean('choice_invalid').optional().describe('Whether `at` is only a guess'),
};

const tapFields = {
  occurredAt: instant.describe('The phone’s clock at the tap'),
  ...trueTimeFields,
};

// Only ever shown, so it is no reason to refuse a step.
const phoneModel = line.optional().catch(undefined);

export const stepSchema = record({
  id,
  status: choice(TRIP_STATUSES),
  ...tapFields,
  phoneModel,
  lastChangeId: id
    .nullish()
    .describe('The last of the service’s `changes` that the phone had, or null for none'),
});

export const acknowledgeSchema = record({
  changeId: id,
  ...tapFields,
  occurredAt: optional(instant),
});

export const markSchema = record({ id, kind: choice(MARK_KINDS), ...tapFields });

export const takeOverSchema = record({ id, ...tapFields, phoneModel });

export const cancelSchema = record({
  id,
  reason: choice(CANCEL_REASONS),
  note: optional(note),
  ...tapFields,
});

export const tripPhotoSchema = record({
  id,
  kind: choice(PHOTO_KINDS),
  mediaId: photoId,
  source: optional(choice(PHONE_SOURCES)),
  takenAt: instant,
  ...trueTimeFields,
  lat: optional(latitude),
  lng: optional(longitude),
  receiverName: optional(line),
  remarks: optional(note),
});

export const tripListSchema = record({
  ...pageFields,
  section: optional(choice(['active', 'history'])),
});
