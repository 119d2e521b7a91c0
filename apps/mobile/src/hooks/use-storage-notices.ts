import { z } from 'zod';

import { DEVICE_STORAGE } from '@/store/app-error';
import { sessionChanged } from '@/store/session/session-slice';

import { usePreference } from './use-preference';
import { useRuntime } from './use-runtime';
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
