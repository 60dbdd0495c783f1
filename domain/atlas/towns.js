import { foldText } from '../foldText.js';
import { DEPARTMENTS, TOWN_ROWS } from './data/towns.js';

const usesOfName = new Map();
for (const name of TOWN_ROWS.flatMap((row) => row.slice(4)).map(foldText)) {
  usesOfName.set(name, (usesOfName.get(name) ?? 0) + 1);
}

/** A town as it is shown: with its department only when the name alone could be another town. */
export function townLabel(name, department) {
  return department && usesOfName.get(foldText(name)) > 1 ? `${name}, ${department}` : name;
}

/**
 * Every municipality and a few villages, largest first. `code` is DANE's, and null for a village.
 * `names` starts with `name`, and `departmentNames` with `department`.
 */
export const TOWNS = TOWN_ROWS.map(([code, lat, lng, population, ...names]) => {
  const departmentNames = DEPARTMENTS[code.slice(0, 2)];
  const [name] = names;
  const [department] = departmentNames;
  const label = townLabel(name, department);
  return {
    code: code.length === 5 ? code : null,
    name,
    names,
    department,
    departmentNames,
    label,
    needsDepartment: label !== name,
    lat,
    lng,
    population,
  };
});

const byCode = new Map(TOWNS.filter(({ code }) => code).map((town) => [town.code, town]));

/** A number does too: a spreadsheet drops the zero that starts Antioquia's codes. */
export const townWithCode = (code) => byCode.get(String(code).padStart(5, '0'));
