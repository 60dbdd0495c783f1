import { Config, Health } from '@freight/domain/contract/status';
import { sql } from 'drizzle-orm';

export const configOf = ({ region, settings }) => ({
  ...region,
  testSignIn: settings.isDemo,
  googleClientId: settings.googleClientIds[0] ?? null,
  policyVersion: settings.policyVersion,
  minAppVersion: settings.minAppVersion,
  appUpdateUrl: settings.appUpdateUrl,
});

export async function statusRoutes(app, { context }) {
  const { db, photoStore } = context;
  const config = { public: true, rateLimit: false };

  app.get(
    '/health',
    { config, schema: { summary: '200 while the database answers', reply: Health } },
    async () => {
      await db.execute(sql`select 1`);
      // Still a 200: a load balancer must go on sending it pings and steps.
      return photoStore.isFailing()
        ? { status: 'degraded', failing: ['photos'] }
        : { status: 'ok' };
    },
  );

  app.get(
    '/config',
    {
      config,
      schema: {
        summary: 'The region, how to sign in, and the app’s minimum version',
        reply: Config,
      },
    },
    async () => configOf(context),
  );
}
