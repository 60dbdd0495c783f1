import { TERM_FIELDS } from '../terms/fields.js';
import { TERM_GROUPS } from '../terms/table.js';
import { translator } from '../text/translate.js';
import { choiceNames } from './cells.js';
import { isRequired } from './columns.js';
import { headerOf } from './headers.js';

const texts = {
  loads: { en: 'Loads', es: 'Cargas' },
  guide: { en: 'Guide', es: 'Guía' },
  column: { en: 'Column', es: 'Columna' },
  needed: { en: 'Required', es: 'Obligatoria' },
  how: { en: 'How to write it', es: 'Cómo se escribe' },
  yes: { en: 'Yes', es: 'Sí' },
  no: { en: 'No', es: 'No' },
  town: {
    en: 'Medellín; or with its department: Rionegro, Antioquia',
    es: 'Medellín; o con su departamento: Rionegro, Antioquia',
  },
};

// By a field's name, its `input` or its `type`.
const EXAMPLES = {
  weightKg: '8.000',
  decimal: '$ 2.500.000',
  instant: '15/03/2030 08:00',
  phone: '300 123 4567',
};

/** The rows of each sheet of the template, by its name: the headers to fill in under, and a guide. */
export function templateSheets(language, region) {
  const t = translator(texts, language);
  const inOrder = TERM_GROUPS.flatMap((name) => TERM_FIELDS.filter(({ group }) => group === name));
  const fields = inOrder.sort((a, b) => isRequired(b) - isRequired(a));
  const header = (field) => headerOf(field, language, region);

  function exampleOf(field) {
    if (field.choices) return choiceNames(field, language);
    if (field.name.endsWith('City')) return t('town');
    return EXAMPLES[field.name] ?? EXAMPLES[field.input ?? field.type] ?? '';
  }
  return {
    [t('loads')]: [fields.filter(({ input }) => input !== 'degrees').map(header)],
    [t('guide')]: [
      [t('column'), t('needed'), t('how')],
      ...fields.map((field) => [
        header(field),
        t(isRequired(field) ? 'yes' : 'no'),
        exampleOf(field),
      ]),
    ],
  };
}
