import { STOPS } from '../stops.js';
import { choice, id, note, optional, record } from './fields.js';
import { amountOrZero } from './pay.js';

export const waitingPayForm = record({ amount: amountOrZero, note: optional(note) });

export const waitingPaySchema = waitingPayForm.extend({ id, stop: choice(Object.keys(STOPS)) });
