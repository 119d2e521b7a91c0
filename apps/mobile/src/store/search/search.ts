import { foldForSearch, foldParts, newestEntryFirst, searchTerms, typedDays } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { privateEntrySearch, sharedEntrySearch } from '@/store/entries/entry-search';
import { eventSearch } from '@/store/events/event-search';
import { ideaSearch } from '@/store/ideas/idea-search';
import { letterSearch } from '@/store/letters/letter-search';
import { replySearch } from '@/store/replies/reply-search';
import { revealSearch } from '@/store/reveals/reveal-search';

import type { Searchable, SearchKind, SearchSource, Writing } from './searchable';

function allOf(sources: readonly SearchSource[]): SearchSource {
	return createSelector([...sources], (...lists) => lists.flat().sort(newestEntryFirst));
}

export const selectSharedSearchables = allOf([
	sharedEntrySearch,
	revealSearch,
	replySearch,
	letterSearch,
	eventSearch,
	ideaSearch,
]);
export const selectPrivateSearchables = allOf([privateEntrySearch]);

export interface Search {
	readonly query: string;
	readonly kind?: SearchKind;
	readonly authorId?: string;
}

export interface Found {
	readonly item: Searchable;
	/** The writing to show: the first with a match. */
	readonly writing: Writing | undefined;
}

interface Folded {
	readonly title: string;
	readonly writings: readonly { readonly writing: Writing; readonly folded: string }[];
}

const folds = new WeakMap<Searchable, Folded>();

/** Folding costs far more than searching, so a screen may call this ahead of the first keystroke. */
export function foldOnce(item: Searchable): Folded {
	const known = folds.get(item);
	if (known) return known;
	const writings = item.writings.map((writing) => ({
		writing,
		folded: foldParts([writing.text, ...(writing.labels ?? [])]),
	}));
	const folded = { title: foldForSearch(item.title ?? ''), writings };
	folds.set(item, folded);
	return folded;
}

/** The things that hold every term of the query, or lie on the day that it names, in their order. */
export function search(
	items: readonly Searchable[],
	{ query, kind, authorId }: Search,
	today: string,
): Found[] {
	const terms = searchTerms(query);
	if (terms.length === 0 && query.trim() !== '') return [];
	const days = typedDays(query, today);
	const isByAuthor = (writing: Writing): boolean => !authorId || writing.authorId === authorId;

	function match(item: Searchable): Found | undefined {
		const first = item.writings.find(isByAuthor);
		if ((kind && item.kind !== kind) || (authorId && !first)) return undefined;
		if (terms.length === 0 || days.includes(item.dayKey)) return { item, writing: first };
		const { title, writings } = foldOnce(item);
		let shown: Writing | undefined;
		for (const term of terms) {
			const holder = writings.find(
				({ writing, folded }) => isByAuthor(writing) && folded.includes(term),
			);
			if (!holder && !title.includes(term)) return undefined;
			shown ??= holder?.writing;
		}
		return { item, writing: shown ?? first };
	}

	return items.map(match).filter((found) => found !== undefined);
}
