// A mask drops what does not fit it, which would turn a mistyped value into a plausible wrong one.
// So each applies only while the text has its shape, and otherwise leaves it for the schema to read.

const LETTER = /[a-z]/i;
const DIGIT = /\d/;

const repeat = (pattern, times) => Array(times).fill(pattern);
const asTyped = (text) => repeat(/[^]/, text.length);

const maskWhile =
  (shape, maskOf) =>
  (text = '') =>
    shape.test(text) ? maskOf(text) : asTyped(text);

export const plateMask = maskWhile(/^[a-z]{3}[ -]?\d{1,3}$/i, () => [
  ...repeat(LETTER, 3),
  ' ',
  ...repeat(DIGIT, 3),
]);

export const phoneMask = maskWhile(/^[36]( ?\d){0,9}$/, () => [
  ...repeat(DIGIT, 3),
  ' ',
  ...repeat(DIGIT, 3),
  ' ',
  ...repeat(DIGIT, 4),
]);

/** Grouped from the right, as the card prints it: 1.020.304.050. */
export const nationalIdMask = maskWhile(/^\d[\d.]*$/, (text) => {
  const digits = text.replaceAll('.', '').length;
  return repeat(DIGIT, digits).flatMap((digit, index) =>
    index > 0 && (digits - index) % 3 === 0 ? ['.', digit] : [digit],
  );
});
