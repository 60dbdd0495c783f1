// Runs the fault simulation; see docs/simulation.md.
import { Command, InvalidArgumentError, Option } from 'commander';
import { MUTANTS } from '../tests/faults/simulation/mutants.js';
import { seedsFrom, simulate } from '../tests/faults/simulation/simulate.js';
import { main } from './lib/run.js';

const PROGRESS_EVERY = 50;

function whole(text) {
  if (!/^[1-9]\d{0,6}$/.test(text)) throw new InvalidArgumentError('Give 1 to 9999999.');
  return Number(text);
}

const { seeds, from, jobs, replay, times, mutant } = new Command('npm run simulate --')
  .description('Runs phones and a server through faults, on TEST_DATABASE_URL if that is set.')
  .option('--seeds <count>', 'how many seeds to run', whole, 100)
  .option('--from <seed>', 'the first seed', whole, 1)
  .option('--jobs <count>', 'how many processes to run them in', whole, 1)
  .option('--replay <seed>', 'run this seed alone, and print its steps', whole)
  .option('--times <count>', 'replay until it fails, at most this often', whole, 1)
  .addOption(
    new Option('--mutant <name>', 'break the product, and stop once that is caught').choices(
      Object.keys(MUTANTS),
    ),
  )
  .parse()
  .opts();

const totals = {};
let played = 0;

function onResult({ seed, violations, stored }) {
  for (const [kind, count] of Object.entries(stored)) totals[kind] = (totals[kind] ?? 0) + count;
  for (const violation of violations) console.log(`seed ${seed}: ${violation}`);
  if ((played += 1) % PROGRESS_EVERY === 0) console.log(`${played} seeds run`);
  return violations.length > 0 && Boolean(mutant || replay);
}

await main(async () => {
  const startedAt = Date.now();
  const chosen = replay ? Array(times).fill(replay) : seedsFrom(from, seeds);
  const results = await simulate(chosen, { jobs, mutant, isTraced: Boolean(replay), onResult });
  const failed = results.filter(({ violations }) => violations.length > 0);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  const stored = Object.entries(totals).map(([kind, count]) => `${count} ${kind}`);
  console.log(`${played} seeds in ${seconds} s, ${failed.length} with violations`);
  console.log(`On the server: ${stored.join(', ')}`);
  if (failed.length === 0) return;
  const sameMutant = mutant ? ` --mutant ${mutant}` : '';
  throw new Error(`To replay: npm run simulate -- --replay ${failed[0].seed}${sameMutant}`);
});
