import { pageOf, type TimelineDay } from '@journal/core';
import { z } from 'zod';

function emptyDay(dayKey: string): TimelineDay {
	return { dayKey, entryCounts: {}, entries: [], moods: [], memories: [], events: [] };
}

/** A page of the Timeline with only its dates left, which keep the rows in their places. */
export const timelineOutline = pageOf(
	z
		.object({ dayKey: z.string() })
		.transform(({ dayKey }) => ({ ...emptyDay(dayKey), isOutline: true })),
);

/** The days with one of them changed. It is added in its place if it was not there. */
export function withDay(
	days: readonly TimelineDay[],
	dayKey: string,
	change: (day: TimelineDay) => TimelineDay,
): TimelineDay[] {
	return [
		...days.filter((day) => day.dayKey > dayKey),
		change(days.find((day) => day.dayKey === dayKey) ?? emptyDay(dayKey)),
		...days.filter((day) => day.dayKey < dayKey),
	];
}

export function isEmptyDay({ entries, moods, memories, events }: TimelineDay): boolean {
	return entries.length + moods.length + memories.length + events.length === 0;
}
