import type { DayRange } from '@journal/core';

import type { Db, MoodRow } from '../../db/tables';
import type { DayWindow } from '../day-source';

export function moodsBetween(db: Db, circleId: string, { from, to }: DayRange): Promise<MoodRow[]> {
	return db
		.selectFrom('moods')
		.selectAll()
		.where('circle_id', '=', circleId)
		.where('day_key', '>=', from)
		.where('day_key', '<=', to)
		.orderBy('day_key')
		.orderBy('user_id')
		.execute();
}

export function moodsOnDays(db: Db, circleId: string, days: readonly string[]): Promise<MoodRow[]> {
	const moods = db.selectFrom('moods').selectAll().where('circle_id', '=', circleId);
	return moods.where('day_key', 'in', days).execute();
}

/** A day holds at most two moods, so twice as many rows as days cover the window. */
export function latestMoods(
	db: Db,
	circleId: string,
	{ until, days }: DayWindow,
): Promise<MoodRow[]> {
	return db
		.selectFrom('moods')
		.selectAll()
		.where('circle_id', '=', circleId)
		.where('day_key', '<=', until)
		.orderBy('day_key', 'desc')
		.orderBy('user_id', 'desc')
		.limit(days * 2)
		.execute();
}

export async function storeMood(db: Db, row: MoodRow): Promise<void> {
	await db
		.insertInto('moods')
		.values(row)
		.onConflict((conflict) =>
			conflict.columns(['circle_id', 'day_key', 'user_id']).doUpdateSet(row),
		)
		.execute();
}
