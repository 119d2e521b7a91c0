import { dayKeyAt } from '@journal/core';
import { lruMemoize } from '@reduxjs/toolkit';

import { searchSource, type SearchSource } from '@/store/search/searchable';

import { selectCircleReplies } from './reply-selectors';

/** A reply has no day of its own, so its time is read in the device's zone. */
const sourceIn = lruMemoize((timeZone: string) =>
	searchSource(selectCircleReplies, ({ id, to, subject, authorId, text, createdAt }) => ({
		kind: 'reply',
		id,
		href: `/${subject}/${to}`,
		dayKey: dayKeyAt(new Date(createdAt), timeZone),
		createdAt,
		writings: [{ authorId, text }],
	})),
);

export const replySearch: SearchSource = (state) => sourceIn(state.session.timeZone)(state);
