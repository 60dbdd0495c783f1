import { TOWNS } from '@freight/domain/atlas/towns';
import { placeKey } from '@freight/domain/typed';

const spellings = new Map();
for (const { name } of TOWNS) {
  const key = placeKey(name);
  // Where two towns differ only in an accent, what was typed stands.
  spellings.set(key, spellings.has(key) && spellings.get(key) !== name ? null : name);
}

/** The same terms, with each known town spelt as the atlas does: `BOGOTA` becomes `Bogotá`. */
export function withTownsSpelt(terms) {
  const spelt = { ...terms };
  for (const field of ['originCity', 'destCity']) {
    if (terms[field]) spelt[field] = spellings.get(placeKey(terms[field])) ?? terms[field];
  }
  return spelt;
}
