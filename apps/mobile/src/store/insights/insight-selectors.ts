import { entriesNeededForInsights, standingInsight, type Insight } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import { selectEntries, selectSharedEntries } from '@/store/entries/entry-selectors';
import type { RootState } from '@/store/store';

export function selectEntriesNeeded(state: RootState): number {
	return entriesNeededForInsights(selectSharedEntries(state).length);
}

function placeOf({ periodStart, period }: Insight): string {
	return `${periodStart} ${period}`;
}

/** Those of the circle on screen, the latest period first. */
export const selectInsights = createSelector(
	[tableSelector('insight'), selectEntries, selectCircleId, selectEntriesNeeded],
	(insights, entries, circleId, entriesNeeded): Insight[] =>
		[...insights.values()]
			.filter((insight) => insight.circleId === circleId && entriesNeeded === 0)
			.flatMap(
				(insight) =>
					standingInsight(insight, (id) => entries.get(id)?.circleId === circleId) ?? [],
			)
			.sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1)),
	{ memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
