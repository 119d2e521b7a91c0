import { useIsFocused } from 'expo-router';

import { useDraftKeys } from '@/hooks/use-draft';
import { useRuntime } from '@/hooks/use-runtime';
import {
	ENTRY_DRAFTS,
	entryDraftSchema,
	isEmptyDraft,
	type NamedDraft,
} from '@/store/entries/entry-draft';

/** Unsaved entries, latest first. Some are private, and belong behind the lock. */
export function useEntryDrafts(): NamedDraft[] {
	const runtime = useRuntime();
	const keys = useDraftKeys(ENTRY_DRAFTS);
	// Typing tells no listener, so the drafts are read again whenever the screen comes back.
	useIsFocused();
	if (runtime.store.getState().session.status !== 'signed-in') return [];

	return keys.flatMap((key) => {
		const draft = runtime.account().drafts.get(key, entryDraftSchema);
		if (!draft || isEmptyDraft(draft)) return [];
		return { name: key.slice(ENTRY_DRAFTS.length), draft };
	});
}
