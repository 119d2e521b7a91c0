import { idField, isUnderWay, ROUTES, topicOf, type Reveal } from '@journal/core';
import { z } from 'zod';

import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { defineWrite } from '@/store/engine/outbox/write-kind';
import type { Runtime } from '@/store/runtime';

import { revealItem } from './reveal-start';

/** A memory's title and date, or a question's text with an empty date. */
export const wordingSchema = z.object({ title: z.string(), date: z.string() });

export type Wording = z.infer<typeof wordingSchema>;

export function wordingOf(reveal: Reveal): Wording {
	return { title: topicOf(reveal), date: reveal.kind === 'memory' ? reveal.date : '' };
}

/** A wording has no version: the server compares `before` with what it has. */
export const revealReword = defineWrite({
	name: 'reveal.reword',
	schema: wordingSchema.extend({
		id: idField,
		circleId: idField,
		kind: z.enum(['memory', 'question']),
		/** Given only when it is put back after a restore. */
		proof: z.string().optional(),
	}),
	item: revealItem,
	replaces: 'base',
	async send(
		{ id, circleId, kind, title, date, proof },
		{ call, stamp: { writeId }, ...context },
	) {
		const [params, before] = [{ id }, wordingSchema.parse(context.before)];
		await (kind === 'memory'
			? call(ROUTES.putMemory, {
					params,
					body: { circleId, writeId, title, date, before, proof },
				})
			: call(ROUTES.putQuestion, {
					params,
					body: { circleId, writeId, text: title, before: { text: before.title } },
				}));
	},
	apply: {
		reveal(reveals, { payload: { id, title, date } }) {
			const old = reveals.get(id);
			if (!old || old.isFrozen || !isUnderWay(old)) return;
			reveals.set(
				id,
				old.kind === 'memory'
					? { ...old, title, date }
					: { ...old, text: title, promptId: null },
			);
		},
	},
	unsent: ({ payload: { kind, title } }) => ({
		title: kind === 'memory' ? 'A memory’s title and date' : 'A question’s wording',
		text: title,
	}),
});

/** Queues a new wording over the one that was `seen`. */
export async function reword(
	runtime: Runtime,
	seen: Reveal,
	wording: Wording,
	how?: Pick<EnqueueOptions, 'draftKey' | 'resolves'>,
): Promise<string> {
	const { id, circleId, kind } = seen;
	const pending = runtime.store
		.getState()
		.outbox.writes.filter(
			(write) => write.status === 'pending' && write.item === revealItem(seen),
		)
		.at(-1);
	// It takes the place of an unsent rewording only if no answer under that wording waits behind it.
	const base = pending && revealReword.read(pending)?.id;
	const payload = { ...wording, id, circleId, kind };
	return runtime
		.account()
		.enqueue(revealReword, payload, { ...how, base, before: wordingOf(seen) });
}
