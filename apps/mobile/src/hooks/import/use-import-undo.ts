import { useDeviceLock } from '@/hooks/lock/use-device-lock';
import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { invalid } from '@/store/engine/app-error';
import type { ImportRun } from '@/store/import/import-runs';
import { wholeCopy } from '@/store/import/pacing';
import { planUndo, undoImport } from '@/store/import/undo-import';
import { entryCount, keptLine } from '@/utils/import-labels';
import { counted } from '@/utils/wording';

const LOCKED = invalid('Nothing was removed. It includes private entries, so unlock to undo it.');

export interface ImportUndo extends Pick<Attempt, 'isBusy' | 'error'> {
	readonly start: () => void;
}

export function useImportUndo(importRun: ImportRun): ImportUndo {
	const runtime = useRuntime();
	const confirm = useConfirm();
	const { unlock } = useDeviceLock();
	const { run, isBusy, error } = useAttempt();

	async function undo(): Promise<void> {
		await wholeCopy(runtime);
		const { removed, keptCount, refusedIds } = planUndo(
			runtime.store.getState(),
			runtime.account(),
			importRun,
		);
		const count = removed.length + refusedIds.length;
		const isSure = await confirm({
			title: 'Undo this import?',
			message: [
				`${counted(count, 'entry leaves', 'entries leave')} your journal. You can import the file again, if you still have it.`,
				...(keptCount > 0 ? [keptLine(keptCount)] : []),
			].join('\n\n'),
			confirmLabel: `Remove ${entryCount(count)}`,
			isDestructive: true,
		});
		if (!isSure) return;
		const hasPrivate = removed.some(({ visibility }) => visibility === 'private');
		if (hasPrivate && !(await unlock('Undo your import'))) throw LOCKED;
		await undoImport(runtime, importRun);
	}

	return { isBusy, error, start: () => void run(undo) };
}
