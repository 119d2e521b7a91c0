import { recordsById, type FeedKind } from '../sync/feed-kind';

import { entriesIn, findEntries } from './entry-queries';
import { entryRecord } from './present-entry';
import { maySeeEntry } from './read-service';

export const entryFeed: FeedKind = {
	kind: 'entry',
	list: (db, { id, circleIds }) =>
		[{ privateTo: id }, ...circleIds.map((sharedIn) => ({ sharedIn }))].map((list) =>
			entriesIn(db, list).select(['id', 'day_key as at']),
		),
	find: async (db, reader, ids) =>
		recordsById(await findEntries(db, ids), async (row) =>
			(await maySeeEntry(db, reader, row)) ? entryRecord(row, reader.id) : null,
		),
};
