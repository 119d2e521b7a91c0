import type { Context } from '../context';

import type { Db } from './tables';

const NAME = 'version-floor';
const COUNTED_FROM = Date.parse('2026-01-01T00:00:00Z');

export async function readVersionFloor(db: Db): Promise<number> {
	const stored = db.selectFrom('secrets').select('value').where('name', '=', NAME);
	return Number((await stored.executeTakeFirst())?.value ?? 0);
}

/**
 * Devices still hold versions that a restored database has never seen. The floor counts seconds, so
 * it also lies above those of an earlier restore, even one of the same backup.
 */
export async function raiseVersionFloor(db: Db, now: Date): Promise<number> {
	const seconds = Math.floor((now.getTime() - COUNTED_FROM) / 1000);
	const value = String(Math.max(seconds, await readVersionFloor(db)));
	await db
		.insertInto('secrets')
		.values({ name: NAME, value })
		.onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
		.execute();
	return Number(value);
}

/** What was written before the last restore is coming back, and is no news to the partner. */
export function predatesRestore({ versionFloor }: Context, instant: string): boolean {
	return versionFloor > 0 && Date.parse(instant) < COUNTED_FROM + versionFloor * 1000;
}

/** The version after `current`. After a restore it jumps, so that no number is given out twice. */
export function nextVersion({ versionFloor }: Context, current = 0): number {
	return Math.max(current, versionFloor) + 1;
}
