import { daysShowing, shownTopic, viewReveal, type DatedReveal, type Reveal } from '@journal/core';

import type { DaySource } from '../day-source';

import { revealsInWindow, type RevealedRow } from './day-queries';
import { findPairs } from './reveal-queries';

type Brief = DatedReveal & { readonly topic: string };

function briefOf({ id, kind, topic, date, timeline_day, revealed_at }: RevealedRow): Brief {
	return {
		id,
		kind,
		topic: shownTopic(kind, topic),
		date,
		revealedOn: timeline_day,
		revealedAt: revealed_at,
	};
}

export const revealDays: DaySource<Brief, Reveal> = {
	async inWindow({ ctx, circleId }, window) {
		return (await revealsInWindow(ctx.db, circleId, window)).map(briefOf);
	},
	async onDay({ ctx, viewer, circleId }, dayKey) {
		const rows = await revealsInWindow(ctx.db, circleId, { until: dayKey, days: 1 });
		const ids = rows
			.filter((row) => daysShowing(briefOf(row)).includes(dayKey))
			.map(({ id }) => id);
		return (await findPairs(ctx.db, viewer.id, ids)).map(viewReveal);
	},
};
