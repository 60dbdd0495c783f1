import { LIMITS } from '@freight/domain/limits';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './subjects/auth/guard.js';
import { noteLimitHits } from './subjects/limits/hits.js';
import { limitLookups } from './subjects/limits/lookups.js';
import { compressJson } from './platform/http/compression.js';
import {
  answerUnreadable,
  applyConventions,
  schemaController,
  sendError,
} from './platform/http/conventions.js';
import { pages } from './pages/pages.js';
import { addApiHeaders, limitRates } from './platform/http/protection.js';
import { declareReplies } from './platform/http/replies.js';
import { shedLoad } from './platform/http/shedding.js';
import { installSwitches } from './platform/switches.js';
import { ROUTES, URGENT_ROUTES } from './routes.js';

async function api(app, { context, routeTable }) {
  declareReplies(app, context.onBreach);
  app.addHook('onRoute', (route) => {
    if (route.method !== 'HEAD') routeTable.push(route);
  });
  addApiHeaders(app, context.now);
  if (context.switches) installSwitches(app, context.switches);
  guardRoutes(app, context);
  context.realtime.attach(app.server, await limitRates(app, context.settings));
  limitLookups(app);
  noteLimitHits(app, context);
  shedLoad(app, context.capacity, URGENT_ROUTES);
  compressJson(app);
  if (context.settings.metricsToken) {
    (await import('./platform/http/metrics.js')).serveMetrics(app, context);
  }
  for (const routes of ROUTES) app.register(routes, { context });
}

/** The Fastify app. `app.routeTable` lists the API's routes. */
export async function buildApp(context) {
  const { trustedProxies } = context.settings;
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: LIMITS.jsonBytes,
    // The largest upload takes 14 minutes at 50 kbit/s. Only a silent connection is cut sooner.
    requestTimeout: 20 * 60_000,
    connectionTimeout: 2 * 60_000,
    // While stopping, requests on open connections are served rather than refused.
    return503OnClosing: false,
    schemaController,
    frameworkErrors: sendError,
    clientErrorHandler: answerUnreadable,
  });
  app.decorate('routeTable', []);
  applyConventions(app);
  app.register(api, { context, routeTable: app.routeTable });
  app.register(pages, { context, routeTable: app.routeTable });
  await app.ready();
  return app;
}
