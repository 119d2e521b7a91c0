import { isOpened, oldestReplyFirst, type Reply } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId, selectCouple } from '@/store/circles/couple';
import type { Tables } from '@/store/engine/copy/copy-slice';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Shown } from '@/store/engine/outbox/write-kind';
import { selectEntries } from '@/store/entries/entry-selectors';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

export type ShownReply = Shown<'reply'>;
/** A shared entry or a reveal, as what replies stand under. */
export type Thread = Pick<Reply, 'to' | 'subject' | 'circleId'>;

export const selectReplies = tableSelector('reply');

const selectSubjects = createSelector([selectEntries, selectReveals], (entry, reveal) => ({
	entry,
	reveal,
}));

/** Nothing for what is private or gone, or is in an envelope that I have yet to open. */
function threadIn(
	{ entry, reveal }: Pick<Tables, 'entry' | 'reveal'>,
	to: string,
): Thread | undefined {
	const circleId = entry?.get(to)?.circleId;
	if (circleId) return { to, circleId, subject: 'entry' };
	const item = reveal?.get(to);
	return item && isOpened(item) ? { to, circleId: item.circleId, subject: item.kind } : undefined;
}

export function selectMayReply(state: RootState, to: string): boolean {
	return threadIn(selectSubjects(state), to)?.circleId === selectCouple(state).openCircleId;
}

/** Oldest first. */
export const selectRepliesTo = createSelector(
	[selectReplies, (_state: RootState, to: string) => to],
	(replies, to) => [...replies.values()].filter((one) => one.to === to).sort(oldestReplyFirst),
);

/** Those of the circle on screen that a list may show, in no order. */
export const selectCircleReplies = createSelector(
	[selectReplies, selectSubjects, selectCircleId],
	(replies, subjects, circleId) =>
		[...replies.values()].filter(
			(one) => one.circleId === circleId && threadIn(subjects, one.to),
		),
);

const selectNewReplies = createSelector([selectReplies], (replies) =>
	[...replies.values()].filter(({ isNew }) => isNew),
);

/** By the id of an entry or reveal: how many of the partner's replies I have yet to see. */
export const selectUnseenReplies = createSelector(
	[selectNewReplies, selectSubjects, (state: RootState) => selectCouple(state).openCircleId],
	(replies, subjects, openCircleId): ReadonlyMap<string, number> => {
		const counts = new Map<string, number>();
		for (const { to } of replies) {
			if (threadIn(subjects, to)?.circleId === openCircleId)
				counts.set(to, (counts.get(to) ?? 0) + 1);
		}
		return counts;
	},
);
