import { z } from 'zod';
import { errorBody, isWorthLogging, parseInput, Refusal, toRefusal } from '../errors.js';
import { languageOf } from '../language.js';
import { compileSerializer } from './replies.js';

const RETRY_AFTER_SECONDS = 5;

export function sendError(error, request, reply) {
  const refusal = toRefusal(error);
  if (isWorthLogging(refusal)) request.log.error({ err: error }, 'a request failed');
  if (refusal.statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (refusal.statusCode === 401) reply.header('www-authenticate', 'Bearer');
  // Closing on a client that is still sending would show it a reset, and it would try for ever.
  if (refusal.statusCode === 413) reply.removeHeader('connection');
  const language = languageOf(request.headers['accept-language']);
  reply.code(refusal.statusCode).type('application/json').send(errorBody(refusal, language));
}

/** For what never became a request: broken HTTP, or headers that are too long. */
export function answerUnreadable(error, socket) {
  // A timeout or a cut is left unanswered, because a phone takes a 400 as final.
  const isMalformed = error.code?.startsWith('HPE_') && error.code !== 'HPE_INVALID_EOF_STATE';
  if (isMalformed && socket.writable) {
    const body = JSON.stringify(errorBody({ code: 'malformed_request' }, 'en'));
    const head = `content-type: application/json\r\ncontent-length: ${body.length}`;
    socket.write(`HTTP/1.1 400 Bad Request\r\nconnection: close\r\n${head}\r\n\r\n${body}`);
  }
  socket.destroy();
}

function compileValidator({ schema, httpPart, method }) {
  // An id that is not even well formed names nothing, unless the request is to create it.
  const namesARecord = httpPart === 'params' && method !== 'PUT';
  const compiled = z.compile(schema);
  return (input) => {
    try {
      return { value: parseInput(compiled, input) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { error: namesARecord ? new Refusal(404, 'not_found') : error };
    }
  };
}

/** Routes' schemas are zod's. Given this at its creation, Fastify does not load Ajv. */
export const schemaController = {
  compilersFactory: {
    buildValidator: () => compileValidator,
    buildSerializer: () => compileSerializer,
  },
};

/** What holds for every request: the language, the error shape and the log line. */
export function applyConventions(app) {
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    sendError(new Refusal(404, 'not_found'), request, reply);
  });

  app.decorateRequest('language', {
    getter() {
      return languageOf(this.headers['accept-language']);
    },
  });

  app.addHook('onRequest', ({ headers }, reply, done) => {
    // Clients name a content type even when they send nothing, as with a DELETE.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    done();
  });

  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never the address itself: a query can hold a phone number or a position.
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
