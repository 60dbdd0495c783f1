import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptOf } from '@freight/domain/receipt';
import { startClockedTrip } from '../support/clockedTrip.js';
import { HOUR } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';

const { server, make, agent } = await startMarketplace();
const { clock } = server;

const codeOf = ({ status, body }) => [status, body.code];

test('a mark is the driver’s, follows its step, and is stored once', async () => {
  const { id, path, driver, owner } = await startClockedTrip(server, make, 'loading');
  const post = (input, client = driver) => client.post(`${path}/marks`, input);
  const mark = make.markInput('loading_started');
  assert.deepEqual(codeOf(await post(mark, owner)), [403, 'driver_only']);
  assert.deepEqual(codeOf(await post(make.markInput('lunch'))), [400, 'invalid_input']);
  assert.deepEqual(codeOf(await post(make.markInput('arrived_delivery'))), [409, 'mark_too_early']);

  const { body: first } = await post(mark);
  assert.deepEqual([first.status, first.marks[0].at], ['loading', mark.occurredAt]);
  assert.deepEqual((await post(mark)).body, first);
  assert.deepEqual((await post(make.markInput('loading_started'))).body, first);
  await make.driveTo(driver, { id }, 'in_transit');
  assert.deepEqual(codeOf(await post({ ...mark, kind: 'arrived_delivery' })), [409, 'id_reused']);
});

test('a mark that waited for signal keeps its time, also when it comes after Delivered', async () => {
  const { id, path, driver } = await startClockedTrip(server, make);
  const mark = make.markInput('arrived_delivery');
  clock.advance(6 * HOUR);
  await make.driveTo(driver, { id }, 'delivered');
  const { marks } = await driver.ok.post(`${path}/marks`, mark);
  assert.deepEqual([marks[0].at, marks[0].isDoubtful], [mark.occurredAt, false]);
});

test('a mark is doubtful before its step, or if its phone stayed in touch without sending it', async () => {
  const { path, driver, phone } = await startClockedTrip(server, make);
  const heldBack = make.markInput('unloading_started');
  const early = make.markInput('arrived_delivery', { occurredAt: make.timeIn(-6 * HOUR) });
  await driver.ok.post(`${path}/marks`, early);
  const fixAfter = (hours) => ({ lat: 5, lng: -74, time: clock.now() + hours * HOUR });
  await phone.drive([1, 2].map(fixAfter), 1);

  const { marks } = await driver.ok.post(`${path}/marks`, heldBack);
  assert.deepEqual(
    marks.map((mark) => mark.isDoubtful),
    [true, true],
  );
});

test('only a delivery document keeps the receiver’s name and remarks', async () => {
  const { id, path, driver, owner } = await startClockedTrip(server, make);
  const typed = { receiverName: '  Nubia   Cárdenas ', remarks: 'Faltan 2 atados\nUno mojado' };
  await make.addPhoto(driver, { id }, 'delivery', { receiverName: 'Otro', remarks: 'Nada' });
  await make.addPhoto(driver, { id }, 'delivery_document', { receiverName: '', remarks: ' ' });
  await make.addPhoto(driver, { id }, 'delivery_document', typed);
  for (const viewer of [owner, agent]) {
    const receipt = receiptOf(await viewer.ok.get(path));
    assert.deepEqual(receipt, { ...typed, receiverName: 'Nubia Cárdenas' });
  }

  const tooLong = await make.photoInput(driver, 'delivery_document', { remarks: 'x'.repeat(1001) });
  const { body } = await driver.post(`${path}/photos`, tooLong);
  assert.deepEqual(Object.keys(body.fields), ['remarks']);
});
