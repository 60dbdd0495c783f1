import { z } from 'zod';
import { readLicenceNumber, readNationalId } from '../typed.js';
import { ROLES } from '../vocabulary.js';
import {
  across,
  choice,
  expiryDate,
  line,
  note,
  optional,
  photoId,
  record,
  saveId,
  seen,
  typed,
} from './fields.js';
import { phoneNumber } from './phone.js';

const nationalId = typed(readNationalId, 'national_id_invalid');

const neededToDrive = (field, message = 'required') =>
  across(
    [field, 'roles'],
    (profile) => !profile.roles.includes('driver') || profile[field] !== null,
    message,
  );

export function profileSchema({ region, now }) {
  return record({
    saveId,
    seen,
    fullName: line,
    nationalId,
    phone: phoneNumber(region),
    roles: z
      .array(choice(ROLES), 'role_required')
      .min(1, 'role_required')
      .transform((chosen) => ROLES.filter((role) => chosen.includes(role))),
    licenceNumber: optional(typed(readLicenceNumber, 'licence_number_invalid')),
    licenceCategory: optional(line.toUpperCase()),
    licenceExpiry: optional(expiryDate({ region, now })),
    licencePhotoId: optional(photoId),
  }).check(
    neededToDrive('licenceNumber'),
    neededToDrive('licenceCategory'),
    neededToDrive('licenceExpiry'),
    neededToDrive('licencePhotoId', 'photo_required'),
  );
}

export const driverLookupSchema = ({ region }) => record({ phone: phoneNumber(region) });

/** What an agent frees when someone has claimed it falsely: a phone, a national ID, or both. */
export function releaseSchema({ region }) {
  return record({ phone: optional(phoneNumber(region)), nationalId: optional(nationalId) }).check(
    across(['phone', 'nationalId'], (claim) => claim.phone ?? claim.nationalId, 'required'),
  );
}

/** Without a version, it is for the policy as it stands. */
export const consentSchema = record({ policyVersion: optional(line) });

export const suspensionSchema = record({
  seen,
  suspended: z.boolean('choice_required'),
  note: optional(note),
}).check(across(['note', 'suspended'], (input) => !input.suspended || input.note, 'required'));
