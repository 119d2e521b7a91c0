import { z } from 'zod';

import {
	circleScope,
	idField,
	idParams,
	instantField,
	pageOf,
	pageQuery,
	requiredText,
	versionField,
	versionQuery,
} from './fields';
import { LIMITS } from './limits';
import { bare, type RouteTable } from './route';
import { writeIdField } from './writes';

export const replyTextField = requiredText('A reply', LIMITS.replyText);
export const replySubjectField = z.enum(['entry', 'memory', 'question']);

const replyBodySchema = circleScope.extend({
	/** The id of a shared entry, or of a revealed memory or question. */
	to: idField,
	text: replyTextField,
	/** When a queued reply was written on the device. It becomes a new reply's createdAt. */
	writtenAt: instantField.optional(),
	/** Checked when given. */
	baseVersion: versionField.nullish(),
	writeId: writeIdField.optional(),
});

export const replySchema = z.object({
	id: z.string(),
	circleId: z.string(),
	to: z.string(),
	/** What `to` is the id of. */
	subject: replySubjectField,
	authorId: z.string(),
	text: z.string(),
	/** The partner wrote it, and the caller has yet to see it. Its author always gets false. */
	isNew: z.boolean(),
	createdAt: z.string(),
	updatedAt: z.string(),
	/** Only the author gets the version. */
	version: z.int().optional(),
});

export type Reply = z.infer<typeof replySchema>;
export type ReplyBody = z.infer<typeof replyBodySchema>;
export type ReplySubject = z.infer<typeof replySubjectField>;

const oneReply = { ...bare, path: '/replies/:id', params: idParams } as const;

export const replyRoutes = {
	putReply: {
		...oneReply,
		method: 'PUT',
		summary: 'Reply under a shared entry or a reveal, or edit the caller’s reply',
		body: replyBodySchema,
		result: replySchema,
	},
	deleteReply: {
		...oneReply,
		method: 'DELETE',
		summary: 'Delete the caller’s reply',
		query: versionQuery,
	},
	markReplySeen: {
		...oneReply,
		method: 'POST',
		path: '/replies/:id/seen',
		summary: 'Record that the caller has seen a reply. Its author learns nothing',
	},
	listReplies: {
		...bare,
		method: 'GET',
		path: '/replies',
		summary: 'The replies to one entry, memory or question, oldest first',
		query: pageQuery.extend({ to: idField }),
		result: pageOf(replySchema),
	},
} as const satisfies RouteTable;
