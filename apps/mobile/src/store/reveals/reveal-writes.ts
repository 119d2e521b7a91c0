import {
	answerTextField,
	idField,
	isUnderWay,
	noteTextField,
	perspectiveTextField,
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
import { timeOfName } from '@/store/engine/records';

import { revealItem, revealStart } from './reveal-start';

const target = z.object({ id: idField, circleId: idField });
const eitherKind = target.extend({ kind: z.enum(['memory', 'question']) });
/** `topic` names the item under "Couldn't send", where the item itself may be gone. */
const side = target.extend({ userId: z.string(), topic: z.string() });

export type SidePayload = z.infer<typeof side> & { readonly text: string };

export function revealPath(kind: RevealKind, id: string): string {
	return `/${kind}/${id}`;
}

/** The server checks a side's version only when it is given, and an unwritten side has version 0. */
function sideStamp({ stamp }: SendContext): SendContext['stamp'] {
	return { ...stamp, baseVersion: stamp.baseVersion ?? 0 };
}

function unsentSide(kind: RevealKind, { payload, refusal }: Write<SidePayload>): Unsent {
	const href = revealPath(kind, payload.id);
	const ways: Record<string, Unsent['edit']> = {
		stale: { label: 'Edit', href },
		would_reveal: { label: 'Review and send', href },
		conflict: { label: 'Open', href },
		locked: { label: kind === 'question' ? 'Add as a note' : 'Open', href },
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
	if (!old || !isUnderWay(old) || isOvertaken(write, old.ownVersion)) return;
	const marks = { ...markOf(write), ownVersion: write.version ?? old.ownVersion };
	if (old.kind === 'question') {
		const answeredAt = old.answers[userId]?.answeredAt ?? timeOfWrite(write);
		const answers = { ...old.answers, [userId]: { text, answeredAt } };
		reveals.set(id, { ...old, ...marks, answers, stage: 'their_turn' });
	} else if (!old.perspectives[userId]?.finishedAt) {
		const perspectives = { ...old.perspectives, [userId]: { text, finishedAt: null } };
		reveals.set(id, { ...old, ...marks, perspectives });
	}
}

function timeOfWrite({ id }: Write<unknown>): string {
	return new Date(timeOfName(id)).toISOString();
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

export const answerPut = defineWrite<SidePayload & { readonly mayReveal: boolean }>({
	name: 'answer.put',
	// `mayReveal` is true only if its author was told that it could open both, and agreed.
	schema: side.extend({ text: answerTextField, mayReveal: z.boolean() }),
	item: revealItem,
	replaces: 'base',
	async send({ id, circleId, text, mayReveal }, context) {
		const body = { circleId, text, mayReveal, ...sideStamp(context) };
		return (await context.call(ROUTES.putAnswer, { params: { id }, body })).ownVersion;
	},
	apply: { reveal: applySide },
	unsent: (write) => unsentSide('question', write),
});

export const notePut = defineWrite({
	name: 'reveal.note',
	schema: eitherKind.extend({ topic: z.string(), text: noteTextField }),
	item: revealItem,
	async send({ kind, id, circleId, text }, { call }) {
		const request = { params: { id }, body: { circleId, text } };
		await (kind === 'memory'
			? call(ROUTES.putMemoryNote, request)
			: call(ROUTES.putQuestionNote, request));
	},
	apply: {
		reveal(reveals, write, userId) {
			const old = reveals.get(write.payload.id);
			const note = { text: write.payload.text, notedAt: timeOfWrite(write) };
			if (old) reveals.set(old.id, { ...old, notes: { [userId]: note, ...old.notes } });
		},
	},
	unsent: ({ payload: { topic, text } }) => ({ title: `Your note on “${topic}”`, text }),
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
			// It holds no words, so a circle that has closed meanwhile is nothing to report.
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
	perspectivePut,
	answerPut,
	notePut,
	envelopeOpen,
];
