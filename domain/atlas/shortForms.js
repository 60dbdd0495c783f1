// Town names as dispatchers shorten them. The list is model-labelled.
const IN_FULL = {
  pto: 'puerto',
  sn: 'san',
  sta: 'santa',
  sto: 'santo',
  bbermeja: 'barrancabermeja',
  bmanga: 'bucaramanga',
  bquilla: 'barranquilla',
  bventura: 'buenaventura',
  cgena: 'cartagena',
  vcencio: 'villavicencio',
  vdupar: 'valledupar',
};

// "B/quilla" comes as two words.
const FORMS = Object.keys(IN_FULL).map((form) => `${form[0]} ?${form.slice(1)}`);
const SHORT_FORM = new RegExp(`\\b(${FORMS.join('|')})\\b`, 'g');

/** A `placeKey` with its short forms written out. */
export const inFull = (key) => key.replace(SHORT_FORM, (form) => IN_FULL[form.replace(' ', '')]);
