import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { shiftDay } from '@journal/core';

import { openPhotoStore, usesBucket } from '../../adapters/photo-store';
import { requireWritable } from '../../adapters/writable-folder';
import type { Config, Env } from '../../config';
import { openPostgres } from '../../db/postgres';
import { SQLITE_FILE } from '../../db/sqlite';
import { requireSound } from '../../db/sqlite-snapshot';
import {
	dueNight,
	firstNightKept,
	nightlyFolder,
	nightsIn,
	prepareBackups,
} from '../../features/backups/nightly-backup';
import { hasFreeSpace } from '../../http/room';
import { createLog } from '../../log';

import { mend, note, ok, type Finding } from './finding';

/** The findings say what the server would have logged. */
const SILENT = createLog(() => undefined);

/** A missing folder is never made here: it would belong to whoever ran the check. */
function notMadeYet(setting: string, path: string): Finding {
	return mend(`There is no ${path}. Start the server with these settings, or check ${setting}.`);
}

async function checkDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Finding> {
	if (DATABASE_URL) {
		await (await openPostgres(DATABASE_URL, SILENT)).db.destroy();
		return ok('PostgreSQL answers.');
	}
	const file = join(DATA_DIR, SQLITE_FILE);
	if (!existsSync(file)) return notMadeYet('DATA_DIR', file);
	requireSound(file);
	return ok(`The database in ${DATA_DIR} is sound.`);
}

async function checkBucket(config: Config, env: Env): Promise<Finding> {
	const photos = await openPhotoStore(config, env, SILENT);
	const name = `trial-${randomUUID()}`;
	try {
		await photos.put(name, Buffer.from(name));
		await photos.get(name);
		await photos.remove(name);
		return ok('The bucket takes, gives and removes a file.');
	} catch {
		return mend('The bucket failed to write, read or delete. Check the S3_ settings.');
	}
}

export async function checkStorage(config: Config, env: Env): Promise<Finding[]> {
	const { DATA_DIR } = config;
	const findings = [await checkDatabase(config)];
	if (usesBucket(env)) findings.push(await checkBucket(config, env));
	if (!existsSync(DATA_DIR)) return findings;
	await requireWritable('DATA_DIR', DATA_DIR);
	if (!hasFreeSpace(DATA_DIR, 2))
		findings.push(mend(`The disk of ${DATA_DIR} is nearly full. Free some space.`));
	return findings;
}

export async function checkBackups(config: Config, now: Date): Promise<Finding[]> {
	const { BACKUP_DIR: root, DATA_DIR, DATABASE_URL } = config;
	if (!root) {
		const how = DATABASE_URL ? 'Run pg_dump each night' : 'Set BACKUP_DIR for one each night';
		return [note(`The server takes none. ${how}.`)];
	}
	if (!DATABASE_URL && !existsSync(root)) return [notMadeYet('BACKUP_DIR', root)];
	await prepareBackups(config);

	const night = dueNight(now);
	const nights = (await nightsIn(root)).filter((one) => one <= night);
	const latest = nights.at(-1);
	// Tonight's may be under way.
	if (!latest || latest < shiftDay(night, -1)) {
		const state = latest ? `The latest is from ${latest}.` : `There is none in ${root}.`;
		return [mend(`${state} Check that the server is running, and read its log.`)];
	}
	requireSound(join(nightlyFolder(root, latest), SQLITE_FILE));
	const findings = [ok(`The latest is from ${latest}, and is sound.`)];
	for (const old of nights.filter((one) => one < firstNightKept(latest))) {
		const folder = nightlyFolder(root, old);
		findings.push(note(`${folder} is an earlier journal’s last backup. Restore or remove it.`));
	}
	if (existsSync(DATA_DIR) && statSync(root).dev === statSync(DATA_DIR).dev)
		findings.push(note('They share the journal’s disk, and would be lost with it.'));
	return findings;
}
