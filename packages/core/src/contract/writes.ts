import { z } from 'zod';

import { instantField } from './fields';
import { LIMITS } from './limits';
import { bare, type RouteTable } from './route';

const MOST_SETTLED = 100;

/** A name that the client gives one write, so that it can settle it later. */
export const writeIdField = z
	.string('writeId is text.')
	.regex(/^[\w-]{1,64}$/, 'writeId is up to 64 letters, digits and dashes.');

/** When it was first done, from a device that puts it back after a restore. */
export const putBackFields = { writtenAt: instantField.optional() };

/** The routes whose requests may go in a batch. */
export const batchedRouteField = z.enum(
	['putEntry', 'putSealedEntry', 'deleteEntry'],
	'A write’s route is putEntry, putSealedEntry or deleteEntry.',
);

/** Its parts are checked by its own route, so that a bad write is refused alone. */
const batchedWriteSchema = z.object({
	route: batchedRouteField,
	params: z.unknown().optional(),
	query: z.unknown().optional(),
	body: z.unknown().optional(),
});

const batchedReplySchema = z.object({ status: z.int(), body: z.unknown().optional() });

export type BatchedWrite = z.infer<typeof batchedWriteSchema>;
export type BatchedReply = z.infer<typeof batchedReplySchema>;

/** The server's signature on a record, with which a device puts back what is not its owner's to say. */
export const proofField = z.string('proof is text.').max(20_000, 'That proof is not valid.');

export const writeRoutes = {
	batchWrites: {
		...bare,
		method: 'POST',
		path: '/writes/batch',
		summary: 'Save or delete several entries, in order. Each succeeds or fails by itself',
		isCompressed: true,
		body: z.object({
			writes: z
				.array(batchedWriteSchema, 'writes is a list.')
				.min(1, 'Send at least one write.')
				.max(LIMITS.batch, `Send at most ${LIMITS.batch} writes at once.`),
		}),
		/** For each write, what its own route would have answered. */
		result: z.object({ replies: z.array(batchedReplySchema) }),
	},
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
