import type { PhotoFile } from '@journal/core';
import { useMemo } from 'react';

import { useItemState, type ItemState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { PickedPhoto } from '@/services/device-services';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { editable } from '@/store/engine/outbox/write-kind';
import { entryItem } from '@/store/entries/entry-put';
import { selectEntries, type EntryView } from '@/store/entries/entry-selectors';
import { saveEntry, type EntryInput } from '@/store/entries/save-entry';

export interface OneEntry extends ItemState {
	readonly entry: EntryView | undefined;
}

export function useEntry(id: string | undefined): OneEntry {
	const shown = useAppSelector((state) => selectEntries(state).get(id ?? ''));
	const entry = useMemo(() => shown && editable(shown), [shown]);
	return { ...useItemState(id === undefined ? {} : entry), entry };
}

/** Each resolves once the change is safe on the device, and rejects with an AppError. */
export interface EntryWrites {
	save(entry: EntryInput, how?: EnqueueOptions): Promise<string>;
	/** Call when a photo is picked, and put the result in the draft. */
	keepPhoto(picked: PickedPhoto): Promise<PhotoFile>;
}

export function useEntryWrites(): EntryWrites {
	const runtime = useRuntime();
	return useMemo(
		() => ({
			save: (entry, how) => saveEntry(runtime, entry, how),
			keepPhoto: async (picked) => runtime.account().keepPhoto(picked),
		}),
		[runtime],
	);
}

/** From 0 to 1 while the entry's photos are being sent. */
export function useUploadProgress(entryId: string): number | undefined {
	return useAppSelector(({ outbox }) => outbox.progress[entryItem(entryId)]);
}
