import { selectRecords } from '../records/slice.js';

/**
 * The kind of record, `{id, isWithAgent}`, that marks an outbox subject as unknown to a restored
 * server. Its entries wait. Once it is with an agent, they are shown to the agent meanwhile.
 */
export const LOST = 'lost';

export const selectLost = (state, subject) => selectRecords(state, LOST)[subject];
export const selectIsLost = (state, subject) => Boolean(selectLost(state, subject));
