import { selectCouple } from '@/store/circles/couple';
import { invalid } from '@/store/engine/app-error';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { editable } from '@/store/engine/outbox/write-kind';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';
import type { Runtime } from '@/store/runtime';
import { withKey } from '@/store/sealing/recovery-code';

import { contentOf } from './entry-content';
import { entryDelete } from './entry-delete';
import { entryPrivate } from './entry-private';
import { selectEntries, type EntryView } from './entry-selectors';

export type EntryInput = Omit<EntryPayload, 'writtenAt' | 'circleId' | 'staysPlain'>;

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
	const first =
		entry.visibility === 'private' && shown?.visibility === 'shared'
			? { kind: entryPrivate.name, payload: { id: entry.id } }
			: undefined;
	// A draft of 0.1.0 did not keep what it was made from.
	const isFromShown = shown && editable(shown).base === how?.base;
	const before = how?.before ?? (isFromShown ? contentOf(shown) : undefined);
	const enqueue = (): Promise<string> =>
		account.enqueue(entryPut, { ...entry, circleId, writtenAt }, { ...how, before, first });
	return entry.visibility === 'private' ? withKey(runtime, enqueue) : enqueue();
}

/** It is held if something has been written in the entry since it was `seen`. */
export async function deleteEntry(
	runtime: Runtime,
	seen: EntryView,
	how?: Pick<EnqueueOptions, 'draftKey' | 'resolves'>,
): Promise<string> {
	const options = { ...how, base: seen.base, before: contentOf(seen) };
	return runtime.account().enqueue(entryDelete, { id: seen.id }, options);
}
