import { dayKeyAt } from '@journal/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { ShownEntry } from '@/store/entries/entry-selectors';
import type { RootState } from '@/store/store';

/** Each kind that can be found, with the names of one and of its filter. */
export const SEARCH_KINDS = [
	{ kind: 'entry', one: 'Entry', many: 'Entries' },
	{ kind: 'memory', one: 'Memory', many: 'Memories' },
	{ kind: 'question', one: 'Question', many: 'Questions' },
	{ kind: 'reply', one: 'Reply', many: 'Replies' },
	{ kind: 'letter', one: 'Letter', many: 'Letters' },
	{ kind: 'event', one: 'Date', many: 'Dates' },
	{ kind: 'idea', one: 'Idea', many: 'Ideas' },
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number]['kind'];

/** What one person wrote in a searchable thing. */
export interface Writing {
	readonly authorId: string;
	readonly text: string;
	/** Searched with the text, like a place or tags. */
	readonly labels?: readonly string[];
}

/** One thing that a search can find. It holds only what its reader may be shown in a list. */
export interface Searchable {
	readonly kind: SearchKind;
	readonly id: string;
	readonly href: string;
	readonly dayKey: string;
	/** Orders the things of one day. */
	readonly createdAt: string;
	/** Belongs to both, so it is searched whoever is filtered for. */
	readonly title?: string;
	readonly writings: readonly Writing[];
	/** An entry has a row of its own. */
	readonly entry?: ShownEntry;
}

export type SearchSource = (state: RootState) => readonly Searchable[];

/** A feature's searchable things. Each record is described once, and so is folded only once. */
export function searchSource<Item extends object>(
	selectItems: (state: RootState) => readonly Item[],
	describe: (item: Item) => Searchable | null,
): SearchSource {
	const described = new WeakMap<Item, Searchable | null>();
	return createSelector([selectItems], (items) =>
		items.flatMap((item) => {
			if (!described.has(item)) described.set(item, describe(item));
			return described.get(item) ?? [];
		}),
	);
}

/** For things that have no day of their own: each is listed under the day on which it was made. */
export function searchSourceByCreation<Item extends { readonly createdAt: string }>(
	selectItems: (state: RootState) => readonly Item[],
	describe: (item: Item) => Omit<Searchable, 'dayKey' | 'createdAt'>,
): SearchSource {
	const sourceIn = lruMemoize((timeZone: string) =>
		searchSource(selectItems, (item) => ({
			...describe(item),
			createdAt: item.createdAt,
			dayKey: dayKeyAt(new Date(item.createdAt), timeZone),
		})),
	);
	return (state) => sourceIn(state.session.timeZone)(state);
}
