import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random values that a seed repeats. */
export function chanceOf(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => least + uniformFloat64(generator) * (most - least);
  return {
    between,
    /** As likely in the hundreds as in the thousands. */
    anySize: (least, most) => least * (most / least) ** between(0, 1),
    oneOf: (...values) => values[Math.floor(between(0, values.length))],
    normal: () => Math.sqrt(-2 * Math.log(1 - between(0, 1))) * Math.cos(between(0, 2 * Math.PI)),
  };
}
