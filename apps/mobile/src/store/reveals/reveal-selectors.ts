import { stageField, type RevealKind } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import type { Shown } from '@/store/engine/outbox/write-kind';
import type { RootState } from '@/store/store';

export type ShownReveal = Shown<'reveal'>;

export const selectReveals = tableSelector('reveal');

/** The memories and questions of the circle on screen, in no order. */
export const selectCircleReveals = createSelector(
	[selectReveals, selectCircleId],
	(reveals, circleId) => [...reveals.values()].filter((reveal) => reveal.circleId === circleId),
);

function placeOf({ stage, revealedAt, createdAt, id }: ShownReveal): string {
	return `${stageField.options.indexOf(stage)} ${revealedAt ?? createdAt} ${id}`;
}

/** Those that wait on me, then the newest. */
export const selectRevealList = createSelector(
	[selectCircleReveals, (_state: RootState, kind: RevealKind) => kind],
	(reveals, kind) =>
		reveals
			.filter((reveal) => reveal.kind === kind)
			.map((reveal) => ({ reveal, place: placeOf(reveal) }))
			.sort((a, b) => (a.place < b.place ? 1 : -1))
			.map(({ reveal }) => reveal),
);
