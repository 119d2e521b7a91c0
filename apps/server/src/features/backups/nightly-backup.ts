import { link, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';

import { dayKeyAt, shiftDay } from '@journal/core';

import { PHOTO_FOLDER, photoFile, syncPath } from '../../adapters/photo-store';
import { requireWritable } from '../../adapters/writable-folder';
import { SettingError, type Config } from '../../config';
import type { Context } from '../../context';
import { SQLITE_FILE } from '../../db/sqlite';
import { journalIdOf } from '../../db/sqlite-snapshot';
import { HOUR_MS } from '../../time';

import { backupIn, copyJournal } from './copy-journal';

const DUE_AT_HOUR = 3;
/** The next night's backup replaces the oldest, so none reaches 30 days. */
const NIGHTS_KEPT = 29;
const NIGHTLY = /^nightly-(\d{4}-\d\d-\d\d)(\.part)?$/;

/** The date of the latest night for which a backup has come due, on this machine's clock. */
export function dueNight(now: Date): string {
	const { timeZone = 'UTC' } = Intl.DateTimeFormat().resolvedOptions();
	return dayKeyAt(new Date(now.getTime() - DUE_AT_HOUR * HOUR_MS), timeZone);
}

export function nightlyFolder(root: string, night: string): string {
	return join(root, `nightly-${night}`);
}

/** The dates of the finished backups, oldest first. */
export async function nightsIn(root: string): Promise<string[]> {
	const nights = (await readdir(root)).flatMap((name) => {
		const [, night, unfinished] = NIGHTLY.exec(name) ?? [];
		return night && !unfinished ? night : [];
	});
	return nights.sort();
}

/** Throws a SettingError unless BACKUP_DIR is unset or can be used. */
export async function prepareBackups(config: Config): Promise<void> {
	const { BACKUP_DIR: root, DATA_DIR, DATABASE_URL } = config;
	if (!root) return;
	if (DATABASE_URL) {
		throw new SettingError(
			'BACKUP_DIR: this is for the embedded database. With DATABASE_URL, unset it. Run pg_dump each night, copy the photos after it, and remove both within 30 days.',
		);
	}
	if ((root + sep).startsWith(DATA_DIR + sep))
		throw new SettingError('BACKUP_DIR: name a folder outside DATA_DIR, best on another disk.');
	await requireWritable('BACKUP_DIR', root);
}

/** Photos never change, so backups share them as hard links, where the disk has those. */
async function linkPhoto(from: string, to: string, name: string): Promise<boolean> {
	const file = photoFile(join(to, PHOTO_FOLDER), name);
	await mkdir(dirname(file), { recursive: true, mode: 0o700 });
	return link(photoFile(join(from, PHOTO_FOLDER), name), file).then(
		() => true,
		() => false,
	);
}

async function takeBackup(
	{ config, photos, log }: Context,
	folder: string,
	previous?: string,
): Promise<void> {
	const draft = `${folder}.part`;
	const target = {
		...backupIn(draft),
		...(previous && { linkPhoto: (name: string) => linkPhoto(previous, draft, name) }),
	};
	await copyJournal({ folder: config.DATA_DIR, photos }, target, log);
	await rename(draft, folder);
	await syncPath(dirname(folder));
	log.info(`Backed up to ${folder}.`);
}

/** Nothing that others put in the folder is touched. */
async function removeUnfinished(root: string): Promise<void> {
	for (const name of await readdir(root)) {
		if (NIGHTLY.exec(name)?.[2]) await rm(join(root, name), { recursive: true, force: true });
	}
}

/** The date of the oldest backup that is kept on this night. */
export function firstNightKept(night: string): string {
	return shiftDay(night, 1 - NIGHTS_KEPT);
}

/** Backups that cannot be read count as one journal of their own. */
function journalIn(folder: string): string {
	try {
		return journalIdOf(join(folder, SQLITE_FILE));
	} catch {
		return 'unreadable';
	}
}

/**
 * A journal's last backup is never removed: backups may be failing, or DATA_DIR may have been lost,
 * and the newer ones be of the empty journal that took its place.
 */
async function removeExpired(root: string, night: string): Promise<void> {
	const nights = await nightsIn(root);
	const first = firstNightKept(night);
	// A date in the future may mean that the clock is behind, so it stays until the others span a month.
	const spansMonth = nights.some((one) => one <= shiftDay(first, 1));
	const expired = nights.filter((one) => one < first || (spansMonth && one > night));
	if (expired.length === 0) return;
	const kept = nights.filter((one) => !expired.includes(one));
	const journals = new Set(kept.map((one) => journalIn(nightlyFolder(root, one))));
	for (const folder of expired.reverse().map((one) => nightlyFolder(root, one))) {
		const journal = journalIn(folder);
		if (journals.has(journal)) await rm(folder, { recursive: true, force: true });
		journals.add(journal);
	}
}

/** One process at a time holds the job, and a night that has its folder is done. */
export async function backUpIfDue(ctx: Context): Promise<void> {
	const root = ctx.config.BACKUP_DIR;
	if (!root) return;
	const night = dueNight(ctx.clock());
	await removeUnfinished(root);
	try {
		const nights = await nightsIn(root);
		if (nights.includes(night)) return;
		const latest = nights.at(-1);
		await takeBackup(ctx, nightlyFolder(root, night), latest && nightlyFolder(root, latest));
	} finally {
		await removeUnfinished(root);
		await removeExpired(root, night);
	}
}
