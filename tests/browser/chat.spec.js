import { fillThread, replyTo, threadOf } from '../support/chat.js';
import { fixturesFor } from '../support/fixtures.js';
import { button, signIn, tab, text } from './support/app.js';
import { addPhoto } from './support/photos.js';
import { expect, test } from './support/test.js';
import { IN_BOGOTA, openService } from './support/trips.js';

test.use(IN_BOGOTA);

const field = (page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, words) => page.getByTestId('message').filter({ hasText: words });
const mark = (page, words, name) => bubble(page, words).getByRole('img', { name, exact: true });

async function openChat(page) {
  await tab(page, 'Account').click();
  await page.getByRole('button', { name: 'Support chat' }).click();
  await expect(field(page)).toBeVisible();
}

async function send(page, words) {
  await field(page).fill(words);
  await button(page, 'Send').click();
}

async function people(server) {
  const make = fixturesFor(server);
  return { make, ana: await make.driverWithTruck('ana'), agent: await make.agent() };
}

test('acceptance check 10: Cancel in transit opens the chat with the service attached', async ({
  page,
  server,
}) => {
  const { make, ana, agent } = await people(server);
  const service = await make.service(ana, 'in_transit');
  await signIn(page, 'ana');
  await openService(page, service);
  await button(page, 'Cancel service').click();

  await expect(text(page, 'Contact support to cancel')).toBeVisible();
  await expect(page.getByTestId('attached-service')).toContainText('Bogotá to Medellín');
  await button(page, 'Need to cancel').click();
  await button(page, 'Send').click();
  await expect(mark(page, 'I need to cancel this service.', 'Sent')).toBeVisible();
  await expect(bubble(page, 'I need to cancel')).toContainText('Service: Bogotá to Medellín');
  expect(await threadOf(agent, ana)).toMatchObject([{ serviceId: service.id }]);
  expect((await ana.ok.get(`/services/${service.id}`)).status).toBe('in_transit');
});

test('acceptance check 11: a message sent offline shows a clock, then a tick, then that it was read', async ({
  page,
  context,
  server,
}) => {
  const { ana, agent } = await people(server);
  const typed = '<b>Peaje</b> de Chusacá 🚚\n& más';
  await signIn(page, 'ana');
  await context.setOffline(true);
  await openChat(page);
  await send(page, typed);
  await expect(mark(page, '<b>Peaje</b>', 'Waiting to send')).toBeVisible();
  expect(await threadOf(agent, ana)).toEqual([]);

  await context.setOffline(false);
  await expect(mark(page, '<b>Peaje</b>', 'Sent')).toBeVisible();
  expect(await threadOf(agent, ana)).toMatchObject([{ text: typed }]);
  await agent.ok.post(`/ops/threads/${ana.id}/read`, { seq: 1 });
  await expect(mark(page, '<b>Peaje</b>', 'Read')).toBeVisible();
});

test('a reply shows a banner and a badge, and a refused message can be sent again', async ({
  page,
  server,
}) => {
  const { ana, agent } = await people(server);
  const firstPoll = page.waitForResponse('**/notifications*');
  await signIn(page, 'ana');
  await firstPoll;
  await replyTo(agent, ana, 'Is all well?');
  await expect(tab(page, 'Account')).toContainText('1');
  await page.getByRole('button', { name: 'Andrea from support replied' }).click();
  await expect(bubble(page, 'Is all well?')).toContainText('Andrea');

  await server.setSwitches({ refuse: true });
  await send(page, 'Yes');
  await expect(bubble(page, 'Yes')).toContainText('Not sent: The test server is set to refuse');
  await server.setSwitches({ refuse: false });
  await button(page, 'Try again').click();
  await expect(mark(page, 'Yes', 'Sent')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Account')).toHaveText('Account');
});

test('a long thread draws only its end, and stays still while old messages are read', async ({
  page,
  server,
}) => {
  const { ana, agent } = await people(server);
  await fillThread(server.context, ana, agent, 10_000);
  await signIn(page, 'ana');
  await openChat(page);
  await expect(bubble(page, 'Message 10000')).toBeInViewport();
  expect(await page.getByTestId('message').count()).toBeLessThanOrEqual(100);

  const old = bubble(page, 'Message 9940');
  await expect(async () => {
    await page.getByTestId('messages').evaluate((list) => (list.scrollTop += 400));
    await expect(old).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const place = await old.boundingBox();
  await replyTo(agent, ana, 'Fresh news');
  const toNewest = button(page, 'Go to the newest message');
  await expect(toNewest.locator('..')).toHaveText('1');
  expect(await old.boundingBox()).toEqual(place);

  await toNewest.click();
  await expect(bubble(page, 'Fresh news')).toBeInViewport();
});

test('photos go both ways, from the tray to the thread', async ({ page, server }) => {
  const { ana, agent } = await people(server);
  await replyTo(agent, ana, 'Is it this gate?', { mediaId: await agent.upload() });
  await signIn(page, 'ana');
  await openChat(page);
  await expect(bubble(page, 'Is it this gate?').locator('img')).toBeVisible();

  await addPhoto(page, button(page, 'Attach a photo'));
  await expect(button(page, 'Remove: Attached photo 1')).toBeVisible();
  await send(page, 'No, this one');
  await expect(mark(page, 'No, this one', 'Sent')).toBeVisible();
  await expect(button(page, 'Remove: Attached photo 1')).toBeHidden();
  const [, { mediaId }] = await threadOf(agent, ana);
  expect((await agent.get(`/media/${mediaId}`)).status).toBe(200);
});

test('a stuck photo takes its text along only after a question', async ({ page, server }) => {
  const { ana, agent } = await people(server);
  await signIn(page, 'ana');
  await openChat(page);
  await page.route('**/media', (route) => route.abort());
  await addPhoto(page, button(page, 'Attach a photo'));
  await send(page, 'Accident at km 40');
  await button(page, 'Delete').click();
  await expect(page.getByText('Its text is deleted with the photo')).toBeVisible();
  await button(page, 'Keep it').click();
  await button(page, 'Send without the photo').click();
  await expect(mark(page, 'Accident at km 40', 'Sent')).toBeVisible();
  expect(await threadOf(agent, ana)).toMatchObject([{ text: 'Accident at km 40', mediaId: null }]);
});
