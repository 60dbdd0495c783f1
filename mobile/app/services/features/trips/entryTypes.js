import { ENTRIES } from '@freight/domain/contract/names/entries';

export const isOfTrip = (entry) => entry.type.startsWith('trip.');
export const movesTrip = (entry) => entry.type === ENTRIES.step || entry.type === ENTRIES.cancel;

/** The refusal code of a step that was never sent, because one before it was refused. */
export const SET_ASIDE = 'set_aside';

/** The kind of record, `{id, isTold}`, of a trip whose steps were kept after its cancellation. */
export const LATE_STEPS = 'lateSteps';
