import { dayKeyField, instantField, moodField, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineWrite, type AnyWriteKind } from '@/store/engine/outbox/write-kind';
import { withDay } from '@/store/entries/timeline-days';

export const moodPut = defineWrite({
	name: 'mood.put',
	schema: z.object({
		circleId: z.string(),
		dayKey: dayKeyField,
		value: moodField,
		loggedAt: instantField,
	}),
	changes: ['moods'],
	item: ({ circleId, dayKey }) => `mood:${circleId}:${dayKey}`,
	replaces: 'all',
	async send({ dayKey, ...body }, { call }) {
		await call(ROUTES.putMood, { params: { dayKey }, body });
	},
	unsent: ({ payload }) => ({ title: `Mood: ${payload.value} out of 10`, text: '' }),
	overDay(day, { payload: { circleId, dayKey, value, loggedAt } }, viewer) {
		if (circleId !== viewer.circleId || dayKey !== day.dayKey) return day;
		const mine = { userId: viewer.userId, circleId, dayKey, value, updatedAt: loggedAt };
		return {
			...day,
			moods: [...day.moods.filter(({ userId }) => userId !== mine.userId), mine],
		};
	},
	overTimeline(days, { payload: { circleId, dayKey, value } }, viewer) {
		if (circleId !== viewer.circleId) return days;
		const mine = { userId: viewer.userId, value };
		return withDay(days, dayKey, (day) => ({
			...day,
			moods: [...day.moods.filter(({ userId }) => userId !== mine.userId), mine],
		}));
	},
});

export const moodWrites: readonly AnyWriteKind[] = [moodPut];
