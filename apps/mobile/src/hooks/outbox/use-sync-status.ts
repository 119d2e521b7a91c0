import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/use-runtime';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';

export interface SyncStatus {
	/** The last request got no answer. */
	readonly isOffline: boolean;
	readonly pendingCount: number;
	readonly refusedCount: number;
	readonly unreadableCount: number;
	readonly hasStorageFailed: boolean;
}

const countsOf = lruMemoize((writes: readonly StoredWrite[]) => ({
	pendingCount: writes.filter(({ status }) => status === 'pending').length,
	refusedCount: writes.filter(({ status }) => status === 'refused').length,
}));

export function useSyncStatus(): SyncStatus {
	return useAppSelector(
		({ session: { isOffline, hasStorageFailed, unreadableCount }, outbox: { writes } }) => ({
			isOffline,
			hasStorageFailed,
			unreadableCount,
			...countsOf(writes),
		}),
		shallowEqual,
	);
}
