import { translator } from '../text/translate.js';
import { choiceNames } from './cells.js';
import { FIELDS_IN_ORDER, isRequired } from './columns.js';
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
  const header = (field) => headerOf(field, language, region);

  function exampleOf(field) {
    if (field.choices) return choiceNames(field, language);
    if (field.name.endsWith('City')) return t('town');
    return EXAMPLES[field.name] ?? EXAMPLES[field.input ?? field.type] ?? '';
  }
  return {
    [t('loads')]: [FIELDS_IN_ORDER.filter(({ input }) => input !== 'degrees').map(header)],
    [t('guide')]: [
      [t('column'), t('needed'), t('how')],
      ...FIELDS_IN_ORDER.map((field) => [
        header(field),
        t(isRequired(field) ? 'yes' : 'no'),
        exampleOf(field),
      ]),
    ],
  };
}
