// Runs a freight-driver command from a checkout, after getting ready what that command needs.
import { ensureInstalled } from './lib/install.js';
import { buildPages } from './lib/pages.js';
import { main } from './lib/run.js';

const [command, ...options] = process.argv.slice(2);

await main(async () => {
  await ensureInstalled();
  if (command !== 'stand-in' && !options.includes('--help')) await buildPages();
});

// In this process, so that a signal meant for the server reaches it.
if (!process.exitCode) await import('../server/cli.js');
