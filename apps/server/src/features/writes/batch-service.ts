import { setImmediate } from 'node:timers/promises';

import type { BatchedReply, BatchedWrite } from '@journal/core';

import type { BatchCall, Router } from '../../http/router';

/** Against the request limit, a batch counts once, and once more for each this many writes. */
const WRITES_PER_REQUEST = 10;

/**
 * Each write has a transaction of its own, as if it had come alone. So a refusal undoes no other
 * write, and no lock is held for long enough to keep the partner, or another couple, waiting.
 */
export async function performBatch(
	router: Router,
	batch: BatchCall,
	writes: readonly BatchedWrite[],
): Promise<BatchedReply[]> {
	const requests = Math.floor(writes.length / WRITES_PER_REQUEST);
	if (requests > 0) router.countMore(batch.viewer, requests);
	const replies: BatchedReply[] = [];
	for (const write of writes) {
		replies.push(await router.perform(write, batch));
		// SQLite never waits for the event loop, so other requests get their turn here.
		await setImmediate();
	}
	return replies;
}
