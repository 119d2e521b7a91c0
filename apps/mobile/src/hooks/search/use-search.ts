import type { Visibility } from '@journal/core';
import { useEffect, useMemo } from 'react';

import { useAppSelector } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import {
	foldOnce,
	search,
	selectPrivateSearchables,
	selectSharedSearchables,
	type Found,
	type Search,
} from '@/store/search/search';
import type { Searchable } from '@/store/search/searchable';

/** Short enough not to cost a frame. */
const FOLDING_MS = 8;

/** Folds a little at a time from when the screen opens, so that the first keystroke need not. */
function useFoldingAhead(items: readonly Searchable[]): void {
	useEffect(() => {
		const waiting = [...items];
		let timer = setTimeout(foldSome);
		function foldSome(): void {
			const until = performance.now() + FOLDING_MS;
			for (let item = waiting.pop(); item; item = waiting.pop()) {
				foldOnce(item);
				if (performance.now() < until) continue;
				timer = setTimeout(foldSome);
				return;
			}
		}
		return () => clearTimeout(timer);
	}, [items]);
}

/** What is shared, or what is private, newest first. An empty query finds all of it. */
export function useSearch(visibility: Visibility, { query, kind, authorId }: Search): Found[] {
	const items = useAppSelector(
		visibility === 'private' ? selectPrivateSearchables : selectSharedSearchables,
	);
	const today = useToday();
	useFoldingAhead(items);
	return useMemo(
		() => search(items, { query, kind, authorId }, today),
		[items, query, kind, authorId, today],
	);
}
