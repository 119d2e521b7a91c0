import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { SettingError } from '../config';
import { errorCodeOf } from '../log';

interface NamedPhoto {
	readonly path: string;
	/** 1 if an entry or a side of a memory holds it. */
	readonly isAttached: number;
}

function withDatabase<Result>(
	file: string,
	options: Sqlite.Options,
	work: (sqlite: Sqlite.Database) => Result,
): Result {
	const sqlite = new Sqlite(file, { fileMustExist: true, ...options });
	try {
		return work(sqlite);
	} finally {
		sqlite.close();
	}
}

export function requireSound(file: string, name = file): void {
	const verdict = withDatabase(file, { readonly: true }, (sqlite) =>
		sqlite.pragma('integrity_check', { simple: true }),
	);
	if (verdict !== 'ok') throw new SettingError(`${name} is damaged.`);
}

/** Copies the database as of one instant, without holding up writers. Returns the photos in it. */
export function takeSnapshot(source: string, target: string): NamedPhoto[] {
	writeFileSync(target, '', { mode: 0o600 });
	withDatabase(source, { readonly: true }, (sqlite) =>
		sqlite.prepare('vacuum into ?').run(target),
	);
	requireSound(target, source);
	return withDatabase(target, { readonly: true }, (sqlite) => {
		// A backup is copied before it is migrated, and one of 0.1.0 has no photos on its reveals.
		const column = `select 1 from pragma_table_info('reveal_sides') where name = 'photo_path'`;
		const onSides = sqlite.prepare(column).get()
			? 'union select photo_path from reveal_sides where photo_path is not null'
			: '';
		const photos = `select path, path in (select path from entry_photos ${onSides}) isAttached
			from photos`;
		return sqlite.prepare<[], NamedPhoto>(photos).all();
	});
}

/** In WAL mode every open connection holds a shared lock, which dies with its process. */
export function isInUse(file: string): boolean {
	try {
		withDatabase(file, { timeout: 0 }, (sqlite) =>
			sqlite.exec('pragma locking_mode = exclusive; begin exclusive; rollback'),
		);
		return false;
	} catch (error) {
		return errorCodeOf(error) === 'SQLITE_BUSY';
	}
}

export function holdsAccounts(file: string): boolean {
	return withDatabase(file, {}, (sqlite) => {
		const has = (rows: string): boolean =>
			sqlite.prepare(`select 1 from ${rows}`).get() !== undefined;
		return has("sqlite_schema where name = 'users'") && has('users');
	});
}

/** The same for a journal, its backups and what is restored from them, and for no other journal. */
export function journalIdOf(file: string): string {
	const secret = withDatabase(file, { readonly: true }, (sqlite) =>
		sqlite.prepare("select value from secrets where name = 'signing'").pluck().get(),
	);
	return createHash('sha256').update(String(secret)).digest('hex');
}
