// A phone retries a 5xx for ever, so one unreadable value would block its whole queue.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startMarketplace } from '../support/marketplace.js';
import { assertInvalid, assertRefused } from '../support/refusals.js';

const { make, agent } = await startMarketplace();
const driver = await make.driverWithTruck();
const { id, offerId } = await make.service(driver);

const NEVER_VALID = ['a\0b', 'a\ud800b', 'x'.repeat(1001), 1e308, -1e21, { a: 1 }, [[]]];
const NOT_A_TIME = [
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2031-02-30',
  '9999-12-31T23:59:59-23:59',
];

const WRITES = [
  [driver, 'put', '/me', await make.profileInput(driver, { saveId: randomUUID() })],
  [
    driver,
    'put',
    `/vehicles/${randomUUID()}`,
    await make.vehicleInput(driver, { driverPhone: null }),
  ],
  [driver, 'put', `/trailers/${randomUUID()}`, await make.trailerInput(driver)],
  [
    driver,
    'post',
    `/offers/${offerId}/accept`,
    { serviceId: id, vehicleId: id, trailerId: id, offerVersion: 1 },
  ],
  [driver, 'post', `/services/${id}/status`, make.stepInput('en_route_pickup')],
  [driver, 'post', `/services/${id}/cancel`, make.cancelInput({ note: 'Rain' })],
  [
    driver,
    'post',
    `/services/${id}/photos`,
    await make.photoInput(driver, 'loading', { lat: 4, lng: -74 }),
  ],
  [agent, 'post', '/ops/offers', make.offerInput()],
  [
    agent,
    'patch',
    `/ops/offers/${offerId}`,
    { payAmount: '1', pickupTo: make.timeIn(), version: 1 },
  ],
  [agent, 'post', `/ops/services/${id}/cancel`, { id, note: 'Rain', reopen: true }],
  [
    agent,
    'post',
    `/ops/vehicles/${id}/review`,
    { status: 'rejected', rejectReason: 'No', version: 1 },
  ],
  [agent, 'put', `/ops/benefits/${id}`, make.benefitInput()],
];

for (const [client, verb, path, valid] of WRITES) {
  test(`${verb} ${path.replace(/[\da-f-]{36}/, ':id')} names the field that it cannot store`, async () => {
    for (const [field, value] of Object.entries(valid)) {
      const isTime = /^\d{4}-\d\d-\d\d(T|$)/.test(value);
      for (const bad of [...NEVER_VALID, ...(isTime ? NOT_A_TIME : [])]) {
        const reply = client[verb](path, { ...valid, [field]: bad });
        if (field === 'roles') await assertRefused(reply, 400, 'invalid_input');
        else await assertInvalid(reply, field);
      }
    }
    for (const body of [null, [], 7, undefined]) {
      assert.equal((await client[verb](path, body)).status, 400);
    }
  });
}
