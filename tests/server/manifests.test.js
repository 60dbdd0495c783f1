import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyRetention } from '../../server/workflows/retention.js';
import { DAY } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';

const { server, make, agent, notificationsOf } = await startMarketplace();
const uploads = (count) => Promise.all(Array.from({ length: count }, () => agent.upload()));
const attach = ({ id }, mediaIds) => agent.post(`/ops/services/${id}/manifest`, { mediaIds });
const pagesOf = (service) => service.manifestPages.map(({ mediaId }) => mediaId);
const statusesOf = (mediaId, ...clients) =>
  Promise.all(clients.map(async (client) => (await client.get(`/media/${mediaId}`)).status));

test('pages keep their order, and a repeat neither doubles one nor brings a removed one back', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  const pages = await uploads(3);
  assert.deepEqual(pagesOf((await attach(service, pages)).body), pages);
  const removed = await agent.ok.delete(`/ops/services/${service.id}/manifest/${pages[1]}`);
  assert.deepEqual(pagesOf(removed), [pages[0], pages[2]]);
  assert.deepEqual((await attach(service, pages)).body, removed);
  assert.deepEqual(await statusesOf(pages[1], driver), [404]);
  const news = await notificationsOf(driver);
  assert.equal(news.filter(({ kind }) => kind === 'manifest_attached').length, 1);
});

test('too many pages, or someone else’s photo, attach nothing', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver);
  const [first, ...rest] = await uploads(9);
  await attach(service, [first]);
  assert.equal((await attach(service, rest)).body.code, 'manifest_page_limit');
  assert.equal((await attach(service, [driver.user.licencePhotoId])).body.code, 'media_missing');
  assert.deepEqual(pagesOf(await driver.ok.get(`/services/${service.id}`)), [first]);
});

test('its driver and owner see it until the end, agents after, and nobody once its driver is erased', async () => {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver);
  const [page] = await uploads(1);
  await attach(service, [page]);
  assert.deepEqual(await statusesOf(page, driver, owner, await make.person()), [200, 200, 404]);

  assert.deepEqual(pagesOf(await make.driveTo(driver, service, 'delivered')), []);
  assert.deepEqual(await statusesOf(page, driver, owner, agent), [404, 404, 200]);
  await driver.ok.delete('/me');
  server.clock.advance(31 * DAY);
  await applyRetention(server.context);
  assert.deepEqual(await statusesOf(page, agent), [404]);
});

test('a truck that was loaded as its service was cancelled still has its manifest', async () => {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, 'en_route_pickup');
  const pages = await uploads(1);
  await attach(service, pages);
  await make.cancelAsAgent(service);
  const late = await driver.ok.post(`/services/${service.id}/status`, make.stepInput('loading'));
  assert.deepEqual([pagesOf(late), await statusesOf(pages[0], driver)], [pages, [200]]);
});
