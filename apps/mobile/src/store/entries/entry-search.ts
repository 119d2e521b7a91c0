import { searchSource, type Searchable } from '@/store/search/searchable';

import { selectPrivateEntries, selectSharedEntries, type ShownEntry } from './entry-selectors';

function describe(entry: ShownEntry): Searchable {
	const { id, dayKey, createdAt, authorId, text, place, tags } = entry;
	const writings = [{ authorId, text, labels: place ? [place.label, ...tags] : tags }];
	return { kind: 'entry', id, href: `/entry/${id}`, dayKey, createdAt, writings, entry };
}

export const sharedEntrySearch = searchSource(selectSharedEntries, describe);
export const privateEntrySearch = searchSource(selectPrivateEntries, describe);
