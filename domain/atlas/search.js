import { remembering } from '../remembering.js';
import { placeKey } from '../typed.js';
import { inFull } from './shortForms.js';
import { TOWNS, townWithCode } from './towns.js';

const ARTICLES = new Set(['el', 'la', 'los', 'las', 'de', 'del']);
// The Ministry of Transport writes a main town's code with three more zeros.
const DANE_CODE = /^(\d{4,5})(?:000)?$/;

const wordsOf = (text) => inFull(placeKey(text.replace(/[/_]/g, ' '))).split(' ');
const withoutArticles = (words) => words.filter((word) => !ARTICLES.has(word));
/** Words run together, with and without their articles, so that spaces never matter. */
const spellingsOf = (words) => [words.join(''), withoutArticles(words).join('')].filter(Boolean);

const CLOSENESS = { official: 0, otherName: 1, loose: 2 };

function buildIndex() {
  const exact = new Map();
  const loose = new Map();
  const departments = new Map();
  const add = (map, key, match) => map.set(key, [...(map.get(key) ?? []), match]);
  const entries = TOWNS.map((town) => {
    if (!departments.has(town.department)) {
      const names = town.departmentNames.map(wordsOf);
      departments.set(town.department, { words: names[0], spellings: names.flatMap(spellingsOf) });
    }
    const names = town.names.map(wordsOf);
    names.forEach((words, place) => {
      const closeness = town.code && place === 0 ? CLOSENESS.official : CLOSENESS.otherName;
      add(exact, words.join(''), { town, closeness });
      for (const key of spellingsOf(words)) add(loose, key, { town, closeness: CLOSENESS.loose });
    });
    return { town, names, departmentWords: departments.get(town.department).words };
  });
  return { exact, loose, departments, entries };
}

let built;
const index = () => (built ??= buildIndex());

function isCalled(department, words) {
  const { spellings } = index().departments.get(department);
  return spellingsOf(words).some((spelling) => spellings.includes(spelling));
}

function matchesOfName(words) {
  const coded = townWithCode(DANE_CODE.exec(words.join(''))?.[1]);
  if (coded) return [{ town: coded, closeness: CLOSENESS.official }];
  const { exact, loose } = index();
  return [
    ...(exact.get(words.join('')) ?? []),
    ...spellingsOf(words).flatMap((spelling) => loose.get(spelling) ?? []),
  ];
}

/** Matches of text that ends with a department, or with another name: `Patía (El Bordo)`. */
function matchesOfQualifiedName(words) {
  return words.flatMap((_, split) => {
    const rest = words.slice(split);
    const named = matchesOfName(words.slice(0, split));
    const inDepartment = named.filter(({ town }) => isCalled(town.department, rest));
    if (inDepartment.length > 0) return inDepartment;
    return named.filter(({ town }) => matchesOfName(rest).some((other) => other.town === town));
  });
}

const matchesOf = remembering((text, department) => {
  const words = wordsOf(text);
  const whole = matchesOfName(words);
  const inDepartment = department && wordsOf(department);
  return (whole.length > 0 ? whole : matchesOfQualifiedName(words))
    .filter(({ town }) => !inDepartment || isCalled(town.department, inDepartment))
    .sort((a, b) => a.closeness - b.closeness || b.town.population - a.town.population);
});

const townsOf = (matches) => [...new Set(matches.map(({ town }) => town))];

/** Every town that a whole name could stand for, however loosely, the likeliest first. */
export const townsAnsweringTo = (text, department) => townsOf(matchesOf(text, department));

/**
 * The towns that a whole name or a DANE code means: none, one, or several namesakes. An official
 * name wins over a common one, and both over a name with other articles.
 */
export function townsNamed(text, department) {
  const matches = matchesOf(text, department);
  return townsOf(matches.filter(({ closeness }) => closeness === matches[0].closeness));
}

/** A department as the atlas writes it, from any of its names. */
export function departmentNamed(text) {
  const words = wordsOf(text);
  const called = [...index().departments.keys()].filter((name) => isCalled(name, words));
  return called.find((name) => placeKey(name) === placeKey(text)) ?? called[0];
}

const NO_MATCH = Infinity;

function rankOfPart(typed, name, departmentWords) {
  const fullName = [...name, ...departmentWords];
  if (fullName.join(' ').startsWith(typed.join(' '))) return 0;
  if (` ${name.join(' ')}`.includes(` ${typed.join(' ')}`)) return 1;
  if (name.join('').startsWith(typed.join(''))) return 2;
  // "diego ubate cund" finds Villa de San Diego de Ubaté; a department alone finds nothing.
  const wanted = withoutArticles(typed);
  const startsOneOf = (words) => (part) => words.some((word) => word.startsWith(part));
  const hasEveryWord = wanted.length > 0 && wanted.every(startsOneOf(fullName));
  return hasEveryWord && startsOneOf(name)(wanted[0]) ? 3 : NO_MATCH;
}

/** Towns for text that is still being typed: closest match first, then largest. */
export function findTowns(text, limit = 8) {
  const typed = wordsOf(text);
  if (!typed[0]) return [];
  const partial = index()
    .entries.map(({ town, names, departmentWords }, place) => ({
      town,
      place,
      rank: Math.min(...names.map((name) => rankOfPart(typed, name, departmentWords))),
    }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((a, b) => a.rank - b.rank || a.place - b.place);
  return townsOf([...matchesOf(text), ...partial]).slice(0, limit);
}
