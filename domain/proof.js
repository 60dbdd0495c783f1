/** The `customer` copy leaves out what a stranger who has its link must not learn. */
export const PROOF_COPIES = ['customer', 'full'];

/** A photographed paper or incident can show anything, so an agent looks at it first. */
export const needsRelease = ({ kind, source }) =>
  kind === 'incident' || (kind === 'delivery_document' && source !== 'signature');

const FILE_NAMES = {
  customer: { en: 'proof-of-delivery', es: 'prueba-de-entrega' },
  full: { en: 'full-proof-of-delivery', es: 'prueba-de-entrega-completa' },
};

export const proofFileName = ({ number, id }, { copy, language }) =>
  `${FILE_NAMES[copy][language]}-${number ?? id}.pdf`;
