import { dayKeyAt, morningOf } from '@journal/core';

import type { Viewer } from '../../context';
import type { Tx } from '../../db/transact';
import type { Erasure } from '../feature';

import { addLetter, findLetters } from './letter-queries';
import { timingAt } from './timing';

/** The partner's feed names only the letters that had opened. */
export function eraseLetters({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('letters', async (tx, ids) => {
		for (const { id, author_id, state } of await findLetters(tx.db, ids)) {
			if (author_id !== userId) continue;
			await tx.db.deleteFrom('letters').where('id', '=', id).execute();
			if (state === 'open') tx.changed(keeperIds, 'letter', [id]);
		}
	});
}

/** Stores it as deleted, so that the author's other devices cannot put it back. */
export async function noteLostLetter(
	tx: Tx,
	{ id: authorId, circleId }: Viewer,
	{ kind, id }: { kind: string; id: string },
): Promise<void> {
	if (kind !== 'letter' || !circleId) return;
	const now = tx.now.toISOString();
	const isAdded = await addLetter(tx.db, {
		...timingAt(morningOf(dayKeyAt(tx.now, 'UTC')), 'UTC'),
		id,
		circle_id: circleId,
		author_id: authorId,
		state: 'deleted',
		chosen: '',
		event_id: null,
		event_starts_at: null,
		is_surprise: 0,
		opened_at: null,
		seen: 0,
		version: 0,
		created_at: now,
		updated_at: now,
		text: '',
	});
	if (isAdded) tx.changed([authorId], 'letter', [id]);
}
