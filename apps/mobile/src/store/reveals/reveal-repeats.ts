import { idField, ROUTES } from '@journal/core';
import { z } from 'zod';

import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import { defineWrite, type AnyWriteKind } from '@/store/engine/outbox/write-kind';

import { revealItem } from './reveal-start';

// These moves need a connection. They are queued only when a restore has undone them.

const target = z.object({ id: idField, circleId: idField, topic: z.string() });

export const memoryFinish = defineWrite({
	name: 'memory.finish',
	schema: target.extend({ text: z.string(), mayReveal: z.boolean(), writtenAt: z.string() }),
	item: revealItem,
	async send({ id, circleId, text, topic, mayReveal, writtenAt }, { call, stamp }) {
		const body = { circleId, text, wording: topic, mayReveal, writtenAt, ...stamp };
		return (await call(ROUTES.finishMemory, { params: { id }, body })).ownVersion;
	},
	apply: {},
	unsent: ({ payload: { topic, text } }) => ({ title: `Your side of “${topic}”`, text }),
});

export const answerWithdraw = defineWrite({
	name: 'answer.withdraw',
	schema: target,
	item: revealItem,
	async send({ id, circleId }, { call, stamp: { baseVersion } }) {
		const query = { circleId, baseVersion: baseVersion ?? undefined };
		return (await call(ROUTES.withdrawAnswer, { params: { id }, query })).ownVersion;
	},
	apply: {},
	unsent: ({ payload }) => ({ title: `Withdrawing your answer to “${payload.topic}”`, text: '' }),
});

export const questionPass = defineWrite({
	name: 'question.pass',
	schema: target,
	item: revealItem,
	async send({ id, circleId }, { call }) {
		await call(ROUTES.passQuestion, { params: { id }, body: { circleId } });
	},
	apply: {},
	unsent: ({ payload }) => ({ title: `Passing on “${payload.topic}”`, text: '' }),
});

export const revealRemove = defineWrite({
	name: 'reveal.remove',
	schema: target.extend({ kind: z.enum(['memory', 'question']) }),
	item: revealItem,
	async send({ kind, id, circleId }, { call }) {
		const route = kind === 'memory' ? ROUTES.removeMemory : ROUTES.removeQuestion;
		await ignoreMissing(call(route, { params: { id }, query: { circleId } }));
	},
	apply: { reveal: (reveals, { payload }) => reveals.delete(payload.id) },
	unsent: ({ payload }) => ({ title: `Removing “${payload.topic}”`, text: '' }),
});

export const revealRepeats: readonly AnyWriteKind[] = [
	memoryFinish,
	answerWithdraw,
	questionPass,
	revealRemove,
];
