import {
	dayKeyAt,
	dayKeyField,
	daysOf,
	emptyDay,
	firstRevealedFirst,
	shiftDay,
	type Day,
	type Occurrence,
	type Page,
	type PageQuery,
	type TimelineDay,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { circleToRead } from '../circles/access';
import { findCircle } from '../circles/circle-queries';
import { entryDays } from '../entries/read-service';
import { eventDays } from '../events/event-days';
import { LAST_DAY } from '../events/read-service';
import { letterDays } from '../letters/letter-days';
import { moodDays } from '../moods/mood-days';
import { revealDays } from '../reveals/reveal-days';

const dayCursor = z.tuple([dayKeyField]);

interface TimelineQuery extends PageQuery {
	readonly until?: string;
}

function countByAuthor(entries: readonly { authorId: string }[]): Record<string, number> {
	const counts: Record<string, number> = {};
	for (const { authorId } of entries) counts[authorId] = (counts[authorId] ?? 0) + 1;
	return counts;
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
	const [circle, entries, moods, reveals, letters] = await Promise.all([
		findCircle(ctx.db, circleId),
		entryDays.inWindow(scope, window),
		moodDays.inWindow(scope, window),
		revealDays.inWindow(scope, window),
		letterDays.inWindow(scope, window),
	]);
	const began = dayKeyAt(new Date(circle?.created_at ?? 0), viewer.timeZone);
	const daysWith = (events: readonly Occurrence[]) =>
		daysOf({ entries, moods, reveals, events, letters }, began).filter(
			({ dayKey }) => dayKey <= window.until,
		);

	// Events cost the most to work out, so they are read only as far back as the page can reach.
	const from = daysWith([])[query.limit]?.dayKey;
	const events = await eventDays.inWindow(scope, { ...window, from, began });
	return toPage(
		daysWith(events),
		query.limit,
		({ dayKey }) => [dayKey],
		(day) => {
			const previews = day.entries.map(({ preview }) => preview);
			return {
				dayKey: day.dayKey,
				entryCounts: countByAuthor(previews),
				entries: previews,
				moods: day.moods.map(({ userId, value }) => ({ userId, value })),
				memories: day.memories.map(({ id, topic }) => ({ id, title: topic })),
				questions: day.questions.map(({ id, topic }) => ({ id, text: topic })),
				events: day.events.map(({ id, title, kind }) => ({ id, title, kind })),
				letters: day.letters.map(({ id, authorId }) => ({ id, authorId })),
			};
		},
	);
}

export async function readDay(
	ctx: Context,
	viewer: Viewer,
	{ dayKey, circleId: asked }: { dayKey: string; circleId?: string | null },
): Promise<Day> {
	const circleId = await circleToRead(ctx.db, viewer, asked);
	if (!circleId) return emptyDay(dayKey);
	const scope = { ctx, viewer, circleId };
	const [entries, moods, reveals, events, letters] = await Promise.all([
		entryDays.onDay(scope, dayKey),
		moodDays.onDay(scope, dayKey),
		revealDays.onDay(scope, dayKey),
		eventDays.onDay(scope, dayKey),
		letterDays.onDay(scope, dayKey),
	]);
	reveals.sort(firstRevealedFirst);
	const memories = reveals.filter((reveal) => reveal.kind === 'memory');
	const questions = reveals.filter((reveal) => reveal.kind === 'question');
	return { dayKey, entries, moods, memories, questions, events, letters };
}
