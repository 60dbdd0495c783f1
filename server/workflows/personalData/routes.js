import { file, Reference } from '@freight/domain/contract/shapes';
import { Download } from '@freight/domain/contract/users';
import { line, record } from '@freight/domain/schemas/fields';
import { createCounter } from '../../platform/http/protection.js';
import { holderOfPass, issuePass } from '../../subjects/auth/passes.js';
import { deleteAccount } from './deleteAccount.js';

const DOWNLOADS = { max: 10, timeWindow: 3_600_000 };

export async function personalDataRoutes(app, { context }) {
  const countDownload = createCounter(app, DOWNLOADS);

  app.post(
    '/me/data',
    {
      schema: { summary: 'A short-lived address for downloading one’s own data', reply: Download },
    },
    async ({ user }) => {
      const { pass, expiresAt } = issuePass(context, 'own-data', user.sessionId);
      return { url: `/me/data.zip?pass=${pass}`, expiresAt };
    },
  );

  app.get(
    '/me/data.zip',
    {
      config: { public: true },
      exposeHeadRoute: false,
      schema: {
        summary: 'One’s own data: a JSON file a table, and the photos that one uploaded',
        querystring: record({ pass: line.default('') }),
        reply: file('application/zip'),
      },
    },
    async ({ query }, reply) => {
      const userId = await holderOfPass(context, 'own-data', query.pass);
      await countDownload(userId, reply);
      const { zipOwnData } = await import('./download.js');
      const zip = await zipOwnData(context, userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="freight-driver.zip"')
        .send(zip);
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account', reply: Reference } },
    async ({ user }) => {
      await deleteAccount(context, user.id);
      return { id: user.id };
    },
  );
}
