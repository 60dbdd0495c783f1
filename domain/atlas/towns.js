import { foldText } from '../foldText.js';
import { DEPARTMENTS, TOWN_ROWS } from './data/towns.js';

const foldedNames = TOWN_ROWS.map(([name]) => foldText(name));
const usesOfName = new Map();
for (const name of foldedNames) usesOfName.set(name, (usesOfName.get(name) ?? 0) + 1);

/**
 * Every town, largest first. `needsDepartment` is true when another town has the same name;
 * `label` is the name, followed by the department in that case.
 */
export const TOWNS = TOWN_ROWS.map(([name, departmentCode, lat, lng, population], index) => {
  const department = DEPARTMENTS[departmentCode];
  const needsDepartment = usesOfName.get(foldedNames[index]) > 1;
  const label = needsDepartment ? `${name}, ${department}` : name;
  return { name, department, label, needsDepartment, lat, lng, population };
});

const foldedFullNames = TOWNS.map((town) => foldText(`${town.name} ${town.department}`));

const NO_MATCH = Infinity;

function rankOf(wanted, name, fullName) {
  if (name === wanted || fullName === wanted) return 0;
  if (fullName.startsWith(wanted)) return 1;
  if (name.includes(` ${wanted}`)) return 2;
  // "ubate cundinamarca" finds Villa de San Diego de Ubaté; a department alone finds nothing.
  const words = wanted.split(' ');
  const hasEveryWord = words.every((word) => ` ${fullName}`.includes(` ${word}`));
  return hasEveryWord && ` ${name}`.includes(` ${words[0]}`) ? 3 : NO_MATCH;
}

/** Towns for typed text, which may end with a department: closest match first, then largest. */
export function findTowns(text, limit = 8) {
  const wanted = foldText(text);
  if (!wanted) return [];
  return TOWNS.map((town, index) => ({
    town,
    index,
    rank: rankOf(wanted, foldedNames[index], foldedFullNames[index]),
  }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .slice(0, limit)
    .map(({ town }) => town);
}

/** A town as it is shown: with its department only when the name alone could be another town. */
export function townLabel(name, department) {
  return department && usesOfName.get(foldText(name)) > 1 ? `${name}, ${department}` : name;
}
