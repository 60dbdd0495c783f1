import { act, screen, waitFor } from '@testing-library/react-native';
import { answer, launchApp, openTab, see, tap, type, untilGone } from './support/app';
import { addPhotoTo, pickDate } from './support/forms';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

const vehiclesOf = async (client) => (await client.ok.get('/vehicles')).items;

async function openVehicles(name) {
  const app = await launchApp(server, { as: name });
  await openTab('Vehicles');
  return app;
}

async function openNewVehicle() {
  await tap('Add vehicle or trailer');
  await tap('Vehicle');
}

test('a new user fills in a profile and a vehicle, through a restart, with the phone’s pickers', async () => {
  const expiry = server.make.dateIn(20);
  const app = await launchApp(server, { as: 'nora' });
  await type('Full name', 'Nora Díaz');
  await type('National ID number', '52123456');
  await type('Phone', '3105550000');
  await tap('Owner', 'radio');
  await tap(/^I authorise/, 'checkbox');
  expect(screen.getByLabelText('National ID number')).toHaveDisplayValue('52.123.456');
  await tap('Save');
  await see('No vehicles yet');

  await openNewVehicle();
  await type('Plate', 'abc1234');
  await type('Capacity', '400');
  await tap('Save');
  await see(/three letters and three digits/);
  await see('Enter a capacity between 500 and 60000 kg');

  await type('Plate', 'abc123');
  await tap(/^Body type/);
  await tap('Tanker', 'radio');
  await untilGone('Flatbed');
  await type('Brand', 'Hino');
  await type('Model year', '2020');
  await type('Capacity', '10,000');
  await pickDate('Insurance expiry date', expiry);
  await addPhotoTo('Registration card photo');

  await app.restart();
  await openTab('Vehicles');
  await openNewVehicle();
  await see(/not saved yet/);
  await addPhotoTo('Insurance photo');
  await tap('Save');
  await see('Pending review');
  await see(/^Insurance expires on/);

  const nora = await server.signIn('nora');
  await waitFor(async () =>
    expect(await vehiclesOf(nora)).toMatchObject([
      { plate: 'ABC123', bodyType: 'tanker', capacityKg: 10_000, insuranceExpiry: expiry },
    ]),
  );
  await waitFor(() =>
    expect([...hardware.files.keys()].filter((uri) => uri.includes('/documents/'))).toEqual([]),
  );
});

test('a rejected trailer shows the reason, and can be resubmitted', async () => {
  const ana = await server.make.person('ana');
  const { id, version, plate } = await server.make.trailer(ana);
  const review = { status: 'rejected', rejectReason: 'The card is blurred', version };
  await (await server.make.agent()).ok.post(`/ops/trailers/${id}/review`, review);
  await openVehicles('ana');
  await see('The card is blurred');
  await tap(new RegExp(plate));
  await tap('Resubmit');
  await see(`${plate} was sent for review`);
  await untilGone('The card is blurred');
  expect((await ana.ok.get('/trailers')).items[0].status).toBe('pending_review');
});

test('a vehicle cannot be deleted on an active service, and can after it', async () => {
  const bea = await server.make.driverWithTruck('bea');
  const service = await server.make.service(bea);
  const app = await openVehicles('bea');
  await tap(new RegExp(bea.vehicle.plate));
  await tap('Delete vehicle');
  await see('This vehicle is on an active service');
  await tap('OK');
  await untilGone('This vehicle is on an active service');

  await bea.ok.post(`/services/${service.id}/cancel`, server.make.cancelInput());
  await waitFor(() =>
    expect(app.core.store.getState().records.vehicle[bea.vehicle.id].busy).toBe(false),
  );
  await app.setOffline(true);
  await tap('Delete vehicle');
  await answer(`Delete ${bea.vehicle.plate}?`, 'Delete vehicle');
  await see('No vehicles yet');
  await see(`${bea.vehicle.plate} will be deleted as soon as this is sent`);
  await app.setOffline(false);
  await waitFor(async () => expect(await vehiclesOf(bea)).toEqual([]));
});

test('an assigned driver cannot edit the vehicle, and can leave it', async () => {
  const owner = await server.make.person();
  const luis = await server.make.person('luis', { roles: ['driver'] });
  const { plate } = await server.make.hiredVehicle(owner, luis);
  await openVehicles('luis');
  await see(plate);
  expect(screen.queryByRole('button', { name: new RegExp(plate) })).toBeNull();

  await tap('Leave this vehicle');
  await answer(`Stop driving ${plate}?`, 'Leave this vehicle');
  await see('No vehicles yet');
  await waitFor(async () => expect(await vehiclesOf(owner)).toMatchObject([{ driverId: null }]));
});

test('a reminder that is due is shown, the next is left with the system, and a tap opens the form', async () => {
  await server.make.driverWithTruck('remy', { insuranceExpiry: server.make.dateIn(20) });
  await launchApp(server, { as: 'remy' });
  await waitFor(() => expect(hardware.scheduled.size).toBe(3));
  const [{ content, trigger }] = hardware.scheduled.values();
  expect([...hardware.tray.values()]).toEqual([content]);
  expect(trigger).toMatchObject({ type: 'timeInterval', channelId: 'updates' });
  expect(Math.abs(trigger.seconds / 86_400 - 13)).toBeLessThan(1);

  await act(async () =>
    hardware.events.emit('notificationTap', { notification: { request: { content } } }),
  );
  await see('Insurance expiry date');
});
