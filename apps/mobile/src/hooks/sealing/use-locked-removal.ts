import type { RecordOf } from '@journal/core';

import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';
import { deleteLocked } from '@/store/sealing/delete-locked';
import { selectLockedEntries } from '@/store/sealing/sealing-selectors';
import { counted } from '@/utils/wording';

const WARNINGS = {
	locked: 'Another device, or the old code, may still open what was written. Deleting takes it from all your devices, for good.',
	damaged:
		'A backup may still hold what was written, and a device that once opened it can still export it. Deleting takes it from all your devices, for good.',
};

/** Warns, deletes those entries that this device cannot open, and answers whether it did. */
export function useLockedRemoval(): (
	isChosen: (entry: RecordOf<'entry'>) => boolean | undefined,
) => Promise<boolean> {
	const [runtime, confirm, toast] = [useRuntime(), useConfirm(), useToast()];
	return async (isChosen) => {
		const entries = selectLockedEntries(runtime.store.getState()).filter(isChosen);
		const why = entries.every(({ isDamaged }) => isDamaged) ? 'damaged' : 'locked';

		const isSure = await confirm({
			title: `Delete ${counted(entries.length, `${why} entry`, `${why} entries`)}?`,
			message: WARNINGS[why],
			confirmLabel: 'Delete for good',
			isDestructive: true,
		});
		if (!isSure) return false;
		try {
			await deleteLocked(runtime, entries);
			toast('Deleted');
			return true;
		} catch (error) {
			toast(toAppError(error).message);
			return false;
		}
	};
}
