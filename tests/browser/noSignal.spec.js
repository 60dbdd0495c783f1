import { startLink } from '../support/link.js';
import { fixturesFor } from '../support/fixtures.js';
import { button, signIn, signOut, tab } from './support/app.js';
import { openNewForm } from './support/forms.js';
import { readStorage } from './support/storage.js';
import { expect, test } from './support/test.js';
import { expectStatus, IN_BOGOTA, openService, takeStep } from './support/trips.js';

test.use({ ...IN_BOGOTA, serviceWorkers: 'allow' });

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** From now on the link serves a version whose page has another title. */
function release(link, title) {
  const edits = {
    '/app/service-worker.js': (text) => text.replace(/("index.html",revision:")/, '$1next'),
    '/app/index.html': (text) => text.replace(/<title>[^<]*/, `<title>${title}`),
  };
  link.intercept = async ({ path }) => {
    if (!edits[path]) return;
    const reply = await fetch(link.serverUrl + path);
    const headers = { 'content-type': reply.headers.get('content-type') };
    return { status: 200, headers, body: edits[path](await reply.text()) };
  };
}

test('the web app opens with no signal, and a new version keeps its queue and its form', async ({
  page,
  context,
  server,
}) => {
  const make = fixturesFor(server);
  const ana = await make.driverWithTruck('ana');
  const service = await make.service(ana);
  const statusOnServer = async () => (await ana.ok.get(`/services/${service.id}`)).status;
  const link = await startLink(server.url);
  context.on('close', link.stop);
  const brand = page.getByLabel('Brand');

  await page.goto(`${link.url}/app/`);
  await signIn(page, 'ana');
  await openService(page, service);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  const servedPage = () => page.evaluate(async () => (await fetch('.')).text());
  expect(await servedPage()).not.toContain('The next version');
  link.intercept = () => 'dropRequest';
  await takeStep(page, 'en_route_pickup');
  await button(page, 'Back').click();
  await tab(page, 'Vehicles').click();
  await openNewForm(page, 'Vehicle');
  await brand.fill('Foton');
  await expect.poll(async () => (await readStorage(page)).text).toContain('Foton');

  // From a page that makes no requests: under automation, one can put off a worker's turn for minutes.
  release(link, 'The next version');
  await page.goto(`${link.url}/app/icon.png`);
  await page.evaluate(async () => {
    const workers = navigator.serviceWorker;
    const replaced = new Promise((resolve) => (workers.oncontrollerchange = resolve));
    await (await workers.ready).update();
    await replaced;
  });

  link.setOffline(true);
  await page.goto(`${link.url}/app/?from=messenger`);
  expect(await servedPage()).toContain('The next version');
  await openService(page, service);
  await expectStatus(page, 'En route to pickup');
  await button(page, 'Back').click();
  await tab(page, 'Vehicles').click();
  await openNewForm(page, 'Vehicle');
  await expect(brand).toHaveValue('Foton');
  expect(await statusOnServer()).toBe('assigned');

  link.setOffline(false);
  await page.reload();
  await expect.poll(statusOnServer).toBe('en_route_pickup');
  await signOut(page);
  const paths = await cachedPaths(page);
  expect(paths).toContain('/app/index.html');
  expect(paths.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});
