import { predatesJournal, type Occurrence } from '@journal/core';

import type { DaySource } from '../day-source';

import { FIRST_DAY, latestOccurrences, occurrencesIn, todayOf } from './read-service';

export const eventDays: DaySource<Occurrence, Occurrence> = {
	/** The Timeline looks back, so what is still to come stays off it. */
	async inWindow(scope, window) {
		const today = todayOf(scope.ctx, scope.viewer);
		const until = window.until < today ? window.until : today;
		if (window.from) return occurrencesIn(scope, { from: window.from, to: until });
		const latest = await latestOccurrences(scope, { ...window, until });
		// Those that make no day have taken the places of earlier ones that do.
		return latest.some((occurrence) => predatesJournal(occurrence, window.began ?? FIRST_DAY))
			? occurrencesIn(scope, { from: FIRST_DAY, to: until })
			: latest;
	},
	onDay: (scope, dayKey) => occurrencesIn(scope, { from: dayKey, to: dayKey }),
};
