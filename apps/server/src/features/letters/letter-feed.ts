import { recordsById, type FeedKind } from '../sync/feed-kind';

import { findLetters, openLetters, visibleLetters } from './letter-queries';
import { maySeeLetter, presentLetter } from './read-service';

export const letterFeed: FeedKind = {
	kind: 'letter',
	list: (db, { id, circleIds }) =>
		circleIds.map((circleId) =>
			visibleLetters(db, id, circleId).select(['id', 'opens_on as at']),
		),
	async urgent({ db }, { id, circleId }, limit) {
		if (!circleId) return [];
		const unseen = openLetters(db, circleId).where('author_id', '!=', id).where('seen', '=', 0);
		return unseen.select('id').orderBy('opens_on', 'desc').orderBy('id').limit(limit).execute();
	},
	find: async (db, reader, ids) =>
		recordsById(await findLetters(db, ids), async (row) =>
			(await maySeeLetter(db, reader, row)) ? presentLetter(row, reader.id) : null,
		),
};
