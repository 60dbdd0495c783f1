import { z } from 'zod';
import { PROOF_COPIES } from '../proof.js';
import { LANGUAGES } from '../text/translate.js';
import { across, choice, date, id, line, record, says } from './fields.js';

const language = choice(LANGUAGES).optional();
const period = { from: date, to: date };
const isInOrder = across(['to', 'from'], ({ from, to }) => from <= to, 'period_reversed');

export const proofSchema = record({ language, copy: choice(PROOF_COPIES).default('full') });

export const periodSchema = record(period).check(isInOrder);

export const archiveFields = {
  shipper: line,
  ...period,
  language,
  copy: choice(PROOF_COPIES).default('customer'),
};

export const archiveSchema = record(archiveFields).check(isInOrder);

export const photoReleaseSchema = record({ isReleased: z.boolean(says('value_invalid')) });

export const linkSchema = record({ id });
