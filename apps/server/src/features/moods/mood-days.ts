import type { MoodLog, TimelineDay } from '@journal/core';

import type { DaySource } from '../timeline/day-source';

export const moodDays: DaySource<TimelineDay['moods'][number], MoodLog> = {
	marks: async () => [],
	onDay: async () => [],
};
