import { selectCouple } from '@/store/circles/couple';
import { invalid } from '@/store/engine/app-error';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';
import type { Runtime } from '@/store/runtime';

import { selectEntries } from './entry-selectors';

export type EntryInput = Omit<EntryPayload, 'writtenAt' | 'circleId'>;

/** Queues a new entry or an edit. Resolves to the write's id once it is safe on the device. */
export async function saveEntry(
	runtime: Runtime,
	entry: EntryInput,
	how?: EnqueueOptions,
): Promise<string> {
	const account = runtime.account();
	const state = runtime.store.getState();
	const circleId = entry.visibility === 'shared' ? selectCouple(state).openCircleId : undefined;
	if (circleId === null)
		throw invalid('Pair with your partner to share. Keep it private for now.');
	const shown = selectEntries(state).get(entry.id);
	const writtenAt =
		shown?.visibility === entry.visibility
			? shown.createdAt
			: new Date(runtime.services.clock.now()).toISOString();
	return account.enqueue(entryPut, { ...entry, circleId, writtenAt }, how);
}
