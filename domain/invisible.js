// Messengers, contact lists and PDFs put characters that cannot be seen into copied text.

// The first group is an emoji, whose joiners and selectors are part of the picture. A NUL is left
// for `isStorableText` to refuse.
const EMOJI_OR_INVISIBLE =
  /(\p{ExtPict}(?:\ufe0f|\p{EMod}|\u200d\p{ExtPict})*)|(?![\0\t-\r])[\p{DI}\p{Cf}\p{Cc}\ufffc]/gu;

// They show as a gap, although `\s` does not match them.
const ODD_SPACES = /[\u0085\u2800]/g;

export const withoutInvisible = (text) =>
  text.replace(ODD_SPACES, ' ').replace(EMOJI_OR_INVISIBLE, '$1');
