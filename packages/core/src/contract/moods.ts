import { z } from 'zod';

import { circleScope, dayParams, instantField, itemsOf, moodField, rangeQuery } from './fields';
import { bare, type RouteTable } from './route';
import { writeIdField } from './writes';

export const moodLogSchema = z.object({
	userId: z.string(),
	circleId: z.string(),
	dayKey: z.string(),
	value: z.int(),
	updatedAt: z.string(),
});

export type MoodLog = z.infer<typeof moodLogSchema>;

export const moodRoutes = {
	putMood: {
		...bare,
		method: 'PUT',
		path: '/moods/:dayKey',
		summary: 'Log the mood of a day. The value logged last wins',
		params: dayParams,
		body: circleScope.extend({
			value: moodField,
			loggedAt: instantField.optional(),
			writeId: writeIdField.optional(),
		}),
		result: moodLogSchema,
	},
	listMoods: {
		...bare,
		method: 'GET',
		path: '/moods',
		summary: 'Both partners’ moods in a range of days',
		query: rangeQuery,
		result: itemsOf(moodLogSchema),
	},
} as const satisfies RouteTable;
