export const escapeHtml = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

class Markup extends String {}

/** Marks our own text as HTML. */
export const trusted = (text) => new Markup(text);

function fill(value) {
  if (Array.isArray(value)) return value.map(fill).join('');
  if (value == null || value === false) return '';
  return value instanceof Markup ? value : escapeHtml(String(value));
}

/** A template whose values stay text, unless they are templates too. Null and false leave nothing. */
export const html = (parts, ...values) => trusted(String.raw({ raw: parts }, ...values.map(fill)));
