import { useFocusEffect } from 'expo-router';
import { createContext, useCallback } from 'react';

import { useProvided } from '@/hooks/use-provided';

export interface DeviceLock {
	readonly isOpen: boolean;
	/** How often the person has left the app. */
	readonly departures: number;
	/**
	 * Asks for the device's lock, and answers whether it was passed. It stays open only while a
	 * private screen is in front, so anywhere else one answer covers one action.
	 */
	readonly unlock: (reason?: string) => Promise<boolean>;
	/** Keeps an open lock open until the returned function is called. */
	readonly hold: () => () => void;
}

export const DeviceLockContext = createContext<DeviceLock | null>(null);

export function useDeviceLock(): DeviceLock {
	return useProvided(DeviceLockContext);
}

/** Keeps an open lock open while this screen is in front. */
export function useLockHold(isHolding: boolean): void {
	const { hold } = useDeviceLock();
	useFocusEffect(useCallback(() => (isHolding ? hold() : undefined), [hold, isHolding]));
}
