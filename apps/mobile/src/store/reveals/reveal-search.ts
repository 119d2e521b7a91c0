import { isOpened, topicOf } from '@journal/core';

import { searchSource } from '@/store/search/searchable';

import { selectCircleReveals } from './reveal-selectors';
import { revealPath } from './reveal-writes';

/** Only what I have opened: even being found would tell something of what an envelope holds. */
export const revealSearch = searchSource(selectCircleReveals, (reveal) => {
	const { kind, id, createdAt, revealedOn } = reveal;
	if (!isOpened(reveal)) return null;
	const sides = reveal.kind === 'memory' ? reveal.perspectives : reveal.answers;
	const writings = Object.entries(sides).flatMap(([authorId, { text }]) =>
		text ? { authorId, text } : [],
	);
	const dayKey = reveal.kind === 'memory' ? reveal.date : (revealedOn ?? createdAt.slice(0, 10));
	return {
		kind,
		id,
		href: revealPath(kind, id),
		dayKey,
		createdAt,
		title: topicOf(reveal),
		writings,
	};
});
