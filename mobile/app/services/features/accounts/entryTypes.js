// An entry's subject is the record's id, and its payload has the record's `kind`.
export const SAVE = 'account.save';
export const DELETE = 'account.delete';
export const LEAVE = 'account.leave';

export const isProfileSave = ({ type, payload }) => type === SAVE && payload.kind === 'profile';
