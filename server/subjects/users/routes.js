import { User } from '@freight/domain/contract/users';
import { idParams } from '@freight/domain/schemas/fields';
import { consentSchema, suspensionSchema } from '@freight/domain/schemas/profile';
import { recordConsent } from './consent.js';
import { presentUser } from './present.js';
import { loadUser } from './profile.js';
import { setSuspension } from './suspension.js';

export async function userRoutes(app, { context }) {
  app.get('/me', { schema: { summary: 'The signed-in user', reply: User } }, async ({ user }) =>
    presentUser(await loadUser(context.db, user.id), user),
  );

  app.post(
    '/me/consent',
    { schema: { summary: 'Authorise the use of one’s data', body: consentSchema, reply: User } },
    async ({ user, body }) =>
      presentUser(await recordConsent(context, user.id, body.policyVersion), user),
  );

  app.post(
    '/ops/users/:id/suspend',
    {
      schema: {
        summary: 'Keep a person from new services, or lift that. They are shown the note',
        params: idParams,
        body: suspensionSchema,
        reply: User,
      },
    },
    async ({ params, body }) => {
      const user = await setSuspension(context, params.id, body);
      return presentUser(user, { isAgent: context.settings.opsEmails.includes(user.email) });
    },
  );
}
