import { dayKeyAt } from '@journal/core';
import { lruMemoize } from '@reduxjs/toolkit';

import { searchSource, type SearchSource } from '@/store/search/searchable';

import { selectCircleIdeas } from './idea-selectors';

/** An idea has no day, so it is listed under the one on which it was added. */
const sourceIn = lruMemoize((timeZone: string) =>
	searchSource(selectCircleIdeas, ({ id, title, notes, createdBy, createdAt }) => ({
		kind: 'idea',
		id,
		href: `/ideas?idea=${id}`,
		dayKey: dayKeyAt(new Date(createdAt), timeZone),
		createdAt,
		title,
		writings: [{ authorId: createdBy, text: notes }],
	})),
);

export const ideaSearch: SearchSource = (state) => sourceIn(state.session.timeZone)(state);
