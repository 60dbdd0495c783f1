// A process with its own server and database. It plays each seed that it is sent, until sent none.
import { on } from 'node:events';
import { register } from 'node:module';

const { mutant, isTraced } = JSON.parse(process.argv[2]);
if (mutant) register('./mutants.js', import.meta.url, { data: mutant });

const { startBackend } = await import('./backend.js');
const { runSeed } = await import('./runSeed.js');

const trace = ({ name, phone, holder, mishap, pick }) =>
  console.log(`phone ${phone} (${holder}): ${name} ${pick}, mishap ${mishap}`);

const backend = await startBackend();
try {
  const orders = on(process, 'message');
  process.send({});
  for await (const [{ seed }] of orders) {
    if (seed === undefined) break;
    const result = await runSeed(backend, seed, { onStep: isTraced ? trace : undefined });
    process.send({ result: { seed, ...result } });
  }
} finally {
  await backend.stop();
}
// Killed apps leave timers behind.
process.exit();
