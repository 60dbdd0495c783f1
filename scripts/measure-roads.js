// The error of road distances and times for pairs that the roads were built without.
import { createHash } from 'node:crypto';
import { program } from 'commander';
import { kmBetween } from '@freight/domain/distance';
import { createNetwork } from '@freight/domain/roads/network';
import { pairKey } from './atlas/links.js';
import { buildRoads, listedPairs } from './atlas/roads.js';
import { readSources } from './atlas/sources.js';
import { townsOnRoute } from './atlas/via.js';

program
  .argument('<folder>', 'holds municipalities.csv, routes.csv and speeds.csv')
  .option('--seeds <seeds...>', 'each leaves out other pairs', ['101', '102', '103', '104', '105'])
  .parse();

const { routes } = readSources(program.args[0]);
const pairs = listedPairs(routes);
const isFar = ({ towns }) => kmBetween(towns[0], towns.at(-1)) > 50;
const endsAt = (codes) => pairs.filter(({ ends }) => ends.some(({ code }) => codes.includes(code)));

function sample(items, count, seed) {
  const lot = (index) => createHash('sha1').update(`${seed} ${index}`).digest().readUInt32BE();
  const order = items.map((item, index) => [lot(index), item]).sort((a, b) => a[0] - b[0]);
  return order.slice(0, count).map(([, item]) => item);
}

// Without their few routes, these are like the towns that the Ministry never mentions.
const passed = new Set(routes.flatMap((route) => townsOnRoute(route).slice(1, -1)));
const backwaters = [...new Set(pairs.flatMap(({ towns }) => [towns[0], towns.at(-1)]))]
  .filter((town) => !passed.has(town) && endsAt([town.code]).length < 5)
  .map(({ code }) => code);

const LEFT_OUT = {
  'Over 50 km apart': (seed) => sample(pairs.filter(isFar), 200, seed),
  'Up to 50 km apart': (seed) =>
    sample(
      pairs.filter((pair) => !isFar(pair)),
      50,
      seed,
    ),
  'Every route of 30 towns': (seed) => endsAt(sample(backwaters, 30, seed)),
};

function errorsWithout(leftOut) {
  // A pair's longer routes go too, and those from its villages.
  const keys = new Set(leftOut.map(({ ends }) => pairKey(ends)));
  const network = createNetwork(buildRoads(routes.filter(({ ends }) => !keys.has(pairKey(ends)))));
  return leftOut.map(({ towns, km, minutes }) => {
    const found = network.between(towns[0], towns.at(-1)).steps.at(-1);
    return { km: Math.abs(found.km / km - 1), minutes: Math.abs(found.minutes / minutes - 1) };
  });
}

function summary(errors) {
  const percentiles = (field) => {
    const sorted = errors.map((error) => 100 * error[field]).sort((a, b) => a - b);
    return [0.5, 0.9].map((share) => `${sorted[Math.floor(sorted.length * share)].toFixed(1)}%`);
  };
  return `distance ${percentiles('km').join(' / ')}, time ${percentiles('minutes').join(' / ')}, ${errors.length} pairs`;
}

for (const [name, choose] of Object.entries(LEFT_OUT)) {
  console.log(`${name}: median / 90th percentile`);
  const errors = program.opts().seeds.flatMap((seed) => {
    const ofSeed = errorsWithout(choose(seed));
    console.log(`  seed ${seed}: ${summary(ofSeed)}`);
    return ofSeed;
  });
  console.log(`  all: ${summary(errors)}`);
}
