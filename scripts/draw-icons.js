import path from 'node:path';
import { palette } from '@freight/domain/palette';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/chromium.js';
import { root } from './lib/run.js';

const [brand] = palette.mainGradient;

const wheel = (x) => `
  <circle cx="${x}" cy="70" r="13"/>
  <circle cx="${x}" cy="70" r="6.5" stroke="white" stroke-width="6"/>`;

// A box truck with a tick cut out of its load, on a square of 100.
const truck = (scale) => `
  <mask id="truck">
    <g fill="white">
      <rect x="4" y="22" width="58" height="47" rx="7"/>
      <path d="M66 34h11a7 7 0 0 1 5.6 2.8l12 15.4a7 7 0 0 1 1.4 4.3V63a6 6 0 0 1-6 6H66z"/>
    </g>
    <path d="M72 40h5l9.4 12H72z"/>
    <path d="M22 42l8 8 15-16" fill="none" stroke="black" stroke-width="6.5"
      stroke-linecap="round" stroke-linejoin="round"/>
    ${wheel(23)}${wheel(78)}
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="white" mask="url(#truck)"/>
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${brand}"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(0) + truck(0.72) },
  // Android launchers may cut away everything outside the middle 61%.
  { name: 'icon-foreground', size: 1024, drawing: truck(0.52) },
  { name: 'splash', size: 512, drawing: ground(50) + truck(0.66) },
  { name: 'notification', size: 96, drawing: truck(1) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  await page.screenshot({
    path: path.join(root, 'mobile/assets', `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
