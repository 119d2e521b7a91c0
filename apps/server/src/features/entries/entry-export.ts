import { exportedEntry } from '@journal/core';

import type { Context } from '../../context';
import { everyPage } from '../../db/paging';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { keyOfEntry, readEntryList, type EntryList } from './entry-queries';
import { entryRecord } from './present-entry';

const PAGE = 100;

export function entrySections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* itemsIn(lists: readonly EntryList[], authorId?: string): ExportItems {
		for (const list of lists) {
			const pages = everyPage(PAGE, keyOfEntry, (page) =>
				readEntryList(ctx.db, list, { ...page, oldestFirst: true, authorId }),
			);
			for await (const rows of pages)
				yield* rows.map((row) => exportedEntry(entryRecord(row, scope.userId), scope));
		}
	}
	const shared = (circleIds: readonly string[]): EntryList[] =>
		circleIds.map((sharedIn) => ({ sharedIn }));
	return [
		{
			name: 'entries',
			items: () => itemsIn(shared(scope.circleIds)),
			unsyncedItems: () => itemsIn(shared(scope.leftCircleIds), scope.userId),
		},
		{ name: 'just-for-me', items: () => itemsIn([{ privateTo: scope.userId }]) },
	];
}
