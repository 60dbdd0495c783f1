import { sessions } from '../../server/db/schema/users.js';
import { AGENT_EMAIL, CLIENT_IDS, PRODUCTION_ENV, startGoogle } from '../support/google.js';
import { button, expect, expectAccessible, field, openConsole, test } from './support/console.js';

const withGoogle = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  google: async ({}, use) => {
    const google = await startGoogle();
    await use(google);
    google.stop();
  },
  serverOptions: ({ google }, use) =>
    use({ env: PRODUCTION_ENV, settings: { googleKeysUrl: google.keysUrl } }),
});

/** Plays Google's page, which sends the browser back with a token. Gives what it was asked. */
async function signInWithGoogle(page, google, { state, ...claims }) {
  let asked;
  async function answer(route) {
    asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const fragment = new URLSearchParams({
      state: state ?? asked.state,
      id_token: await google.idToken({ nonce: asked.nonce, ...claims }),
    });
    await route.fulfill({
      status: 302,
      headers: { location: `${asked.redirect_uri}#${fragment}` },
    });
  }
  await page.route('https://accounts.google.com/o/oauth2/v2/auth?*', answer, { times: 1 });
  await Promise.all([page.waitForEvent('load'), button(page, 'Sign in with Google').click()]);
  return asked;
}

withGoogle(
  'Google admits a listed address, from a sign-in that this tab started',
  async ({ page, server, google }) => {
    const agent = { sub: 'agent', email: AGENT_EMAIL };
    await page.goto('/console/benefits');
    await expect(button(page, 'Sign in with Google')).toBeVisible();
    await expectAccessible(page);

    const asked = await signInWithGoogle(page, google, agent);
    expect(asked).toMatchObject({
      client_id: CLIENT_IDS[0],
      response_type: 'id_token',
      redirect_uri: `${server.url}/console/`,
    });
    await expect(page.getByText(AGENT_EMAIL)).toBeVisible();
    await expect(page).toHaveURL('/console/benefits');
    await button(page, 'Sign out').click();

    for (const [answer, problem] of [
      [{ ...agent, state: 'another' }, 'not started here'],
      [{ ...agent, nonce: asked.nonce }, 'not started here'],
      [{ email: 'ana@example.com' }, 'not an operations agent'],
    ]) {
      await signInWithGoogle(page, google, answer);
      await expect(page.getByRole('alert')).toContainText(problem);
    }
  },
);

test('typed text outlives an ended session, but not a sign-out, in any tab', async ({
  page,
  context,
  server,
}) => {
  await openConsole(page, 'offers/new');
  await field(page, 'Shipper name').fill('Aceros');
  await server.context.db.update(sessions).set({ revokedAt: new Date() });
  server.context.realtime.dropConnections();
  await expect(page.getByRole('alert')).toContainText('Your session has ended');
  await button(page, 'Sign in as the test agent').click();
  await expect(field(page, 'Shipper name')).toHaveValue('Aceros');

  const otherTab = await context.newPage();
  await otherTab.goto('/console/');
  await button(otherTab, 'Sign out').click();
  await button(page, 'Sign in as the test agent').click();
  await expect(field(page, 'Shipper name')).toHaveValue('');
});
