import { eq, sql } from 'drizzle-orm';
import { opsLog } from '../../db/schema/opsLog.js';
import { users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';
import { isOpsRoute, isWrite } from '../../platform/http/routeKinds.js';

const BEARER = /^Bearer +(\S+)$/i;

// Written before the work and withdrawn on a refusal, so that no change can lack its author.
function recordAuthor(route, { db, now }) {
  const entries = new WeakMap();

  async function record(request) {
    if (route.config?.onlyLooks?.(request)) return;
    const agentId = request.user.id;
    const [{ id }] = await db
      .insert(opsLog)
      .values({
        agentId,
        agentEmail: sql`(select ${users.email} from ${users} where ${users.id} = ${agentId})`,
        method: request.method,
        path: request.url.split('?')[0],
        createdAt: new Date(now()),
      })
      .returning({ id: opsLog.id });
    entries.set(request, id);
  }

  async function withdraw(request, reply, error) {
    if (error instanceof Refusal && entries.has(request)) {
      await db.delete(opsLog).where(eq(opsLog.id, entries.get(request)));
    }
  }

  route.preHandler = [route.preHandler ?? [], record].flat();
  route.onError = [route.onError ?? [], withdraw].flat();
}

// A phone says when it last heard from us. If the database has forgotten that time, the phone gets
// no further until it has refreshed its token, which tells it what to give back.
function stopWhoeverWasForgotten(app, { runs, now }) {
  app.addHook('onRequest', ({ headers }, reply, done) => {
    const isForgotten = runs.forgottenAround(Number(headers['heard-at']));
    done(isForgotten ? new Refusal(401, 'sign_in_required') : undefined);
  });
  app.addHook('onSend', ({ headers }, reply, payload, done) => {
    if (headers['heard-at'] && reply.statusCode < 300) reply.header('heard-at', now());
    done(null, payload);
  });
}

/** Every route needs a signed-in user unless it is `public`, and all of /ops needs an agent. */
export function guardRoutes(app, context) {
  app.decorateRequest('user', null);

  app.addHook('onRequest', (request, reply, done) => {
    // The route's own pattern, not the request's text, which can spell a path in many ways.
    const { url, config } = request.routeOptions;
    const forAgents = isOpsRoute(url);
    if (config.public && !forAgents) return done();
    const token = BEARER.exec(request.headers.authorization)?.[1];
    request.user = context.sessions.authenticate(token).user;
    done(forAgents && !request.user.isAgent ? new Refusal(403, 'agents_only') : undefined);
  });

  stopWhoeverWasForgotten(app, context);

  app.addHook('onRoute', (route) => {
    if (isOpsRoute(route.url) && isWrite(route.method)) recordAuthor(route, context);
  });
}
