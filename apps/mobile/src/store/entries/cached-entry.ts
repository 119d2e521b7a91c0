import type { Entry } from '@journal/core';

import type { RootState } from '@/store/store';

import { entriesApi } from './entries-api';

const { endpoints, util } = entriesApi;

/** An entry as some loaded list or day holds it, so that opening it needs no request. */
export function selectListedEntry(state: RootState, id: string): Entry | undefined {
	const lists = [
		...util
			.selectCachedArgsForQuery(state, 'recentEntries')
			.map((request) => endpoints.recentEntries.select(request)(state).data?.items),
		...util
			.selectCachedArgsForQuery(state, 'day')
			.map((request) => endpoints.day.select(request)(state).data?.entries),
		...util
			.selectCachedArgsForQuery(state, 'onThisDay')
			.map((request) => endpoints.onThisDay.select(request)(state).data?.items),
		...util
			.selectCachedArgsForQuery(state, 'entryPages')
			.flatMap((request) => endpoints.entryPages.select(request)(state).data?.pages ?? [])
			.map(({ items }) => items),
	];
	return lists.flat().find((entry) => entry?.id === id);
}
