import { ENTRIES } from '@freight/domain/contract/names/entries';

export const isOfTrip = (entry) => entry.type.startsWith('trip.');
export const movesTrip = (entry) => entry.type === ENTRIES.step || entry.type === ENTRIES.cancel;
/** What is set aside when a step before it is refused. */
export const followsSteps = (entry) => movesTrip(entry) || entry.type === ENTRIES.mark;

/** The refusal code of a step or mark that was never sent, because one before it was refused. */
export const SET_ASIDE = 'set_aside';

/** The kind of record, `{id, isTold}`, of a trip whose steps were kept after its cancellation. */
export const LATE_STEPS = 'lateSteps';
