import { useEntryWrites } from '@/hooks/entries/use-entry';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';
import { ENTRY_DRAFTS } from '@/store/entries/entry-draft';

/** Asks, deletes the entry with any draft of it, and answers whether it did. */
export function useEntryRemoval(): (id: string, isShared: boolean) => Promise<boolean> {
	const { remove } = useEntryWrites();
	const confirm = useConfirm();
	const toast = useToast();
	return async (id, isShared) => {
		const isSure = await confirm({
			title: 'Delete this entry?',
			message: isShared
				? 'It goes for both of you, with its photos. This can’t be undone.'
				: 'It goes for good, with its photos. This can’t be undone.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isSure) return false;
		try {
			await remove(id, { draftKey: ENTRY_DRAFTS + id });
			toast('Entry deleted');
			return true;
		} catch (error) {
			toast(toAppError(error).message);
			return false;
		}
	};
}
