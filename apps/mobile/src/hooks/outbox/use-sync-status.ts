import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/use-runtime';

export interface SyncStatus {
	/** The last request got no answer. */
	readonly isOffline: boolean;
	readonly pendingCount: number;
	readonly refusedCount: number;
	readonly unreadableCount: number;
	readonly hasStorageFailed: boolean;
}

export function useSyncStatus(): SyncStatus {
	return useAppSelector(
		({ session: { isOffline, hasStorageFailed, unreadableCount }, outbox: { writes } }) => ({
			isOffline,
			hasStorageFailed,
			unreadableCount,
			pendingCount: writes.filter(({ status }) => status === 'pending').length,
			refusedCount: writes.filter(({ status }) => status === 'refused').length,
		}),
		shallowEqual,
	);
}
