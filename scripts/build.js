import { ensureInstalled } from './lib/install.js';
import { buildPages } from './lib/pages.js';
import { main } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  await buildPages(process.argv.slice(2));
});
