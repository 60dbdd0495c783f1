// A trailer's type is free text, which an owner and an agent each write in their own way.
import { foldText } from './foldText.js';

const FILLER =
  /\b((semi ?)?(remolques?|trailers?)|semi|tipo|type|de|para|con|\d+ ?(eje|axle)s?)\b/g;

// The first that matches is the type, so a "furgón refrigerado" is no plain box.
const KNOWN_TYPES = [
  /refriger|reefer|th?ermo|frigor/,
  /camasbaja|camabaja|low(boy|bed|loader)/,
  /contenedor|container|chass?is/,
  /estaca|stake|carrozado/,
  /plataforma|plancha|planchon|camaalta|flatbed|platform/,
  /tanque|cisterna|tank/,
  /volco|volqueta|volteo|platon|dump|tipper/,
  /tolva|granel|hopper/,
  /ninera|madrina|carcarrier/,
  /furgon|^box|^(dry)?van/,
];

function typeKey(typed) {
  const letters = foldText(typed).replace(FILLER, '').replace(/[\s_]/g, '');
  return KNOWN_TYPES.find((names) => names.test(letters)) ?? letters.replace(/e?s?$/, '');
}

/** Whether a trailer is not of the type that an offer names, or of any in "plataforma o estacas". */
export function isOtherTrailerType({ requiredTrailerType }, trailer) {
  if (!requiredTrailerType || !trailer) return false;
  const typesIn = (text) => text.split(/[/,]| or? /i).map(typeKey);
  const wanted = typesIn(requiredTrailerType).filter(Boolean);
  return wanted.length > 0 && !typesIn(trailer.trailerType).some((type) => wanted.includes(type));
}
