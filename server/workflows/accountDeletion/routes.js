import { deleteAccount } from './deleteAccount.js';

export async function accountDeletionRoutes(app, { context }) {
  app.delete('/me', { schema: { summary: 'Delete the account' } }, async ({ user }) => {
    await deleteAccount(context, user.id);
    return { id: user.id };
  });
}
