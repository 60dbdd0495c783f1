import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { button, demoAccount, tab, text } from '../../tests/browser/support/app.js';
import { goTo, openConsole, tableRows } from '../../tests/browser/support/console.js';
import { addPhoto } from '../../tests/browser/support/photos.js';
import * as trips from '../../tests/browser/support/trips.js';
import { replyTo } from '../../tests/support/chat.js';

const MINUTE = 60_000;
const SETTLE_MS = 1200;
// Five minutes without a fix would be drawn as a gap.
const FIX_MINUTES = 4;

// The road from Bogotá towards Medellín, as [latitude, longitude, minutes from the last point].
const YARD = [4.61, -74.08];
const ROAD = [
  [4.81, -74.35, 50],
  [5.01, -74.47, 45],
  [5.07, -74.6, 30],
  [5.2, -74.74, 40],
  [5.45, -74.66, 35],
];
const ROAD_WITHOUT_SIGNAL = [
  [5.88, -74.64, 55],
  [5.98, -74.99, 50],
];
const LAST_STRETCH = [
  [6.14, -75.26, 60],
  [6.245, -75.57, 60],
];

async function shoot(page) {
  await page.mouse.move(0, 0);
  await pause(SETTLE_MS);
  return page.screenshot();
}

/** One driver's day, from the list of offers to the earnings. Gives each picture's screenshots. */
export async function playStory({ server, openPhone, openDesk, photos }) {
  const pictures = { offers: [], tracking: [], chat: [], owner: [], queue: [], console: [] };
  const phone = await openPhone();
  const keep = async (name, page = phone) => pictures[name].push(await shoot(page));
  const context = phone.context();
  const back = () => button(phone, 'Back').click();
  const runningTrip = phone.getByRole('button', { name: /^Open the running service/ });
  let place = YARD;

  async function pass(minutes) {
    server.clock.advance(minutes * MINUTE);
    await phone.clock.setSystemTime(server.clock.now());
  }

  async function drive(road) {
    await pause(SETTLE_MS);
    for (const [lat, lng, minutes] of road) {
      const fixes = Math.ceil(minutes / FIX_MINUTES);
      for (let left = fixes; left > 0; left -= 1) {
        place = [place[0] + (lat - place[0]) / left, place[1] + (lng - place[1]) / left];
        await pass(minutes / fixes);
        await context.setGeolocation({ latitude: place[0], longitude: place[1], accuracy: 8 });
        await pause(150);
      }
    }
    await phone.clock.fastForward(MINUTE / 2);
    server.clock.advance(MINUTE / 2);
  }

  async function write(words) {
    await phone.getByRole('textbox', { name: 'Message' }).fill(words);
    await button(phone, 'Send').click();
    await phone.getByTestId('message').filter({ hasText: words }).waitFor();
  }

  async function answer(words) {
    await pause(SETTLE_MS);
    await pass(2);
    await replyTo(await server.signIn('agent'), await server.signIn('driver'), words);
    await phone.getByTestId('message').filter({ hasText: words }).waitFor();
    await pass(1);
  }

  const ownersPhone = await openPhone();
  await ownersPhone.goto('/app/');
  await demoAccount(ownersPhone, 'Fleet on the road').click();
  await tab(ownersPhone, 'Vehicles').click();
  await text(ownersPhone, 'Where my trucks are').click();
  await ownersPhone.locator('html[data-offline-ready=true]').waitFor();
  await keep('owner', ownersPhone);
  await ownersPhone.close();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: place[0], longitude: place[1] });
  await phone.goto('/app/');
  await demoAccount(phone, 'Driver').click();
  await phone.locator('html[data-offline-ready=true]').waitFor();
  await keep('offers');
  await button(phone, 'Fits my vehicles').click();
  await trips
    .offerCard(phone)
    .filter({ hasText: /Bogotá.*Medellín.*Acero/ })
    .click();
  await keep('offers');
  await trips.acceptShownOffer(phone);

  // The sample load is picked up some days after it is offered.
  const [service] = (await (await server.signIn('driver')).ok.get('/services?section=active'))
    .items;
  await pass((Date.parse(service.offer.pickupFrom) - server.clock.now()) / MINUTE - 30);
  await trips.takeStep(phone, 'en_route_pickup');
  await drive([[...YARD, 25]]);
  await trips.takeStep(phone, 'loading');
  await drive([[...YARD, 48]]);
  await addPhoto(phone, button(phone, 'Add loading photo'), photos.loaded);
  await trips.takeStep(phone, 'in_transit');
  await drive(ROAD);
  await text(phone, 'Last position: just now').waitFor();
  await keep('tracking');

  await phone.getByRole('button', { name: /^Chat with support/ }).click();
  await button(phone, 'Send').waitFor();
  await keep('chat');
  await write('The road is closed after La Dorada.');
  await answer('Thanks, Carlos. We have told the shipper. Is the load all right?');
  await addPhoto(phone, button(phone, 'Attach a photo'), photos.loaded);
  await write('All strapped down.');
  await answer('Good. One lane opens in ten minutes.');
  await keep('chat');
  await context.setOffline(true);
  await write('Moving again, thank you.');
  await keep('chat');

  await back();
  await drive(ROAD_WITHOUT_SIGNAL);
  await text(phone, 'Last position: just now').waitFor();
  await phone
    .getByTestId('map-truck')
    .evaluate((truck) => truck.scrollIntoView({ block: 'center' }));
  await keep('tracking');
  await back();
  await tab(phone, 'My services').click();
  await keep('tracking');
  await context.setOffline(false);
  await phone.getByRole('button', { name: / 0 To send$/ }).waitFor();

  const owner = await server.signIn('driver');
  const link = await owner.ok.post(`/services/${service.id}/links`, { id: randomUUID() });
  const customersPhone = await openPhone();
  await customersPhone.goto(link.url);
  await keep('owner', customersPhone);

  const desk = await openDesk();
  await openConsole(desk);
  await button(desk, 'Take').first().waitFor();
  await keep('queue', desk);
  await goTo(desk, 'Trips');
  await tableRows(desk).getByRole('link', { name: 'WHK482' }).click();
  await keep('console', desk);

  await runningTrip.click();
  await drive(LAST_STRETCH);
  await addPhoto(phone, button(phone, 'Add delivery photo'), photos.unloaded);
  await trips.signForDelivery(phone);
  await trips.takeStep(phone, 'delivered');
  await trips.expectProofReceived(phone);
  await text(phone, 'Timeline').evaluate((heading) =>
    heading.parentElement.previousElementSibling.scrollIntoView(),
  );
  await keep('offers');

  await back();
  await tab(phone, 'Account').click();
  await text(phone, 'Earnings').click();
  await phone.getByTestId(`account-${service.id}`).waitFor();
  await keep('owner');
  return pictures;
}
