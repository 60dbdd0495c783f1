/** The types of entry in a phone's outbox. They are stored, so a value never changes. */
export const ENTRIES = {
  addPhoto: 'trip.addPhoto',
  cancel: 'trip.cancel',
  delete: 'account.delete',
  leave: 'account.leave',
  message: 'chat.message',
  removePhoto: 'trip.removePhoto',
  save: 'account.save',
  step: 'trip.step',
  takeOver: 'trip.takeOver',
};
