import {
	dayKeyField,
	shiftDay,
	type Day,
	type Page,
	type PageQuery,
	type TimelineDay,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { circleToRead } from '../circles/access';
import { entryDays } from '../entries/read-service';
import { eventDays } from '../events/event-days';
import { moodDays } from '../moods/mood-days';
import { memoryDays } from '../reveals/memory-days';

const LAST_DAY = '2199-12-31';
const dayCursor = z.tuple([dayKeyField]);

interface TimelineQuery extends PageQuery {
	readonly until?: string;
}

export async function readTimeline(
	ctx: Context,
	viewer: Viewer,
	query: TimelineQuery,
): Promise<Page<TimelineDay>> {
	const after = readCursor(query.cursor, dayCursor);
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	if (!circleId) return { items: [], nextCursor: null };

	// The latest days of all sources together are among the latest days of each.
	const scope = { ctx, viewer, circleId };
	const window = {
		until: after ? shiftDay(after[0], -1) : (query.until ?? LAST_DAY),
		days: query.limit + 1,
	};
	const [entries, moods, memories] = await Promise.all([
		entryDays.marks(scope, window),
		moodDays.marks(scope, window),
		memoryDays.marks(scope, window),
	]);

	const days = new Map<string, TimelineDay>();
	function dayOf(dayKey: string): TimelineDay {
		const day = days.get(dayKey) ?? {
			dayKey,
			entryCounts: {},
			entries: [],
			moods: [],
			memories: [],
			events: [],
		};
		days.set(dayKey, day);
		return day;
	}
	for (const { dayKey, mark } of entries) {
		const day = dayOf(dayKey);
		day.entries.push(mark);
		day.entryCounts[mark.authorId] = (day.entryCounts[mark.authorId] ?? 0) + 1;
	}
	for (const { dayKey, mark } of moods) dayOf(dayKey).moods.push(mark);
	for (const { dayKey, mark } of memories) dayOf(dayKey).memories.push(mark);

	// Events cost the most to work out, so they are read only as far back as the page can reach.
	const newestFirst = (): string[] => [...days.keys()].sort().reverse();
	const events = await eventDays.marks(scope, { ...window, from: newestFirst()[query.limit] });
	for (const { dayKey, mark } of events) dayOf(dayKey).events.push(mark);
	return toPage(newestFirst(), query.limit, (dayKey) => [dayKey], dayOf);
}

export async function readDay(
	ctx: Context,
	viewer: Viewer,
	{ dayKey, circleId: asked }: { dayKey: string; circleId?: string | null },
): Promise<Day> {
	const circleId = await circleToRead(ctx.db, viewer, asked);
	if (!circleId) return { dayKey, entries: [], moods: [], memories: [], events: [] };
	const scope = { ctx, viewer, circleId };
	const [entries, moods, memories, events] = await Promise.all([
		entryDays.onDay(scope, dayKey),
		moodDays.onDay(scope, dayKey),
		memoryDays.onDay(scope, dayKey),
		eventDays.onDay(scope, dayKey),
	]);
	return { dayKey, entries, moods, memories, events };
}
