import type { Erasure } from '../feature';

import { announceEvent } from './event-feed';
import { changeEvent, findEvents } from './event-queries';
import { keptWords } from './event-words';
import { tombstoneOf } from './write-service';

const PLAIN_TITLES = { date_plan: 'A date', anniversary: 'An anniversary' } as const;

/** Takes one person's words out of every event. One that was all theirs is deleted. */
export function eraseEventWords({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('events', async (tx, ids) => {
		for (const row of await findEvents(tx.db, ids)) {
			const words = keptWords(row, (authorId) => authorId !== userId);
			if (words.title === row.title && words.notes === row.notes) continue;
			const wasAllTheirs = row.created_by === userId && !words.title && !words.notes;
			await changeEvent(
				tx.db,
				row.id,
				row.is_deleted || wasAllTheirs
					? await tombstoneOf(tx.db, { ...row, ...words })
					: { ...words, title: words.title || PLAIN_TITLES[row.kind] },
			);
			await announceEvent(tx, keeperIds, row.id);
		}
	});
}
