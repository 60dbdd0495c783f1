import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab, see, tap, type, untilGone } from './support/app';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

const seeMark = (name) => screen.findByRole('img', { name });
const tapOn = (content) => ({ notification: { request: { content } } });

async function openChat() {
  await openTab('Account');
  await tap(/Support chat/);
}

async function launchAs(name) {
  const person = await server.make.person(name);
  const app = await launchApp(server, { as: name });
  await waitFor(() => expect(app.core.store.getState().loads.notifications?.loaded).toBe(true));
  const agent = await server.make.agent();
  const reply = (text) =>
    agent.ok.post(`/ops/threads/${person.id}/messages`, { id: randomUUID(), text });
  return { app, reply };
}

test('a message and a draft written offline survive a restart, and the message goes later', async () => {
  const { app } = await launchAs('ana');
  await app.setOffline(true);
  await openChat();
  await tap('Breakdown');
  await tap('Send');
  await seeMark('Waiting to send');
  await type('Message', 'At km 4');
  await waitFor(async () =>
    expect(await app.core.commands().drafts.read('chat')).toMatchObject({ text: 'At km 4' }),
  );

  await app.restart();
  await openChat();
  await screen.findByDisplayValue('At km 4');
  await see('My vehicle has broken down.');
  await app.setOffline(false);
  await seeMark('Sent');
});

test('a refused message says why, and can be deleted', async () => {
  await launchAs('bea');
  await openChat();
  await server.setSwitches({ refuse: true });
  await type('Message', 'Hello');
  await tap('Send');
  await see('Not sent: The test server is set to refuse every change');
  await server.setSwitches({ refuse: false });
  await tap('Delete');
  await tap('Keep it');
  await untilGone('Delete this message?');
  await see('Hello');
  await tap('Delete');
  await tap('Delete message');
  await untilGone('Hello');
});

test('a reply goes to the tray, and a tap on it opens the chat from a cold start', async () => {
  const { app, reply } = await launchAs('carlos');
  await app.setActive(false);
  await reply('Call us');
  await waitFor(() => expect(hardware.tray.has('chat')).toBe(true));
  const content = hardware.tray.get('chat');
  expect(content).toMatchObject({ title: 'Andrea from support replied', body: 'Call us' });

  hardware.lastNotificationTap = tapOn(content);
  await app.setActive(true);
  await app.restart();
  await see('Call us');
  await screen.findByLabelText('Message');
  expect([hardware.lastNotificationTap, hardware.tray.size]).toEqual([null, 0]);
});

test('a tap while the app is open goes to the notification’s tab', async () => {
  await launchAs('diana');
  await openChat();
  const vehicle = await server.make.approvedVehicle(await server.signIn('diana'));
  const key = `review:${vehicle.id}`;
  await waitFor(() => expect(hardware.tray.has(key)).toBe(true));
  act(() => void hardware.events.emit('notificationTap', tapOn(hardware.tray.get(key))));
  await screen.findByRole('tab', { name: 'Vehicles', selected: true });
});

test('without the permission, a notification is a banner in the app', async () => {
  hardware.notificationsAllowed = false;
  const { reply } = await launchAs('elena');
  await reply('Call us');
  await see('Andrea from support replied');
  expect(hardware.tray.size).toBe(0);
});
