import type { Day, Entry, Page, TimelineDay } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { bindWrite } from '@/store/all-writes';
import { selectCouple } from '@/store/circles/couple';
import type { BoundWrite, Viewer } from '@/store/engine/outbox/write-kind';
import type { RootState } from '@/store/store';

import {
	overEntries,
	overTimelineEntries,
	selectLocalEntries,
	type EntryView,
	type LocalEntries,
	type TimelineDayView,
} from './entry-overlay';
import { isEmptyDay } from './timeline-days';

export interface DayView extends Day {
	readonly entries: EntryView[];
}

export interface Overlay {
	readonly viewer: Viewer;
	readonly entries: LocalEntries;
	readonly writes: readonly BoundWrite[];
}

export const selectOverlay = createSelector(
	[selectCouple, selectLocalEntries, (state: RootState) => state.outbox.writes],
	({ me, circleId }, entries, writes): Overlay => ({
		viewer: { userId: me.id, circleId },
		entries,
		writes: writes.flatMap((write) => (write.status !== 'refused' && bindWrite(write)) || []),
	}),
);

/** A page that was fetched again can reach into the outline after it, and then its days win. */
function joinPages(pages: readonly Page<TimelineDay>[]): TimelineDay[] {
	const days: TimelineDay[] = [];
	for (const { items } of pages) {
		const reached = days.at(-1)?.dayKey ?? '9';
		days.push(...items.filter(({ dayKey }) => dayKey < reached));
	}
	return days;
}

export function overTimeline(
	pages: readonly Page<TimelineDay>[],
	{ viewer, entries, writes }: Overlay,
	until?: string,
): TimelineDayView[] {
	const loaded = joinPages(pages);
	// A write to a day beyond the loaded pages shows when its page does.
	const from = pages.at(-1)?.nextCursor ? (loaded.at(-1)?.dayKey ?? '') : '';
	return writes
		.reduce<readonly TimelineDayView[]>(
			(days, write) => write.overTimeline(days, viewer),
			overTimelineEntries(loaded, entries, viewer.circleId),
		)
		.filter((day) => day.isOutline || !isEmptyDay(day))
		.filter(({ dayKey }) => dayKey >= from && dayKey <= (until ?? '9'));
}

export function overDay(fromServer: Day, { viewer, entries, writes }: Overlay): DayView {
	const day = writes.reduce((result, write) => write.overDay(result, viewer), fromServer);
	const belongs = ({ dayKey, circleId, visibility }: Entry): boolean =>
		dayKey === day.dayKey && visibility === 'shared' && circleId === viewer.circleId;
	return { ...day, entries: overEntries(day.entries, entries, belongs).reverse() };
}

/** A day that was never opened, put together from the stored Timeline and the latest entries. */
export function dayFromLists(
	dayKey: string,
	circleId: string,
	timeline: readonly TimelineDay[],
	recent: readonly Entry[],
): Day {
	const moods = timeline.find((day) => day.dayKey === dayKey)?.moods ?? [];
	return {
		dayKey,
		entries: recent.filter((entry) => entry.dayKey === dayKey),
		moods: moods.map((mood) => ({ ...mood, circleId, dayKey, updatedAt: '' })),
		memories: [],
		events: [],
	};
}
