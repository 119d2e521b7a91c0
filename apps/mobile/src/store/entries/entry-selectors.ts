import { newestEntryFirst } from '@journal/core';
import { isLocked } from '@journal/core/sealing';
import { createSelector } from '@reduxjs/toolkit';

import { circleMonth, monthsIn } from '@/store/circles/circle-months';
import { selectCircleId } from '@/store/circles/couple';
import { groupSelector } from '@/store/engine/copy/group-selector';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Editable, Shown } from '@/store/engine/outbox/write-kind';
import type { RootState } from '@/store/store';

export type ShownEntry = Shown<'entry'>;
export type EntryView = Editable<ShownEntry>;

const NONE: readonly ShownEntry[] = [];

/** A sealed entry of which this device has never read a word is "unread". */
function groupOf(entry: ShownEntry): string {
	if (entry.circleId) return circleMonth(entry.circleId, entry.dayKey);
	return isLocked(entry) && entry.text === '' ? 'unread' : 'private';
}

/** With those that are locked on this device. */
export const selectEveryEntry = tableSelector('entry');
export const selectEntryGroups = groupSelector(selectEveryEntry, (entry) => [groupOf(entry)]);

/** Sealed entries are opened, and unread ones left out. */
export const selectEntries = createSelector(
	[selectEveryEntry, (state: RootState) => selectEntryGroups(state).get('unread')],
	(entries, unread): ReadonlyMap<string, ShownEntry> => {
		if (!unread) return entries;
		const readable = new Map(entries);
		for (const { id } of unread) readable.delete(id);
		return readable;
	},
);

/** Those of the circle on screen, in no order. */
export const selectSharedEntries = createSelector(
	[selectEntryGroups, selectCircleId],
	(groups, circleId) =>
		NONE.concat(...monthsIn(groups, circleId).map((name) => groups.get(name) ?? [])),
);

export const selectPrivateEntries = createSelector(
	[(state: RootState) => selectEntryGroups(state).get('private') ?? NONE],
	(entries) => [...entries].sort(newestEntryFirst),
);
