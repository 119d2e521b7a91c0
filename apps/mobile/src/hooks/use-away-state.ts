import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', listener);
	return () => subscription.remove();
}

/** Null while the app is in front. Otherwise "inactive" (iOS only) or "background". */
export function useAwayState(): 'inactive' | 'background' | null {
	const state = useSyncExternalStore(subscribe, () => AppState.currentState);
	return state === 'inactive' || state === 'background' ? state : null;
}
