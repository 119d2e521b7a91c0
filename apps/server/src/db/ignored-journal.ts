import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { PHOTO_FOLDER } from '../adapters/photo-store';
import { SettingError, type Config } from '../config';

import { SQLITE_FILE } from './sqlite';
import { holdsAccounts } from './sqlite-snapshot';
import type { Db } from './tables';

export async function hasAccounts(db: Db): Promise<boolean> {
	return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** To the phones, an empty server would look like one that has lost everything. */
export async function refuseIgnoredJournal(db: Db, config: Config): Promise<void> {
	const { DATA_DIR: folder, DATABASE_URL: url } = config;
	if (await hasAccounts(db)) return;
	const [file, photos] = [join(folder, SQLITE_FILE), join(folder, PHOTO_FOLDER)];
	if (url && existsSync(file) && holdsAccounts(file)) {
		throw new SettingError(
			`The database at DATABASE_URL is empty, but there is a journal in ${folder}.
To move it there, keep DATABASE_URL set and run: couples-journal restore "${folder}"
To go on as before, unset DATABASE_URL. To start a new journal, name another DATA_DIR.`,
		);
	}
	const names = existsSync(photos) ? readdirSync(photos, { recursive: true }) : [];
	if (names.some((name) => /\.(jpg|sealed)$/.test(String(name)))) {
		throw new SettingError(
			`The database is empty, but there are photos of a journal in ${folder}.
If that journal is in PostgreSQL, check DATABASE_URL. If its database is lost, run
couples-journal restore <backup> on another DATA_DIR. To start a new journal, name another DATA_DIR.`,
		);
	}
}
