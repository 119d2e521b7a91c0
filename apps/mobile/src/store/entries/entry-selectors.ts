import { newestEntryFirst } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Editable, Shown } from '@/store/engine/outbox/write-kind';

export type ShownEntry = Shown<'entry'>;
export type EntryView = Editable<ShownEntry>;

export const selectEntries = tableSelector('entry');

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
