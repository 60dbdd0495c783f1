// `npm test` runs every suite; `npm test -- server browser` runs the named ones.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { UNOPTIMISED_WASM } from './lib/nodeOptions.js';
import { buildPages } from './lib/pages.js';
import { main, root, run, runTool } from './lib/run.js';

function runNodeTests(folder) {
  const files = readdirSync(path.join(root, 'tests', folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join('tests', folder, name));
  // Two at once on any machine, since many tests mostly wait.
  const options = ['--test', '--test-concurrency=2', '--test-reporter=spec'];
  return run(process.execPath, [...UNOPTIMISED_WASM, ...options, ...files]);
}

async function withPages(runSuite) {
  await ensureChromium();
  await buildPages();
  await runSuite();
}

const SUITES = {
  domain: () => runNodeTests('domain'),
  server: () => runNodeTests('server'),
  core: () => runNodeTests('core'),
  faults: () => runNodeTests('faults'),
  upgrade: () => runNodeTests('upgrade'),
  package: () => withPages(() => runNodeTests('package')),
  phone: () => runTool('jest', [], { workspace: 'mobile' }),
  browser: () => withPages(() => runTool('playwright', ['test'])),
};

async function runSuite(name) {
  console.log(`\n=== ${name} tests ===`);
  const startedAt = Date.now();
  const failure = await SUITES[name]().catch((error) => error);
  if (failure) console.error(failure.message);
  return { name, failure, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

await main(async () => {
  const known = Object.keys(SUITES);
  const names = process.argv.length > 2 ? process.argv.slice(2) : known;
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no "${unknown}" suite. Choose from ${known.join(', ')}.`);

  await ensureInstalled();
  const results = [];
  for (const name of names) results.push(await runSuite(name));

  console.log();
  for (const { name, failure, seconds } of results) {
    console.log(`${failure ? 'FAILED' : 'passed'}  ${name} (${seconds} s)`);
  }
  if (results.some((result) => result.failure)) process.exitCode = 1;
});
