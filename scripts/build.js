import { buildPages } from './lib/pages.js';
import { main } from './lib/run.js';

await main(() => buildPages(process.argv.slice(2)));
