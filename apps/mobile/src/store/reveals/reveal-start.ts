import {
	dayKeyField,
	idField,
	memoryBodySchema,
	newPair,
	questionTextField,
	ROUTES,
	viewReveal,
} from '@journal/core';
import { z } from 'zod';

import { defineWrite } from '@/store/engine/outbox/write-kind';
import { instantOfName } from '@/store/engine/records';

const target = z.object({ id: idField, circleId: idField, writtenAt: z.string().optional() });
const startSchema = z.discriminatedUnion('kind', [
	target.extend({
		kind: z.literal('memory'),
		text: memoryBodySchema.shape.title,
		date: dayKeyField,
		proof: z.string().optional(),
	}),
	target.extend({
		kind: z.literal('question'),
		text: questionTextField,
		promptId: z.string().nullable(),
	}),
]);

export type StartPayload = z.infer<typeof startSchema>;

/** Writes to one memory or question are sent in order, so none overtakes its start. */
export const revealItem = ({ id }: { id: string }): string => `reveal:${id}`;

/** Starts a memory or asks a question. If the partner has just asked the same prompt, it joins theirs. */
export const revealStart = defineWrite<StartPayload>({
	name: 'reveal.start',
	schema: startSchema,
	item: revealItem,
	async send(start, { call, stamp }) {
		const params = { id: start.id };
		const { circleId, writtenAt } = start;
		const base = { circleId, writtenAt, writeId: stamp.writeId, before: null };
		if (start.kind === 'memory') {
			const body = { ...base, title: start.text, date: start.date, proof: start.proof };
			await call(ROUTES.putMemory, { params, body });
		} else {
			const { promptId, text } = start;
			const body = promptId === null ? { ...base, text } : { ...base, promptId };
			await call(ROUTES.putQuestion, { params, body });
		}
	},
	apply: {
		reveal(reveals, { id, status, payload }, userId) {
			if (reveals.has(payload.id)) return;
			const topic = { date: null, promptId: null, ...payload };
			const now = instantOfName(id);
			const pair = newPair(payload, topic, { ...payload, userId, partnerId: '', now });
			reveals.set(payload.id, { ...viewReveal(pair), isPending: status === 'pending' });
		},
	},
	unsent: ({ payload: { kind, text } }) => ({
		title: kind === 'memory' ? 'New memory' : 'New question',
		text,
	}),
});
