import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Cancel } from './device-services';

export const defaultServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

// The app talks to its own server only: NetInfo must not probe a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchOtherTabs(_listener: (key: string) => void): Cancel {
	return () => undefined;
}

/** Calls back when the network comes, goes or changes. */
export function watchNetwork(listener: (isConnected: boolean) => void): Cancel {
	let last: string | undefined;
	return NetInfo.addEventListener(({ type, isConnected }) => {
		const network = `${type} ${isConnected}`;
		if (last !== undefined && last !== network) listener(isConnected !== false);
		last = network;
	});
}

export function watchForeground(listener: (isInFront: boolean) => void): Cancel {
	const subscription = AppState.addEventListener('change', (state) =>
		listener(state === 'active'),
	);
	return () => subscription.remove();
}
