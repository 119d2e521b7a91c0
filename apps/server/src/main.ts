#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../../package.json';

import { backUp } from './cli/backup';
import { check } from './cli/check';
import { explainFailure } from './cli/explain-failure';
import { afterRestore, restore } from './cli/restore';
import { serve } from './cli/serve';
import { loadSettingsFile } from './config';
import { createLog } from './log';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST     Where to listen (3000, 127.0.0.1)
  DATA_DIR       The embedded database and the photos (./data)
  SMTP_URL       Where to send mail. Without it, sign-in codes are printed here
  ALLOWED_EMAILS The only addresses that may sign in, separated by commas
  BACKUP_DIR     Where to put a backup each night
  DATABASE_URL   Use this PostgreSQL instead of the embedded database

The rest are in docs/hosting/self-hosting.md.`;

// Whatever any command writes is its owner's alone.
process.umask(0o077);

// A log that cannot be written, as on a full disk, is no reason to stop serving.
process.stdout.on('error', () => undefined);
const log = createLog((line) => process.stdout.write(`${line}\n`));

const program = new Command('couples-journal')
	.description('A private journal for two, with its own server')
	.version(version)
	.option('--settings <file>', 'read the settings from a file of NAME=value lines')
	.on('option:settings', loadSettingsFile)
	.showHelpAfterError()
	.addHelpText('after', SETTINGS_HELP);

program
	.command('serve', { isDefault: true })
	.description('serve the API and the app (the default)')
	.action(() => serve(process.env, log));

program
	.command('check')
	.description('try mail, the public address, storage and backups, and say what to mend')
	.argument('[address]', 'what the phones open, such as https://journal.example.com')
	.action(async (address?: string) => {
		process.exitCode = (await check(process.env, address, log)) ? 0 : 1;
	});

program
	.command('backup')
	.description('copy the journal to a new folder, even while it runs')
	.argument('<folder>', 'a new or empty folder')
	.action((folder: string) => backUp(process.env, folder, log));

program
	.command('restore')
	.description('copy a backup into a new or empty DATA_DIR, or an empty PostgreSQL')
	.argument('<folder>', 'a folder that "backup" made')
	.action((folder: string) => restore(process.env, folder, log));

program
	.command('after-restore')
	.description('do what "restore" does to a database that was restored by other means')
	.action(() => afterRestore(process.env, log));

await program.parseAsync().catch((error: unknown) => {
	process.stderr.write(`${explainFailure(error)}\n`);
	process.exit(1);
});
