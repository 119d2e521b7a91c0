import { entryItem } from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import {
	keyOfEntry,
	readEntryList,
	type EntryKey,
	type EntryList,
	type ShownEntry,
} from './entry-queries';
import { entryRecord } from './present-entry';

const PAGE = 100;

export function entrySections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* itemsIn(lists: readonly EntryList[], authorId?: string): ExportItems {
		for (const list of lists) {
			let after: EntryKey | null = null;
			do {
				const page = { limit: PAGE, oldestFirst: true, authorId };
				const rows: ShownEntry[] = await readEntryList(ctx.db, list, { ...page, after });
				yield* rows.map((row) => entryItem(entryRecord(row, scope.userId), scope));
				const last = rows[PAGE - 1];
				after = last ? keyOfEntry(last) : null;
			} while (after);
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
