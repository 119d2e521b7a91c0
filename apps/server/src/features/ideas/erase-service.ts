import { keptWords } from '../events/event-words';
import type { Erasure } from '../feature';

import { changeIdea, findIdeas } from './idea-queries';
import { DELETED_IDEA } from './write-service';

/** Takes one person's words out of every idea. One that has none left is deleted. */
export function eraseIdeaWords({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('ideas', async (tx, ids) => {
		for (const row of await findIdeas(tx.db, ids)) {
			const words = keptWords(row, (authorId) => authorId !== userId);
			if (words.title === row.title && words.notes === row.notes) continue;
			const left = { ...words, title: words.title || 'An idea' };
			await changeIdea(tx.db, row.id, words.title || words.notes ? left : DELETED_IDEA);
			tx.changed(keeperIds, 'idea', [row.id]);
		}
	});
}
