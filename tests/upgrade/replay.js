import { connectSocket } from '../support/client.js';
import { fieldsOf, routeOf } from './fields.js';

// `{{7.accessToken}}` stands for what the server answered to request 7.
const EARLIER_ANSWER = /\{\{([\w.]+)\}\}/g;

/** Sends recorded requests to a server, and notes the fields of its replies and events. */
export function createReplay(url) {
  const replies = {};
  const sockets = new Map();
  const fields = {};

  const note = (name, body) => (fields[name] ??= []).push(...fieldsOf(body));
  const answerAt = (_, path) => path.split('.').reduce((value, key) => value[key], replies);

  async function overHttp({ n, method, path, headers, body, base64 }) {
    const response = await fetch(url + path, {
      method,
      headers,
      body: base64 ? Buffer.from(base64, 'base64') : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type').includes('json');
    replies[n] = await (isJson ? response.json() : response.blob());
    note(routeOf(method, path), replies[n]);
    return { status: response.status, body: replies[n] };
  }

  async function overSocket({ who, connect, emit, ask, payload }) {
    if (connect) {
      sockets.set(who, (await connectSocket(url, connect.token, { auth: connect })).onAny(note));
    } else if (emit) {
      sockets.get(who).emit(emit, payload);
    } else {
      const answer = await sockets.get(who).timeout(30_000).emitWithAck(ask, payload);
      note(ask, answer);
      if (answer.error) return { status: answer.error.status, body: answer.error };
    }
    return {};
  }

  return {
    send(recorded) {
      const request = JSON.parse(JSON.stringify(recorded).replace(EARLIER_ANSWER, answerAt));
      return request.method ? overHttp(request) : overSocket(request);
    },
    /** A field that was recorded as null may hold anything now. */
    hasSeen: (name, field) =>
      fields[name]?.some((seen) => seen.startsWith(field) && !/^\w/.test(seen.slice(field.length))),
    stop: () => sockets.forEach((socket) => socket.close()),
  };
}
