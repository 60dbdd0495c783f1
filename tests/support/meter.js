import { once } from 'node:events';
import net from 'node:net';

/** Counts the bytes between the phone and the server, in both directions. */
export async function startMeter(t, server) {
  const meter = { bytes: 0 };
  const relay = net.createServer((near) => {
    const far = net.connect(new URL(server.url).port, '127.0.0.1');
    for (const side of [near, far]) {
      side.on('data', (chunk) => (meter.bytes += chunk.length)).on('error', () => {});
      side.on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close());
  return Object.assign(meter, { url: `http://127.0.0.1:${relay.address().port}` });
}
