import { useEffect, useRef, useState } from 'react';

import { useDeviceLock } from '@/hooks/lock/use-device-lock';
import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { onLeavingApp } from '@/services/app-presence';
import { lockRepair } from '@/services/device-lock';
import { startSharedFile } from '@/services/share-file';
import { DEVICE_STORAGE, invalid } from '@/store/engine/app-error';
import { explainShareFailure } from '@/store/engine/share-failure';
import { exportJournal, type ExportProgress } from '@/store/export/export-journal';

const LOCK_HELP = lockRepair ? ' If it won’t open, tap “Can’t unlock?” in Just for me.' : '';
const LOCKED = invalid(
	`Nothing was exported. It holds your private entries, so try again and unlock with your face, fingerprint or passcode.${LOCK_HELP}`,
);

export interface Export extends Pick<Attempt, 'isBusy' | 'error'> {
	/** Null unless the archive is being made. */
	readonly progress: ExportProgress | null;
	readonly start: () => void;
	readonly stop: () => void;
}

/** The export holds private entries, so the device's lock comes first. Leaving the screen stops it. */
export function useExport(): Export {
	const runtime = useRuntime();
	const { unlock } = useDeviceLock();
	const confirm = useConfirm();
	const today = useToday();
	const { run, isBusy, error } = useAttempt();
	const [progress, setProgress] = useState<ExportProgress | null>(null);
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	async function passLock(): Promise<void> {
		if (!(await unlock('Export your journal'))) throw LOCKED;
	}

	function acceptsPartial(missing: readonly string[]): Promise<boolean> {
		return confirm({
			title: 'This export isn’t complete',
			message: ['It has all that this device can read. It lacks:', ...missing].join('\n\n'),
			confirmLabel: 'Save it anyway',
		});
	}

	async function makeAndOffer(signal: AbortSignal, hasLeft: () => boolean): Promise<void> {
		const file = startSharedFile();
		const write = (bytes: Uint8Array<ArrayBuffer>): void => {
			try {
				file.write(bytes);
			} catch (cause) {
				throw { ...DEVICE_STORAGE, cause };
			}
		};
		try {
			setProgress({ step: 'writing', done: 0, total: 1 });
			// Stop answers at once, also while a request is under way.
			const missing = await Promise.race([
				exportJournal(runtime, { write, signal, onProgress: setProgress }),
				new Promise<null>((stopped) =>
					signal.addEventListener('abort', () => stopped(null)),
				),
			]).finally(() => setProgress(null));
			const isPartial = Boolean(missing?.length);
			if (!missing || (isPartial && !(await acceptsPartial(missing)))) return file.discard();
			// Someone else may be holding the device by now.
			if (hasLeft()) await passLock();
			const name = `couples-journal-${today}${isPartial ? '-incomplete' : ''}.zip`;
			await file
				.offer({ name, mimeType: 'application/zip', uti: 'public.zip-archive' })
				.catch(explainShareFailure);
		} catch (thrown) {
			file.discard();
			throw thrown;
		}
	}

	async function start(): Promise<void> {
		running.current = new AbortController();
		const { signal } = running.current;
		await passLock();
		if (signal.aborted) return;
		let hasLeft = false;
		const stopWatching = onLeavingApp(() => (hasLeft = true));
		await makeAndOffer(signal, () => hasLeft).finally(stopWatching);
	}

	return {
		isBusy,
		error,
		progress,
		start: () => void run(start),
		stop: () => running.current?.abort(),
	};
}
