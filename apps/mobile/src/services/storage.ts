import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './device-services';
import { watchOtherTabs } from './host';

/** On a phone, `multiGet` compares each key with every other. */
const KEYS_PER_READ = 250;

export const storage: KeyValueStorage = {
	keys: () => AsyncStorage.getAllKeys(),
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) => AsyncStorage.setItem(key, value),
	async getMany(keys) {
		const found = new Map<string, string>();
		for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
			const pairs = await AsyncStorage.multiGet(keys.slice(from, from + KEYS_PER_READ));
			for (const [key, value] of pairs) if (typeof value === 'string') found.set(key, value);
		}
		return found;
	},
	setMany: (pairs) => AsyncStorage.multiSet(pairs),
	remove: async (keys) => {
		if (keys.length > 0) await AsyncStorage.multiRemove(keys);
	},
	watch: watchOtherTabs,
};
