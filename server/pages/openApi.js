import { CLIENT_EVENTS, SERVER_EVENTS } from '@freight/domain/contract/index';
import { Failure, SocketFailure } from '@freight/domain/contract/shapes';
import Fastify from 'fastify';
import { z } from 'zod';
import { version } from '../platform/about.js';
import { isOpsRoute } from '../platform/http/routeKinds.js';

const description = [
  'Sign in with `POST /auth/google`, and give its `accessToken` to **Authorize**.',
  'The demo and the stand-in take the ID tokens `test:driver`, `test:owner` and `test:agent`.',
  'The client makes the id of whatever it creates, so a request is safe to repeat.',
  'The Socket.IO events are under **Schemas**, at the foot of the page.',
].join(' ');

const BYTES = { schema: { type: 'string', format: 'binary' } };

function override({ jsonSchema }) {
  // The format says the same, readably.
  if (jsonSchema.format) delete jsonSchema.pattern;
  // The page would show these as example values.
  for (const bound of ['minimum', 'maximum']) {
    if (Math.abs(jsonSchema[bound]) === Number.MAX_SAFE_INTEGER) delete jsonSchema[bound];
  }
  // A client that is generated from this must go on working when a later server adds a field.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

const toJsonSchema = (schema) =>
  z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any', override });

const contentOf = (reply) =>
  reply.mediaTypes
    ? Object.fromEntries(reply.mediaTypes.map((mediaType) => [mediaType, BYTES]))
    : { 'application/json': { schema: toJsonSchema(reply) } };

function describe({ url, schema, config = {} }) {
  const { params, querystring, body = config.form, reply, ...notes } = schema;
  const parts = Object.entries({ params, querystring, body }).filter(([, part]) => part);
  return {
    tags: [url.split('/')[1]],
    security: config.public ? [] : [{ [isOpsRoute(url) ? 'agent' : 'user']: [] }],
    ...notes,
    ...Object.fromEntries(parts.map(([name, part]) => [name, toJsonSchema(part)])),
    response: {
      '2xx': { description: 'Done', content: contentOf(reply) },
      default: { description: 'Refused or failed', content: contentOf(Failure) },
    },
  };
}

// OpenAPI has no place for a socket, so its events are listed among the page's schemas.
function describeEvents() {
  const described = [
    ...Object.entries(SERVER_EVENTS).map(([event, payload]) => [`Server emits ${event}`, payload]),
    ...Object.entries(CLIENT_EVENTS).flatMap(([event, { input, acknowledgement }]) => [
      [`Client emits ${event}`, input],
      ...(acknowledgement ? [[`Server answers ${event}`, acknowledgement.or(SocketFailure)]] : []),
    ]),
  ];
  return Object.fromEntries(
    described.map(([title, schema]) => [
      title.replace(/\W/g, '-'),
      { title, ...toJsonSchema(schema) },
    ]),
  );
}

async function buildReference(routeTable) {
  const bearer = (whose) => ({ type: 'http', scheme: 'bearer', description: whose });
  const reference = Fastify();
  await reference.register(import('@fastify/swagger'), {
    openapi: {
      info: { title: 'Freight Driver API', description, version },
      components: {
        schemas: describeEvents(),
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
