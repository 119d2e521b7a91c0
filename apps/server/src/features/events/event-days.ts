import type { Occurrence } from '@journal/core';

import type { DaySource } from '../day-source';

import { latestOccurrences, occurrencesIn, todayOf } from './read-service';

export const eventDays: DaySource<Occurrence, Occurrence> = {
	/** The Timeline looks back, so what is still to come stays off it. */
	inWindow(scope, window) {
		const today = todayOf(scope.ctx, scope.viewer);
		const until = window.until < today ? window.until : today;
		return window.from
			? occurrencesIn(scope, { from: window.from, to: until })
			: latestOccurrences(scope, { ...window, until });
	},
	onDay: (scope, dayKey) => occurrencesIn(scope, { from: dayKey, to: dayKey }),
};
