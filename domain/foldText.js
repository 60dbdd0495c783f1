import { withoutInvisible } from './invisible.js';

/** Text as it is compared: no accents, case, punctuation or spare spaces. ` BOGOTÁ ` is `bogota`. */
export function foldText(text) {
  return withoutInvisible(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s.,;:()'’"-]+/g, ' ')
    .trim();
}
