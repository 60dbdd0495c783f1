import { LIMITS } from '@freight/domain/limits';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './auth/guard.js';
import { authRoutes } from './auth/routes.js';
import { benefitRoutes } from './benefits/routes.js';
import { chatRoutes } from './chat/routes.js';
import { fleetRoutes } from './fleet/routes.js';
import { compressJson } from './http/compression.js';
import {
  answerUnreadable,
  applyConventions,
  schemaController,
  sendError,
} from './http/conventions.js';
import { pages } from './http/pages.js';
import { addApiHeaders, limitRates } from './http/protection.js';
import { statusRoutes } from './http/status.js';
import { mediaRoutes } from './media/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { offerRoutes } from './offers/routes.js';
import { opsRoutes } from './ops/routes.js';
import { installSwitches } from './standIn/switches.js';
import { trackingRoutes } from './tracking/routes.js';
import { tripRoutes } from './trips/routes.js';
import { userRoutes } from './users/routes.js';

function registerSubjects(app, context) {
  app.register(statusRoutes, { context });
  app.register(authRoutes, { context });
  app.register(mediaRoutes, { context });
  app.register(userRoutes, { context });
  app.register(fleetRoutes, { context });
  app.register(offerRoutes, { context });
  app.register(tripRoutes, { context });
  app.register(trackingRoutes, { context });
  app.register(benefitRoutes, { context });
  app.register(chatRoutes, { context });
  app.register(notificationRoutes, { context });
  app.register(opsRoutes, { context });
}

async function api(app, { context, routeTable }) {
  app.addHook('onRoute', (route) => {
    if (route.method !== 'HEAD') routeTable.push(route);
  });
  addApiHeaders(app);
  if (context.switches) installSwitches(app, context.switches);
  guardRoutes(app, context);
  context.realtime.attach(app.server, await limitRates(app, context.settings));
  compressJson(app);
  registerSubjects(app, context);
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
