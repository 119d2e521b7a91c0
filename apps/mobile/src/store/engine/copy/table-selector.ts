import type { RecordKind } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { bindWrite } from '@/store/all-writes';
import type { BoundWrite, Marks, Shown, ShownTable } from '@/store/engine/outbox/write-kind';
import type { RootState } from '@/store/store';

type Selector<Result> = (state: RootState) => Result;

const NONE: ReadonlyMap<string, never> = new Map<string, never>();

function unmarked<Item extends object>(
	table: ReadonlyMap<string, Item>,
): ReadonlyMap<string, Item & Marks> {
	return table;
}

/** One pass over the queue serves every table. */
const selectWritesByTable = createSelector(
	[(state: RootState) => state.outbox.writes],
	(writes) => {
		const byTable: Record<string, BoundWrite[] | undefined> = {};
		for (const write of writes) {
			const bound = write.status === 'refused' ? undefined : bindWrite(write);
			if (bound) for (const table of bound.tables) (byTable[table] ??= []).push(bound);
		}
		return byTable;
	},
);

/** One table as screens see it: what the server said, with this device's writes applied. */
export function tableSelector<Kind extends RecordKind>(
	kind: Kind,
): Selector<ReadonlyMap<string, Shown<Kind>>> {
	const selectWrites = createSelector([selectWritesByTable], (byTable) => byTable[kind] ?? [], {
		memoizeOptions: { resultEqualityCheck: shallowEqual },
	});
	const selectStored: Selector<ReadonlyMap<string, Shown<Kind>>> = (state) =>
		unmarked(state.copy.tables[kind] ?? NONE);
	return createSelector(
		[selectStored, selectWrites, (state: RootState) => state.session.me?.user.id ?? ''],
		(stored, writes, userId): ReadonlyMap<string, Shown<Kind>> => {
			if (writes.length === 0) return stored;
			const table: ShownTable<Kind> = new Map(stored);
			for (const write of writes) write.apply(kind, table, userId);
			return table;
		},
	);
}
