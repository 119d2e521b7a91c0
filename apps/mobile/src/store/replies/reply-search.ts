import { searchSourceByCreation } from '@/store/search/searchable';

import { selectCircleReplies } from './reply-selectors';

export const replySearch = searchSourceByCreation(
	selectCircleReplies,
	({ id, to, subject, authorId, text }) => ({
		kind: 'reply',
		id,
		href: `/${subject}/${to}`,
		writings: [{ authorId, text }],
	}),
);
