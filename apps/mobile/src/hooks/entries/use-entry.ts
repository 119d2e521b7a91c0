import { useMemo } from 'react';

import { useItemState, type ItemState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { editable } from '@/store/engine/outbox/write-kind';
import { entryItem } from '@/store/entries/entry-put';
import { selectEntries, type EntryView } from '@/store/entries/entry-selectors';

export interface OneEntry extends ItemState {
	readonly entry: EntryView | undefined;
}

export function useEntry(id: string | undefined): OneEntry {
	const shown = useAppSelector((state) => selectEntries(state).get(id ?? ''));
	const entry = useMemo(() => shown && editable(shown), [shown]);
	return { ...useItemState(id === undefined ? {} : entry), entry };
}

/** From 0 to 1 while the entry's photos are being sent. */
export function useUploadProgress(entryId: string): number | undefined {
	return useAppSelector(({ outbox }) => outbox.progress[entryItem(entryId)]);
}
