import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import {
	folderPhotoStore,
	PHOTO_FOLDER,
	syncPath,
	type PhotoStore,
} from '../../adapters/photo-store';
import { SettingError } from '../../config';
import { SQLITE_FILE } from '../../db/sqlite';
import { isInUse, takeSnapshot } from '../../db/sqlite-snapshot';
import type { Log } from '../../log';
import { thumbnailName } from '../photos/photo-service';

const MAX_SNAPSHOTS = 5;

/** A data directory, or a backup, which has the same layout. */
export interface JournalFolder {
	readonly folder: string;
	readonly photos: PhotoStore;
	/** Gets a photo's file by a cheaper way than copying. False if there is none. */
	linkPhoto?(name: string): Promise<boolean>;
}

export function backupIn(folder: string): JournalFolder {
	return { folder: resolve(folder), photos: folderPhotoStore(resolve(folder, PHOTO_FOLDER)) };
}

export function requireJournal({ folder }: Pick<JournalFolder, 'folder'>): void {
	if (!existsSync(join(folder, SQLITE_FILE)))
		throw new SettingError(`There is no journal in ${folder}.`);
}

export function requireStopped({ folder }: Pick<JournalFolder, 'folder'>): void {
	const database = join(folder, SQLITE_FILE);
	if (existsSync(database) && isInUse(database)) {
		throw new SettingError(`A server is running on ${folder}. Nothing was changed.`);
	}
}

async function requireRoom({ folder }: JournalFolder): Promise<void> {
	requireStopped({ folder });
	await mkdir(folder, { recursive: true, mode: 0o700 });
	if ((await readdir(folder)).some((name) => name !== 'lost+found')) {
		throw new SettingError(
			`${folder} is not empty, and nothing is ever overwritten. Move it aside, or name another folder.`,
		);
	}
}

/** False when the source no longer has it. */
async function copyPhoto(from: JournalFolder, to: JournalFolder, path: string): Promise<boolean> {
	const small = thumbnailName(path);
	if ((await to.linkPhoto?.(path)) && (await to.linkPhoto?.(small))) return true;
	const [full, thumbnail] = await Promise.all([from.photos.get(path), from.photos.get(small)]);
	if (!full || !thumbnail) return false;
	await Promise.all([to.photos.put(path, full), to.photos.put(small, thumbnail)]);
	return true;
}

/**
 * Photos never change, so a snapshot and the photos that it names are consistent, unless one is
 * deleted before it is copied. A newer snapshot then no longer names it.
 */
export async function copyInto(
	draft: string,
	from: JournalFolder,
	to: JournalFolder,
	log: Log,
): Promise<void> {
	const copied = new Set<string>();
	for (let round = 1; ; round++) {
		await rm(draft, { force: true });
		const photos = takeSnapshot(join(from.folder, SQLITE_FILE), draft);
		const missing: string[] = [];
		for (const { path, isAttached } of photos.filter(({ path }) => !copied.has(path))) {
			if (await copyPhoto(from, to, path)) copied.add(path);
			else if (isAttached) missing.push(path);
		}
		if (missing.length > 0 && round < MAX_SNAPSHOTS) continue;

		for (const { path } of photos) copied.delete(path);
		for (const path of copied) {
			await Promise.all([to.photos.remove(path), to.photos.remove(thumbnailName(path))]);
		}
		for (const path of missing)
			log.info(`Photo ${path} was already missing from ${from.folder}.`);
		return;
	}
}

/** `prepare` may change the copied database before it gets its name. */
export async function copyJournal(
	from: JournalFolder,
	to: JournalFolder,
	log: Log,
	prepare?: (file: string) => Promise<void>,
): Promise<void> {
	requireJournal(from);
	await requireRoom(to);
	// The database gets its name last, so that an interrupted copy is never taken for a journal.
	const draft = join(to.folder, `${SQLITE_FILE}.part`);
	try {
		await copyInto(draft, from, to, log);
		await prepare?.(draft);
	} catch (error) {
		await rm(draft, { force: true });
		await rm(join(to.folder, PHOTO_FOLDER), { recursive: true, force: true });
		throw error;
	}
	await syncPath(draft);
	await rename(draft, join(to.folder, SQLITE_FILE));
	await syncPath(to.folder);
}
