import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  selectLocatedTrucks,
  selectSightings,
} from '../../mobile/app/services/features/whereabouts/selectors.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';
import { MINUTE, pingOf } from '../support/tracks.js';

const { server, make } = await startMarketplace();

function report(driver, { id }, lat) {
  server.clock.advance(MINUTE);
  const ping = pingOf({ lat, lng: -75.2, time: server.clock.now(), accuracyM: 8 });
  return driver.ok.post(`/services/${id}/pings`, { pings: [ping] });
}

const listOn = ({ state }) =>
  selectLocatedTrucks(state).map(({ vehicle, standing, position }) => [
    vehicle.plate,
    standing,
    position?.lat,
  ]);

test('an owner’s phone keeps a truck’s position offline, and only while its service runs', async (t) => {
  const { owner, driver } = await make.ownerAndDriver({ plate: 'ZZZ111' });
  await make.vehicle(owner, { plate: 'AAA222' });
  await make.hiredVehicle(owner, await make.person(), { plate: 'MMM333' });
  const service = await make.service(driver, 'in_transit');
  await report(driver, service, 4.4);
  const phone = await phoneOf(t, owner, { now: server.clock.now, timing: { fleetPoll: 50 } });
  await phone.until((state) => selectSightings(state)[service.id]);
  await phone.commands.refresh('sightings');
  assert.equal(phone.requestsTo('/fleet/positions').length, 1);
  assert.deepEqual((await driver.ok.get('/fleet/positions')).items, []);

  const unwatch = phone.commands.whereabouts.watch();
  await report(driver, service, 4.41);
  await phone.until((state) => selectSightings(state)[service.id].lat === 4.41);
  unwatch();
  phone.setOffline(true);
  await phone.restart();
  assert.deepEqual(listOn(phone), [
    ['ZZZ111', 'busy', 4.41],
    ['MMM333', 'free', undefined],
    ['AAA222', 'unavailable', undefined],
  ]);

  await make.cancelAsAgent(service, { reopen: false });
  await report(driver, service, 4.42);
  assert.deepEqual((await owner.ok.get('/fleet/positions')).items, []);
  phone.setOffline(false);
  await phone.until((state) => !selectSightings(state)[service.id]);
});
