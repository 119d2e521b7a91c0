import type { PhotoFile } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { readState, type ReadState } from '@/hooks/read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { PickedPhoto } from '@/services/device-services';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { selectListedEntry } from '@/store/entries/cached-entry';
import { entriesApi } from '@/store/entries/entries-api';
import { entryDelete } from '@/store/entries/entry-delete';
import { overEntry, selectLocalEntries, type EntryView } from '@/store/entries/entry-overlay';
import { entryItem } from '@/store/entries/entry-put';
import { saveEntry, type EntryInput } from '@/store/entries/save-entry';

export interface OneEntry extends ReadState {
	readonly entry: EntryView | undefined;
	/** Deleted, made private by the partner, or never there. */
	readonly isGone: boolean;
}

export function useEntry(id: string | undefined): OneEntry {
	const local = useAppSelector((state) => selectLocalEntries(state).get(id ?? ''));
	const listed = useAppSelector((state) => (id ? selectListedEntry(state, id) : undefined));
	const result = entriesApi.useEntryQuery(
		id && !local?.isPending ? { params: { id } } : skipToken,
	);
	const isRefused = result.error !== undefined && isRefusal(toAppError(result.error));
	const fromServer = isRefused ? undefined : (result.currentData ?? listed);
	const entry = useMemo(() => overEntry(fromServer, local), [fromServer, local]);
	const isGone = entry === null || (!entry && isRefused);
	return { ...readState(result, Boolean(entry) || isGone), entry: entry ?? undefined, isGone };
}

/** Each resolves once the change is safe on the device, and rejects with an AppError. */
export interface EntryWrites {
	save(entry: EntryInput, how?: EnqueueOptions): Promise<string>;
	remove(id: string, how?: EnqueueOptions): Promise<string>;
	/** Call when a photo is picked, and put the result in the draft. */
	keepPhoto(picked: PickedPhoto): Promise<PhotoFile>;
}

export function useEntryWrites(): EntryWrites {
	const runtime = useRuntime();
	return useMemo(
		() => ({
			save: (entry, how) => saveEntry(runtime, entry, how),
			remove: async (id, how) => runtime.account().enqueue(entryDelete, { id }, how),
			keepPhoto: async (picked) => runtime.account().keepPhoto(picked),
		}),
		[runtime],
	);
}

/** From 0 to 1 while the entry's photos are being sent. */
export function useUploadProgress(entryId: string): number | undefined {
	return useAppSelector(({ outbox }) => outbox.progress[entryItem(entryId)]);
}
