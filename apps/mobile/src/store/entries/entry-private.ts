import { ROUTES } from '@journal/core';
import { z } from 'zod';

import { takeBack } from '@/store/engine/healing/taken-back';
import { defineWrite } from '@/store/engine/outbox/write-kind';

import { beforeOf, saysTheSame } from './entry-content';
import { entryItem } from './entry-put';

/** Takes an entry away from the partner as it stands. It is never stale, and waits for no photo. */
export const entryPrivate = defineWrite({
	name: 'entry.private',
	schema: z.object({ id: z.string() }),
	item: ({ id }) => entryItem(id),
	async send(params, context) {
		const { call } = context;
		const { writeId, baseVersion } = context.stamp;
		const made = await takeBack(
			call(ROUTES.makeEntryPrivate, { params, body: { writeId } }),
			context,
			{ kind: 'entry', id: params.id, isDeleted: false },
		);
		// No version guards this write, so an earlier try must not arrive after a later sharing.
		await call(ROUTES.settleWrites, { body: { writeIds: [writeId] } });
		// The edit that follows gets the new version only if it has seen all that the entry says.
		const before = beforeOf(context.before, context.uploads);
		return made && before && saysTheSame(before, made)
			? made.version
			: (baseVersion ?? undefined);
	},
	apply: {
		entry(entries, write) {
			const old = entries.get(write.payload.id);
			if (!old) return;
			const isPending = write.status === 'pending';
			entries.set(old.id, {
				...old,
				visibility: 'private',
				circleId: null,
				tags: [],
				isPending,
			});
		},
	},
	unsent: () => ({ title: 'Making an entry private', text: '' }),
});
