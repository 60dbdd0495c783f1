// The real server, outside Jest's module system. It ends with the process that forked it.
import { startServer } from '../../../tests/support/server.js';

const server = await startServer();
process.on('disconnect', () => server.stop().then(() => process.exit(0)));
process.on('message', (time) => {
  server.clock.set(time);
  process.send(time);
});
process.send(server.url);
