import { idField, replySubjectField, replyTextField, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineDeletion } from '@/store/engine/outbox/deletion';
import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
} from '@/store/engine/outbox/write-kind';
import { entryItem } from '@/store/entries/entry-put';
import { revealItem } from '@/store/reveals/reveal-start';

const oneReply = z.object({ id: idField });
const replyPayloadSchema = oneReply.extend({
	to: idField,
	subject: replySubjectField,
	circleId: idField,
	text: replyTextField,
	writtenAt: z.string(),
});

export type ReplyPayload = z.infer<typeof replyPayloadSchema>;

export const replyItem = ({ id }: { readonly id: string }): string => `reply:${id}`;

export const replyPut = defineWrite<ReplyPayload>({
	name: 'reply.put',
	schema: replyPayloadSchema,
	item: replyItem,
	replaces: 'base',
	// The server may not have the entry yet.
	after: ({ subject, to }) => (subject === 'entry' ? entryItem(to) : revealItem({ id: to })),
	async send({ id, subject: _, ...fields }, { call, stamp }) {
		const body = { ...fields, ...stamp, baseVersion: stamp.baseVersion ?? 0 };
		return (await call(ROUTES.putReply, { params: { id }, body })).version;
	},
	apply: {
		reply(replies, write, authorId) {
			const { writtenAt, ...fields } = write.payload;
			const old = replies.get(fields.id);
			if (isOvertaken(write, old?.version)) return;
			replies.set(fields.id, {
				...fields,
				...markOf(write),
				authorId,
				isNew: false,
				createdAt: old?.createdAt ?? writtenAt,
				updatedAt: old?.updatedAt ?? writtenAt,
				version: write.version ?? old?.version,
			});
		},
	},
	unsent: ({ payload: { text } }) => ({ title: 'Your reply', text }),
});

export const replyDelete = defineDeletion('reply', ROUTES.deleteReply, 'Deleting a reply');

export const replySeen = defineWrite({
	name: 'reply.seen',
	schema: oneReply,
	item: replyItem,
	replaces: 'all',
	send: (params, { call }) => ignoreMissing(call(ROUTES.markReplySeen, { params })),
	apply: {
		reply(replies, { payload }) {
			const old = replies.get(payload.id);
			if (old?.isNew) replies.set(old.id, { ...old, isNew: false });
		},
	},
	unsent: () => ({ title: 'A reply that you have seen', text: '' }),
});

export const replyWrites: readonly AnyWriteKind[] = [replyPut, replyDelete, replySeen];
