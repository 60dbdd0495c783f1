import { file, Reference } from '@freight/domain/contract/shapes';
import { Download } from '@freight/domain/contract/users';
import { line, record } from '@freight/domain/schemas/fields';
import { and, eq, isNull } from 'drizzle-orm';
import { sessions } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';
import { createCounter } from '../../platform/http/protection.js';
import { deleteAccount } from './deleteAccount.js';

const LINK_MS = 10 * 60_000;
const DOWNLOADS = { max: 10, timeWindow: 3_600_000 };

// A phone hands the download to its browser, which has no token. So the address carries a pass,
// which lasts a few minutes and ends with the sign-in that asked for it.
function issuePass({ seals, now }, sessionId) {
  const until = now() + LINK_MS;
  const pass = [sessionId, until, seals.of(['own-data', sessionId, String(until)])].join('.');
  return { url: `/me/data.zip?pass=${pass}`, expiresAt: new Date(until) };
}

async function holderOfPass({ db, seals, now }, pass) {
  const [sessionId, until, seal = ''] = pass.split('.');
  const isGood = seals.fits(seal, ['own-data', sessionId, until]) && Number(until) > now();
  const isLive = and(eq(sessions.id, sessionId), isNull(sessions.revokedAt));
  const [session] = isGood ? await db.select().from(sessions).where(isLive) : [];
  if (!session) throw new Refusal(401, 'download_expired');
  return session.userId;
}

export async function personalDataRoutes(app, { context }) {
  const countDownload = createCounter(app, DOWNLOADS);

  app.post(
    '/me/data',
    {
      schema: { summary: 'A short-lived address for downloading one’s own data', reply: Download },
    },
    async ({ user }) => issuePass(context, user.sessionId),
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
      const userId = await holderOfPass(context, query.pass);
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
