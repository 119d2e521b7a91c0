import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredWrite } from './stored-write';

export interface OutboxState {
	/** In queue order. Only what is safely on the device. */
	readonly writes: readonly StoredWrite[];
	/** Upload progress from 0 to 1, by item. */
	readonly progress: Readonly<Record<string, number | undefined>>;
}

const initialState: OutboxState = { writes: [], progress: {} };

interface WritesChange {
	readonly put?: readonly StoredWrite[];
	readonly removed?: readonly string[];
}

export const outboxSlice = createSlice({
	name: 'outbox',
	initialState,
	reducers: {
		writesChanged(state, { payload: { put = [], removed = [] } }: PayloadAction<WritesChange>) {
			const gone = new Set([...removed, ...put.map(({ id }) => id)]);
			state.writes = [...state.writes.filter(({ id }) => !gone.has(id)), ...put].sort(
				(a, b) => a.position - b.position || (a.id < b.id ? -1 : 1),
			);
		},
		progressed(state, { payload }: PayloadAction<{ item: string; fraction?: number }>) {
			if (payload.fraction === undefined) delete state.progress[payload.item];
			else state.progress[payload.item] = payload.fraction;
		},
		outboxClosed: () => initialState,
	},
});

export const { writesChanged, progressed, outboxClosed } = outboxSlice.actions;
