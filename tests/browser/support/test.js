import { test as base, expect } from '@playwright/test';
import { startServer } from '../../support/server.js';

const isOwn = ({ protocol, hostname }) =>
  !/^(http|ws)/.test(protocol) || ['127.0.0.1', 'localhost'].includes(hostname);

/** Refuses requests to other hosts, and notes them and uncaught errors as faults. */
async function watch(context, faults) {
  context.on('weberror', (event) => faults.push(event.error().stack));
  await context.route(
    (url) => !isOwn(url),
    (route) => {
      faults.push(`A request left for ${route.request().url()}`);
      return route.abort();
    },
  );
}

/**
 * - `server`: a real one for each test, made with `test.use({ serverOptions })`;
 * - `page`: a phone's browser, whose base address is that server;
 * - `newPage(options)`: another person's browser.
 */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startServer(serverOptions);
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context }, use) => {
    const faults = [];
    await watch(context, faults);
    await use(context);
    expect(faults).toEqual([]);
  },

  newPage: async ({ browser, baseURL }, use) => {
    const faults = [];
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await watch(context, faults);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
