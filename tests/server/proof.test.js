import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { eq } from 'drizzle-orm';
import { media } from '../../server/db/schema/media.js';
import { keyOf } from '../../server/subjects/media/photoStores.js';
import { makeJpeg } from '../support/client.js';
import { finishHaul, startHaul } from '../support/haul.js';
import { startMarketplace } from '../support/marketplace.js';
import { drawingOfPdf, textOfPdf } from '../support/pdf.js';
import { describePicture, testCard, UPRIGHT } from '../support/pictures.js';
import { SITES } from '../support/sites.js';
import { MINUTE, northbound } from '../support/tracks.js';

const { server, make, agent } = await startMarketplace({ now: '2027-03-15T07:00:00-05:00' });
const { pickupSite, deliverySite } = SITES;

const pdfOf = (client, { id }, query = '') => client.ok.get(`/services/${id}/proof.pdf?${query}`);
const wordsOf = async (...request) => textOfPdf(await pdfOf(...request));
const lacking = (text, parts) => parts.filter((part) => !text.includes(part));
const found = (text, parts) => parts.filter((part) => text.includes(part));

function withCameraNote(jpeg, note) {
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, note.length + 2]), Buffer.from(note)]);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2), Buffer.from(note)]);
}

const haul = await startHaul(server, make, {
  advanceAmount: '1100000',
  cargoType: 'Acero (310 555 0142)',
});
const { owner, driver, service } = haul;
const [paperJpeg, incidentJpeg] = [makeJpeg(), makeJpeg()];
await haul.step('en_route_pickup');
const leftHomeAt = server.clock.now();
server.clock.advance(60 * MINUTE);
await haul.step('loading');
await haul.drive(pickupSite, pickupSite, 330);
await haul.photo('loading', {
  ...{ lat: pickupSite.lat, lng: pickupSite.lng },
  jpeg: withCameraNote(makeJpeg(), 'GPSLatitude'),
});
await haul.step('in_transit');
await haul.drive(pickupSite, deliverySite, 540);
await haul.mark('arrived_delivery');
await haul.drive(deliverySite, deliverySite, 45);
await haul.photo('delivery', { source: 'gallery' });
await haul.photo('incident', { jpeg: incidentJpeg });
const paper = await haul.photo('delivery_document', { jpeg: paperJpeg });
await haul.photo('delivery_document', {
  source: 'signature',
  receiverName: 'Rosa Vélez CC 43.123.456',
  remarks: 'Faltan 2 atados el 15-03-2027. Llamar al 310 555 01 99. Descontar $80.000',
});
await haul.step('delivered');

const PAY = ['2,500,000', '2.500.000', '1,100,000', '60,000', '90,000'];

test('the proof has the parties, sites, times, waits and receipt, and no pay', async () => {
  const text = await wordsOf(driver, service);
  const expected = [
    ...['Proof of delivery', `Load #${service.offer.number}`, 'Delivered on 15 Mar 2027, 23:15'],
    ...['Aceros del Altiplano', 'Luis Pardo Mora', 'Marta Gil', driver.vehicle.plate, '8,000 kg'],
    ...['Bodega Fontibón', 'Carrera 52 # 10-70', 'Hernán Ospina', 'OC-4471', '0098123456'],
    ...['Loading 15 Mar 2027, 08:00', '15 Mar 2027, 22:30', '5 h 30 min', 'The track agrees'],
    ...['Rosa Vélez CC 43.123.456', 'Faltan 2 atados', 'Signed on the screen'],
    ...['Camera · Taken 15 Mar 2027, 13:30', '4.6697, -74.1441', 'From the gallery · Added'],
  ];
  assert.deepEqual(lacking(text, expected), []);
  assert.deepEqual(found(text, PAY), []);
});

test('it is in the language asked for, or else the reader’s', async () => {
  const spanish = { 'accept-language': 'es-CO' };
  const { body, headers } = await owner.get(`${haul.path}/proof.pdf`, undefined, spanish);
  assert.match(await textOfPdf(body), /Prueba de entrega.*Entregado el 15 mar 2027.*8\.000 kg/);
  assert.match(headers.get('content-disposition'), /"prueba-de-entrega-completa-\d+\.pdf"/);
  assert.match(await wordsOf(agent, service, 'language=es'), /Espera en el cargue/i);
});

test('the customer’s copy has no contact, coordinate, phone, national ID or sum', async () => {
  const pdf = await pdfOf(agent, service, 'copy=customer');
  const text = await textOfPdf(pdf);
  const kept = [
    'Rosa Vélez CC •••',
    'Faltan 2 atados el 15-03-2027',
    'Calle 17 # 96-45',
    '0098123456',
  ];
  assert.deepEqual(lacking(text, kept), []);
  const secrets = [
    'Ospina',
    'Cárdenas',
    '4.66',
    '74.14',
    '43.123',
    '310 555',
    '80.000',
    'Marta Gil',
  ];
  assert.deepEqual(found(text, [...secrets, ...PAY]), []);
  assert.ok(!pdf.includes('GPSLatitude'));
});

test('the way to the pickup is drawn in the full copy alone', async () => {
  const draw = async (copy) =>
    (await drawingOfPdf(await pdfOf(owner, service, `copy=${copy}`))).shapes;
  const before = [await draw('full'), await draw('customer')];
  const home = { lat: pickupSite.lat - 0.36, lng: pickupSite.lng };
  await haul.ping(
    northbound({ startAt: leftHomeAt, count: 59, everyMs: MINUTE, kmh: 40, from: home }),
  );
  assert.notDeepEqual(await draw('full'), before[0]);
  assert.deepEqual(await draw('customer'), before[1]);
});

