// Only the words that are not simply their code with a capital letter and spaces.
const LABELS = {
  en_route_pickup: 'En route to pickup',
  delivery_document: 'Signed document',
  shipper_request: 'Shipper’s request',
};

/** How a status, body type, category or reason is written. */
export const labelOf = (code) =>
  LABELS[code] ?? code[0].toUpperCase() + code.slice(1).replaceAll('_', ' ');
