import type { Listing, Records } from '@/store/engine/records';

import { isBackground } from './stored-write';

/**
 * Records that are named by a write's id. Those of background writes are in the copy's storage,
 * though never dropped to make room: in a browser they would fill what the person's own saves need.
 */
export interface WriteFolder extends Pick<
	Records,
	'getMany' | 'list' | 'setMany' | 'remove' | 'watch'
> {
	readonly ordinary: Records;
	readonly background: Records;
}

async function joined<Value>(reading: Promise<Listing<Value>>[]): Promise<Listing<Value>> {
	const listings = await Promise.all(reading);
	return {
		found: new Map(listings.flatMap(({ found }) => [...found])),
		unreadable: listings.flatMap(({ unreadable }) => unreadable),
	};
}

export function writeFolderOf(account: Records, name: 'outbox' | 'receipts'): WriteFolder {
	const ordinary = account.folder(name);
	const background = account.folder(`background-${name}`).copyFolder();
	const both = [ordinary, background];
	const isIn = (folder: Records, id: string): boolean =>
		isBackground(id) === (folder === background);
	const idsIn = (folder: Records, ids: readonly string[]): string[] =>
		ids.filter((id) => isIn(folder, id));

	return {
		ordinary,
		background,
		getMany: (ids, schema) =>
			joined(both.map((folder) => folder.getMany(idsIn(folder, ids), schema))),
		list: (schema) => joined(both.map((folder) => folder.list(schema))),
		async setMany(values) {
			for (const folder of both)
				await folder.setMany(values.filter(([id]) => isIn(folder, id)));
		},
		async remove(ids) {
			for (const folder of both) await folder.remove(idsIn(folder, ids));
		},
		watch(listener) {
			const stops = both.map((folder) => folder.watch(listener));
			return () => stops.forEach((stop) => stop());
		},
	};
}
