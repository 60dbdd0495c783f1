import { idParams } from '@freight/domain/schemas/fields';
import { profileSchema, releaseSchema } from '@freight/domain/schemas/profile';
import { presentUser } from './present.js';
import { loadUser, releaseClaims, saveProfile } from './profile.js';

export async function userRoutes(app, { context }) {
  app.get('/me', { schema: { summary: 'The signed-in user' } }, async ({ user }) =>
    presentUser(await loadUser(context.db, user.id), user),
  );

  app.put(
    '/me',
    { schema: { summary: 'Save the profile', body: profileSchema(context) } },
    async ({ user, body }) => presentUser(await saveProfile(context, user.id, body), user),
  );

  app.post(
    '/ops/users/:id/release',
    {
      schema: {
        summary: 'Free a phone or national ID that this user claimed falsely',
        params: idParams,
        body: releaseSchema(context),
      },
    },
    async ({ params, body }) => {
      const { id, fullName, phone, nationalId } = await releaseClaims(context, params.id, body);
      return { id, fullName, phone, nationalId };
    },
  );
}
