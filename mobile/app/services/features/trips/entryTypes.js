export const STEP = 'trip.step';
export const CANCEL = 'trip.cancel';
export const ADD_PHOTO = 'trip.addPhoto';
export const REMOVE_PHOTO = 'trip.removePhoto';

export const isOfTrip = (entry) => entry.type.startsWith('trip.');
export const movesTrip = (entry) => entry.type === STEP || entry.type === CANCEL;

/** The refusal code of a step that was never sent, because one before it was refused. */
export const SET_ASIDE = 'set_aside';
