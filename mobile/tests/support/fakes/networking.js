import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { hardware } from '../hardware';

// Jest's sandbox has Expo's fetch, which needs a phone. The tests' own API clients use Node's.
const node = runInThisContext('globalThis');
export const { fetch, Blob } = node;

/** As on a phone, a file part may be `{uri, name, type}`. */
export class FormData extends node.FormData {
  append(field, value, ...fileName) {
    if (!value.uri) return super.append(field, value, ...fileName);
    const file = new Blob([hardware.files.get(value.uri)], { type: value.type });
    return super.append(field, file, value.name);
  }
}

/** As much of React Native's XMLHttpRequest as axios uses, over Node's http. */
export class XMLHttpRequest {
  headers = {};
  onloadend = null;
  aborter = new node.AbortController();
  uploadListeners = {};
  upload = {
    addEventListener: (name, listener) => (this.uploadListeners[name] = listener),
    removeEventListener: (name) => delete this.uploadListeners[name],
  };

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.replyHeaders)
      .map((header) => header.join(': '))
      .join('\r\n');
  }

  async send(data) {
    const encoded = new node.Response(data);
    if (data instanceof FormData)
      this.headers['content-type'] = encoded.headers.get('content-type');
    const body = Buffer.from(await encoded.arrayBuffer());
    const { method, headers } = this;
    const fail = () => this.onerror({});
    const { signal } = this.aborter;
    const request = http.request(this.url, { method, headers, signal, agent: false }, (reply) =>
      buffer(reply).then((bytes) => this.finish(reply, bytes), fail),
    );
    request.on('error', fail).end(body, () => {
      const total = body.length;
      this.uploadListeners.progress?.({ loaded: total, total, lengthComputable: true });
    });
  }

  finish({ statusCode, headers }, bytes) {
    this.status = statusCode;
    this.replyHeaders = headers;
    this.responseText = bytes.toString();
    this.response = new Uint8Array(bytes).buffer;
    this.onloadend();
  }

  abort() {
    this.aborter.abort();
  }
}
