import type { Erasure } from '../feature';

import { eraseOwnWords } from './reveal-queries';

export function eraseReveals({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('reveals', async (tx, ids) => {
		await eraseOwnWords(tx.db, userId, ids);
		// All of them, so that it does not show which held a draft.
		tx.changed(keeperIds, 'reveal', ids);
	});
}
