import type { Db } from '../../db/tables';
import type { DayWindow } from '../day-source';

function memoriesOf(db: Db, circleId: string) {
	return db.selectFrom('reveals').where('circle_id', '=', circleId).where('kind', '=', 'memory');
}

export function memoriesInWindow(
	db: Db,
	circleId: string,
	{ until, days }: DayWindow,
): Promise<
	{ id: string; topic: string; timeline_day: string | null; revealed_at: string | null }[]
> {
	const latestDays = memoriesOf(db, circleId)
		.select('timeline_day')
		.distinct()
		.where('timeline_day', '<=', until)
		.orderBy('timeline_day', 'desc')
		.limit(days);
	const firstDay = db
		.selectFrom(latestDays.as('latest'))
		.select(({ fn }) => fn.min('timeline_day').as('day'));
	return memoriesOf(db, circleId)
		.select(['id', 'topic', 'timeline_day', 'revealed_at'])
		.where('timeline_day', '>=', firstDay)
		.where('timeline_day', '<=', until)
		.execute();
}

export async function memoryIdsOn(db: Db, circleId: string, dayKey: string): Promise<string[]> {
	const rows = await memoriesOf(db, circleId)
		.select('id')
		.where('timeline_day', '=', dayKey)
		.orderBy('revealed_at')
		.orderBy('id')
		.execute();
	return rows.map((row) => row.id);
}
