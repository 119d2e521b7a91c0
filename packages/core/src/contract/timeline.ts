import { z } from 'zod';

import { entrySchema } from './entries';
import { eventKindField, occurrenceSchema } from './events';
import { circleScope, dayKeyField, dayParams, pageOf, pageQuery } from './fields';
import { letterSchema } from './letters';
import { moodLogSchema } from './moods';
import { memorySchema, questionSchema } from './reveals';
import { bare, type RouteTable } from './route';

const timelineEntrySchema = z.object({
	id: z.string(),
	authorId: z.string(),
	excerpt: z.string(),
	mood: z.int().nullable(),
	photoCount: z.int(),
	thumbnailUrl: z.string().nullable(),
});

const timelineDaySchema = z.object({
	dayKey: z.string(),
	/** Shared entries by user id. */
	entryCounts: z.record(z.string(), z.int()),
	/** Every shared entry of the day, newest first. */
	entries: z.array(timelineEntrySchema),
	moods: z.array(moodLogSchema.pick({ userId: true, value: true })),
	/** Those revealed on this day, and the revealed ones that tell of it. */
	memories: z.array(z.object({ id: z.string(), title: z.string() })),
	/** Those revealed on this day. */
	questions: z.array(z.object({ id: z.string(), text: z.string() })),
	events: z.array(z.object({ id: z.string(), title: z.string(), kind: eventKindField })),
	/** Those that have opened. */
	letters: z.array(letterSchema.pick({ id: true, authorId: true })),
});

const daySchema = z.object({
	dayKey: z.string(),
	/** Oldest first. */
	entries: z.array(entrySchema),
	moods: z.array(moodLogSchema),
	memories: z.array(memorySchema),
	questions: z.array(questionSchema),
	events: z.array(occurrenceSchema),
	/** Those that have opened. */
	letters: z.array(letterSchema),
});

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type TimelineDay = z.infer<typeof timelineDaySchema>;
export type Day = z.infer<typeof daySchema>;

export const timelineRoutes = {
	getTimeline: {
		...bare,
		method: 'GET',
		path: '/timeline',
		summary: 'Days that hold something, newest first, optionally starting at `until`',
		query: pageQuery.extend({ until: dayKeyField.optional() }),
		result: pageOf(timelineDaySchema),
	},
	getDay: {
		...bare,
		method: 'GET',
		path: '/days/:dayKey',
		summary: 'All that is shared on one day',
		params: dayParams,
		query: circleScope,
		result: daySchema,
	},
} as const satisfies RouteTable;
