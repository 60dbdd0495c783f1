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

serve needs the last two, and DATABASE_URL or DATA_DIR. Give backup and restore the
server's own DATABASE_URL, DATA_DIR and S3 settings. docs/deploying.md has the rest.`;

// Imported on demand, so that --help and --version answer at once.
const runServer = async (options, command) => (await import('./run.js')).run(command.name());
const backupCommands = () => import('./workflows/backup/commands.js');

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
program
  .command('backup <folder>')
  .description('copy the database and the photos into a new folder; the server may be running')
  .option('--reuse <earlier>', 'hard-link the photos that an earlier backup on the same disk has')
  .option('--no-photos', 'the database alone')
  .action(async (folder, options) => (await backupCommands()).runBackup(folder, options));
program
  .command('restore <folder>')
  .description('fill an empty database and the photo store from a backup; stop the server first')
  .option('--overwrite', 'replace the records that the database holds')
  .option('--no-photos', 'the database alone')
  .action(async (folder, options) => (await backupCommands()).runRestore(folder, options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof (await import('./platform/errors.js')).StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
