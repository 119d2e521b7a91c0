import { dayKeyAt } from '@journal/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { deviceTimeZone } from '@/services/time-zone';

const MINUTE_MS = 60_000;
const listeners = new Set<() => void>();
let watched: { timeZone: string; today: string } | null = null;
let stopWatching: (() => void) | null = null;

function readClock(): { timeZone: string; today: string } {
	const timeZone = deviceTimeZone();
	return { timeZone, today: dayKeyAt(new Date(), timeZone) };
}

// Looking on each full minute catches midnight, a new zone and a clock that was set by hand.
function watchClock(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	function look(): void {
		clearTimeout(timer);
		timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
		watched = readClock();
		listeners.forEach((listener) => listener());
	}
	const appState = AppState.addEventListener('change', look);
	look();
	return () => {
		clearTimeout(timer);
		appState.remove();
		watched = null;
	};
}

function subscribe(listener: () => void): () => void {
	listeners.add(listener);
	stopWatching ??= watchClock();
	return () => {
		listeners.delete(listener);
		if (listeners.size > 0) return;
		stopWatching?.();
		stopWatching = null;
	};
}

/** Today's day key on this device. It follows midnight and changes of zone. */
export function useToday(): string {
	return useSyncExternalStore(subscribe, () => (watched ?? readClock()).today);
}

/** Today's day key in another zone. It follows that zone's midnight. */
export function useTodayIn(timeZone: string): string {
	return useSyncExternalStore(subscribe, () => dayKeyAt(new Date(), timeZone));
}

export function useTimeZone(): string {
	return useSyncExternalStore(subscribe, () => (watched ?? readClock()).timeZone);
}
