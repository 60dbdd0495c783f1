import { Reference } from '@freight/domain/contract/shapes';
import { deleteAccount } from './deleteAccount.js';

export async function accountDeletionRoutes(app, { context }) {
  app.delete(
    '/me',
    { schema: { summary: 'Delete the account', reply: Reference } },
    async ({ user }) => {
      await deleteAccount(context, user.id);
      return { id: user.id };
    },
  );
}
