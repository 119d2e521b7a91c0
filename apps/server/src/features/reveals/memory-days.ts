import { shownTopic, viewMemory, type DatedReveal, type Memory } from '@journal/core';

import type { DaySource } from '../day-source';

import { memoriesInWindow, memoryIdsOn } from './day-queries';
import { findPairs } from './reveal-queries';

export const memoryDays: DaySource<DatedReveal & { title: string }, Memory> = {
	async inWindow({ ctx, circleId }, window) {
		const rows = await memoriesInWindow(ctx.db, circleId, window);
		return rows.map(({ id, topic, timeline_day, revealed_at }) => ({
			id,
			kind: 'memory',
			title: shownTopic('memory', topic),
			revealedOn: timeline_day,
			revealedAt: revealed_at,
		}));
	},
	async onDay({ ctx, viewer, circleId }, dayKey) {
		const ids = await memoryIdsOn(ctx.db, circleId, dayKey);
		return (await findPairs(ctx.db, viewer.id, ids)).map(viewMemory);
	},
};
