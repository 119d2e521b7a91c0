import { ROUTES } from '@journal/core';

import { whenAllSent } from '@/store/engine/outbox/when-sent';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPrivate } from '@/store/entries/entry-private';
import { eventDelete } from '@/store/events/event-writes';
import { ideaDelete } from '@/store/ideas/idea-writes';
import { replyDelete } from '@/store/replies/reply-writes';
import type { Runtime } from '@/store/runtime';

const TAKING_BACK = [entryPrivate, entryDelete, eventDelete, ideaDelete, replyDelete].map(
	({ name }) => name,
);

/** Nothing in a closed circle can change, so whatever is being taken back goes first. */
export async function leaveCircle(runtime: Runtime, circleId: string | null): Promise<void> {
	const account = runtime.account();
	account.wake();
	await whenAllSent(runtime, ({ kind }) => TAKING_BACK.includes(kind));
	await account.sendNow(ROUTES.leaveCircle, { body: { circleId } });
}
