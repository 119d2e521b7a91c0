import { shownTopic, viewMemory, type Memory, type TimelineDay } from '@journal/core';

import type { DaySource } from '../day-source';

import { memoriesInWindow, memoryIdsOn } from './day-queries';
import { findPairs } from './reveal-queries';

export const memoryDays: DaySource<TimelineDay['memories'][number], Memory> = {
	async marks({ ctx, circleId }, window) {
		const rows = await memoriesInWindow(ctx.db, circleId, window);
		return rows.map(({ id, topic, timeline_day }) => ({
			dayKey: timeline_day,
			mark: { id, title: shownTopic('memory', topic) },
		}));
	},
	async onDay({ ctx, viewer, circleId }, dayKey) {
		const ids = await memoryIdsOn(ctx.db, circleId, dayKey);
		return (await findPairs(ctx.db, viewer.id, ids)).map(viewMemory);
	},
};
