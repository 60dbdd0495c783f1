import { breachOf } from '@freight/domain/contract/check';
import { Failure } from '@freight/domain/contract/shapes';
import { trimmerOf } from '@freight/domain/contract/trim';

function refuseJson() {
  throw new TypeError('A route that declares a file answered with JSON');
}

/** For Fastify: the JSON of a reply, which holds only what its schema declares. */
export function compileSerializer({ schema }) {
  const trim = schema.mediaTypes ? refuseJson : trimmerOf(schema);
  return (payload) => JSON.stringify(trim(payload));
}

function replyBreach(declared, reply, body) {
  const mediaType = reply.getHeader('content-type')?.split(';')[0];
  const isRedirect = reply.statusCode >= 300 && reply.statusCode < 400;
  if (isRedirect || declared.mediaTypes?.includes(mediaType)) return null;
  const schema = reply.statusCode >= 400 ? Failure : declared;
  const isDeclared = mediaType === 'application/json' && !schema.mediaTypes;
  return isDeclared ? breachOf(schema, body) : `it does not declare ${mediaType}`;
}

function checkReplies(app, onBreach) {
  // Before trimming, so that a field which someone meant to send is not dropped unnoticed.
  const untrimmed = new WeakMap();
  app.addHook('preSerialization', (request, reply, payload, done) => {
    untrimmed.set(reply, JSON.stringify(payload));
    done(null, payload);
  });
  app.addHook('onSend', ({ method, routeOptions: { url, schema } }, reply, payload, done) => {
    const breach = replyBreach(schema.reply, reply, untrimmed.get(reply) ?? payload);
    if (breach) onBreach(`${method} ${url}: ${breach}`);
    done(null, payload);
  });
}

/** Every route names its `schema.reply` from the contract. Given `onBreach`, each reply is checked. */
export function declareReplies(app, onBreach) {
  app.addHook('onRoute', (route) => {
    const { method, url, schema } = route;
    if (!schema?.reply) throw new TypeError(`${method} ${url} must declare its schema.reply`);
    route.schema = { ...schema, response: { '2xx': schema.reply } };
  });
  if (onBreach) checkReplies(app, onBreach);
}
