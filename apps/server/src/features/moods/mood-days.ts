import type { MoodLog, TimelineDay } from '@journal/core';

import type { DaySource } from '../day-source';

import { latestMoods, moodsBetween } from './mood-queries';
import { presentMood } from './mood-service';

export const moodDays: DaySource<TimelineDay['moods'][number], MoodLog> = {
	async marks({ ctx, circleId }, window) {
		const rows = await latestMoods(ctx.db, circleId, window);
		return rows.reverse().map((row) => ({
			dayKey: row.day_key,
			mark: { userId: row.user_id, value: row.value },
		}));
	},
	async onDay({ ctx, circleId }, dayKey) {
		return (await moodsBetween(ctx.db, circleId, { from: dayKey, to: dayKey })).map(
			presentMood,
		);
	},
};
