import { searchSource } from '@/store/search/searchable';

import { selectCircleLetters } from './letter-selectors';

export const letterSearch = searchSource(
	selectCircleLetters,
	({ id, authorId, text, opensOn: dayKey, createdAt, isNew }) =>
		isNew
			? null
			: {
					kind: 'letter',
					id,
					href: `/letter/${id}`,
					dayKey,
					createdAt,
					writings: [{ authorId, text }],
				},
);
