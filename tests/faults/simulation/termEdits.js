import { TERMS } from '@freight/domain/terms/table';
import { MINUTE } from '../../support/tracks.js';
import { choose } from './scenario.js';

const TOWNS = {
  originCity: ['Funza', 'Mosquera', 'Soacha'],
  destCity: ['Cali', 'Pereira', 'Manizales'],
};
// A town brings its own, and a taken offer keeps its currency.
const FIXED = ['originDepartment', 'destDepartment', 'currency'];
const EDITED = Object.keys(TERMS).filter((name) => !TERMS[name].isDerived && !FIXED.includes(name));

// By a term's `input`, or else by its `type`, so that a new term is edited with no change here.
const NEW_VALUES = {
  text: (_was, serial) => `Text ${serial}`,
  phone: (_was, serial) => `+57320${String(serial).padStart(7, '0')}`,
  decimal: (was, serial) => String(Number(was) + 1000 * serial),
  integer: (was) => (was ?? 0) + 1,
  number: (was) => Math.round(was ?? 0) + 1,
  degrees: (was) => Number(((was ?? 4) + 0.001).toFixed(4)),
  instant: (was) => new Date(Date.parse(was) + MINUTE).toISOString(),
};

function newValue({ type, input, choices, parts }, was, serial) {
  if (choices) return choose(choices, serial);
  if (!parts) return (NEW_VALUES[input] ?? NEW_VALUES[type])(was, serial);
  const texts = Object.entries(parts).filter(([, part]) => part.type === 'text');
  const retyped = texts.map(([name, part]) => [name, newValue(part, was?.[name], serial)]);
  return { ...was, ...Object.fromEntries(retyped) };
}

/** An edit of any term. Half of them change the pay too, so that two agents often clash. */
export function editOf(offer, pick, serial) {
  const names = [choose(EDITED, Math.floor(pick / 7)), ...(pick % 20 < 10 ? ['payAmount'] : [])];
  const valueOf = (name) =>
    name in TOWNS ? choose(TOWNS[name], serial) : newValue(TERMS[name], offer[name], serial);
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}
