import { ideaFieldsOf, ideaFieldsSchema, ideaSchema, ROUTES, type IdeaFields } from '@journal/core';

import { defineDeletion } from '@/store/engine/outbox/deletion';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
} from '@/store/engine/outbox/write-kind';
import { isCircleGone, wordsOf } from '@/store/events/event-writes';

export function ideaItem(id: string): string {
	return `idea:${id}`;
}

/** What the write was made from. Undefined for a new idea. */
export function ideaBefore(write: { readonly before?: unknown }): IdeaFields | undefined {
	return ideaFieldsSchema.safeParse(write.before).data;
}

/** Its payload is the idea as it shows until the server has it. */
export const ideaPut = defineWrite({
	name: 'idea.put',
	schema: ideaSchema,
	item: ({ id }) => ideaItem(id),
	replaces: 'base',
	async send(idea, { call, stamp }) {
		const body = {
			...ideaFieldsOf(idea),
			circleId: idea.circleId,
			proof: idea.proof,
			...stamp,
		};
		return (await call(ROUTES.putIdea, { params: { id: idea.id }, body })).version;
	},
	unsent: ({ id, payload, refusal }) => ({
		title: `Idea: ${payload.title}`,
		text: wordsOf(payload),
		edit: isCircleGone(refusal) ? undefined : { label: 'Edit', href: `/ideas?unsent=${id}` },
	}),
	apply: {
		idea(ideas, write) {
			const { id } = write.payload;
			if (!isOvertaken(write, ideas.get(id)?.version))
				ideas.set(id, { ...write.payload, ...markOf(write) });
		},
	},
});

export const ideaDelete = defineDeletion('idea', ROUTES.deleteIdea, 'Deleting an idea');

export const ideaWrites: readonly AnyWriteKind[] = [ideaPut, ideaDelete];
