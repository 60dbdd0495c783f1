import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { customerPages } from './customer/routes.js';
import { deleteAccountPage } from './deleteAccountPage.js';
import { openApiPage } from './openApi.js';
import { privacyPage } from './privacyPage.js';

const BUILT_PAGES = {
  '/app': fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  '/console': fileURLToPath(new URL('../../console/dist', import.meta.url)),
};

// Addresses that a page routes by itself, such as /console/trips/<id>. A file's name has a dot.
const VIEWS = { '/console': ['/:section(^[a-z]+$)', '/:section(^[a-z]+$)/:id(^[a-z0-9-]+$)'] };

// Metro's and Vite's files in these folders have a hash of their content in their names.
const HASHED_FOLDERS = ['_expo', 'assets'];

const PAGE_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      connectSrc: ["'self'", 'blob:', 'data:'],
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'", 'data:'],
      // The demo is also opened over plain http, at an address on the local network.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

async function builtPage(app, { at, root }) {
  app.get(at, (request, reply) => reply.redirect(`${at}/`));
  await app.register(serveStatic, {
    root,
    prefix: `${at}/`,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_FOLDERS.includes(path.relative(root, file).split(path.sep)[0]);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      // The app's pop-up comes back from Google to this page. Any other policy here would make the
      // browser cut it off from its opener, and every sign-in would read as cancelled.
      if (at === '/app') reply.header('cross-origin-opener-policy', 'unsafe-none');
    },
  });
  for (const view of VIEWS[at] ?? []) {
    app.get(at + view, { schema: { hide: true } }, (request, reply) =>
      reply.sendFile('index.html'),
    );
  }
}

/** The paths of the pages that have been built. */
export const builtPagePaths = () =>
  Object.keys(BUILT_PAGES).filter((at) => existsSync(BUILT_PAGES[at]));

/** Everything that a browser opens. It is public, and outside the API's hooks. */
export async function pages(app, { context, routeTable }) {
  await app.register(helmet, PAGE_HEADERS);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  const built = builtPagePaths();
  for (const at of built) app.register(builtPage, { at, root: BUILT_PAGES[at] });
  const hasApp = built.includes('/app');
  app.register(openApiPage, { routeTable });
  app.register(deleteAccountPage, { context, hasApp });
  app.register(privacyPage, { context });
  app.register(customerPages, { context });
  const home = hasApp ? '/app/' : '/docs';
  app.get('/', (request, reply) => reply.redirect(home));
}
