import { Refreshed, SignedIn, SignedOut } from '@freight/domain/contract/auth';
import { deviceSchema as device } from '@freight/domain/schemas/diagnostics';
import { id, idParams } from '@freight/domain/schemas/fields';
import { z } from 'zod';
import { Refusal } from '../../platform/errors.js';
import { createCounter } from '../../platform/http/protection.js';
import { presentUser } from '../users/present.js';
import { createIdentifier } from './identity.js';
import { hashOf } from './sessions.js';

const token = z.string().min(1, 'value_missing').max(8192);
const eitherToken = z
  .object({ refreshToken: token.optional(), signOutToken: token.optional() })
  .refine((body) => body.refreshToken || body.signOutToken, {
    path: ['refreshToken'],
    error: 'value_missing',
  });

export async function authRoutes(app, { context }) {
  const { sessions } = context;
  const identify = createIdentifier(context);
  // A carrier puts thousands of phones behind one address, so only failures count against it.
  const config = { public: true, rateLimit: false };
  const [countUse, countFailure] = [createCounter(app), createCounter(app)];
  const countingFailures = (handle) => (request, reply) =>
    handle(request.body, reply).catch(async (error) => {
      if (error instanceof Refusal) await countFailure(request.ip, reply);
      throw error;
    });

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
    countingFailures(async (body, reply) => {
      const person = await identify(body.idToken);
      await countUse(person.subject, reply);
      const { user: row, ...tokens } = await sessions.open(person, body.device);
      const user = presentUser(row, sessions.authenticate(tokens.accessToken).user);
      return { ...tokens, isNew: user.isNew, user };
    }),
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Get a new access token',
        body: z.object({ refreshToken: token, device, heardAt: z.number().optional() }),
        reply: Refreshed,
      },
    },
    countingFailures(async (body, reply) => {
      await countUse(hashOf(body.refreshToken), reply);
      const tokens = await sessions.refresh(body.refreshToken, body.device);
      return { ...tokens, forgotten: context.runs.forgottenAround(body.heardAt) ?? undefined };
    }),
  );

  app.post(
    '/auth/sign-out',
    {
      config,
      schema: { summary: 'End this device’s session', body: eitherToken, reply: SignedOut },
    },
    async ({ body, ip }, reply) => {
      if (!(await sessions.close(body))) await countFailure(ip, reply);
      return { signedOut: true };
    },
  );

  app.post(
    '/ops/users/:id/devices/:deviceId/sign-out',
    {
      schema: {
        summary: 'Sign out a lost phone, which then erases all that it holds, sent or not',
        params: idParams.extend({ deviceId: id }),
        reply: SignedOut,
      },
    },
    async ({ params }) => {
      if (!(await sessions.revokeOne(params.id, params.deviceId)))
        throw new Refusal(404, 'not_found');
      return { signedOut: true };
    },
  );
}