test('a photographed paper or incident reaches the customer only while it is released', async () => {
  const releases = `/ops${haul.path}/releases`;
  const shown = async (copy) =>
    found(await pdfOf(owner, service, `copy=${copy}`), [paperJpeg, incidentJpeg]);
  assert.deepEqual(await shown('full'), [paperJpeg, incidentJpeg]);
  assert.deepEqual(await shown('customer'), []);

  await agent.ok.put(`${releases}/${paper.id}`, { isReleased: true });
  await agent.ok.put(`${releases}/${paper.id}`, { isReleased: true });
  assert.deepEqual(await shown('customer'), [paperJpeg]);
  assert.match(await wordsOf(owner, service, 'copy=customer'), /One more photo is on file/);
  const { items } = await agent.ok.get(releases);
  assert.deepEqual(
    items.map(({ isReleased }) => isReleased),
    [false, true],
  );

  await agent.ok.put(`${releases}/${paper.id}`, { isReleased: false });
  assert.deepEqual(await shown('customer'), []);
});

test('names in any Latin spelling print, and photos are upright however they were stored', async () => {
  const names = 'Nguyễn Thị Łucja Şahin-Țăran, Dvořák Þórðar, Jɨdo Ɗanjuma Ọlá';
  const other = await startHaul(server, make, { shipperName: 'Müller & Søn'.normalize('NFD') });
  await make.driveTo(other.driver, other.service, 'loading');
  const cards = [2, 3, 4, 5, 6, 7, 8].map((orientation) => testCard({ orientation }));
  for (const jpeg of cards) await other.photo('loading', { jpeg });
  const pdf = await pdfOf(other.driver, await finishHaul(other, { receiverName: names }));
  assert.deepEqual(lacking(await textOfPdf(pdf), [names, 'Müller & Søn']), []);

  // The signature comes first.
  const pictures = (await drawingOfPdf(pdf)).pictures.slice(1);
  for (const [at, card] of cards.entries()) {
    const [a, b, c, d] = pictures[at];
    const shown = [];
    for (const [corner, colour] of describePicture(card).corners.entries()) {
      // On a page, y grows upwards.
      const [x, y] = [corner % 2 ? 1 : -1, corner < 2 ? 1 : -1];
      shown[Number(a * x + c * y > 0) + 2 * Number(b * x + d * y < 0)] = colour;
    }
    assert.deepEqual(shown, UPRIGHT, `orientation ${at + 2}`);
  }
});

test('there is none before the delivery, and an agent’s record says whose it is', async () => {
  const other = await startHaul(server, make);
  const early = await other.driver.get(`${other.path}/proof.pdf`);
  assert.deepEqual([early.status, early.body.code], [409, 'proof_not_ready']);

  const mediaId = await agent.upload();
  await make.deliverAsAgent(other.service, { note: 'Pago en efectivo', mediaIds: [mediaId] });
  const [row] = await server.context.db.select().from(media).where(eq(media.id, mediaId));
  await server.context.photoStore.remove(keyOf(row));
  const text = await wordsOf(other.owner, other.service);
  const expected = ['recorded by operations', 'no positions to draw', 'no longer stored'];
  assert.deepEqual(lacking(text, expected), []);
  assert.doesNotMatch(text, /efectivo/);
  assert.match(await wordsOf(agent, other.service, 'copy=customer'), /no positions to draw/);
});

test('an archive has one shipper’s deliveries on the region’s days, and no other’s', async () => {
  const hauler = await make.driverWithTruck();
  async function deliverOn(time, shipperName) {
    server.clock.set(`${time}:00-05:00`);
    return (await make.service(hauler, 'delivered', { shipperName })).offer.number;
  }
  await deliverOn('2027-03-31T23:50', 'Café Ñandú');
  const first = await deliverOn('2027-04-01T00:10', 'CAFE ÑANDU');
  await deliverOn('2027-04-01T12:00', 'Café Ñandú del Sur');
  const last = await deliverOn('2027-04-02T23:50', 'Café Ñandú');
  await deliverOn('2027-04-03T00:10', 'Café Ñandú');

  assert.deepEqual((await agent.ok.get('/ops/proofs?from=2027-04-01&to=2027-04-02')).items, [
    { shipper: 'Café Ñandú', proofs: 2, withHeldPhotos: 2 },
    { shipper: 'Café Ñandú del Sur', proofs: 1, withHeldPhotos: 1 },
  ]);
  const wanted = { shipper: ' cafe  ñandu ', from: '2027-04-01', to: '2027-04-02' };
  const { url } = await agent.ok.post('/ops/proofs', wanted);
  const { body, headers } = await server.anonymous.get(url);
  assert.equal(headers.get('transfer-encoding'), 'chunked');
  assert.match(headers.get('content-disposition'), /"cafe-nandu-2027-04-01-2027-04-02\.zip"/);
  const files = unzipSync(body);
  assert.deepEqual(
    Object.keys(files),
    [first, last].map((number) => `proof-of-delivery-${number}.pdf`),
  );
  assert.match(await textOfPdf(Object.values(files)[1]), new RegExp(`#${last} · Customer’s copy`));

  const refusalOf = async (changes) =>
    (await agent.post('/ops/proofs', { ...wanted, ...changes })).body;
  assert.equal((await refusalOf({ shipper: 'Café' })).code, 'no_proofs');
  assert.match((await refusalOf({ to: '2027-03-01' })).fields.to, /cannot be before/);
  assert.equal((await server.anonymous.get(url.replace('=customer', '=full'))).status, 401);
  server.clock.advance(11 * MINUTE);
  assert.equal((await server.anonymous.get(url)).status, 401);
});
