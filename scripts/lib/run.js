import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program on this terminal, and rejects unless it succeeds. */
export function run(command, args, { env, ...options } = {}) {
  return new Promise((resolve, reject) => {
    spawn(command, args, {
      cwd: root,
      stdio: 'inherit',
      env: { ...process.env, ...env },
      ...options,
    })
      .on('error', reject)
      .on('exit', (code) =>
        code === 0 ? resolve() : reject(new Error(`Failed: ${[command, ...args].join(' ')}`)),
      );
  });
}

/** Runs the command of an installed package inside a workspace, with no shell in between. */
export function runTool(packageName, args, { workspace = '.', ...options } = {}) {
  const cwd = path.join(root, workspace);
  const manifest = createRequire(path.join(cwd, 'package.json')).resolve(
    `${packageName}/package.json`,
  );
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  const script = path.join(path.dirname(manifest), bin[packageName] ?? bin);
  return run(process.execPath, [script, ...args], { cwd, ...options });
}

/** Runs a script's work, ending with one line instead of a stack when a step fails. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
