import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openPhotoStore } from '../adapters/photo-store';
import { readConfig, SettingError, type Env } from '../config';
import { copyToPostgres } from '../db/copy-to-postgres';
import type { Database } from '../db/database';
import { hasAccounts } from '../db/ignored-journal';
import { migrate } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { openSqlite, SQLITE_FILE } from '../db/sqlite';
import type { Db } from '../db/tables';
import { FEATURES } from '../features';
import {
	backupIn,
	copyInto,
	copyJournal,
	requireJournal,
	requireStopped,
	type JournalFolder,
} from '../features/backups/copy-journal';
import { markRestored } from '../features/restores/restore-service';
import type { Log } from '../log';

const CONSEQUENCES = `
Everyone has to sign in again. Each phone then sends back what its owner wrote, changed,
deleted or made private since the backup. Until an author has done so, none of their
sealed texts opens, and their partner can read what they shared as of the backup.

What this cannot undo:
- An account that was deleted since the backup is back. Its owner has to delete it again.
- Whoever paired since the backup has to pair again. Their phones keep that circle's words.
- Writing that is on no phone any more is lost, and so are nudges since the backup.
- So is the spin of a plan that was both made and deleted since the backup.
- A plan that is spun again before a phone has sent its old spin back keeps the new one.
- If no phone of an author remembers that they took something back, it stays shared.

You can start the server now.`;

async function using(database: Database, work: (db: Db) => Promise<void>): Promise<void> {
	try {
		await migrate(database);
		await database.transaction(work);
	} finally {
		await database.db.destroy();
	}
}

function mark(db: Db): Promise<void> {
	return markRestored(db, FEATURES, new Date());
}

/** The rows go in one transaction, after the photos, so a move that fails can be run again. */
async function fillPostgres(
	from: JournalFolder,
	to: JournalFolder,
	url: string,
	log: Log,
): Promise<void> {
	requireJournal(from);
	requireStopped(from);
	const scratch = await mkdtemp(join(tmpdir(), 'couples-journal-'));
	const snapshot = join(scratch, SQLITE_FILE);
	await using(await openPostgres(url, log), async (postgres) => {
		if (await hasAccounts(postgres)) {
			throw new SettingError(
				'The database at DATABASE_URL holds a journal, and nothing is ever overwritten. Name an empty one.',
			);
		}
		await copyInto(snapshot, from, to, log);
		await using(openSqlite(snapshot), (sqlite) => copyToPostgres(sqlite, postgres));
		await mark(postgres);
	}).finally(() => rm(scratch, { recursive: true, force: true }));
}

export async function restore(env: Env, folder: string, log: Log): Promise<void> {
	const config = readConfig(env);
	const url = config.DATABASE_URL;
	const live = { folder: config.DATA_DIR, photos: await openPhotoStore(config, env, log) };
	if (url) await fillPostgres(backupIn(folder), live, url, log);
	else await copyJournal(backupIn(folder), live, log, (file) => using(openSqlite(file), mark));
	log.info(`Restored to ${url ? 'DATABASE_URL' : config.DATA_DIR}.\n${CONSEQUENCES}`);
}

export async function afterRestore(env: Env, log: Log): Promise<void> {
	const { DATABASE_URL: url, DATA_DIR: folder } = readConfig(env);
	if (!url) {
		requireJournal({ folder });
		requireStopped({ folder });
	}
	const database = url ? await openPostgres(url, log) : openSqlite(join(folder, SQLITE_FILE));
	await using(database, async (db) => {
		if (!(await hasAccounts(db)))
			throw new SettingError('The database is empty. Restore it first.');
		await mark(db);
	});
	log.info(`Marked as restored.\n${CONSEQUENCES}`);
}
