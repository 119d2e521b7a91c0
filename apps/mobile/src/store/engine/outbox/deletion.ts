import type { idParams, nothing, RecordKind, Route, versionQuery } from '@journal/core';
import * as z from 'zod';

import { takeBack } from '@/store/engine/healing/taken-back';

import { defineWrite, deletionQuery, type Write, type WriteKind } from './write-kind';

/** The write that deletes a record which has versions. `title` names it under "Couldn't send". */
export function defineDeletion(
	kind: RecordKind,
	route: Route<typeof idParams, typeof versionQuery, typeof nothing>,
	title: string,
): WriteKind<{ id: string }> {
	return defineWrite({
		name: `${kind}.delete`,
		schema: z.object({ id: z.string() }),
		item: ({ id }) => `${kind}:${id}`,
		replaces: 'base',
		async send({ id }, context) {
			const request = context.call(route, {
				params: { id },
				query: deletionQuery(context.stamp),
			});
			await takeBack(request, context, { kind, id, isDeleted: true });
		},
		apply: {
			[kind]: (table: Map<string, unknown>, { payload }: Write<{ id: string }>) =>
				table.delete(payload.id),
		},
		unsent: () => ({ title, text: '' }),
	});
}
