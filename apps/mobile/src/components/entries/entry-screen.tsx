import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { EntryPage } from '@/components/entries/entry-page';
import { MissingEntry } from '@/components/entries/missing-entry';
import { InnerPage } from '@/components/layout/inner-page';
import { LockGate } from '@/components/lock/lock-gate';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEntry } from '@/hooks/entries/use-entry';
import { useLockHold } from '@/hooks/lock/use-device-lock';
import { useGoBack } from '@/hooks/use-go-back';

export function EntryScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { entry, isGone, ...read } = useEntry(id);
	const { me } = useCouple();
	const goBack = useGoBack();
	useLockHold(read.isLoading);

	// The author knows why it went, whether they deleted it here or in the editor.
	const [wasMine, setWasMine] = useState(false);
	if (entry?.authorId === me.id && !wasMine) setWasMine(true);
	const isDone = wasMine && isGone;
	useFocusEffect(useCallback(() => (isDone ? goBack() : undefined), [isDone, goBack]));

	if (isDone) return <InnerPage />;
	if (!entry) return <MissingEntry id={id} read={read} />;
	const page = <EntryPage entry={entry} />;
	return entry.visibility === 'private' ? <LockGate isPage>{page}</LockGate> : page;
}
