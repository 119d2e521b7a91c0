import type { TimelineDay } from '@journal/core';

/** The days with one of them changed. It is added in its place if it was not there. */
export function withDay(
	days: readonly TimelineDay[],
	dayKey: string,
	change: (day: TimelineDay) => TimelineDay,
): TimelineDay[] {
	const empty = { dayKey, entryCounts: {}, entries: [], moods: [], memories: [], events: [] };
	return [
		...days.filter((day) => day.dayKey > dayKey),
		change(days.find((day) => day.dayKey === dayKey) ?? empty),
		...days.filter((day) => day.dayKey < dayKey),
	];
}

export function isEmptyDay({ entries, moods, memories, events }: TimelineDay): boolean {
	return entries.length + moods.length + memories.length + events.length === 0;
}
