import {
	answerTextField,
	idField,
	isUnderWay,
	perspectiveTextField,
	photoFileSchema,
	ROUTES,
	type RevealKind,
} from '@journal/core';
import { z } from 'zod';

import { isRefusal, toAppError } from '@/store/engine/app-error';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
	type SendContext,
	type ShownTable,
	type Unsent,
	type Write,
} from '@/store/engine/outbox/write-kind';
import { instantOfName } from '@/store/engine/records';
import { withPhotos } from '@/store/photos/upload-photos';

import { revealReword } from './reveal-reword';
import { revealItem, revealStart } from './reveal-start';

const target = z.object({ id: idField, circleId: idField });
const eitherKind = target.extend({ kind: z.enum(['memory', 'question']) });
/** `topic` is the wording that its author saw. It also names an item that has gone. */
const side = target.extend({ userId: z.string(), topic: z.string() });

export type SidePayload = z.infer<typeof side> & { readonly text: string };

export function revealPath(kind: RevealKind, id: string): string {
	return `/${kind}/${id}`;
}

/** The server checks a side's version only when it is given, and an unwritten side has version 0. */
function sideStamp({ stamp }: SendContext): SendContext['stamp'] {
	return { ...stamp, baseVersion: stamp.baseVersion ?? 0 };
}

function unsentSide(kind: RevealKind, { id, payload, refusal }: Write<SidePayload>): Unsent {
	const href = revealPath(kind, payload.id);
	const editor = `${href}?unsent=${id}`;
	const ways: Record<string, Unsent['edit']> = {
		stale: { label: 'Edit', href: editor },
		reworded: { label: 'Edit', href: editor },
		would_reveal: { label: 'Review and send', href: editor },
		conflict: { label: 'Open', href },
		locked: { label: kind === 'question' ? 'Add as a reply' : 'Open', href },
	};
	return {
		title: `${kind === 'memory' ? 'Your side of' : 'Your answer to'} “${payload.topic}”`,
		text: payload.text,
		edit: ways[refusal?.code ?? ''],
	};
}

/** Words for a side that can no longer change are left out: the server will refuse them. */
function applySide(reveals: ShownTable<'reveal'>, write: Write<SidePayload>, userId: string): void {
	const { id, text } = write.payload;
	const old = reveals.get(id);
	if (!old || isOvertaken(write, old.ownVersion)) return;
	if (!isUnderWay(old) && old.state !== 'removed') return;
	const marks = { ...markOf(write), ownVersion: write.version ?? old.ownVersion };
	if (old.kind === 'question') {
		const answeredAt = old.answers[userId]?.answeredAt ?? instantOfName(write.id);
		const answers = { ...old.answers, [userId]: { text, answeredAt } };
		reveals.set(id, { ...old, ...marks, answers, stage: 'their_turn' });
	} else if (!old.perspectives[userId]?.finishedAt) {
		const mine = { ...old.perspectives[userId], text, finishedAt: null };
		const perspectives = { ...old.perspectives, [userId]: mine };
		reveals.set(id, { ...old, ...marks, perspectives });
	}
}

export const perspectivePut = defineWrite<SidePayload>({
	name: 'perspective.put',
	schema: side.extend({ text: perspectiveTextField }),
	item: revealItem,
	replaces: 'base',
	async send({ id, circleId, text }, context) {
		const body = { circleId, text, ...sideStamp(context) };
		return (await context.call(ROUTES.putPerspective, { params: { id }, body })).ownVersion;
	},
	apply: { reveal: applySide },
	unsent: (write) => unsentSide('memory', write),
});

export const answerPut = defineWrite<
	SidePayload & { readonly mayReveal: boolean; readonly writtenAt?: string }
>({
	name: 'answer.put',
	// `mayReveal` is true only if its author was told that it could open both, and agreed.
	schema: side.extend({
		text: answerTextField,
		mayReveal: z.boolean(),
		writtenAt: z.string().optional(),
	}),
	item: revealItem,
	replaces: 'base',
	async send({ id, circleId, text, topic, mayReveal, writtenAt }, context) {
		const body = {
			circleId,
			text,
			wording: topic,
			mayReveal,
			writtenAt,
			...sideStamp(context),
		};
		return (await context.call(ROUTES.putAnswer, { params: { id }, body })).ownVersion;
	},
	apply: { reveal: applySide },
	unsent: (write) => unsentSide('question', write),
});

/** The photo of my side of a memory. It is held if another device has chosen one meanwhile. */
export const sidePhotoPut = defineWrite({
	name: 'memory.photo',
	schema: target.extend({
		topic: z.string(),
		photo: photoFileSchema.nullable(),
		/** The photo that the server was known to hold. Without it, any is replaced. */
		known: z.string().nullable().optional(),
	}),
	item: revealItem,
	replaces: 'base',
	isSlow: ({ photo }) => photo !== null,
	async send({ id, circleId, photo, known }, context) {
		// What this device has uploaded for its earlier choices.
		const own = Object.values(context.uploads);
		const replaces = known === undefined ? undefined : [...(known ? [known] : []), ...own];
		const { writeId } = context.stamp;
		const holder = { id, photos: photo ? [photo] : [], isSealed: false };
		await withPhotos(holder, context, ([sent]) => {
			const body = { circleId, path: sent?.path ?? null, replaces, writeId };
			return context.call(ROUTES.putMemoryPhoto, { params: { id }, body });
		});
		// No version guards this write, so an earlier try must not arrive after a later choice.
		await context.call(ROUTES.settleWrites, { body: { writeIds: [writeId] } });
	},
	apply: {
		reveal(reveals, { payload: { id, photo }, status }, userId) {
			const old = reveals.get(id);
			if (old?.kind !== 'memory' || old.perspectives[userId]?.finishedAt) return;
			const mine = {
				...old.perspectives[userId],
				finishedAt: null,
				photo: photo ?? undefined,
			};
			const perspectives = { ...old.perspectives, [userId]: mine };
			reveals.set(id, {
				...old,
				perspectives,
				isPending: old.isPending || status === 'pending',
			});
		},
	},
	unsent: ({ payload: { topic, photo } }) => ({
		title: `Your photo for “${topic}”`,
		text: '',
		photos: photo ? [photo] : [],
	}),
});

export const envelopeOpen = defineWrite({
	name: 'reveal.open',
	schema: eitherKind,
	item: revealItem,
	async send({ kind, id, circleId }, { call }) {
		const request = { params: { id }, body: { circleId } };
		try {
			await (kind === 'memory'
				? call(ROUTES.openMemory, request)
				: call(ROUTES.openQuestion, request));
		} catch (error) {
			// It holds no words, so a refusal is nothing to report.
			if (!isRefusal(toAppError(error))) throw error;
		}
	},
	apply: {
		reveal(reveals, { payload }) {
			const old = reveals.get(payload.id);
			if (old?.state === 'revealed') reveals.set(old.id, { ...old, stage: 'done' });
		},
	},
	unsent: () => ({ title: 'An opened envelope', text: '' }),
});

export const revealWrites: readonly AnyWriteKind[] = [
	revealStart,
	revealReword,
	perspectivePut,
	answerPut,
	sidePhotoPut,
	envelopeOpen,
];
