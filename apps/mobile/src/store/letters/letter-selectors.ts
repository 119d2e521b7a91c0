import { firstLetterFirst } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId, selectCouple } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Shown } from '@/store/engine/outbox/write-kind';
import type { RootState } from '@/store/store';

export type ShownLetter = Shown<'letter'>;

export const selectLetters = tableSelector('letter');

/** Those of the circle on screen that have opened, and mine that wait. The earliest day first. */
export const selectCircleLetters = createSelector(
	[selectLetters, selectCircleId],
	(letters, circleId) =>
		[...letters.values()].filter((one) => one.circleId === circleId).sort(firstLetterFirst),
);

/** One that `isNew` is still in its envelope, and nothing may show its text. */
export const selectOpenLetters = createSelector([selectCircleLetters], (letters) =>
	letters.filter(({ openedAt }) => openedAt !== null),
);

/** They are all mine: a device never has one that waits for its owner. */
export const selectWaitingLetters = createSelector([selectCircleLetters], (letters) =>
	letters.filter(({ openedAt }) => openedAt === null),
);

/** The envelopes that I have yet to open. A closed circle asks for nothing. */
export const selectNewLetters = createSelector(
	[selectOpenLetters, (state: RootState) => selectCouple(state).isReadOnly],
	(letters, isReadOnly) => letters.filter(({ isNew }) => isNew && !isReadOnly),
);
