import { AgentOffer } from './offers.js';
import { file, flag, integer, listOf, mapOf, oneOf, pageOf, shape, text } from './shapes.js';

const STORED = { id: true, number: true, status: true, version: true, createdAt: true };

const Row = shape({
  line: integer.describe('The row’s number, as a spreadsheet shows it'),
  state: oneOf(['ready', 'created', 'unchanged', 'invalid', 'held', 'skipped']).describe(
    'A `held` row is published only if its line is `confirmed`',
  ),
  offer: AgentOffer.partial(STORED).optional().describe('It has an id once it is stored'),
  errors: mapOf(text).optional().describe('By field, or under `row`'),
  warnings: mapOf(text).optional(),
  earlier: AgentOffer.pick({ id: true, number: true })
    .optional()
    .describe('Another offer of this shipper with the same reference'),
  cells: mapOf(text).optional().describe('In a preview, the text that each field was read from'),
});

const Column = shape({
  key: text.describe('Names it in `matches`'),
  header: text,
  sample: text,
  field: text.nullable(),
  isMatched: flag.describe('False for an unknown header, whose column is left out'),
});

export const Import = shape({
  created: integer,
  unchanged: integer,
  rows: listOf(Row),
  columns: listOf(Column),
  missing: listOf(text).describe('The required fields that have no column'),
  common: mapOf(text).describe('What every row takes for those'),
  rememberedFor: text.nullable().describe('The shipper whose earlier matches were used'),
  sheet: text.nullable(),
  sheets: listOf(text).describe('A workbook’s sheets that may hold loads. One is read at a time'),
});

export const RememberedShippers = pageOf(shape({ name: text }));

export const Workbook = file('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
