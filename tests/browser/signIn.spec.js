import { PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { button, text } from './support/app.js';
import { expect, test } from './support/test.js';

let google;
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverOptions: async ({}, use) => {
    google = await startGoogle();
    await use({ env: PRODUCTION_ENV, settings: { googleKeysUrl: google.keysUrl, isDemo: false } });
    google.stop();
  },
});

/** Stands in for Google's page, which sends the popup back with what `answer(query)` gives. */
function answerAsGoogle(context, answer) {
  return context.route('https://accounts.google.com/**', async (route) => {
    const query = Object.fromEntries(new URL(route.request().url()).searchParams);
    const reply = new URLSearchParams({ state: query.state, ...(await answer(query)) });
    const body = `<script>location.replace(${JSON.stringify(`${query.redirect_uri}#${reply}`)})</script>`;
    await route.fulfill({ contentType: 'text/html', body });
  });
}

test('Google’s popup signs in, and a refusal or a replayed token says so', async ({
  page,
  context,
}) => {
  const answers = [
    () => ({ error: 'access_denied' }),
    async () => ({ id_token: await google.idToken({ nonce: 'of-another-request' }) }),
    async ({ nonce, client_id: aud }) => ({ id_token: await google.idToken({ nonce, aud }) }),
  ];
  await answerAsGoogle(context, (query) => answers.shift()(query));
  await page.goto('/app/');

  await button(page, 'Sign in with Google').click();
  await expect(text(page, 'Sign-in was cancelled')).toBeVisible();
  await expect(text(page, 'Demo accounts')).toBeHidden();
  await button(page, 'Sign in with Google').click();
  await expect(text(page, 'Google sign-in did not work')).toBeVisible();
  await button(page, 'Sign in with Google').click();
  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('id_token');
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/app/');
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(text(second, 'The app is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(button(second, 'Sign in with Google')).toBeVisible();
});
