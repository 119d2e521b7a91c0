import { createSelector } from '@reduxjs/toolkit';

import { isBackground } from '@/store/engine/outbox/stored-write';
import type { RootState } from '@/store/store';

/** While writes are going out, or the socket is opening, a sync waits this long to share a request. */
export const GATHER_MS = 500;
/** Each sync redraws the journal, which an import would otherwise do twice a second. */
const BACKGROUND_GATHER_MS = 3000;
/** The socket's word of a write comes at about the same time as the write's own reply. */
export const AFTER_WRITE_MS = 20;

/** How long a sync waits for the writes that are pending. Undefined if none is. */
export const selectGatherMs = createSelector(
	[(state: RootState) => state.outbox.writes],
	(writes) => {
		const pending = writes.filter(({ status }) => status === 'pending');
		if (pending.length === 0) return undefined;
		return pending.every(({ id }) => isBackground(id)) ? BACKGROUND_GATHER_MS : GATHER_MS;
	},
);
