import * as SecureStore from 'expo-secure-store';

import type { Secret } from './device-services';

// A draft is flushed as the phone locks, so the keychain must still answer then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secretNamed(name: string): Secret {
	return {
		read: () => SecureStore.getItemAsync(name, OPTIONS),
		write: (value) => SecureStore.setItemAsync(name, value, OPTIONS),
		clear: () => SecureStore.deleteItemAsync(name, OPTIONS),
	};
}
