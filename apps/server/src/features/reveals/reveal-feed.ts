import { isShown, viewReveal } from '@journal/core';

import { mayReadCircle } from '../circles/access';
import { recordsById, type FeedKind } from '../sync/feed-kind';

import { listRankOf } from './pair-rows';
import { findPairs, listPlaces } from './reveal-queries';

export const revealFeed: FeedKind = {
	kind: 'reveal',
	list: (db, { id, circleIds }) =>
		circleIds.map((circleId) =>
			db
				.selectFrom('reveal_sides')
				.select(['reveal_id as id', 'shelved_at as at'])
				.where('user_id', '=', id)
				.where('circle_id', '=', circleId)
				.where('shelf', '>=', listRankOf('done')),
		),
	async urgent({ db }, { id: userId, circleId }, limit) {
		if (!circleId) return [];
		const lists = (['memory', 'question'] as const).map((kind) =>
			listPlaces(db, { userId, circleId, kind }, null, limit),
		);
		const places = (await Promise.all(lists)).flat();
		return places.flatMap(({ shelf, reveal_id: id }) =>
			shelf > listRankOf('done') ? { id } : [],
		);
	},
	find: async (db, reader, ids) =>
		recordsById(await findPairs(db, reader.id, ids), async (pair) =>
			isShown(pair) && (await mayReadCircle(db, reader, pair.circleId))
				? viewReveal(pair)
				: null,
		),
};
