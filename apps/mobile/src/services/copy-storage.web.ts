import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from './device-services';

const database = createStore('journal-copy', 'records');

/**
 * `localStorage` holds only about 5 MB. It keeps the queue and the drafts, because it is written
 * at once, also while the page is closing.
 */
export const copyStorage: KeyValueStorage = {
	keys: () => keys<string>(database),
	get: async (key) => (await get<string>(key, database)) ?? null,
	set: (key, value) => set(key, value, database),
	remove: async (names) => {
		if (names.length > 0) await delMany([...names], database);
	},
	// Each tab follows the feed for itself.
	watch: () => () => undefined,
};
