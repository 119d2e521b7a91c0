import { LIMITS } from '@journal/core';

import type { CircleRow } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { readersOf } from '../circles/access';
import { entriesIn } from '../entries/entry-queries';
import { recordsById, type FeedKind } from '../sync/feed-kind';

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
export async function announceNearMinimum(tx: Tx, circle: CircleRow): Promise<void> {
	const settled = await entriesIn(tx.db, { sharedIn: circle.id })
		.select('id')
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(
					selectFrom('changed_entries')
						.select('entry_id')
						.whereRef('entry_id', '=', 'entries.id'),
				),
			),
		)
		.limit(LIMITS.insightEntries)
		.execute();
	if (settled.length === LIMITS.insightEntries) return;
	const all = tx.db.selectFrom('insights').select('id').where('circle_id', '=', circle.id);
	tx.changed(
		readersOf(circle),
		'insight',
		(await all.execute()).map(({ id }) => id),
	);
}

/** An insight leaves out an entry as soon as it is no longer shared, before it is made again. */
export async function announceLostEntry(tx: Tx, circle: CircleRow, entryId: string): Promise<void> {
	const insights = await insightsThatRead(tx.db, [entryId]);
	tx.changed(
		readersOf(circle),
		'insight',
		insights.map(({ id }) => id),
	);
	await announceNearMinimum(tx, circle);
}
