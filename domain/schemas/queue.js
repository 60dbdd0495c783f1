import { LINE_ACTIONS, LINE_KINDS } from '../queue/vocabulary.js';
import { across, choice, id, note, optional, record, wholeNumber } from './fields.js';

const snoozeMinutes = wholeNumber(1, 7 * 24 * 60, 'snooze_invalid');

const needs = (name, field) =>
  across([field, 'action'], (input) => input.action !== name || input[field] !== null, 'required');

export const lineActionSchema = record({
  id,
  action: choice(LINE_ACTIONS),
  note: optional(note),
  minutes: optional(snoozeMinutes),
  // Where the note belongs, should the line have left while it was being typed.
  about: optional(record({ kind: choice(LINE_KINDS), subjectId: id })),
}).check(needs('note', 'note'), needs('snooze', 'minutes'));

/** The console's forms, by action. */
export const LINE_FORMS = {
  note: record({ note }),
  snooze: record({ minutes: snoozeMinutes, note: optional(note) }),
  close: record({ note: optional(note) }),
};
