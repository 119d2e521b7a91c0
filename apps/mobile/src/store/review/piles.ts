import { createSelector } from '@reduxjs/toolkit';

import { bindWrite } from '@/store/all-writes';
import { isBackground, type StoredWrite } from '@/store/engine/outbox/stored-write';
import { entryDelete } from '@/store/entries/entry-delete';
import type { RootState } from '@/store/store';

/** How many writes of a pile have a card of their own at a time. */
const LISTED = 3;

/** Many writes of an import, or of its undoing, that were refused for one reason. */
export interface Pile {
	readonly key: string;
	readonly ids: readonly string[];
	/** Those that wait for their turn to be listed. */
	readonly unlistedIds: readonly string[];
	readonly refusal: StoredWrite['refusal'];
	readonly isDeletion: boolean;
	readonly isPrivate: boolean;
}

export const selectRefusedInBulk = createSelector(
	[(state: RootState) => state.outbox.writes],
	(writes) => writes.filter(({ id, status }) => status === 'refused' && isBackground(id)),
);

export const selectPiles = createSelector([selectRefusedInBulk], (writes): Pile[] => {
	const piles = new Map<string, Omit<Pile, 'unlistedIds'> & { ids: string[] }>();
	for (const write of writes) {
		const { kind, refusal } = write;
		const isPrivate = bindWrite(write)?.unsent().isPrivate ?? false;
		const key = [kind, refusal?.code, isPrivate].join();
		const isDeletion = kind === entryDelete.name;
		if (!piles.has(key)) piles.set(key, { key, ids: [], refusal, isDeletion, isPrivate });
		piles.get(key)?.ids.push(write.id);
	}
	return [...piles.values()]
		.filter(({ ids }) => ids.length > LISTED)
		.map((pile) => ({ ...pile, unlistedIds: pile.ids.slice(LISTED) }));
});
