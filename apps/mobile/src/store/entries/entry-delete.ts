import { ROUTES } from '@journal/core';
import { z } from 'zod';

import { toAppError } from '@/store/engine/app-error';
import { takeBack } from '@/store/engine/healing/taken-back';
import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import { defineWrite, deletionQuery, type SendContext } from '@/store/engine/outbox/write-kind';
import { sealedEntryBehind, wasOnlySealed } from '@/store/sealing/put-sealed';

import { beforeOf } from './entry-content';
import { entryItem } from './entry-put';

const deletionSchema = z.object({
	id: z.string(),
	/** An entry that has been edited or replied to meanwhile stays, and nobody is asked. */
	onlyIfUnchanged: z.boolean().optional(),
});

type Deletion = z.infer<typeof deletionSchema>;

/** Sealing an entry writes nothing in it, so its author need not be asked again. */
async function deleteOverSealed(
	{ id, onlyIfUnchanged }: Deletion,
	context: SendContext,
): Promise<void> {
	const { call, stamp } = context;
	const unlessReplied = onlyIfUnchanged ? 'true' : undefined;
	try {
		await call(ROUTES.deleteEntry, {
			params: { id },
			query: { ...deletionQuery(stamp), unlessReplied },
		});
	} catch (error) {
		const before = beforeOf(context.before, context.uploads);
		if (before?.visibility !== 'private') throw error;
		const now = await sealedEntryBehind(error, id, context);
		if (!wasOnlySealed(before, now)) throw error;
		await call(ROUTES.deleteEntry, { params: { id }, query: { baseVersion: now.version } });
	}
}

export const entryDelete = defineWrite({
	name: 'entry.delete',
	schema: deletionSchema,
	item: ({ id }) => entryItem(id),
	replaces: 'base',
	batch: ({ before, notes }) => beforeOf(before, notes)?.visibility ?? 'private',
	send(deletion, context) {
		const { id, onlyIfUnchanged } = deletion;
		const request = deleteOverSealed(deletion, context).catch((error: unknown) => {
			if (!onlyIfUnchanged || toAppError(error).code !== 'stale') throw error;
		});
		const before = beforeOf(context.before, context.uploads);
		if (before?.visibility !== 'shared') return ignoreMissing(request);
		return takeBack(request, context, { kind: 'entry', id, isDeleted: true });
	},
	apply: { entry: (entries, { payload }) => entries.delete(payload.id) },
	unsent: () => ({ title: 'Deleting an entry', text: '' }),
});
