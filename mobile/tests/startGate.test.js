import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { answer, launchApp, openTab, see, tap } from './support/app';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const DISCLOSURE = 'Share your location during trips';
const server = serverForThisFile();

async function tapStart(name, gps) {
  await server.make.service(await server.make.driverWithTruck(name));
  Object.assign(hardware.gps, { access: null }, gps);
  await launchApp(server, { as: name });
  await openTab('My services');
  await tap(/Medellín/);
  await tap('Start to pickup');
  await see(/even when the app is closed or not in use/);
  expect(hardware.gps.prompts).toEqual([]);
  // Play demands a way to decline, and Apple forbids one.
  expect(screen.queryAllByText('Not now')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await answer(DISCLOSURE, 'Continue');
}

test("Start explains first, then shows the system's prompts in order, then tracks", async () => {
  await tapStart('willing', { answer: 'always' });
  await tap('Yes, start');
  await see('Sharing your location');
  expect(hardware.gps.prompts).toEqual(['foreground', 'background']);
  await waitFor(() => expect(hardware.gps.task).not.toBeNull());
});

test.each([
  ['whileInUse', { answer: 'whileInUse' }, /Allowed only while the app is open\. In settings/],
  ['approximate', { answer: 'approximate' }, /turn on precise location/],
  ['denied', { answer: 'denied' }, /Location is not allowed\. In settings/],
  ['off', { isOn: false }, /Location is switched off/],
])(
  'Start is blocked when location is %s, with a way to the settings',
  async (name, gps, reason) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    await tapStart(name, gps);
    await see(reason);
    await answer('Location is needed to start', 'Open settings');
    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
    expect(screen.queryByText('Yes, start')).toBeNull();
    expect(hardware.gps.task).toBeNull();
  },
);
