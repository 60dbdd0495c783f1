import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editableIn } from '@freight/domain/edits/editable';

import { selectEditable } from '../../mobile/app/services/features/accounts/selectors.js';
import { startMarketplace } from '../support/marketplace.js';
import { phoneOf } from '../support/signedInPhone.js';

const { make } = await startMarketplace();

/** An owner's phone, which is offline, and their truck as it and the server have it. */
async function offlineOwner(t) {
  const owner = await make.driverWithTruck();
  const { id } = owner.vehicle;
  const phone = await phoneOf(t, owner);
  phone.setOffline(true);
  await phone.until((state) => !state.connection.online);

  const shown = () => selectEditable(phone.state, 'vehicle', id);
  const stored = async () => (await owner.ok.get('/vehicles')).items[0];
  const edited = (vehicle, changes) => ({ ...editableIn('vehicle', vehicle), ...changes });
  return {
    phone,
    shown,
    stored,
    save: (changes) =>
      phone.commands.accounts.save({ kind: 'vehicle', id, values: edited(shown(), changes) }),
    saveElsewhere: async (changes) =>
      owner.ok.put(`/vehicles/${id}`, edited(await stored(), changes)),
    reconnect() {
      phone.setOffline(false);
      return phone.untilSent();
    },
  };
}

const figuresOf = ({ brand, modelYear, capacityKg }) => [brand, modelYear, capacityKg];

test('saves queued offline merge with another phone’s, through a restart and a lost reply', async (t) => {
  const { phone, shown, stored, save, saveElsewhere, reconnect } = await offlineOwner(t);
  await save({ brand: 'Hino' });
  await save({ brand: 'Mack', modelYear: 2021 });
  await saveElsewhere({ capacityKg: 12_000 });
  await phone.restart();
  const faults = ['dropReply'];
  phone.link.intercept = ({ method }) => (method === 'PUT' ? faults.pop() : undefined);
  await reconnect();

  assert.deepEqual(phone.state.outbox, []);
  assert.deepEqual(figuresOf(await stored()), ['Mack', 2021, 12_000]);
  assert.deepEqual(figuresOf(shown()), ['Mack', 2021, 12_000]);
});

test('a queued save that clashes changes nothing, and the phone holds both values', async (t) => {
  const { phone, shown, stored, save, saveElsewhere, reconnect } = await offlineOwner(t);
  await save({ capacityKg: 11_000, brand: 'Hino' });
  await save({ modelYear: 2021 });
  await saveElsewhere({ capacityKg: 12_000 });
  await reconnect();
  phone.setOffline(true);
  await phone.restart();

  assert.deepEqual(figuresOf(await stored()), ['Kenworth', 2019, 12_000]);
  assert.deepEqual(figuresOf(shown()), ['Kenworth', 2019, 12_000]);
  const { code, values, seen } = shown().refusal;
  assert.equal(code, 'edit_clash');
  assert.deepEqual(figuresOf(values), ['Hino', 2021, 11_000]);
  assert.deepEqual(figuresOf(seen), ['Kenworth', 2019, 10_000]);
});

test('a save that corrects a refused one carries that one’s other changes', async (t) => {
  const { stored, save, reconnect } = await offlineOwner(t);
  await save({ brand: 'Hino', driverPhone: '+573000000002' });
  await save({ driverPhone: null });
  await reconnect();
  assert.equal((await stored()).brand, 'Hino');
});
