import { z } from 'zod';

import { usePreference } from '@/hooks/use-preference';
import { useRuntime } from '@/hooks/use-runtime';
import { DEVICE_STORAGE } from '@/store/engine/app-error';
import { sessionChanged } from '@/store/engine/session/session-slice';

import { useSyncStatus } from './use-sync-status';

export interface StorageNotice {
	readonly message: string;
	dismiss(): void;
}

const countSchema = z.number();

/** What has gone wrong with the device's storage, until the user has seen it. */
export function useStorageNotices(): readonly StorageNotice[] {
	const { store } = useRuntime();
	const { hasStorageFailed, unreadableCount } = useSyncStatus();
	const [seenCount, setSeenCount] = usePreference('unreadable-seen', countSchema, 0);

	const notices: StorageNotice[] = [];
	if (hasStorageFailed) {
		notices.push({
			message: DEVICE_STORAGE.message,
			dismiss: () => store.dispatch(sessionChanged({ hasStorageFailed: false })),
		});
	}
	if (unreadableCount > seenCount) {
		notices.push({
			message:
				'Some unsent writing on this device can’t be read. It has been left untouched. Updating the app may open it.',
			dismiss: () => setSeenCount(unreadableCount),
		});
	}
	return notices;
}
