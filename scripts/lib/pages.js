import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './expo.js';
import { fingerprint, readStamp } from './fingerprint.js';
import { prepareForOffline } from './offlineApp.js';
import { root, runTool } from './run.js';

// One web build serves every deployment, whatever is set for the phone builds.
const WEB_SETTINGS = { WEB_BASE_URL: '/app', APP_VARIANT: '', API_URL: '', EXPO_NO_DOTENV: '1' };

const PAGES = {
  app: {
    title: "the drivers' app (about a minute the first time)",
    workspace: 'mobile',
    async build() {
      await runExpo(['export', '--platform', 'web'], WEB_SETTINGS);
      await prepareForOffline(WEB_SETTINGS.WEB_BASE_URL);
    },
  },
  console: {
    title: 'the operations console',
    workspace: 'console',
    build: () => runTool('vite', ['build'], { workspace: 'console' }),
  },
};

async function buildIfChanged(name) {
  const { title, workspace, build } = PAGES[name];
  const stampFile = path.join(root, workspace, 'dist/.sources');
  const sources = fingerprint([workspace, 'domain', 'package-lock.json', 'scripts/lib/pages.js']);
  if (readStamp(stampFile) === sources) {
    console.log(`The ${name} is up to date.`);
    return;
  }
  console.log(`\nBuilding ${title}...`);
  await build();
  writeFileSync(stampFile, sources);
}

/** Builds the named web pages, or all of them, unless their sources are unchanged. */
export async function buildPages(names = []) {
  const known = Object.keys(PAGES);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no "${unknown}" to build. Choose ${known.join(' or ')}.`);
  for (const name of names.length > 0 ? names : known) await buildIfChanged(name);
}
