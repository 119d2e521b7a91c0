import { weekdayOf } from '@journal/core';

import type { Seed } from './seed';

/** Slow swells, better weekends, a little noise, and days on which nothing was logged. */
export const seedMoods: Seed = async ({ a, b, days, day, travel, random }) => {
	for (let daysAgo = days; daysAgo >= 0; daysAgo--) {
		await travel(daysAgo, '21:00');
		for (const [index, person] of [a, b].entries()) {
			// Today's is left for Alex to log.
			if (daysAgo === 0 && person === a) continue;
			if (daysAgo > 6 && random() < 0.12) continue;
			const swell = Math.cos(daysAgo / 19) + 0.8 * Math.sin(daysAgo / 4 + index * 2);
			const weekend = weekdayOf(day(daysAgo)) >= 5 ? 1 : 0;
			const value = Math.round(6.1 + swell + weekend + (random() - 0.5) * 2);
			await person.call('putMood', {
				params: { dayKey: day(daysAgo) },
				body: { value: Math.min(10, value) },
			});
		}
	}
};
