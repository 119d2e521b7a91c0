import { resolve } from 'node:path';

import { openPhotoStore } from '../adapters/photo-store';
import { readConfig, SettingError, type Env } from '../config';
import { backupIn, copyJournal } from '../features/backups/copy-journal';
import type { Log } from '../log';

export async function backUp(env: Env, folder: string, log: Log): Promise<void> {
	const config = readConfig(env);
	if (config.DATABASE_URL) {
		throw new SettingError(
			'This command is for the embedded database. With DATABASE_URL, use pg_dump and copy the photos.',
		);
	}
	const live = { folder: config.DATA_DIR, photos: await openPhotoStore(config, env, log) };
	await copyJournal(live, backupIn(folder), log);
	log.info(`Backed up to ${resolve(folder)}. It holds private writing, so keep it safe.`);
}
