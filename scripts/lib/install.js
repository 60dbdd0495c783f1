import { statSync } from 'node:fs';
import path from 'node:path';
import { root, run } from './run.js';

const changedAt = (file) => statSync(path.join(root, file), { throwIfNoEntry: false })?.mtimeMs;

function runNpm(args) {
  const npm = process.env.npm_execpath;
  return npm ? run(process.execPath, [npm, ...args]) : run('npm', args);
}

/** Installs the packages unless they were installed after the lockfile last changed. */
export async function ensureInstalled() {
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  console.log('Installing packages (about a minute)...');
  // The flags undo what an outer `npm install --global` or NODE_ENV=production would hand down.
  await runNpm(['ci', '--include=dev', '--no-global', '--no-dry-run', '--no-audit', '--no-fund']);
}
