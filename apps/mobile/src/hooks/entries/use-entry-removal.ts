import { isLocked } from '@journal/core/sealing';

import { useLockedRemoval } from '@/hooks/sealing/use-locked-removal';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';
import { editable } from '@/store/engine/outbox/write-kind';
import { ENTRY_DRAFTS } from '@/store/entries/entry-draft';
import { selectEntries } from '@/store/entries/entry-selectors';
import { deleteEntry } from '@/store/entries/save-entry';

/** Asks, deletes the entry with any draft of it, and answers whether it did. */
export function useEntryRemoval(): (id: string, isShared: boolean) => Promise<boolean> {
	const runtime = useRuntime();
	const confirm = useConfirm();
	const toast = useToast();
	const removeLocked = useLockedRemoval();
	return async (id, isShared) => {
		const seen = selectEntries(runtime.store.getState()).get(id);
		if (seen && isLocked(seen)) return removeLocked((entry) => entry.id === id);
		const isSure = await confirm({
			title: 'Delete this entry?',
			message: isShared
				? 'It goes for both of you, with its photos and replies. This can’t be undone.'
				: 'It goes for good, with its photos. This can’t be undone.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isSure) return false;
		try {
			const draftKey = ENTRY_DRAFTS + id;
			await (seen
				? deleteEntry(runtime, editable(seen), { draftKey })
				: runtime.account().drafts.discard(draftKey));
			toast('Entry deleted');
			return true;
		} catch (error) {
			toast(toAppError(error).message);
			return false;
		}
	};
}
