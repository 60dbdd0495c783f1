import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { answer, launchApp, openTab, press, see, tap, type, untilGone } from './support/app';
import { addPhoto, addSignature } from './support/photos';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

const open = (testId) => press(() => screen.getByTestId(testId));

async function takeStep(step, confirmation) {
  await tap(step);
  await tap(confirmation);
}

test('a driver finds an offer, accepts it and delivers it with photos, partly offline', async () => {
  const { make } = server;
  const ana = await make.driverWithTruck('ana');
  const offer = await make.offer();
  await make.offer({ destCity: 'Cali', cargoType: 'Azúcar' });
  const app = await launchApp(server, { as: 'ana' });
  await see(/Azúcar/);
  await tap('Destination: Anywhere');
  await type('Town', 'medellin');
  await answer('Town', /Antioquia/);
  await untilGone(/Azúcar/);

  await open(`offer-${offer.id}`);
  await see('Varilla corrugada en atados de 6 m');
  await takeStep('Accept', 'Accept load');
  Linking.openURL.mockResolvedValueOnce(true);
  await tap('Navigate to Bogotá');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=4.6097,-74.0817&dirflg=d',
      android: 'geo:4.6097,-74.0817?q=4.6097,-74.0817',
    }),
  );
  await tap('Start to pickup');
  await takeStep('Continue', 'Yes, start');
  await takeStep('Arrived and loading', 'Yes, I have arrived');

  await tap('Loaded and departed');
  await see('Add a loading photo first');
  await tap('Not yet');
  await untilGone(/waiting to send/);
  await app.setOffline(true);
  await tap('Loading started');
  await addPhoto('Add loading photo');
  await takeStep('Loaded and departed', 'Yes, I am leaving');
  await addPhoto('Add delivery photo');
  await addSignature('Add signed document', async () => {
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
    await type('Receiver’s name', 'Nubia');
    expect(screen.queryByLabelText('Signing area')).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  });
  await takeStep('Delivered', 'Yes, it is delivered');
  await see('6 updates are waiting to send');

  await app.restart();
  await app.setOffline(false);
  await openTab('My services');
  await openTab('History');
  await tap(/Delivered/);
  await see('Proof of delivery received');
  const [service] = (await ana.ok.get('/services')).items;
  expect(service.status).toBe('delivered');
  expect(service.photos.map(({ kind }) => kind)).toEqual([
    'loading',
    'delivery',
    'delivery_document',
  ]);
  expect(service.photos.at(-1).receiverName).toBe('Nubia');
  expect(service.marks.map(({ kind }) => kind)).toEqual(['loading_started']);
});

test('a refused cancellation is told with the server’s message, and the service stays', async () => {
  const { make } = server;
  const service = await make.service(await make.driverWithTruck('beto'));
  await launchApp(server, { as: 'beto' });
  await openTab('My services');
  await open(`service-${service.id}`);
  await server.setSwitches({ refuse: true });
  await tap('Cancel service');
  await tap('Personal reasons', 'radio');
  await takeStep('Continue', 'Yes, cancel it');
  await see('“Cancel service” was not accepted');
  await server.setSwitches({ refuse: false });
  await tap('OK');
  await screen.findByRole('button', { name: 'Start to pickup' });
});
