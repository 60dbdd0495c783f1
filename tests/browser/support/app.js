import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const demoAccount = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
export const dialog = (page) => page.getByRole('dialog');

/** Screens that are covered or in another tab stay in the page; this finds text on the one in view. */
export const text = (page, words, options) =>
  page.getByText(words, options).and(page.locator(':not([aria-hidden="true"] *):visible'));

/** Signs in as `test:<name>`, in either language, and waits until every screen would open offline. */
export async function signIn(page, name) {
  if (!page.url().includes('/app/')) await page.goto('/app/');
  const asNamed = (route, request) =>
    route.continue({ postData: { ...request.postDataJSON(), idToken: `test:${name}` } });
  await page.route('**/auth/google', asNamed, { times: 1 });
  await page.getByRole('button', { name: /^(New account|Cuenta nueva)/ }).click();
  await expect(page.getByRole('button', { name: /Google$/ })).toBeHidden();
  await expect(page.locator('html')).toHaveAttribute('data-offline-ready', 'true');
}

export async function signOut(page) {
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
}
