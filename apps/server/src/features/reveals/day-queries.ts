import type { Db } from '../../db/tables';
import type { DayWindow } from '../day-source';

import type { RevealRow } from './tables';

const COLUMNS = ['id', 'kind', 'topic', 'date', 'timeline_day', 'revealed_at'] as const;

export type RevealedRow = Pick<RevealRow, (typeof COLUMNS)[number]>;

function onLatestDays(
	db: Db,
	circleId: string,
	column: 'timeline_day' | 'date',
	{ until, days }: DayWindow,
): Promise<RevealedRow[]> {
	const revealed = db
		.selectFrom('reveals')
		.where('circle_id', '=', circleId)
		.where('timeline_day', 'is not', null)
		.whereRef(column, '<=', 'timeline_day')
		.where(column, '<=', until);
	const latestDays = revealed.select(column).distinct().orderBy(column, 'desc').limit(days);
	const firstDay = db
		.selectFrom(latestDays.as('latest'))
		.select(({ fn }) => fn.min(column).as('day'));
	return revealed.select(COLUMNS).where(column, '>=', firstDay).execute();
}

/** What was revealed on the window's days, and the revealed memories that tell of them. */
export async function revealsInWindow(
	db: Db,
	circleId: string,
	window: DayWindow,
): Promise<RevealedRow[]> {
	const found = await Promise.all([
		onLatestDays(db, circleId, 'timeline_day', window),
		onLatestDays(db, circleId, 'date', window),
	]);
	return [...new Map(found.flat().map((row) => [row.id, row])).values()];
}
