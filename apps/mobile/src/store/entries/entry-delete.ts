import { ROUTES } from '@journal/core';
import { z } from 'zod';

import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import { defineWrite, deletionQuery } from '@/store/engine/outbox/write-kind';

import { entryItem } from './entry-put';

export const entryDelete = defineWrite({
	name: 'entry.delete',
	schema: z.object({ id: z.string() }),
	item: ({ id }) => entryItem(id),
	replaces: 'base',
	send: (params, { call, stamp }) =>
		ignoreMissing(call(ROUTES.deleteEntry, { params, query: deletionQuery(stamp) })),
	apply: { entry: (entries, { payload }) => entries.delete(payload.id) },
	unsent: () => ({ title: 'Deleting an entry', text: '' }),
});
