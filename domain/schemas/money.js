import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DUE_SECTIONS, RECORDED_KINDS } from '../money.js';
import { STOPS } from '../stops.js';
import {
  across,
  choice,
  id,
  line,
  note,
  optional,
  pageFields,
  record,
  wholeNumber,
} from './fields.js';
import { amount, inCurrency } from './pay.js';

/** With it, the entry is refused if the account has changed since the agent saw it. */
const version = wholeNumber(0, 2 ** 31 - 1, 'version_invalid').optional();

const neededBy = (kinds, field) =>
  across([field, 'kind'], (entry) => !kinds.includes(entry.kind) || entry[field], 'required');

export const entrySchema = record({
  id,
  kind: choice([...RECORDED_KINDS, 'reversal']),
  amount: optional(amount),
  stop: optional(choice(Object.keys(STOPS))),
  entryId: optional(id),
  note: optional(note),
  version,
}).check(
  neededBy(RECORDED_KINDS, 'amount'),
  neededBy(['reversal'], 'entryId'),
  neededBy(['reversal'], 'note'),
);

export const paymentsSchema = record({
  note: optional(note),
  payments: z
    .array(record({ id, serviceId: id, amount, version }), 'value_invalid')
    .min(1, 'required')
    .max(LIMITS.pageRows, 'too_many_payments'),
});

/** The console asks why, of whatever changes the total: the owner will. */
export const entryForm = (currency) =>
  record({ kind: choice(RECORDED_KINDS), amount, note: optional(note) }).check(
    ...inCurrency(['amount'], currency),
    neededBy(['extra', 'deduction'], 'note'),
  );

export const dueListSchema = record({
  ...pageFields,
  section: choice(DUE_SECTIONS).default('due'),
  search: optional(line),
});

export const accountListSchema = record({
  ...pageFields,
  month: optional(z.string('value_invalid').regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'value_invalid')),
  section: optional(choice(['open', 'settled'])),
});
