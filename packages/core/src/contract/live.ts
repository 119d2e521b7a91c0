import { z } from 'zod';

export const LIVE_PATH = '/live';
/** The close code for a missing, wrong or ended token. */
export const LIVE_SIGNED_OUT = 4401;

export const changeKindField = z.enum([
	'me',
	'entries',
	'moods',
	'memories',
	'questions',
	'replies',
	'letters',
	'events',
	'ideas',
	'insights',
]);

/** The client's first message, unless the upgrade request had an Authorization header. */
export const liveHelloSchema = z.object({ token: z.string().max(200) });

/** Changes before `ready` are not replayed: a client refetches when it gets `ready`. */
export const liveMessageSchema = z.discriminatedUnion('type', [
	z.object({ type: z.literal('ready') }),
	z.object({ type: z.literal('changed'), kinds: z.array(changeKindField) }),
]);

export type ChangeKind = z.infer<typeof changeKindField>;
export type LiveMessage = z.infer<typeof liveMessageSchema>;
