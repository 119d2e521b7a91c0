import type { CircleRow } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { readersOf } from '../circles/access';
import { recordsById, type FeedKind } from '../sync/feed-kind';

import { circlesNearMinimum } from './change-queries';
import { goneSources, insightsThatRead } from './insight-queries';
import { presentInsight, showsInsights } from './insight-service';

export const insightFeed: FeedKind = {
	kind: 'insight',
	list: (db, { circleIds }) =>
		circleIds.map((circleId) =>
			db
				.selectFrom('insights')
				.select(['id', 'period_start as at'])
				.where('circle_id', '=', circleId),
		),
	async find(db, { circleIds }, ids) {
		const shows = await Promise.all(circleIds.map((circleId) => showsInsights(db, circleId)));
		const rows = await db.selectFrom('insights').selectAll().where('id', 'in', ids).execute();
		const gone = await goneSources(db, rows);
		return recordsById(rows, async (row) =>
			shows[circleIds.indexOf(row.circle_id)] ? presentInsight(row, gone) : null,
		);
	},
};

/** Insights show only while a circle has enough entries, so near that minimum all may change. */
export async function announceNearMinimum(tx: Tx, circleIds: readonly string[]): Promise<void> {
	for (const circle of await circlesNearMinimum(tx.db, circleIds)) {
		const all = tx.db.selectFrom('insights').select('id').where('circle_id', '=', circle.id);
		tx.changed(
			readersOf(circle),
			'insight',
			(await all.execute()).map(({ id }) => id),
		);
	}
}

/** An insight leaves out an entry as soon as it is no longer shared, before it is made again. */
export async function announceLostEntry(tx: Tx, circle: CircleRow, entryId: string): Promise<void> {
	const insights = await insightsThatRead(tx.db, [entryId]);
	tx.changed(
		readersOf(circle),
		'insight',
		insights.map(({ id }) => id),
	);
	await announceNearMinimum(tx, [circle.id]);
}
