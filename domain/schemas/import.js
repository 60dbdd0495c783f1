import { z } from 'zod';
import { TERM_FIELDS } from '../terms/fields.js';
import { choice, record } from './fields.js';

const fieldName = choice(TERM_FIELDS.map(({ name }) => name));
const texts = z.partialRecord(fieldName, z.string().trim());
const lines = z.array(z.int()).default([]);

/** What an agent decided about a spreadsheet, having seen its preview. */
export const importChoicesSchema = record({
  encoding: choice(['utf-8', 'windows-1252']).default('utf-8'),
  sheet: z.string().optional(),
  matches: z.record(z.string(), fieldName.nullable()).default({}),
  common: texts.default({}),
  corrections: z.record(z.string(), texts).default({}),
  skipped: lines,
  confirmed: lines,
});

export const importQuerySchema = record({ preview: z.stringbool('choice_invalid').default(false) });
