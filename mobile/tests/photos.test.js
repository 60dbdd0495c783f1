import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { describePicture, testCard, UPRIGHT } from '../../tests/support/pictures';
import { navigationRef } from '../app/navigation/navigationRef';
import { launchApp, see, tap } from './support/app';
import { hardware } from './support/hardware';
import { acceptPhoto } from './support/photos';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

/** Opens a service that is loading, at the choice of a photo's source. */
async function beginCapture(name) {
  const driver = await server.make.driverWithTruck(name);
  const { id } = await server.make.service(driver, 'loading');
  const app = await launchApp(server, { as: name });
  await screen.findByRole('tab', { name: 'Offers' });
  navigationRef.navigate('TripDetail', { serviceId: id });
  await tap('Add loading photo');

  /** Waits for the server to have one photo, and for the phone to hold nothing but its copy. */
  async function onlyPhoto() {
    await waitFor(async () =>
      expect((await driver.ok.get(`/services/${id}`)).photos).toHaveLength(1),
    );
    await waitFor(() => expect(hardware.files.size).toBe(1));
    expect(hardware.bitmapsHeld).toBe(0);
    return describePicture([...hardware.files.values()][0]);
  }
  const photos = async () => (await driver.ok.get(`/services/${id}`)).photos;
  return { app, onlyPhoto, photos };
}

test('a denied camera offers the settings and the gallery, whose photo can be turned', async () => {
  hardware.cameraAllowed = false;
  hardware.pickFromGallery = async () => testCard();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { onlyPhoto } = await beginCapture('denied');
  await tap('Take a photo');
  await see('The camera is not allowed');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await tap('Choose from gallery');
  await tap('Rotate');
  await acceptPhoto();
  const corners = ['blue', 'red', 'yellow', 'green'];
  expect(await onlyPhoto()).toEqual({ width: 160, height: 120, corners, hasExif: false });
});

test('the picker and the sheets wait for each other to leave the screen', async () => {
  const answers = [null, testCard()];
  hardware.pickFromGallery = async () => answers.shift();
  await beginCapture('undecided');
  await tap('Choose from gallery');
  await waitFor(() => expect(answers).toHaveLength(1));
  await tap('Choose from gallery');
  await acceptPhoto();
  expect(hardware.neverPresented).toEqual([]);
});

test('a photo chosen while the app was killed comes back to its service', async () => {
  hardware.pickFromGallery = jest.fn(() => new Promise(() => {}));
  const { app, onlyPhoto } = await beginCapture('killed');
  await tap('Choose from gallery');
  await waitFor(() => expect(hardware.pickFromGallery).toHaveBeenCalled());

  hardware.pickedWhileKilled = testCard();
  await app.restart();
  await acceptPhoto();
  expect((await onlyPhoto()).corners).toEqual(UPRIGHT);
});

test('on a full disk nothing is saved, and the photo waits with its place for another try', async () => {
  hardware.gps.place = { lat: 4.61, lng: -74.08 };
  const { onlyPhoto, photos } = await beginCapture('full');
  await tap('Take a photo');
  await tap('Take the photo');
  await see('Check the photo');

  hardware.isDiskFull = true;
  await tap('Use photo');
  await see(/storage is full. The photo was not saved/);

  hardware.isDiskFull = false;
  hardware.gps.place = { lat: 4.7, lng: -74.2 };
  await acceptPhoto();
  expect((await onlyPhoto()).corners).toEqual(UPRIGHT);
  expect(await photos()).toMatchObject([{ lat: 4.61, lng: -74.08 }]);
});
