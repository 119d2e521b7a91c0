import { useCouple } from '@/hooks/circles/use-couple';
import { useEntry } from '@/hooks/entries/use-entry';
import { useRefusedWrite } from '@/hooks/outbox/use-outbox';
import { type Audience, audienceOf, narrowestAudience } from '@/store/entries/audience';
import { type EntryDraft, isShared } from '@/store/entries/entry-draft';
import { entryPut } from '@/store/entries/entry-put';

/** Why a draft that was begun as shared is now private. */
export type Narrowing = 'circle-closed' | 'made-private' | 'source-gone';

export interface DraftAudience {
	readonly audience: Audience;
	readonly narrowing: Narrowing | null;
	/** The entry that the draft changes has yet to load, so nothing of it may show. */
	readonly isLoading: boolean;
}

/** Who would read a draft if it were saved now. It is never wider than what it was made from. */
export function useDraftAudience(draft: EntryDraft | undefined): DraftAudience {
	const { openCircleId } = useCouple();
	const isEdit = draft !== undefined && draft.base !== null;
	const { entry, isLoading } = useEntry(isEdit ? draft.id : undefined);
	const unsent = useRefusedWrite(entryPut, draft?.resolves)?.payload;

	if (!draft || draft.sharedIn === null) return { audience: null, narrowing: null, isLoading };
	if (!isShared(draft, openCircleId))
		return { audience: null, narrowing: 'circle-closed', isLoading };

	// A private page has a circle only because its author tapped "Shared".
	const sources = draft.wasPrivate
		? []
		: [...(isEdit ? [entry] : []), ...(draft.resolves ? [unsent] : [])];
	const audience = narrowestAudience(openCircleId, draft.sharedIn, ...sources.map(audienceOf));
	const cause = entry?.visibility === 'private' ? 'made-private' : 'source-gone';
	return { audience, narrowing: audience === null ? cause : null, isLoading };
}
