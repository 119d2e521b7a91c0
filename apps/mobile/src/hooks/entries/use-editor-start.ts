import { dayKeyField } from '@journal/core';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useDraftAudience } from '@/hooks/entries/use-draft-audience';
import { useEntry } from '@/hooks/entries/use-entry';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useUnsentEntry } from '@/hooks/entries/use-unsent-entry';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import type { ReadState } from '@/hooks/use-read-state';
import type { Audience } from '@/store/entries/audience';
import {
	blankDraft,
	draftOfEntry,
	isNewEntry,
	isSafeToShow,
	isShared,
	type NamedDraft,
} from '@/store/entries/entry-draft';

/** What `/write` takes. With none of them it is a new shared entry for today. */
export type EditorParams = {
	/** An entry to edit. */
	readonly id?: string;
	/** A write under "Couldn't send" to edit. */
	readonly unsent?: string;
	/** A draft to go on with. */
	readonly draft?: string;
	readonly day?: string;
	readonly visibility?: string;
};

export interface EditorStart {
	/** What the editor holds unless a draft is stored under that name. Chosen once. */
	readonly start: NamedDraft | undefined;
	/** Why there is no start yet. */
	readonly read: ReadState;
	/** Begins a new page, after a draft was discarded. */
	readonly restart: (audience: Audience) => void;
}

export function useEditorStart(params: EditorParams): EditorStart {
	const { me, openCircleId } = useCouple();
	const { newId } = useOutbox();
	const drafts = useEntryDrafts();
	const { entry, ...read } = useEntry(params.id);
	const { unsent, isLoading } = useUnsentEntry(params.unsent);
	const [start, setStart] = useState<NamedDraft>();

	const sharedIn = params.visibility === 'private' ? null : openCircleId;
	const day = dayKeyField.safeParse(params.day).data ?? null;

	const resumed = drafts.find(({ name, draft }) => {
		const named = params.unsent ?? params.id ?? params.draft;
		if (named !== undefined) return name === named;
		const hasAudience =
			sharedIn === null ? !isShared(draft, openCircleId) : isSafeToShow(draft, openCircleId);
		return isNewEntry(draft) && hasAudience && (day === null || day === draft.dayKey);
	});
	const resumedAudience = useDraftAudience(resumed?.draft);

	function blank(audience: Audience, name?: string): NamedDraft {
		const id = newId();
		return { name: name ?? id, draft: blankDraft(id, audience, day) };
	}

	function fromSaved(): NamedDraft | undefined {
		if (params.unsent && unsent) return { name: params.unsent, draft: unsent };
		if (entry?.authorId !== me.id || (entry.circleId && entry.circleId !== openCircleId))
			return undefined;
		return { name: entry.id, draft: draftOfEntry(entry, entry.base, openCircleId) };
	}

	function choose(): NamedDraft | undefined {
		if (resumedAudience.isLoading) return undefined;
		if (params.id || params.unsent) return fromSaved();
		return blank(sharedIn, resumed?.name);
	}

	const chosen = start ?? choose();
	if (chosen !== start) setStart(chosen);
	return {
		start: chosen,
		read: { ...read, isLoading: read.isLoading || isLoading || resumedAudience.isLoading },
		restart: (audience) => setStart(blank(audience)),
	};
}
