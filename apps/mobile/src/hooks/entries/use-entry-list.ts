import { matchesSearch, type Entry, type Visibility } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, type PagedState } from '@/hooks/read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { entriesApi, RECENT_PRIVATE, recentShared } from '@/store/entries/entries-api';
import { overEntries, selectLocalEntries, type EntryView } from '@/store/entries/entry-overlay';

import { useRecentEntries } from './use-recent-entries';

export interface EntryList extends PagedState {
	readonly entries: readonly EntryView[];
}

/**
 * Private or shared entries, newest first, optionally searched. Until the server answers, and when
 * it cannot, they come from those kept on the device.
 */
export function useEntryList(visibility: Visibility, search = ''): EntryList {
	const { circleId } = useCouple();
	const local = useAppSelector(selectLocalEntries);
	const recent = useRecentEntries(visibility);
	const q = search.trim() || undefined;
	const request = visibility === 'private' ? RECENT_PRIVATE : circleId && recentShared(circleId);
	const result = entriesApi.useEntryPagesInfiniteQuery(
		request ? { query: { ...request.query, q } } : skipToken,
	);
	const pages = result.currentData?.pages;

	const entries = useMemo(() => {
		const belongs = (entry: Entry): boolean =>
			entry.visibility === visibility &&
			(visibility === 'private' || entry.circleId === circleId) &&
			(q === undefined || matchesSearch(entry, q));
		return overEntries(pages?.flatMap(({ items }) => items) ?? recent ?? [], local, belongs);
	}, [pages, recent, local, visibility, circleId, q]);

	const isFromDevice = recent !== undefined && result.error !== undefined;
	return {
		...pagedState(result, pages !== undefined || entries.length > 0 || isFromDevice),
		entries,
	};
}
