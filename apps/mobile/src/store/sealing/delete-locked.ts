import type { RecordOf } from '@journal/core';

import { entryDelete } from '@/store/entries/entry-delete';
import { ENTRY_DRAFTS } from '@/store/entries/entry-draft';
import type { Runtime } from '@/store/runtime';

/** Deletes entries unread, so warn first. One that has changed since it was counted is held. */
export async function deleteLocked(
	runtime: Runtime,
	entries: readonly RecordOf<'entry'>[],
): Promise<void> {
	const account = runtime.account();
	for (const { id, lockedVersion: base } of entries)
		await account.enqueue(entryDelete, { id }, { base, draftKey: ENTRY_DRAFTS + id });
}
