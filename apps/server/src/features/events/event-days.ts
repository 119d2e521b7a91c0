import type { Occurrence, TimelineDay } from '@journal/core';

import type { DaySource } from '../timeline/day-source';

export const eventDays: DaySource<TimelineDay['events'][number], Occurrence> = {
	marks: async () => [],
	onDay: async () => [],
};
