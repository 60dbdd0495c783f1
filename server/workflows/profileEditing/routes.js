import { declaredIn } from '@freight/domain/contract/trim';
import { Claims, User } from '@freight/domain/contract/users';
import { idParams } from '@freight/domain/schemas/fields';
import { profileSchema, releaseSchema } from '@freight/domain/schemas/profile';
import { presentUser } from '../../subjects/users/present.js';
import { releaseClaims, saveProfile } from './editProfile.js';

export async function profileEditingRoutes(app, { context }) {
  app.put(
    '/me',
    { schema: { summary: 'Save the profile', body: profileSchema(context), reply: User } },
    async ({ user, body }, reply) =>
      presentUser(await saveProfile(context, user.id, body, reply.countLookup.bind(reply)), user),
  );

  app.post(
    '/ops/users/:id/release',
    {
      schema: {
        summary: 'Free a phone or national ID that this user claimed falsely',
        params: idParams,
        body: releaseSchema(context),
        reply: Claims,
      },
    },
    async ({ params, body }) => declaredIn(Claims, await releaseClaims(context, params.id, body)),
  );
}
