import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@freight/domain/limits';
import { readSettings } from '../../server/platform/settings.js';
import { DAY } from '../support/fixtures.js';
import { startHaul } from '../support/haul.js';
import { idsOf, startMarketplace } from '../support/marketplace.js';
import { textOfPdf } from '../support/pdf.js';
import { SITES } from '../support/sites.js';
import { MINUTE } from '../support/tracks.js';

const logged = [];
const { server, make, agent } = await startMarketplace({
  now: '2027-03-15T07:00:00-05:00',
  settings: { logLevel: 'info', logStream: { write: (line) => logged.push(line) } },
});

const ZIPAQUIRA = { lat: 5.0221, lng: -74.0048 };
const HONDA = { lat: 5.2086, lng: -74.7358 };

const makeLink = (client, { path }, id = randomUUID()) => client.ok.post(`${path}/links`, { id });

async function visit(url, headers) {
  const reply = await fetch(url, { headers });
  const source = await reply.text();
  const text = source.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  return { status: reply.status, headers: reply.headers, source, text };
}

test('a link follows the load, names a town only from loading to delivery, and gives the proof', async () => {
  const haul = await startHaul(server, make, { customerReference: '<script>OC & 7</script>' });
  const { url } = await makeLink(haul.owner, haul);
  const pages = [];
  const look = async () => pages[pages.push(await visit(url)) - 1].text;
  assert.match(await look(), /A truck is assigned.*Bogotá.*Medellín.*Planned pickup Today, 07:00/);

  await haul.step('en_route_pickup');
  await haul.drive(ZIPAQUIRA, ZIPAQUIRA, 20);
  assert.doesNotMatch(await look(), /position|Estimated/);
  server.clock.advance(60 * MINUTE);
  await haul.step('loading');
  assert.match(await look(), /at the pickup.*Estimated arrival.*Last position None yet/);

  await haul.photo('loading');
  await haul.step('in_transit');
  await haul.drive(SITES.pickupSite, HONDA, 180);
  server.clock.advance(25 * MINUTE);
  assert.match(await look(), /Estimated arrival Today, .*On time.*Near Honda 25 min ago/);
  assert.equal((await visit(`${url}/proof.pdf`)).status, 404);

  await haul.photo('delivery');
  const receipt = { receiverName: 'Rosa Vélez 43123456', remarks: 'Falta <b>1</b> atado' };
  await haul.photo('delivery_document', { source: 'signature', ...receipt });
  await haul.step('delivered');
  assert.match(await look(), /was delivered.*Received by Rosa Vélez •••.*Falta &#60;b&#62;1/);
  assert.doesNotMatch(pages.at(-1).text, /Honda|position/);

  const proof = await fetch(new URL(pages.at(-1).source.match(/href="(.+proof\.pdf.*?)"/)[1], url));
  assert.match(await textOfPdf(await proof.arrayBuffer()), /Customer’s copy/);

  const { user, vehicle } = haul.driver;
  const secrets = ['Zipaquirá', '2,500,000', 'Ospina', 'Acero', '<script', vehicle.plate];
  secrets.push(user.fullName, user.nationalId, user.phone.slice(3));
  for (const { source, text } of pages) {
    assert.deepEqual(
      secrets.filter((secret) => source.includes(secret)),
      [],
    );
    assert.doesNotMatch(text, /\d\.\d{2}| km/);
    assert.ok(Buffer.byteLength(source) < 20_000);
  }
  for (const { headers } of [...pages, proof]) {
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.match(headers.get('x-robots-tag'), /noindex/);
  }
  assert.ok(logged.some((line) => line.includes('/t/:token')));
  assert.ok(!logged.join().includes(url.split('/').at(-1)));
});

test('the owner and agents make and revoke links, once each, and a hired driver does not', async () => {
  const haul = await startHaul(server, make);
  const { owner, driver } = haul;
  const links = `${haul.path}/links`;
  const [first, second] = [await makeLink(owner, haul), await makeLink(agent, haul)];
  assert.deepEqual(await makeLink(owner, haul, first.id), first);
  assert.deepEqual((await owner.ok.get(links)).items, [second, first]);
  assert.deepEqual([first.madeBy, second.madeBy], ['owner', 'operations']);
  assert.match(first.url, new RegExp(`^${server.url}/t/[0-9a-f]{32}$`));

  assert.equal((await driver.get(links)).status, 403);
  assert.equal((await driver.post(links, { id: first.id })).status, 403);
  assert.equal((await driver.delete(`${links}/${first.id}`)).status, 403);

  const revoked = await owner.ok.delete(`${links}/${first.id}`);
  assert.deepEqual(await agent.ok.delete(`${links}/${first.id}`), revoked);
  assert.deepEqual(await makeLink(owner, haul, first.id), revoked);
  assert.deepEqual(idsOf((await agent.ok.get(links)).items), [second.id]);
  const [gone, cut] = [await visit(first.url), await visit(second.url.slice(0, -1))];
  assert.deepEqual([gone.status, cut.status, gone.source], [404, 404, cut.source]);
  assert.match(gone.text, /Ask whoever sent it/);

  for (let made = 1; made < LIMITS.linksPerTrip; made += 1) await makeLink(owner, haul);
  assert.equal((await owner.post(links, { id: randomUUID() })).body.code, 'too_many_links');
});

test('it opens in the reader’s language, also with a full stop or a slash after it', async () => {
  const haul = await startHaul(server, make);
  const { url } = await makeLink(agent, haul);
  const spanish = { 'accept-language': 'es-CO,es;q=0.9' };
  assert.match((await visit(`${url}.`, spanish)).text, /camión asignado/);
  assert.match((await visit(`${url}/`, spanish)).text, /camión asignado/);
  assert.match((await visit(`${url}?language=en&fbclid=1`, spanish)).text, /truck is assigned/);
});

test('a cancelled service shows no position, and its links end 30 days later', async () => {
  const haul = await startHaul(server, make);
  const { url } = await makeLink(agent, haul);
  await make.driveTo(haul.driver, haul.service, 'in_transit');
  await haul.drive(SITES.pickupSite, HONDA, 180);
  const { endedAt } = (await make.cancelAsAgent(haul.service, { reopen: false })).body;
  const { text } = await visit(url);
  assert.match(text, /was cancelled/);
  assert.doesNotMatch(text, /Honda|Agreed by phone/);

  const { expiresAt } = await makeLink(haul.owner, haul);
  assert.equal(Date.parse(expiresAt) - Date.parse(endedAt), 30 * DAY);
  server.clock.set(Date.parse(expiresAt) - MINUTE);
  assert.equal((await visit(url)).status, 200);
  server.clock.advance(MINUTE);
  assert.equal((await visit(url)).status, 404);
  const late = await haul.owner.post(`${haul.path}/links`, { id: randomUUID() });
  assert.equal(late.body.code, 'link_too_late');
});

test('an agent’s delivery is shown as theirs, and revoking a link closes its proof too', async () => {
  const haul = await startHaul(server, make);
  await make.deliverAsAgent(haul.service);
  const { id, url } = await makeLink(haul.owner, haul);
  assert.match((await visit(url)).text, /recorded by operations.*Assigned Today, \S+ Delivered/);
  assert.equal((await visit(`${url}/proof.pdf`)).status, 200);
  await haul.owner.ok.delete(`${haul.path}/links/${id}`);
  assert.equal((await visit(`${url}/proof.pdf`)).status, 404);
});

test('PUBLIC_URL is where links lead', async (t) => {
  const { settings } = server.context;
  settings.publicUrl = readSettings('demo', { PUBLIC_URL: 'https://Carga.example/' }).publicUrl;
  t.after(() => delete settings.publicUrl);
  const { url } = await makeLink(agent, await startHaul(server, make));
  assert.match(url, /^https:\/\/carga\.example\/t\/\w+$/);
});
