import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { findTestBrowser } from '../../scripts/lib/chromium.js';
import { BUILD_CACHE_DIR } from '../../scripts/lib/expo.js';
import { root } from '../../scripts/lib/run.js';
import { demoAccount, tab } from '../browser/support/app.js';
import { fixturesFor } from '../support/fixtures.js';

// As in a user's shell: without what `npm test` hands down, or a database of the developer's.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_config_local_prefix|DATABASE_URL|S3_.*)$/.test(name),
  ),
);
// An install from git builds the app. It need not compile again what this checkout just has.
env.FREIGHT_BUILD_CACHE = BUILD_CACHE_DIR;

const run = (command, args, cwd) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity });

const SOURCES = {
  async "npm pack's tarball"(folder) {
    await run('npm', ['pack', '--pack-destination', folder], root);
    return `./${(await readdir(folder)).find((name) => name.endsWith('.tgz'))}`;
  },
  // This installs the last commit, not the working tree.
  'a git address': () => `git+${pathToFileURL(path.resolve(root))}`,
};

async function startDemo(command, folder) {
  const demo = spawn(command, ['demo'], {
    cwd: folder,
    env: { ...env, PORT: '0', DATA_DIR: path.join(folder, 'data') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  const url = await new Promise((resolve, reject) => {
    let printed = '';
    demo.stdout.on('data', (chunk) => {
      const [, address] = (printed += chunk).match(/(http:\/\/[\w.]+:\d+)\/app\//) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The demo stopped:\n${printed}`)), reject);
  });
  return { url, stop: () => demo.kill() && exited };
}

async function deliverALoad(url) {
  const make = fixturesFor({ url });
  const service = await make.service(await make.driverWithTruck(), 'delivered');
  assert.equal(service.status, 'delivered');
  assert.equal(service.photos.length, 3);
}

async function openBothPages(url) {
  const browser = await chromium.launch({ executablePath: findTestBrowser() });
  try {
    const page = await browser.newPage({ baseURL: url, locale: 'en-US' });
    const missing = [];
    page.on('response', (reply) => reply.status() === 404 && missing.push(reply.url()));

    await page.goto('/app/');
    const postData = { idToken: 'test:driver' };
    await page.route('**/auth/google', (route) => route.continue({ postData }));
    await demoAccount(page, 'New account').click();
    await tab(page, 'Offers').waitFor();

    await page.goto('/console/');
    await page.getByRole('button').first().waitFor();
    assert.deepEqual(missing, []);
  } finally {
    await browser.close();
  }
}

for (const [name, prepareSource] of Object.entries(SOURCES)) {
  const skip = name.includes('git') && !existsSync(path.join(root, '.git')) && 'not a git clone';

  test(`installed from ${name}, the demo serves the API and both pages`, { skip }, async (t) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'freight-install-'));
    t.after(() => rm(folder, { recursive: true, force: true }));
    await writeFile(path.join(folder, 'package.json'), '{}');
    const source = await prepareSource(folder);
    await run('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline', source], folder);

    const installed = await readdir(path.join(folder, 'node_modules'));
    // The proof's fonts are font files alone, with none of Expo behind them.
    assert.deepEqual(
      installed.filter((entry) => /^@?(expo(?!-google-fonts)|metro|react|vite)/.test(entry)),
      [],
    );

    const command = path.join(folder, 'node_modules/.bin/freight-driver');
    assert.match((await run(command, ['--version'], folder)).stdout, /^\d+\.\d+\.\d+\n$/);

    const demo = await startDemo(command, folder);
    try {
      await deliverALoad(demo.url);
      await openBothPages(demo.url);
    } finally {
      await demo.stop();
    }
  });
}
