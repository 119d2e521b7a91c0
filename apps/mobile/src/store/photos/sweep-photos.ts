import { sidePhotosOf } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { Tables } from '@/store/engine/copy/copy-slice';
import type { AppStore } from '@/store/store';

export function pathsIn({ entry, reveal }: Tables): Set<string> {
	return new Set([
		...[...(entry?.values() ?? [])].flatMap(({ photoPaths }) => photoPaths),
		...[...(reveal?.values() ?? [])].flatMap(sidePhotosOf).map(({ path }) => path),
	]);
}

/** Sweeps once the whole copy is there, and again whenever a photo leaves it. */
export function sweepWithCopy(store: AppStore, sweep: (inRecords: Set<string>) => void): Cancel {
	let last: { tables: Tables; paths: Set<string> } | undefined;
	return store.subscribe(() => {
		const { tables, isWhole } = store.getState().copy;
		const isSame = tables.entry === last?.tables.entry && tables.reveal === last?.tables.reveal;
		if (!isWhole || (last && isSame)) return;
		const paths = pathsIn(tables);
		if (!last || [...last.paths].some((path) => !paths.has(path))) sweep(paths);
		last = { tables, paths };
	});
}
