import { createStore, delMany, get, keys, set, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from './device-services';

const store = createStore('journal-copy', 'records');

// Safari freezes a page that is left, and a transaction that waits for it blocks the next page.
const database: UseStore = (mode, act) =>
	store(mode, (records) => {
		const result = act(records);
		records.transaction.commit();
		return result;
	});

// The database opens while the rest of the app is loading. A failure is met again by the first read.
get('', database).catch(() => undefined);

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
