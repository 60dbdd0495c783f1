import { expect } from '@playwright/test';
import { t } from '../../../mobile/app/content/index.js';
import { button, demoAccount, dialog, tab, text } from './app.js';
import { acceptPhoto, addPhoto, addSignature, chooseFromGallery } from './photos.js';
import { offerCard, serviceCard } from './trips.js';

const startingWith = (page, words) =>
  page.getByRole('button', { name: new RegExp(`^${words}`) }).first();

/**
 * Walks through every screen of the app on a server with the sample data, in the language of `t`,
 * from a browser that refuses location. `look(name)` is called on each screen.
 */
export async function tourApp(page, look) {
  const tap = (key, params) => button(page, t(key, params)).click();
  const answer = (key) => button(dialog(page), t(key)).click();
  const openTab = (name) => tab(page, t(`common.tabs.${name}`)).click();
  const back = () => tap('common.back');

  async function see(name, sign) {
    await expect(typeof sign === 'string' ? text(page, t(sign)).first() : sign).toBeVisible();
    await look(name);
  }

  async function seeSheet(name, opener) {
    await opener.click();
    await see(name, dialog(page));
    await answer('common.close');
    await expect(dialog(page)).toBeHidden();
  }

  async function signInAs(account) {
    await demoAccount(page, t(`auth.demo.${account}`)).click();
    await expect(page.locator('html')).toHaveAttribute('data-offline-ready', 'true');
  }

  async function takeStep(status) {
    await tap(`trips.steps.${status}`);
    await answer(`trips.questions.${status}.yes`);
  }

  async function offers() {
    await see('offers', offerCard(page).first());
    await seeSheet('town filter', startingWith(page, `${t('offers.origin')}:`));
    await seeSheet('date filter', button(page, t('offers.date')));
    await tap('offers.fitsMyVehicles');
    await expect(offerCard(page).first()).toContainText(t('labels.bodyType.flatbed'));
    await offerCard(page).first().click();
    await see('offer', button(page, t('offers.accept')));
    await tap('offers.accept');
    await see('accept question', 'offers.acceptQuestion');
    await answer('offers.acceptConfirm');
  }

  async function setOff() {
    await see('assigned service', 'trips.steps.en_route_pickup');
    await seeSheet('cancel reasons', button(page, t('trips.cancel')));
    await tap('trips.steps.en_route_pickup');
    await see('location disclosure', 'tracking.disclosure.title');
    await answer('tracking.disclosure.accept');
    await see('no location', 'tracking.cannotStart');
    await answer('tracking.simulate');
    await answer('trips.questions.en_route_pickup.yes');
    await takeStep('loading');
  }

  async function loadAndDeliver() {
    await tap('trips.addPhoto.loading');
    await see('photo sources', 'photos.sources.gallery');
    await chooseFromGallery(page);
    await see('crop', 'photos.crop.use');
    await acceptPhoto(page);
    await see('loading', 'trips.added');
    await tap('photos.view', { label: t('labels.photoKind.loading') });
    await see('photo viewer', button(page, t('photos.zoomIn')));
    await tap('common.close');
    await takeStep('in_transit');
    await see('in transit', 'trips.addPhoto.delivery');
    await addPhoto(page, button(page, t('trips.addPhoto.delivery')));
    const addDocument = button(page, t('trips.addPhoto.delivery_document'));
    await addSignature(page, addDocument, () => look('signature'));
    await back();
    await openTab('Trips');
    await see('active services', startingWith(page, t('tracking.openTrip')));
    await startingWith(page, t('tracking.openTrip')).click();
    await takeStep('delivered');
    await see('delivered', startingWith(page, t('trips.findNextLoad', { town: '' })));
  }

  async function chat() {
    await startingWith(page, t('trips.chatSupport')).click();
    await see('empty chat', 'chat.emptyTitle');
    await tap('chat.phraseNames.delay');
    await tap('chat.send');
    await see('chat', page.getByTestId('message'));
    await back();
    await back();
    await tab(page, t('trips.history')).click();
    await see('history', serviceCard(page).first());
  }

  async function fleet() {
    await openTab('Vehicles');
    await see('vehicles', 'fleet.title');
    await startingWith(page, t('trucks.title')).click();
    await see('trucks', 'trucks.free');
    await back();
    for (const kind of ['vehicle', 'trailer']) {
      await tap('fleet.addLabel');
      await answer(`labels.fleetKind.${kind}`);
      await tap('common.save');
      await see(`${kind} form`, page.getByRole('alert').first());
      await back();
    }
  }

  async function benefitsAndAccount() {
    const benefit = page.getByRole('button', { name: t('benefits.validUntil', { date: '' }) });
    await openTab('Benefits');
    await see('benefits', benefit.first());
    await seeSheet('redeem code', benefit.first());
    await openTab('Account');
    await see('account', 'account.signOut');
    await tap('account.editProfile');
    await see('profile', 'account.fullName');
    await back();
  }

  await page.goto('/app/');
  await see('sign-in', 'auth.demo.title');
  await signInAs('driver');
  await offers();
  await setOff();
  await loadAndDeliver();
  await chat();
  await fleet();
  await benefitsAndAccount();
  await tap('account.signOut');
  await answer('account.signOut');
  await signInAs('fresh');
  await see('profile setup', 'account.fullName');
}
