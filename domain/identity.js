/** What a reviewer checks a vehicle's papers against: who its owner is, and who drives it. */
export const IDENTITY_FIELDS = ['fullName', 'nationalId'];

export const LICENCE_FIELDS = [
  'licenceNumber',
  'licenceCategory',
  'licenceExpiry',
  'licencePhotoId',
];
