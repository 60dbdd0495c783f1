// People type a phone, a national ID, a sum or a map's pin into any box. A customer's copy masks
// those, and keeps the dates, street numbers and quantities that a claim rests on.
const { raw } = String;

const DATE = raw`\b(20\d\d-\d\d-\d\d|[0-3]?\d[-./][01]?\d[-./]20\d\d|[0-3]?\d/[01]?\d/\d\d)(?![-./]?\d)`;
const WAY = 'calle|cll?|carrera|cra?|kra?|avenida|av|ac|ak|diagonal|dg|transversal|tv';
const STREET = raw`\b(${WAY})\.? \d{1,3} \d{1,3}( ?- ?| )\d{1,3}(?![ ./-]{0,3}\d)`;

const NUMBER = raw`\d([\d.,'’]*\d)?`;
const SCALE = raw`( ?(mil|k|m|mill[oó]n(es)?|million)\b)`;
const NO_UNIT = raw`(?![\d.,]*${SCALE}? ?(de )?(kg|kilo|ton|litro|gal[oó]n|unidad|unit))`;
const PAYING = raw`flete|anticipo|saldo|valor|precio|tarifa|pag[aoó]|cobr[aoó]|desc(ue|o)nt|pa(y|id)|advance|price|deduct`;
const SUMS = [
  raw`([$€]|\b(cop|usd))\s?${NUMBER}( \d{3}\b)*${SCALE}?`,
  raw`${NUMBER}( \d{3})*${SCALE}? ?(de )?(pesos\b|d[oó]ll?are?s|cop\b|usd\b|[$€](?! ?\d))`,
  raw`${NO_UNIT}${NUMBER} ?(mill[oó]n(es)?|million)`,
  raw`(?=\d)(?<=\b(${PAYING})[\p{L}\s:=]{1,24})${NO_UNIT}(\d[\d.,'’]{2,}\d|${NUMBER} ?(mil|k)\b)`,
];

const LONG_NUMBER = raw`\+?\(?\d(([.,'’]|[\p{Zs}\p{Pd}()/]{1,3})?\d){6,}`;
const COORDINATES = [raw`-?\b\d{1,3}\.\d{4,}(?![ .-]?\d)`, raw`\d+° ?\d+['’′][\d.,"”″]*`];
const ADDRESSES = [raw`https?://\S+`, raw`\b[a-z][a-z.]*\.(gl|me|com)/\S+`, raw`[^\s@]+@\S+\.\w+`];

const PRIVATE = [...ADDRESSES, ...COORDINATES, ...SUMS, LONG_NUMBER];
const NOTABLE = new RegExp(`(${DATE}|${STREET})|${PRIVATE.join('|')}`, 'giu');

export const maskPrivate = (text) => text?.replace(NOTABLE, (all, kept) => kept ?? '•••') ?? null;
