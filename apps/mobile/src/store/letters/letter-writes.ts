import { idField, letterSchema, letterTextField, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineDeletion } from '@/store/engine/outbox/deletion';
import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
} from '@/store/engine/outbox/write-kind';
import { eventItem } from '@/store/events/event-writes';

/** What its author decides. It accepts unfinished input. */
export const letterContentSchema = letterSchema.pick({
	text: true,
	opensOn: true,
	opensAt: true,
	eventId: true,
	isSurprise: true,
});

const oneLetter = z.object({ id: idField });
const letterPayloadSchema = letterContentSchema.extend({
	id: idField,
	circleId: idField,
	text: letterTextField,
	writtenAt: z.string(),
});

export type LetterContent = z.infer<typeof letterContentSchema>;
export type LetterPayload = z.infer<typeof letterPayloadSchema>;

export const letterItem = ({ id }: { readonly id: string }): string => `letter:${id}`;

export const letterPut = defineWrite<LetterPayload>({
	name: 'letter.put',
	schema: letterPayloadSchema,
	item: letterItem,
	replaces: 'base',
	// A plan that was moved offline arrives before its surprise does.
	after: ({ eventId }) => eventItem(eventId ?? ''),
	async send({ id, ...fields }, { call, stamp }) {
		const body = { ...fields, ...stamp, isAtStart: true, baseVersion: stamp.baseVersion ?? 0 };
		return (await call(ROUTES.putLetter, { params: { id }, body })).version;
	},
	apply: {
		letter(letters, write, authorId) {
			const { writtenAt, ...fields } = write.payload;
			const old = letters.get(fields.id);
			if (old?.openedAt || isOvertaken(write, old?.version)) return;
			letters.set(fields.id, {
				...fields,
				...markOf(write),
				authorId,
				openedAt: null,
				isNew: false,
				createdAt: old?.createdAt ?? writtenAt,
				updatedAt: old?.updatedAt ?? writtenAt,
				version: write.version ?? old?.version,
			});
		},
	},
	unsent: ({ payload: { text, isSurprise } }) => ({
		title: isSurprise ? 'Your surprise' : 'Your letter',
		text,
	}),
});

export const letterDelete = defineDeletion('letter', ROUTES.deleteLetter, 'Deleting a letter');

export const letterSeen = defineWrite({
	name: 'letter.seen',
	schema: oneLetter,
	item: letterItem,
	replaces: 'all',
	send: (params, { call }) => ignoreMissing(call(ROUTES.markLetterSeen, { params })),
	apply: {
		letter(letters, { payload }) {
			const old = letters.get(payload.id);
			if (old?.isNew) letters.set(old.id, { ...old, isNew: false });
		},
	},
	unsent: () => ({ title: 'A letter that you have read', text: '' }),
});

export const letterWrites: readonly AnyWriteKind[] = [letterPut, letterDelete, letterSeen];
