import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';

export const selectMoods = tableSelector('mood');

/** Both partners', in the circle on screen, in no order. */
export const selectCircleMoods = createSelector([selectMoods, selectCircleId], (moods, circleId) =>
	[...moods.values()].filter((mood) => mood.circleId === circleId),
);

/** Each person's mood by day. */
export const selectMoodSeries = createSelector([selectCircleMoods], (moods) => {
	const series = new Map<string, Map<string, number>>();
	for (const { userId, dayKey, value } of moods)
		series.set(userId, (series.get(userId) ?? new Map()).set(dayKey, value));
	return series;
});
