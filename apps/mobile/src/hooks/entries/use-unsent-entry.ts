import { useMemo, useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox, useRefusedWrite } from '@/hooks/outbox/use-outbox';
import type { Base } from '@/store/engine/outbox/stored-write';
import { audienceOf, narrowestAudience, visibilityOf } from '@/store/entries/audience';
import { entryPut } from '@/store/entries/entry-put';
import type { EntryInput } from '@/store/entries/save-entry';
import { keptFileOf } from '@/store/photos/kept-photos';

import { useEntry } from './use-entry';

export interface UnsentEntry {
	readonly isLoading: boolean;
	/** What the editor opens with. Save it with this base, and the write's id as `resolves`. */
	readonly unsent: { readonly entry: EntryInput; readonly base: Base } | undefined;
}

/** A refused entry, made ready to be sent again: over the current version, or else as a new one. */
export function useUnsentEntry(writeId: string | undefined): UnsentEntry {
	const { openCircleId } = useCouple();
	const payload = useRefusedWrite(entryPut, writeId)?.payload;
	const { entry: current, isLoading } = useEntry(payload?.id);
	const [newId] = useState(useOutbox().newId);

	const unsent = useMemo(() => {
		if (!payload || isLoading) return undefined;
		const { writtenAt, circleId, ...entry } = payload;
		const isSameEntry =
			current && (current.circleId ?? circleId) === (circleId ?? current.circleId);
		const photos = entry.photos.filter(
			({ path }) => keptFileOf(path) || (isSameEntry && current.photoPaths.includes(path)),
		);
		const visibility = visibilityOf(
			narrowestAudience(openCircleId, audienceOf(payload), audienceOf(current ?? payload)),
		);
		return isSameEntry
			? { entry: { ...entry, photos, visibility }, base: current.base }
			: { entry: { ...entry, photos, visibility, id: newId }, base: null };
	}, [payload, current, isLoading, newId, openCircleId]);

	return { isLoading, unsent };
}
