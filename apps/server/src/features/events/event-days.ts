import type { Occurrence, TimelineDay } from '@journal/core';

import type { DaySource } from '../day-source';

import { latestOccurrences, occurrencesIn, todayOf } from './read-service';

export const eventDays: DaySource<TimelineDay['events'][number], Occurrence> = {
	/** The Timeline looks back, so what is still to come stays off it. */
	async marks(scope, window) {
		const today = todayOf(scope.ctx, scope.viewer);
		const until = window.until < today ? window.until : today;
		const found = await (window.from
			? occurrencesIn(scope, { from: window.from, to: until })
			: latestOccurrences(scope, { ...window, until }));
		return found.map(({ occursOn, id, title, kind }) => ({
			dayKey: occursOn,
			mark: { id, title, kind },
		}));
	},
	onDay: (scope, dayKey) => occurrencesIn(scope, { from: dayKey, to: dayKey }),
};
