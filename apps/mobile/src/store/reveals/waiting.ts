import {
	isUnderWay,
	waitsOnMe,
	type Reveal,
	type RevealKind,
	type WaitingCounts,
} from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectCouple } from '@/store/circles/couple';
import { selectUnseenReplies } from '@/store/replies/reply-selectors';

import { selectCircleReveals } from './reveal-selectors';

/** The partner has nudged me, and it is still my turn. */
export function isNudged(reveal: Reveal, partnerId: string | undefined): boolean {
	return isUnderWay(reveal) && waitsOnMe(reveal.stage) && (partnerId ?? '') in reveal.nudges;
}

/** A turn or an envelope counts once, and so do a nudge and the new replies under a reveal. */
export const selectWaitingCounts = createSelector(
	[selectCircleReveals, selectUnseenReplies, selectCouple],
	(reveals, unseen, { isReadOnly, partner }): WaitingCounts => {
		const reasonsOf = (one: Reveal): boolean[] => [
			waitsOnMe(one.stage),
			isNudged(one, partner?.id),
			unseen.has(one.id),
		];
		const count = (kind: RevealKind): number =>
			(isReadOnly ? [] : reveals)
				.filter((one) => one.kind === kind)
				.flatMap(reasonsOf)
				.filter(Boolean).length;
		return { memories: count('memory'), questions: count('question') };
	},
	{ memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
