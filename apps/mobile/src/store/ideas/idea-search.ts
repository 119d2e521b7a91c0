import { searchSourceByCreation } from '@/store/search/searchable';

import { selectCircleIdeas } from './idea-selectors';

export const ideaSearch = searchSourceByCreation(
	selectCircleIdeas,
	({ id, title, notes, createdBy }) => ({
		kind: 'idea',
		id,
		href: `/ideas?idea=${id}`,
		title,
		writings: [{ authorId: createdBy, text: notes }],
	}),
);
