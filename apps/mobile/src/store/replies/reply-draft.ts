import { z } from 'zod';

import { baseSchema } from '@/store/engine/outbox/stored-write';

export const REPLY_DRAFTS = 'reply:';

export const replyDraftSchema = z.object({
	text: z.string(),
	/** Of an edit: what it was made from, and what the reply said then. */
	base: baseSchema.optional(),
	before: z.string().optional(),
});

/** For a new reply or, with its id, for an edit of one. */
export function replyDraftKey(to: string, id?: string): string {
	return REPLY_DRAFTS + (id ? `${to}:${id}` : to);
}

export function readReplyDraftKey(key: string): { to: string; id: string | undefined } {
	const [to = '', id] = key.slice(REPLY_DRAFTS.length).split(':');
	return { to, id };
}
