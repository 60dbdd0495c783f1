import { changedNames } from './edits/merge.js';

/** What a reviewer checks a vehicle's papers against: who its owner is, and who drives it. */
const NAME_FIELDS = ['fullName', 'nationalId'];
const PRINTED_ON_LICENCE = ['licenceNumber', 'licenceCategory', 'licenceExpiry'];

const differIn = (fields, before, after) =>
  changedNames(before, after).some((name) => fields.includes(name));

export const isDriver = (user) => Boolean(user?.roles.includes('driver'));

export const isRenamed = (before, after) => differIn(NAME_FIELDS, before, after);

/** Whether a profile becomes that of a driver whom no reviewer has seen. */
export const isUnseenDriver = (before, after) =>
  isDriver(after) &&
  (!isDriver(before) ||
    differIn([...NAME_FIELDS, ...PRINTED_ON_LICENCE, 'licencePhotoId'], before, after));

/** Why a profile cannot change in this way, as message codes by field. Empty if it can. */
export function profileRefusals(before, after, { isOnService }) {
  const keepsPhoto = after.licencePhotoId && after.licencePhotoId === before.licencePhotoId;
  return {
    ...(isOnService && isDriver(before) && !isDriver(after) && { roles: 'role_on_service' }),
    ...(keepsPhoto &&
      differIn(PRINTED_ON_LICENCE, before, after) && { licencePhotoId: 'licence_photo_outdated' }),
  };
}
