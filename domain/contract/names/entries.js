/** The types of entry in a phone's outbox. They are stored, so a value never changes. */
export const ENTRIES = {
  acknowledge: 'trip.acknowledge',
  addPhoto: 'trip.addPhoto',
  cancel: 'trip.cancel',
  consent: 'account.consent',
  delete: 'account.delete',
  join: 'account.join',
  laneSettings: 'lanes.settings',
  leave: 'account.leave',
  message: 'chat.message',
  removeLane: 'lanes.remove',
  removePhoto: 'trip.removePhoto',
  reply: 'chat.reply',
  save: 'account.save',
  saveLane: 'lanes.save',
  step: 'trip.step',
  takeOver: 'trip.takeOver',
};
