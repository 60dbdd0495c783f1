import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.js';

const mobile = path.join(root, 'mobile');
const dist = path.join(mobile, 'dist');

const ICONS = [
  { src: 'splash.png', sizes: '512x512', type: 'image/png' },
  { src: 'icon.png', sizes: '1024x1024', type: 'image/png', purpose: 'maskable' },
];

async function makeInstallable(base) {
  const { WEB } = await import('../../mobile/app.config.js');
  const manifest = {
    name: WEB.name,
    start_url: `${base}/`,
    display: 'standalone',
    orientation: 'portrait',
    theme_color: WEB.themeColor,
    background_color: WEB.themeColor,
    icons: ICONS,
  };
  writeFileSync(path.join(dist, 'app.webmanifest'), JSON.stringify(manifest));
  for (const { src } of ICONS) copyFileSync(path.join(mobile, 'assets', src), path.join(dist, src));

  const page = path.join(dist, 'index.html');
  const links = `<link rel="manifest" href="${base}/app.webmanifest"><link rel="apple-touch-icon" href="${base}/icon.png">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links}</head>`));
}

/** Lets the built web app be added to a home screen and opened with no signal. */
export async function prepareForOffline(base) {
  await makeInstallable(base);
  const { generateSW } = await import('workbox-build');
  // It holds the built files and never a reply of the API, so nothing of an account is in it.
  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,webmanifest}'],
    swDest: path.join(dist, 'service-worker.js'),
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8e6,
    // Messengers add their own parameters to a link.
    ignoreURLParametersMatching: [/./],
    // An open page has already loaded all of its code, so it goes on as the version that it is.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
