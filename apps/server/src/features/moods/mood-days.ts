import type { MoodLog } from '@journal/core';

import type { DaySource } from '../day-source';

import { latestMoods, moodsBetween } from './mood-queries';
import { presentMood } from './mood-service';

export const moodDays: DaySource<MoodLog, MoodLog> = {
	async inWindow({ ctx, circleId }, window) {
		return (await latestMoods(ctx.db, circleId, window)).map(presentMood);
	},
	async onDay({ ctx, circleId }, dayKey) {
		return (await moodsBetween(ctx.db, circleId, { from: dayKey, to: dayKey })).map(
			presentMood,
		);
	},
};
