import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './device-services';
import { watchOtherTabs } from './host';

export const storage: KeyValueStorage = {
	keys: () => AsyncStorage.getAllKeys(),
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) => AsyncStorage.setItem(key, value),
	remove: async (keys) => {
		if (keys.length > 0) await AsyncStorage.multiRemove(keys);
	},
	watch: watchOtherTabs,
};
