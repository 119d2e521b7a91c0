import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';

import { EditorPage } from '@/components/entries/editor/editor-page';
import { MissingEntry } from '@/components/entries/missing-entry';
import { LockGate } from '@/components/lock/lock-gate';
import { useCouple } from '@/hooks/circles/use-couple';
import {
	type EditorParams,
	type EditorStart,
	useEditorStart,
} from '@/hooks/entries/use-editor-start';
import { useEntryEditor } from '@/hooks/entries/use-entry-editor';
import { useDeviceLock, useLockHold } from '@/hooks/lock/use-device-lock';
import { isEmptyDraft, isSafeToShow, type NamedDraft } from '@/store/entries/entry-draft';

/** Saving takes away an unsent write that the page was made from, which must not relabel it. */
const StillWhileSaving = memo(EditorPage, (_, { editor }) => editor.isSaving);

interface Props {
	readonly start: NamedDraft;
	readonly restart: EditorStart['restart'];
}

/**
 * Holds the editor's state above the lock, so that locking loses nothing. Words that the person
 * has just typed need no lock, but private ones do once they are opened again or the app is left.
 */
function GuardedEditor({ start, restart }: Props): ReactNode {
	const editor = useEntryEditor(start, restart);
	const { openCircleId } = useCouple();
	const { departures } = useDeviceLock();
	// Discarding a draft briefly brings back what the editor started with.
	const holdsSecrets = [editor.draft, start.draft].some(
		(draft) => draft.wasPrivate || (!isSafeToShow(draft, openCircleId) && !isEmptyDraft(draft)),
	);

	const [guard, setGuard] = useState({ departures, isOn: holdsSecrets });
	if (guard.departures !== departures) setGuard({ departures, isOn: holdsSecrets });
	useLockHold(!editor.isShared);

	const page = <StillWhileSaving editor={editor} />;
	return guard.isOn ? <LockGate isPage>{page}</LockGate> : page;
}

export function WriteScreen(): ReactNode {
	const { start, read, restart } = useEditorStart(useLocalSearchParams<EditorParams>());
	useLockHold(read.isLoading);
	if (!start) return <MissingEntry read={read} />;
	return <GuardedEditor key={start.name} start={start} restart={restart} />;
}
