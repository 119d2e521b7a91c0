import { isLocked, keyIdIn } from '@journal/core/sealing';
import { createSelector } from '@reduxjs/toolkit';

import { storedWhere } from '@/store/engine/copy/group-selector';
import { entryDelete } from '@/store/entries/entry-delete';
import type { RootState } from '@/store/store';

const selectStoredPrivate = storedWhere('entry', ({ visibility }) => visibility === 'private');

/** Private entries that the server can read: those of 0.1.0, and those of other programs. */
export const selectPlainEntries = createSelector([selectStoredPrivate], (entries) =>
	entries.filter(({ isSealed }) => !isSealed),
);

export const versionKey = ({ id, version }: { id: string; version?: number }): string =>
	`${id} ${version}`;

/** A plain entry that stays so until its author has dealt with it. */
export const selectUnsealable = createSelector(
	[selectPlainEntries, (state: RootState) => state.session.sealingFaults],
	(entries, faults) => {
		const entry = entries.find((one) => faults[versionKey(one)]);
		return entry && { id: entry.id, reason: faults[versionKey(entry)] };
	},
);

export interface Locked {
	/** How many entries wait for a code, and the ids of their keys. */
	readonly count: number;
	readonly keyIds: ReadonlySet<string>;
	/** How many no code would open. */
	readonly damaged: number;
}

const selectStoredLocked = createSelector([selectStoredPrivate], (entries) =>
	entries.filter(isLocked),
);

/** Those that this device cannot open, and is not deleting. */
export const selectLockedEntries = createSelector(
	[selectStoredLocked, (state: RootState) => state.outbox.writes],
	(entries, writes) => {
		if (entries.length === 0) return entries;
		const going = writes.filter(({ status }) => status !== 'refused');
		const deleted = new Set(going.map((write) => entryDelete.read(write)?.payload.id));
		return entries.filter(({ id }) => !deleted.has(id));
	},
);

export const selectLocked = createSelector([selectLockedEntries], (locked): Locked => {
	const waiting = locked.filter(({ isDamaged }) => !isDamaged);
	const keyIds = new Set(waiting.flatMap(({ ciphertext = '' }) => keyIdIn(ciphertext) ?? []));
	return { count: waiting.length, keyIds, damaged: locked.length - waiting.length };
});

export const selectHasKey = (state: RootState): boolean => state.session.keys.length > 0;

export const selectHasUnsavedCode = (state: RootState): boolean =>
	state.session.keys.some(({ isSaved }) => !isSaved);
