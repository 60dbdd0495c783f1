// What a spreadsheet does to a value before the rules for typed values can read it. A cell is a
// text, or a workbook's number. A problem is `{code, ...values}`, for a message.
import { foldText } from '../foldText.js';
import { LABELS } from '../text/labels.js';
import { LANGUAGES } from '../text/translate.js';
import { readLine, readSymbols } from '../typed.js';

const NOTHING = /^([-–—]+|n\/?a|n\.a\.|no aplica|null)$/i;
const FORMULA_ERROR = /^#(#+|N\/[AD]|[¡¿]?[A-ZÚ/0]+[!?])$/;
const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;
// A phone that was taken for a number, and given thousands or decimals.
const FORMATTED_DIGITS = /^(\d{7,}|\d{1,3}([.,]\d{3})+)([.,]00?)?$/;
// UTF-8 that some program has read as Windows text, as in `BogotÃ¡`, a letter that it lost, or
// text of MS-DOS or a Macintosh that was read as Windows text, as in `Pe¤a`.
const GARBLED = /[ÃÂ][\u0080-\u00bf‘“‰šœ]|â€|ï¿½|\ufffd|[a-z][¡¢£¤‚‡Ž]+[a-z]/;
// A letter that was saved as a question mark, as in `Mu?oz`. In a link, one starts the query.
const LOST_LETTER = /[a-z]\?+[a-z]/i;
const hasLostLetter = (text) =>
  text.includes('?') &&
  !text.includes('¿') &&
  text.split(/\s/).some((word) => LOST_LETTER.test(word) && !/[/=]/.test(word));

export const isEmptyCell = (cell) => cell === undefined || readLine(String(cell)) === '';

/** Whether a cell is empty, or only says that there is nothing to say. */
export const saysNothing = (cell) => isEmptyCell(cell) || NOTHING.test(readLine(String(cell)));

/** A cell as someone would type it in a field, with the `unit` that its header names. */
export function cellText(cell, field, unit) {
  const mayBeLeftOut = field.isOptional || field.isFilledIn;
  if (mayBeLeftOut ? saysNothing(cell) : isEmptyCell(cell)) return '';
  // Three decimals would be read as thousands.
  const isRounded = typeof cell === 'number' && field.type !== 'text' && field.input !== 'degrees';
  const text = String(isRounded ? Number(cell.toFixed(2)) : cell);
  if (field.input === 'phone' && FORMATTED_DIGITS.test(text))
    return text.replace(/[.,]00?$|\D/g, '');
  return unit && field.unit && /^[\d\s.,'$]+$/.test(text) ? `${text} ${unit}` : text;
}

/** The harm that a spreadsheet has done to a text, or null. */
export function damageTo(text) {
  if (FORMULA_ERROR.test(text)) return { code: 'cell_error', text };
  if (ROUNDED_CODE.test(text)) return { code: 'cell_rounded', text };
  return GARBLED.test(text) || hasLostLetter(text) ? { code: 'cell_garbled' } : null;
}

/** Returns `read(text)` for a field of choices: the code that it or its label in any language is. */
export function choiceReader({ choices, labels }) {
  const spellingsOf = (code) => [code, ...LANGUAGES.map((each) => LABELS[labels][code][each])];
  const codes = new Map(
    choices.flatMap((code) => spellingsOf(code).map((name) => [foldText(name), code])),
  );
  return (text) => codes.get(foldText(readSymbols(text)));
}

export const choiceNames = ({ choices, labels }, language) =>
  choices.map((code) => LABELS[labels][code][language]).join(', ');
