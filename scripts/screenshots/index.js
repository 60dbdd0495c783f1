// Takes the README's pictures from the built app and console, on the demo's sample data.
import path from 'node:path';
import { regionDate } from '@freight/domain/region';
import { chromium } from '@playwright/test';
import { seedDemo } from '../../server/demo/index.js';
import { startServer } from '../../tests/support/server.js';
import { findChromium } from '../lib/chromium.js';
import { buildPages } from '../lib/pages.js';
import { root } from '../lib/run.js';
import { LOADED_TRUCK, photograph, UNLOADED_CARGO } from './drawings.js';
import { playStory } from './story.js';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const REGION = { timeZone: 'America/Bogota' };

async function saveSideBySide(browser, name, shots) {
  const page = await browser.newPage({ viewport: { width: 1400, height: 900 } });
  const frame = 'border:1px solid #D9D9D9;border-radius:20px';
  const images = shots.map(
    (png) => `<img style="${frame}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<div style="display:inline-flex;gap:20px">${images.join('')}</div>`);
  const file = path.join(root, 'docs/images', `${name}.png`);
  await page.locator('div').screenshot({ path: file, omitBackground: true });
  await page.close();
  console.log(path.relative(root, file));
}

await buildPages();
const now = Date.parse(`${regionDate(Date.now(), REGION)}T07:10:00-05:00`);
const server = await startServer({ now, prepare: seedDemo });
const browser = await chromium.launch({ executablePath: findChromium() });

async function openPage(viewport) {
  const options = { baseURL: server.url, locale: 'en-US', reducedMotion: 'reduce', viewport };
  const page = await browser.newPage({ ...options, timezoneId: REGION.timeZone });
  await page.clock.install({ time: server.clock.now() });
  return page;
}

try {
  const pictures = await playStory({
    server,
    openPhone: () => openPage(PHONE),
    openDesk: () => openPage(DESK),
    photos: {
      loaded: await photograph(browser, LOADED_TRUCK),
      unloaded: await photograph(browser, UNLOADED_CARGO),
    },
  });
  for (const [name, shots] of Object.entries(pictures)) await saveSideBySide(browser, name, shots);
} finally {
  await browser.close();
  await server.stop();
}
