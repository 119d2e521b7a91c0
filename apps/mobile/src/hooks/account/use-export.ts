import { ROUTES } from '@journal/core';

import { useDeviceLock } from '@/hooks/lock/use-device-lock';
import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { lockRepair } from '@/services/device-lock';
import { shareFile } from '@/services/share-file';
import { invalid } from '@/store/engine/app-error';
import { explainShareFailure } from '@/store/engine/share-failure';

const LOCK_HELP = lockRepair ? ' If it won’t open, tap “Can’t unlock?” in Just for me.' : '';
const LOCKED = invalid(`Nothing was exported, because the lock wasn’t opened.${LOCK_HELP}`);

/** The export holds private entries, so the device's lock comes first. */
export function useExport(): Pick<Attempt, 'isBusy' | 'error'> & { readonly start: () => void } {
	const runtime = useRuntime();
	const { unlock } = useDeviceLock();
	const { run, isBusy, error } = useAttempt();
	const today = useToday();

	async function exportJournal(): Promise<void> {
		if (!(await unlock('Export your journal'))) throw LOCKED;
		const { server, token } = runtime.account().credentials;
		await shareFile({
			name: `couples-journal-${today}.zip`,
			mimeType: ROUTES.exportMe.produces,
			uti: 'public.zip-archive',
			content: { url: server + ROUTES.exportMe.path, token },
		}).catch(explainShareFailure);
	}

	return { isBusy, error, start: () => void run(exportJournal) };
}
