#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from './platform/about.js';

const SETTINGS_HELP = `
Settings come from the environment:
  PORT               3000 by default
  HOST               127.0.0.1 by default, and 0.0.0.0 for serve
  DATA_DIR           folder for the embedded database and the photos
  DATABASE_URL       PostgreSQL, in place of the embedded database
  GOOGLE_CLIENT_IDS  Google OAuth client ids, comma-separated, the web one first
  OPS_EMAILS         Google addresses of the operations agents, comma-separated

serve needs the last two, and DATABASE_URL or DATA_DIR. docs/deploying.md has the rest.`;

// Imported on demand, so that --help and --version answer at once.
const runServer = async (options, command) => (await import('./run.js')).run(command.name());

const program = new Command('freight-driver')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('demo')
  .description('the server, app and console, with sample data and test sign-in, kept on disk')
  .action(runServer);
program
  .command('stand-in')
  .description('the same in memory, for developing and testing against')
  .action(runServer);
program
  .command('serve')
  .description('production: Google sign-in only, no sample data and no switches')
  .action(runServer);

await program.parseAsync();
