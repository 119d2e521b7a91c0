import { mayReadCircle } from '../circles/access';
import { recordsById, type FeedKind } from '../sync/feed-kind';

import { findIdeas, ideasOf } from './idea-queries';
import { presentIdea } from './read-service';

export const ideaFeed: FeedKind = {
	kind: 'idea',
	list: (db, { circleIds }) =>
		circleIds.map((id) => ideasOf(db, id).select(['id', 'created_at as at'])),
	find: async (db, reader, ids) =>
		recordsById(await findIdeas(db, ids), async (row) =>
			!row.is_deleted && (await mayReadCircle(db, reader, row.circle_id))
				? presentIdea(row)
				: null,
		),
};
