import type { Memory, TimelineDay } from '@journal/core';

import type { DaySource } from '../timeline/day-source';

export const memoryDays: DaySource<TimelineDay['memories'][number], Memory> = {
	marks: async () => [],
	onDay: async () => [],
};
