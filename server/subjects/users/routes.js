import { User } from '@freight/domain/contract/users';
import { presentUser } from './present.js';
import { loadUser } from './profile.js';

export async function userRoutes(app, { context }) {
  app.get('/me', { schema: { summary: 'The signed-in user', reply: User } }, async ({ user }) =>
    presentUser(await loadUser(context.db, user.id), user),
  );
}
