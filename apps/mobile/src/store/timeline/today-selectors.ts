import { instantAt, stageField, textBy, waitsOnMe } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCouple } from '@/store/circles/couple';
import { selectEntries } from '@/store/entries/entry-selectors';
import { givenToday, givenZone } from '@/store/given-day';
import { selectLetters } from '@/store/letters/letter-selectors';
import { selectReplies, selectUnseenReplies } from '@/store/replies/reply-selectors';
import { selectCircleReveals, selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

const selectMidnight = createSelector([givenToday, givenZone], (today, zone) =>
	instantAt(today, '00:00', zone).toISOString(),
);

/** Envelopes first, then what my partner has written for, then the rest. Each newest first. */
export const selectWaitingOnMe = createSelector([selectCircleReveals], (reveals) =>
	reveals
		.filter(({ stage }) => waitsOnMe(stage))
		.sort(
			(one, other) =>
				stageField.options.indexOf(other.stage) - stageField.options.indexOf(one.stage) ||
				(one.createdAt < other.createdAt ? 1 : -1),
		),
);

/** The page of an entry or a reveal under which a reply has yet to be seen. */
export function selectNewReplyPath(state: RootState): string | undefined {
	const [id] = selectUnseenReplies(state).keys();
	return id && `/${selectReveals(state).get(id)?.kind ?? 'entry'}/${id}`;
}

/** One of us has asked a question from the library today, and it was not passed. */
export const selectHasAskedToday = createSelector(
	[selectCircleReveals, selectMidnight],
	(reveals, midnight) =>
		reveals.some(
			(reveal) =>
				reveal.kind === 'question' &&
				reveal.promptId !== null &&
				reveal.state !== 'passed' &&
				reveal.createdAt >= midnight,
		),
);

/**
 * Today I have written an entry (shared or private, whichever day it is about), a reply, a letter
 * or an answer, or started or finished a memory.
 */
export const selectHasWrittenToday = createSelector(
	[
		selectEntries,
		selectReplies,
		selectLetters,
		selectReveals,
		(state: RootState) => selectCouple(state).me.id,
		selectMidnight,
	],
	(entries, replies, letters, reveals, myId, midnight) =>
		[...entries.values(), ...replies.values(), ...letters.values()].some(
			({ authorId, createdAt }) => authorId === myId && createdAt >= midnight,
		) ||
		[...reveals.values()].some(
			(reveal) =>
				(textBy(reveal, myId)?.committedAt ?? '') >= midnight ||
				(reveal.kind === 'memory' &&
					reveal.createdBy === myId &&
					reveal.createdAt >= midnight),
		),
);
