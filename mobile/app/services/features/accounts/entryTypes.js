import { ENTRIES } from '@freight/domain/contract/names/entries';

export const isProfileSave = ({ type, payload }) =>
  type === ENTRIES.save && payload.kind === 'profile';
