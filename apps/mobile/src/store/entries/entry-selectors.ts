import { newestEntryFirst } from '@journal/core';
import { isLocked } from '@journal/core/sealing';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Editable, Shown } from '@/store/engine/outbox/write-kind';

export type ShownEntry = Shown<'entry'>;
export type EntryView = Editable<ShownEntry>;

/** Sealed entries are opened. One of which this device has never read a word is left out. */
export const selectEntries = createSelector(
	[tableSelector('entry')],
	(entries): ReadonlyMap<string, ShownEntry> => {
		const unread = [...entries.values()].filter(
			(entry) => isLocked(entry) && entry.text === '',
		);
		if (unread.length === 0) return entries;
		const readable = new Map(entries);
		for (const { id } of unread) readable.delete(id);
		return readable;
	},
);

/** Those of the circle on screen, in no order. */
export const selectSharedEntries = createSelector(
	[selectEntries, selectCircleId],
	(entries, circleId) =>
		circleId === null
			? []
			: [...entries.values()].filter((entry) => entry.circleId === circleId),
);

export const selectPrivateEntries = createSelector([selectEntries], (entries) =>
	[...entries.values()]
		.filter(({ visibility }) => visibility === 'private')
		.sort(newestEntryFirst),
);
