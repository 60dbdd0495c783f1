import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

/**
 * The network between one phone and the server: a proxy on loopback that a test can break.
 *
 * `link.intercept({method, path, body})` decides each request's fate, at once or later. It returns
 * nothing to pass it on, 'dropRequest', 'dropReply', 'duplicate', `{holdReply: promise}`, or an
 * answer of its own, `{status, headers, body}`. Its second argument sends the server a copy of the
 * request, whenever it is called. `link.filterSocketData(direction, chunk)` may return
 * false to cut the socket in place of passing that chunk 'up' or 'down'.
 */
export async function startLink(serverUrl) {
  const connections = new Set();
  const link = {
    serverUrl,
    isOffline: false,
    requests: [],
    intercept: () => {},
    filterSocketData: () => true,
    cutConnections: () => connections.forEach((connection) => connection.destroy()),
    setOffline(isOffline) {
      link.isOffline = isOffline;
      if (isOffline) link.cutConnections();
    },
  };

  async function forward({ method, url, headers }, body) {
    const outgoing = http.request(link.serverUrl + url, { method, headers });
    const [reply] = await once(outgoing.end(body), 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  async function answerTo(request) {
    const body = await buffer(request);
    const seen = { method: request.method, path: request.url, body };
    link.requests.push(seen);
    const fate = await link.intercept(seen, () => forward(request, body));
    if (fate === 'dropRequest') return null;
    if (fate?.status) return fate;
    const copies = fate === 'duplicate' ? [body, body] : [body];
    const [reply] = await Promise.all(copies.map((copy) => forward(request, copy)));
    await fate?.holdReply;
    return fate === 'dropReply' ? null : reply;
  }

  const proxy = http.createServer(async (request, response) => {
    const answer = await answerTo(request).catch(() => null);
    if (!answer) return response.destroy();
    // A phone retries on an idle connection that was cut. Node would fail the request.
    response.writeHead(answer.status, { ...answer.headers, connection: 'close' }).end(answer.body);
  });

  proxy.on('connection', (connection) => {
    if (link.isOffline) return connection.destroy();
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });

  proxy.on('upgrade', (request, phoneSide) => {
    const { hostname, port } = new URL(link.serverUrl);
    const serverSide = net.connect({ port, host: hostname, noDelay: true });
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    serverSide.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    const cut = () => [phoneSide, serverSide].forEach((side) => side.destroy());
    const pass = (from, to, direction) =>
      from
        .on('data', (chunk) => (link.filterSocketData(direction, chunk) ? to.write(chunk) : cut()))
        .on('error', cut)
        .on('end', cut)
        .on('close', cut);
    pass(phoneSide, serverSide, 'up');
    pass(serverSide, phoneSide, 'down');
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${proxy.address().port}`;
  link.stop = () => {
    link.setOffline(true);
    proxy.close();
  };
  return link;
}
