import { recordsById, type FeedKind } from '../sync/feed-kind';

import { maySeeReply, presentReply } from './read-service';
import { findReplies, openReplies } from './reply-queries';

export const replyFeed: FeedKind = {
	kind: 'reply',
	list: (db, { circleIds }) =>
		circleIds.map((id) => openReplies(db, 'circle_id', id).select(['id', 'created_at as at'])),
	find: async (db, reader, ids) =>
		recordsById(await findReplies(db, ids), async (row) =>
			(await maySeeReply(db, reader, row)) ? presentReply(row, reader.id) : null,
		),
};
