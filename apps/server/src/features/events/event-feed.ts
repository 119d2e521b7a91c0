import { dayKeyAt, shiftDay, ZONE_SPREAD_DAYS } from '@journal/core';

import type { Tx } from '../../db/transact';
import { mayReadCircle } from '../circles/access';
import { recordsById, type FeedKind } from '../sync/feed-kind';

import { comingEventIds, eventsOf, findEvents } from './event-queries';
import { presentEvent, presentSpinRecord } from './present-event';
import { findSpins, spinsOfPlan, unseenSpins } from './spin-queries';

export const eventFeed: FeedKind = {
	kind: 'event',
	list: (db, { circleIds }) =>
		circleIds.flatMap((circleId) =>
			([0, 1] as const).map((yearly) =>
				eventsOf(db, circleId, yearly).clearSelect().select(['events.id', 'date as at']),
			),
		),
	async urgent({ db, clock }, { circleId }, limit) {
		const from = shiftDay(dayKeyAt(clock(), 'UTC'), -ZONE_SPREAD_DAYS);
		return circleId ? comingEventIds(db, circleId, { from, limit }) : [];
	},
	find: async (db, reader, ids) =>
		recordsById(await findEvents(db, ids), async (row) =>
			!row.is_deleted && (await mayReadCircle(db, reader, row.circle_id))
				? presentEvent(row)
				: null,
		),
};

export const spinFeed: FeedKind = {
	kind: 'spin',
	list: (db, { circleIds }) =>
		circleIds.map((circleId) =>
			db
				.selectFrom('spins')
				.select(['id', 'spun_at as at'])
				.where('circle_id', '=', circleId),
		),
	async urgent({ db }, { id, circleId }, limit) {
		const unseen = circleId ? await unseenSpins(db, circleId, id) : [];
		return unseen.slice(0, limit).map((spin) => ({ id: spin.id }));
	},
	find: async (db, reader, ids) =>
		recordsById(await findSpins(db, ids), async (row) =>
			(await mayReadCircle(db, reader, row.circle_id))
				? presentSpinRecord(row, reader.id)
				: null,
		),
};

/** A spin shows its plan's title, and whether the plan was deleted, so it changes with it. */
export async function announceEvent(tx: Tx, userIds: readonly string[], id: string): Promise<void> {
	const spinIds = (await spinsOfPlan(tx.db, id)).map((spin) => spin.id);
	tx.changed(userIds, 'event', [id]);
	tx.changed(userIds, 'spin', spinIds);
}
