import { z } from 'zod';

import { instantField } from './fields';
import { bare, type RouteTable } from './route';

const MOST_SETTLED = 100;

/** A name that the client gives one write, so that it can settle it later. */
export const writeIdField = z
	.string('writeId is text.')
	.regex(/^[\w-]{1,64}$/, 'writeId is up to 64 letters, digits and dashes.');

/** When it was first done, from a device that puts it back after a restore. */
export const putBackFields = { writtenAt: instantField.optional() };

export const writeRoutes = {
	settleWrites: {
		...bare,
		method: 'POST',
		path: '/writes/settle',
		summary: 'Learn whether unanswered writes took effect. Those that did not never will',
		body: z.object({
			writeIds: z
				.array(writeIdField, 'writeIds is a list.')
				.min(1, 'Name at least one write.')
				.max(MOST_SETTLED, `Name at most ${MOST_SETTLED} writes.`),
		}),
		/** The highest version that one of them led to. Null if none changed anything. */
		result: z.object({ version: z.int().nullable() }),
	},
} as const satisfies RouteTable;
