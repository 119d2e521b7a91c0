import type { Reveal } from '@journal/core';

import { entriesApi } from '@/store/entries/entries-api';
import type { RootState } from '@/store/store';

import { revealsApi } from './reveals-api';

const { endpoints, util } = revealsApi;

/** An item as a loaded list or day holds it, so that it opens at once, and offline. */
export function selectListedReveal(state: RootState, id: string): Reveal | undefined {
	const lists: (readonly Reveal[] | undefined)[] = [
		...util
			.selectCachedArgsForQuery(state, 'memoryPages')
			.flatMap((request) => endpoints.memoryPages.select(request)(state).data?.pages ?? [])
			.map(({ items }) => items),
		...util
			.selectCachedArgsForQuery(state, 'questionPages')
			.flatMap((request) => endpoints.questionPages.select(request)(state).data?.pages ?? [])
			.map(({ items }) => items),
		...entriesApi.util
			.selectCachedArgsForQuery(state, 'day')
			.map((request) => entriesApi.endpoints.day.select(request)(state).data?.memories),
	];
	return lists.flat().find((reveal) => reveal?.id === id);
}
