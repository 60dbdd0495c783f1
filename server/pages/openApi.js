import Fastify from 'fastify';
import { z } from 'zod';
import { description, version } from '../platform/about.js';
import { isOpsRoute } from '../platform/http/routeKinds.js';

const ERROR = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const toJsonSchema = (schema) =>
  z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });

function describe({ url, schema = {}, config = {} }) {
  const { params, querystring, body = config.form, response, ...notes } = schema;
  const parts = Object.entries({ params, querystring, body }).filter(([, part]) => part);
  const success = response?.[200] ? toJsonSchema(response[200]) : { type: 'object' };
  return {
    tags: [url.split('/')[1]],
    security: config.public ? [] : [{ [isOpsRoute(url) ? 'agent' : 'user']: [] }],
    ...notes,
    ...Object.fromEntries(parts.map(([name, part]) => [name, toJsonSchema(part)])),
    response: {
      '2xx': { description: 'Done', ...success },
      default: { description: 'Refused or failed', ...toJsonSchema(ERROR) },
    },
  };
}

async function buildReference(routeTable) {
  const bearer = (whose) => ({ type: 'http', scheme: 'bearer', description: whose });
  const reference = Fastify();
  await reference.register(import('@fastify/swagger'), {
    openapi: {
      info: { title: 'Freight Driver API', description, version },
      components: {
        securitySchemes: {
          user: bearer('The accessToken from POST /auth/google'),
          agent: bearer('The accessToken of an operations agent'),
        },
      },
    },
    transform: ({ url, schema, route }) => ({ url, schema: route.config?.described ?? schema }),
  });
  await reference.register(import('@fastify/swagger-ui'), {
    routePrefix: '/docs',
    uiConfig: { layout: 'BaseLayout' },
  });
  for (const route of routeTable) {
    const { method, url } = route;
    reference.route({ method, url, config: { described: describe(route) }, handler() {} });
  }
  return reference;
}

/**
 * Serves /docs and /docs/json from the route table. They come from a second app that is built on
 * the first visit, so a server that nobody asks never loads Swagger.
 */
export async function openApiPage(app, { routeTable }) {
  let building;
  async function serve(request, reply) {
    const reference = await (building ??= buildReference(routeTable));
    const { statusCode, headers, rawPayload } = await reference.inject(request.url);
    if (statusCode !== 200) return reply.callNotFound();
    return reply.type(headers['content-type']).send(rawPayload);
  }
  app.get('/docs', serve);
  app.get('/docs/*', serve);
}
