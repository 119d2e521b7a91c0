import { sidePhotosOf } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { Cancel } from '@/services/device-services';
import { storedWhere } from '@/store/engine/copy/group-selector';
import type { AppStore } from '@/store/store';

/** The path of every photo in the copy. */
export const selectPhotoPaths = createSelector(
	[
		storedWhere('entry', ({ photoPaths }) => photoPaths.length > 0),
		storedWhere('reveal', (reveal) => sidePhotosOf(reveal).length > 0),
	],
	(entries, reveals): ReadonlySet<string> =>
		new Set([
			...entries.flatMap(({ photoPaths }) => photoPaths),
			...reveals.flatMap(sidePhotosOf).map(({ path }) => path),
		]),
);

/** Sweeps once the whole copy is there, and again whenever a photo leaves it. */
export function sweepWithCopy(
	store: AppStore,
	sweep: (inRecords: ReadonlySet<string>) => void,
): Cancel {
	let last: ReadonlySet<string> | undefined;
	return store.subscribe(() => {
		if (!store.getState().copy.isWhole) return;
		const paths = selectPhotoPaths(store.getState());
		if (paths === last) return;
		if (!last || [...last].some((path) => !paths.has(path))) sweep(paths);
		last = paths;
	});
}
