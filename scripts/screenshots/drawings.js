// Stand-ins for a driver's photos, drawn on a square of 100.

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const yard = `
  <rect width="100" height="100" fill="#BFE0F5"/>
  <path d="M0 52 20 30l16 15 22-23 42 34v20H0z" fill="#8DB596"/>
  <rect y="68" width="100" height="32" fill="#A9A49B"/>`;

const steel = (top) => `
  ${repeat(6, (row) => `<rect x="${7 + (row % 2)}" y="${top + row * 2.6}" width="58" height="2.2" rx="1" fill="${row % 2 ? '#7A5546' : '#5A4A45'}"/>`)}
  ${repeat(3, (strap) => `<rect x="${16 + strap * 19}" y="${top - 0.5}" width="2.4" height="16.5" fill="#F2B632"/>`)}`;

const wheel = (x) =>
  `<circle cx="${x}" cy="75" r="5" fill="#D5D5D5" stroke="#262626" stroke-width="5"/>`;

export const LOADED_TRUCK = `${yard}${steel(50)}
  <rect x="5" y="66" width="88" height="5" fill="#3B3B3B"/>
  <path d="M69 44h15l10 14v13H69z" fill="#C44832"/>
  <path d="M73 48h9l7 10H73z" fill="#DDF0FA"/>
  ${[19, 35, 80].map(wheel).join('')}`;

export const UNLOADED_CARGO = `${yard}
  <path d="M38 70V38l31-11 31 11v32z" fill="#E9E2D3"/>
  <rect x="56" y="45" width="28" height="25" fill="#6B7683"/>
  <g transform="translate(12)">
    <path d="M14 84h7v4h-7zM52 84h7v4h-7z" fill="#C99B5F"/>${steel(68)}
  </g>`;

/** A drawing as a JPEG. */
export async function photograph(browser, drawing) {
  const page = await browser.newPage({ viewport: { width: 900, height: 900 } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return jpeg;
}
