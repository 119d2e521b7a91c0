import { matchesSearch, newestEntryFirst, type Visibility } from '@journal/core';
import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/use-runtime';
import {
	selectPrivateEntries,
	selectSharedEntries,
	type ShownEntry,
} from '@/store/entries/entry-selectors';

/** Private or shared entries, newest first, optionally searched. */
export function useEntryList(visibility: Visibility, search = ''): readonly ShownEntry[] {
	const all = useAppSelector(
		visibility === 'private' ? selectPrivateEntries : selectSharedEntries,
	);
	return useMemo(
		() => all.filter((entry) => !search || matchesSearch(entry, search)).sort(newestEntryFirst),
		[all, search],
	);
}
