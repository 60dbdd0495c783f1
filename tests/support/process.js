import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { UNOPTIMISED_WASM } from '../../scripts/lib/nodeOptions.js';
import { waitFor } from './waitFor.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

let scratch;

/** A new folder that is removed when the tests' process ends. */
export function temporaryFolder() {
  if (!scratch) {
    scratch = mkdtempSync(path.join(tmpdir(), 'freight-test-'));
    process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
  }
  return mkdtempSync(scratch + path.sep);
}

/** Runs `freight-driver` with only these settings. It is killed when the test `t` ends. */
export function runCommand(t, args, env) {
  const child = spawn(process.execPath, [...UNOPTIMISED_WASM, CLI, ...args], {
    cwd: temporaryFolder(),
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }
  t.after(async () => assert.doesNotMatch((await kill()).output, /the contract was broken/));
  return { child, exited, kill, output: () => output };
}

/** A server in a process of its own: `{url, kill(signal), output()}`. */
export async function spawnServer(t, command, env) {
  const running = runCommand(t, [command], env);
  const [url] = await waitFor(
    () => {
      if (running.child.exitCode !== null) throw new Error(`It stopped: ${running.output()}`);
      return /http:\/\/127\.0\.0\.1:\d+/.exec(running.output());
    },
    { timeoutMs: 120_000 },
  );
  return { ...running, url };
}
