import { mergeSide, textBy, type PhotoFile, type RevealKind } from '@journal/core';
import { z } from 'zod';

import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { baseSchema, hasMovedOn } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import type { Runtime } from '@/store/runtime';

import type { RevealView } from './reveal-view';
import { answerPut, perspectivePut, sidePhotoPut, type SidePayload } from './reveal-writes';

/** A side or an answer while it is being typed. */
export const typedSideSchema = z.object({
	text: z.string(),
	base: baseSchema,
	/** The text that `base` stands for. */
	before: z.string().optional(),
	/** Words from another device have been merged in. */
	wasMerged: z.boolean().optional(),
	/** The wording that it was begun under. It names the draft once its item is gone. */
	topic: z.string(),
	/** The refused write whose words were taken back into this draft. */
	resolves: z.string().optional(),
	/** A copy of an answer that is being withdrawn. It counts only once the answer has gone. */
	isSpare: z.boolean().optional(),
});

export type TypedSide = z.infer<typeof typedSideSchema>;

export const sideDraftPrefix = (kind: RevealKind): string => `side:${kind}:`;

export function draftOfSide({ mine, topic }: RevealView): TypedSide {
	return { text: mine.text, base: mine.base, before: mine.text, topic };
}

/** The draft, with whatever another device has saved since it was begun. */
export function followSide(draft: TypedSide, { mine }: RevealView): TypedSide {
	if (!hasMovedOn(draft.base, mine.base)) return draft;
	const text = mergeSide(draft.before, draft.text, mine.text);
	const wasMerged = draft.wasMerged || text !== draft.text;
	return { ...draft, text, base: mine.base, before: mine.text, wasMerged };
}

/** The draft, with the words of a refused write. Saving it takes that write's place. */
export function withRefused(
	draft: TypedSide,
	{ id, payload, before }: Write<SidePayload>,
): TypedSide {
	const text = mergeSide(z.string().safeParse(before).data, payload.text, draft.text);
	return { ...draft, text, topic: payload.topic, resolves: id };
}

interface How extends Pick<EnqueueOptions, 'draftKey'> {
	readonly mayReveal?: boolean;
}

/** Queues a draft under the wording on screen. Resolves to the write's id. */
export async function saveSide(
	runtime: Runtime,
	{ reveal: { id, circleId, kind }, couple, topic }: RevealView,
	{ text, base, before, resolves }: TypedSide,
	{ draftKey, mayReveal = false }: How = {},
): Promise<string> {
	const { enqueue } = runtime.account();
	const payload = { id, circleId, topic, text, userId: couple.me.id };
	const how = { base, before, resolves, draftKey };
	return kind === 'memory'
		? enqueue(perspectivePut, payload, how)
		: enqueue(answerPut, { ...payload, mayReveal }, how);
}

/** Sets or removes the photo of my side. An earlier choice that is still unsent is not sent. */
export async function saveSidePhoto(
	{ store, account }: Runtime,
	{ reveal: { id, circleId }, couple, topic }: RevealView,
	photo: PhotoFile | null,
): Promise<void> {
	const { outbox, copy } = store.getState();
	const earlier = outbox.writes.filter((one) => sidePhotoPut.read(one)?.payload.id === id);
	const stored = copy.tables.reveal?.get(id);
	const known = (stored && textBy(stored, couple.me.id)?.photo?.path) ?? null;
	await account().enqueue(
		sidePhotoPut,
		{ id, circleId, topic, photo, known },
		{ base: earlier.at(-1)?.id },
	);
}
