import { expect } from '@playwright/test';
import { button, dialog, tab, text } from './app.js';
import { addPhoto, addSignature } from './photos.js';

const STEPS = {
  en_route_pickup: ['Start to pickup', 'Yes, start', 'En route to pickup'],
  loading: ['Arrived and loading', 'Yes, I have arrived', 'Loading'],
  in_transit: ['Loaded and departed', 'Yes, I am leaving', 'In transit'],
  delivered: ['Delivered', 'Yes, it is delivered', 'Delivered'],
};

const ADD_PHOTO = {
  loading: 'Add loading photo',
  delivery: 'Add delivery photo',
  delivery_document: 'Add signed document',
  incident: 'Add incident photo',
};

/** For `test.use`: a phone that lets the app see where it is, which Start needs. */
export const IN_BOGOTA = {
  permissions: ['geolocation'],
  geolocation: { latitude: 4.6097, longitude: -74.0817 },
};

const inView = (page, testId) =>
  page.getByTestId(testId).and(page.locator(':not([aria-hidden="true"] *):visible'));

/** The cards of the list in view, or the card of one offer. */
export const offerCard = (page, offer) => inView(page, offer ? `offer-${offer.id}` : /^offer-/);
export const serviceCard = (page, service) =>
  inView(page, service ? `service-${service.id}` : /^service-[\da-f]{8}/);

export const timelineRow = (page, words) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').filter({ hasText: words });

export const expectStatus = (page, label) =>
  expect(inView(page, 'service-summary').getByText(label, { exact: true })).toBeVisible();

/** From Offer detail to Service detail. */
export async function acceptShownOffer(page) {
  await button(page, 'Accept').click();
  await button(dialog(page), 'Accept load').click();
  await expectStatus(page, 'Assigned');
}

/** From the Offers list to Service detail. */
export async function acceptOffer(page, offer) {
  await offerCard(page, offer).click();
  await acceptShownOffer(page);
}

/** From any tab to Service detail. */
export async function openService(page, service, section = 'Active') {
  await tab(page, 'My services').click();
  await tab(page, section).click();
  await serviceCard(page, service).click();
  await expect(inView(page, 'service-summary')).toBeVisible();
}

/** On Service detail, taps and confirms the step that enters `status`. */
export async function takeStep(page, status) {
  const [name, yes, label] = STEPS[status];
  await button(page, name).click();
  const [confirmation, disclosure] = [yes, 'Continue'].map((each) => button(dialog(page), each));
  await expect(confirmation.or(disclosure)).toBeVisible();
  if (await disclosure.isVisible()) await disclosure.click();
  await confirmation.click();
  await expectStatus(page, label);
}

export async function cancelService(page, reason, note) {
  await button(page, 'Cancel service').click();
  await dialog(page).getByRole('radio', { name: reason }).click();
  if (note) await dialog(page).getByLabel('Note (optional)').fill(note);
  await button(dialog(page), 'Continue').click();
  await button(dialog(page), 'Yes, cancel it').click();
  await expectStatus(page, 'Cancelled');
}

export const expectProofReceived = (page) =>
  expect(text(page, 'Proof of delivery received')).toBeVisible();

export const addTripPhoto = (page, kind) => addPhoto(page, button(page, ADD_PHOTO[kind]));

export const signForDelivery = (page) =>
  addSignature(page, button(page, ADD_PHOTO.delivery_document));
