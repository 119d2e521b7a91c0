import type { Entry, Page } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import { selectCouple } from '@/store/session/couple';
import type { AppStore } from '@/store/store';

import { entriesApi, RECENT_PRIVATE, recentShared } from './entries-api';

/** A photo has been taken back, as opposed to its entry having aged off the end of the page. */
function hasLostPhoto(before: Page<Entry>, after: Page<Entry>): boolean {
	const oldest = after.nextCursor ? (after.items.at(-1)?.dayKey ?? '') : '';
	const paths = new Set(after.items.flatMap(({ photoPaths }) => photoPaths));
	return before.items.some(
		({ dayKey, photoPaths }) => dayKey > oldest && photoPaths.some((path) => !paths.has(path)),
	);
}

/** Keeps the latest entries loaded, and so stored, whichever screens get opened. */
export function keepRecentEntries(store: AppStore, onPhotoRemoved: () => void): Cancel {
	const { initiate, select } = entriesApi.endpoints.recentEntries;
	const own = store.dispatch(initiate(RECENT_PRIVATE));
	let shared: { unsubscribe(): void } | undefined;
	let followed: string | null = null;
	let page: Page<Entry> | undefined;

	function follow(): void {
		const { circleId } = selectCouple(store.getState());
		if (circleId !== followed) {
			followed = circleId;
			page = undefined;
			shared?.unsubscribe();
			shared = circleId ? store.dispatch(initiate(recentShared(circleId))) : undefined;
		}
		const before = page;
		page = circleId ? select(recentShared(circleId))(store.getState()).data : undefined;
		if (before && page && before !== page && hasLostPhoto(before, page)) onPhotoRemoved();
	}

	const stop = store.subscribe(follow);
	follow();
	return () => {
		stop();
		own.unsubscribe();
		shared?.unsubscribe();
	};
}
