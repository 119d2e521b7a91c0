import type { Cancel } from '@/services/device-services';
import { selectCouple } from '@/store/circles/couple';
import type { AppStore } from '@/store/store';

import { entriesApi, RECENT_PRIVATE, recentShared } from './entries-api';

/** Keeps the latest entries loaded, and so stored, whichever screens get opened. */
export function keepRecentEntries(store: AppStore): Cancel {
	const { initiate } = entriesApi.endpoints.recentEntries;
	const own = store.dispatch(initiate(RECENT_PRIVATE));
	let shared: { unsubscribe(): void } | undefined;
	let followed: string | null = null;

	function follow(): void {
		const { circleId } = selectCouple(store.getState());
		if (circleId === followed) return;
		followed = circleId;
		shared?.unsubscribe();
		shared = circleId ? store.dispatch(initiate(recentShared(circleId))) : undefined;
	}

	const stop = store.subscribe(follow);
	follow();
	return () => {
		stop();
		own.unsubscribe();
		shared?.unsubscribe();
	};
}
