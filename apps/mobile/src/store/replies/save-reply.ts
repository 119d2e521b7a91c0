import { timeAfterReply } from '@journal/core';

import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { editable } from '@/store/engine/outbox/write-kind';
import type { Runtime } from '@/store/runtime';

import { selectRepliesTo, type ShownReply, type Thread } from './reply-selectors';
import { replyDelete, replyPut } from './reply-writes';

/** Each of these resolves to the write's id. */
export async function addReply(
	{ store, services, account }: Runtime,
	thread: Thread,
	text: string,
	how?: EnqueueOptions,
): Promise<string> {
	const latest = selectRepliesTo(store.getState(), thread.to).at(-1);
	const writtenAt = timeAfterReply(latest?.createdAt, services.clock.now());
	return account().enqueue(
		replyPut,
		{ ...thread, id: services.random.uuid(), text, writtenAt },
		how,
	);
}

/** Without a `base` in `how`, the change is made from `reply` as it is given. */
function from(reply: ShownReply, how?: EnqueueOptions): EnqueueOptions {
	return { base: editable(reply).base, before: reply.text, ...how };
}

export async function editReply(
	{ account }: Runtime,
	reply: ShownReply,
	text: string,
	how?: EnqueueOptions,
): Promise<string> {
	const payload = { ...reply, text, writtenAt: reply.createdAt };
	return account().enqueue(replyPut, payload, from(reply, how));
}

export async function deleteReply(
	{ account }: Runtime,
	reply: ShownReply,
	how?: EnqueueOptions,
): Promise<string> {
	return account().enqueue(replyDelete, reply, from(reply, how));
}
