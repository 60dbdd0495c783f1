import { file } from '@freight/domain/contract/shapes';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Refusal, toRefusal } from '../errors.js';

// Labels are routes' patterns and messages' codes, so they name nobody and cannot multiply.
function measureRequests(app, registers) {
  const durations = new Histogram({
    name: 'freight_http_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 15],
    registers,
  });
  const refusals = new Counter({
    name: 'freight_refusals_total',
    help: 'Requests that were refused or failed, by error code',
    labelNames: ['code'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    durations.observe({ method, route: routeOptions.url, status: statusCode }, elapsedTime / 1000);
    done();
  });
  app.addHook('onError', (request, reply, error, done) => {
    refusals.inc({ code: toRefusal(error).code });
    done();
  });
}

function measureState({ pool, photoStore, realtime }, registers) {
  const gauge = (name, help, read) =>
    new Gauge({
      name: `freight_${name}`,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge('sockets', 'Signed-in sockets on this server', () => realtime.io.sockets.sockets.size);
  gauge('photo_store_up', '1 while photos can be stored', () => Number(!photoStore.isFailing()));
  if (!pool) return;
  gauge('database_connections_busy', 'Connections in use', () => pool.totalCount - pool.idleCount);
  gauge('database_queries_waiting', 'Queries waiting for a connection', () => pool.waitingCount);
}

/** Measures the routes that are registered after it, and serves the figures to Prometheus. */
export function serveMetrics(app, context) {
  const { seals, settings } = context;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(app, [registry]);
  measureState(context, [registry]);

  const expected = seals.of(['metrics', `Bearer ${settings.metricsToken}`]);
  app.get(
    '/metrics',
    {
      config: { public: true, rateLimit: false },
      schema: {
        summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
        reply: file('text/plain'),
      },
    },
    async ({ headers }, reply) => {
      if (!seals.fits(expected, ['metrics', headers.authorization])) {
        throw new Refusal(401, 'sign_in_required');
      }
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
