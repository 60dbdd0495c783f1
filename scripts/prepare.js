// npm runs this before it packs the project or installs it from a git address, where the package
// needs its pages. It also runs it after a checkout's own install, which does not.
import { realpathSync } from 'node:fs';
import { root } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isDependency = realpathSync(project) !== realpathSync(root);

if (isPacking || isDependency) await import('./build.js');
