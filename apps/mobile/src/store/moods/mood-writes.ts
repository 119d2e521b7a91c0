import { dayKeyField, instantField, moodField, moodId, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineWrite, markOf, type AnyWriteKind } from '@/store/engine/outbox/write-kind';

export const moodPut = defineWrite({
	name: 'mood.put',
	schema: z.object({
		circleId: z.string(),
		dayKey: dayKeyField,
		value: moodField,
		loggedAt: instantField,
	}),
	item: ({ circleId, dayKey }) => `mood:${circleId}:${dayKey}`,
	replaces: 'all',
	async send({ dayKey, ...body }, { call, stamp: { writeId } }) {
		await call(ROUTES.putMood, { params: { dayKey }, body: { ...body, writeId } });
	},
	unsent: ({ payload }) => ({ title: `Mood: ${payload.value} out of 10`, text: '' }),
	apply: {
		mood(moods, write, userId) {
			const { circleId, dayKey, value, loggedAt } = write.payload;
			const mood = { userId, circleId, dayKey, value, updatedAt: loggedAt };
			moods.set(moodId(mood), { ...mood, ...markOf(write) });
		},
	},
});

export const moodWrites: readonly AnyWriteKind[] = [moodPut];
