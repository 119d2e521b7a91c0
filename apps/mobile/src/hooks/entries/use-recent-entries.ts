import type { Entry, Visibility } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useCouple } from '@/hooks/circles/use-couple';
import { entriesApi, RECENT_PRIVATE, recentShared } from '@/store/entries/entries-api';

/** The latest entries, which are always kept on the device. Undefined before the first sync. */
export function useRecentEntries(visibility: Visibility): readonly Entry[] | undefined {
	const { circleId } = useCouple();
	const shared = circleId ? recentShared(circleId) : skipToken;
	const request = visibility === 'private' ? RECENT_PRIVATE : shared;
	return entriesApi.endpoints.recentEntries.useQueryState(request).currentData?.items;
}
