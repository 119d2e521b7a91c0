import { createAction, lruMemoize, type Action } from '@reduxjs/toolkit';

import type { StoredWrite } from './stored-write';

export interface OutboxState {
	/** In queue order. Only what is safely on the device. */
	readonly writes: readonly StoredWrite[];
	/** Upload progress from 0 to 1, by item. */
	readonly progress: Readonly<Record<string, number | undefined>>;
}

const EMPTY: OutboxState = { writes: [], progress: {} };

interface WritesChange {
	readonly put?: readonly StoredWrite[];
	readonly removed?: readonly string[];
}

export const writesChanged = createAction<WritesChange>('outbox/writesChanged');
export const progressed = createAction<{ item: string; fraction?: number }>('outbox/progressed');
export const outboxClosed = createAction('outbox/closed');

/** A plain reducer, because Immer would wrap every write of a long queue at each change. */
export function outboxReducer(state = EMPTY, action: Action): OutboxState {
	if (writesChanged.match(action)) {
		const { put = [], removed = [] } = action.payload;
		const gone = new Set([...removed, ...put.map(({ id }) => id)]);
		if (gone.size === 0) return state;
		const writes = [...state.writes.filter(({ id }) => !gone.has(id)), ...put].sort(
			(a, b) => a.position - b.position || (a.id < b.id ? -1 : 1),
		);
		return { ...state, writes };
	}
	if (progressed.match(action)) {
		const { item, fraction } = action.payload;
		const { [item]: _, ...others } = state.progress;
		return {
			...state,
			progress: fraction === undefined ? others : { ...others, [item]: fraction },
		};
	}
	return outboxClosed.match(action) ? EMPTY : state;
}

export const writesById = lruMemoize(
	(writes: OutboxState['writes']): ReadonlyMap<string, StoredWrite> =>
		new Map(writes.map((write) => [write.id, write])),
);
