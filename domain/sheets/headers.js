import { foldText } from '../foldText.js';
import { TERM_FIELDS } from '../terms/fields.js';
import { readSymbols } from '../typed.js';

const OTHER_NAMES = {
  originCity: ['Ciudad de origen'],
  destCity: ['Ciudad de destino', 'Destination city'],
  requiredBodyType: ['Tipo de carrocería'],
};
const UNIT =
  /(?:^| )(kgs?|kilos?|kilogramo?s|t|tn|tons?|tonnes|toneladas?|lbs?|libras|millas|mi|miles|millones|usd|eur|euros|dolares|dollars|%)(?= |$)/;

const wordsOf = (header) =>
  foldText(readSymbols(header).replace(/%/g, ' % ')).replace(/[^a-z\d%]+/g, ' ');

/** What `Tipo de carga`, `TIPO_CARGA` and `tipo carga *` share. */
export const headerKey = (header) => wordsOf(header).replace(/\b(de|del|la)\b| /g, '');

/** The unit that a header gives its column, as in `Peso (t)` or `weightKg`, or null. */
export const unitIn = (header) =>
  UNIT.exec(wordsOf(header).replace(/^weightkg$/, 'kg'))?.[1] ?? null;

/** A field's header in the template: `Peso (kg)`. */
export function headerOf({ label, formLabel = label, unit }, language, region) {
  return unit ? `${formLabel[language]} (${unit(region)})` : formLabel[language];
}

/** Returns `fieldCalled(header)`: the field's name, for its own or a label in either language. */
export function offerHeaders(region) {
  const fields = new Map();
  for (const { name, label, formLabel = {}, unit } of TERM_FIELDS) {
    const labels = [...Object.values(label), ...Object.values(formLabel)];
    for (const header of [name, ...labels, ...(OTHER_NAMES[name] ?? [])]) {
      fields.set(headerKey(header), name);
      if (unit) fields.set(headerKey(`${header} ${unit(region)}`), name);
    }
  }
  return (header) => fields.get(headerKey(header));
}
