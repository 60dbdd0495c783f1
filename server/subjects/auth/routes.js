import { Refreshed, SignedIn, SignedOut } from '@freight/domain/contract/auth';
import { deviceSchema as device } from '@freight/domain/schemas/diagnostics';
import { z } from 'zod';
import { presentUser } from '../users/present.js';
import { createIdentifier } from './identity.js';

const token = z.string().min(1, 'value_missing').max(8192);
const withRefreshToken = z.object({ refreshToken: token });

export async function authRoutes(app, { context }) {
  const { sessions } = context;
  const identify = createIdentifier(context);
  const config = { public: true };

  app.post(
    '/auth/google',
    {
      config,
      schema: {
        summary: 'Sign in with a Google ID token',
        body: z.object({ idToken: token, device }),
        reply: SignedIn,
      },
    },
    async ({ body }) => {
      const person = await identify(body.idToken);
      const { user: row, ...tokens } = await sessions.open(person, body.device);
      const user = presentUser(row, sessions.authenticate(tokens.accessToken).user);
      return { ...tokens, isNew: user.isNew, user };
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Get a new access token',
        body: withRefreshToken.extend({ device }),
        reply: Refreshed,
      },
    },
    async ({ body }) => ({ accessToken: await sessions.refresh(body.refreshToken, body.device) }),
  );

  app.post(
    '/auth/sign-out',
    {
      config,
      schema: { summary: 'End this device’s session', body: withRefreshToken, reply: SignedOut },
    },
    async ({ body }) => {
      await sessions.close(body.refreshToken);
      return { signedOut: true };
    },
  );
}
