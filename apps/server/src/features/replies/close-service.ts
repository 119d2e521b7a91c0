import type { Tx } from '../../db/transact';
import { readersOf } from '../circles/access';
import type { Erasure, Listeners } from '../feature';

import { closeRepliesTo, findReplies, headingsOf, removeReplies } from './reply-queries';

/** Sharing an entry again does not reopen its replies. */
async function closeReplies(
	tx: Tx,
	readerIds: readonly string[],
	subjectIds: readonly string[],
): Promise<void> {
	if (subjectIds.length > 0)
		tx.changed(readerIds, 'reply', await closeRepliesTo(tx.db, subjectIds));
}

export const replyListeners: Listeners = {
	sharedEntryChanged: (tx, circle, { id, isShared }) =>
		closeReplies(tx, readersOf(circle), isShared ? [] : [id]),
};

/** The account's entries have gone by now, so the partner's replies to those close. */
export function eraseReplies({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('replies', async (tx, ids) => {
		const rows = await findReplies(tx.db, ids);
		const own = rows.filter((row) => row.author_id === userId);
		await removeReplies(
			tx.db,
			own.map(({ id }) => id),
		);
		tx.changed(
			keeperIds,
			'reply',
			own.flatMap(({ id, state }) => (state === 'open' ? id : [])),
		);

		const subjectIds = rows.map((row) => row.subject_id);
		const remaining = await headingsOf(tx.db, subjectIds);
		await closeReplies(
			tx,
			keeperIds,
			subjectIds.filter((id) => !remaining.has(id)),
		);
	});
}
