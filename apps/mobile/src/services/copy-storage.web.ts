import { createStore, delMany, get, getMany, keys, set, setMany, type UseStore } from 'idb-keyval';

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

// Unlike `localStorage`, IndexedDB tells no other tab what has changed.
const otherTabs = new BroadcastChannel('journal-copy');

async function announced(change: Promise<void>, names: readonly string[]): Promise<void> {
	await change;
	otherTabs.postMessage(names);
}

/**
 * `localStorage` holds only about 5 MB. It keeps the queue and the drafts, because it is written
 * at once, also while the page is closing.
 */
export const copyStorage: KeyValueStorage = {
	keys: () => keys<string>(database),
	get: async (key) => (await get<string>(key, database)) ?? null,
	set: (key, value) => announced(set(key, value, database), [key]),
	async getMany(names) {
		const values = await getMany<string | undefined>([...names], database);
		return new Map(
			names.flatMap((name, at) => (values[at] === undefined ? [] : [[name, values[at]]])),
		);
	},
	setMany: (pairs) =>
		announced(
			setMany(pairs, database),
			pairs.map(([key]) => key),
		),
	remove: async (names) => {
		if (names.length > 0) await announced(delMany([...names], database), names);
	},
	watch(listener) {
		const hear = ({ data }: MessageEvent<string[]>): void =>
			data.forEach((key) => listener(key));
		otherTabs.addEventListener('message', hear);
		return () => otherTabs.removeEventListener('message', hear);
	},
};
