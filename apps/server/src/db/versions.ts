import type { Context } from '../context';

import type { Db } from './tables';

const NAME = 'version-floor';
const COUNTED_FROM = Date.parse('2026-01-01T00:00:00Z');

function secondsAt(time: number): number {
	return Math.floor((time - COUNTED_FROM) / 1000);
}

/** When the server last learnt that it had gone back in time, in the seconds that versions count. Else 0. */
export async function readVersionFloor(db: Db): Promise<number> {
	const stored = db.selectFrom('secrets').select('value').where('name', '=', NAME);
	return Number((await stored.executeTakeFirst())?.value ?? 0);
}

export async function raiseVersionFloor(db: Db, now: Date): Promise<number> {
	const value = String(Math.max(secondsAt(now.getTime()), await readVersionFloor(db)));
	await db
		.insertInto('secrets')
		.values({ name: NAME, value })
		.onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
		.execute();
	return Number(value);
}

/** What was written before the last restore is coming back, and is no news to the partner. */
export function predatesRestore(
	{ versionFloor }: Pick<Context, 'versionFloor'>,
	instant: string,
): boolean {
	return versionFloor > 0 && secondsAt(Date.parse(instant)) < versionFloor;
}

/**
 * The version after `current`. It comes from the clock, which no restore takes back, so no number is
 * given out twice. A new record starts at 1, unless it may have been here before: there has been a
 * restore, or the write names a version of it as `madeFrom`.
 */
export function nextVersion(ctx: Context, current?: number, madeFrom?: number | null): number {
	if (current === undefined && !madeFrom) return ctx.versionFloor + 1;
	return Math.max(current ?? 0, ctx.versionFloor, secondsAt(ctx.clock().getTime())) + 1;
}
