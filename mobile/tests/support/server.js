import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { UNOPTIMISED_WASM } from '../../../scripts/lib/nodeOptions';
import { createClient, signIn } from '../../../tests/support/client';
import { fixturesFor } from '../../../tests/support/fixtures';

/** One real server for the tests of a file: `{url, make, signIn, setSwitches, setClock}`. */
export function serverForThisFile() {
  let child;
  const server = {
    signIn: (name) => signIn(server.url, `test:${name}`),
    setSwitches: (switches) => createClient(server.url).ok.post('/stand-in/switches', switches),
    setClock(time) {
      child.send(time);
      return once(child, 'message');
    },
  };

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.js'), { execArgv: UNOPTIMISED_WASM });
    [server.url] = await once(child, 'message');
    server.make = fixturesFor(server);
  });
  afterAll(async () => {
    child.disconnect();
    // It fails to stop cleanly if it broke the contract.
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
  return server;
}
