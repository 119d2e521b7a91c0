import { isBlank, type RevealKind } from '@journal/core';
import { useMemo } from 'react';

import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useDraft, type Draft } from '@/hooks/use-draft';
import { useAppSelector } from '@/hooks/use-runtime';
import type { Write } from '@/store/engine/outbox/write-kind';
import { sideWritesOf } from '@/store/reveals/reveal-view';
import type { SidePayload } from '@/store/reveals/reveal-writes';
import { sideDraftPrefix, typedSideSchema, type TypedSide } from '@/store/reveals/side-draft';

const draftSchema = typedSideSchema.nullable();

/** Words that only this device has. With null, the editor follows the server and the outbox. */
export interface SideDraft extends Draft<TypedSide | null> {
	/** The refused writes to this item whose words are not in the draft, oldest first. */
	readonly refused: readonly Write<SidePayload>[];
	/** The refused write whose words are in the draft. */
	readonly inDraft: Write<SidePayload> | undefined;
}

export function useSideDraft(kind: RevealKind, id: string): SideDraft {
	const draft = useDraft(sideDraftPrefix(kind) + id, draftSchema, null);
	const writes = useAppSelector(({ outbox }) => outbox.writes);
	const resolves = draft.value?.resolves;
	const refusals = useMemo(() => {
		const all = sideWritesOf(writes, id).filter(({ status }) => status === 'refused');
		return {
			refused: all.filter((write) => write.id !== resolves),
			inDraft: all.find((write) => write.id === resolves),
		};
	}, [writes, id, resolves]);
	return { ...draft, ...refusals };
}

/** Words that missed their place. */
export interface Leftover {
	readonly text: string;
	change(text: string): void;
	/** Call once the words are safe elsewhere, or unwanted. */
	clear(): Promise<void>;
}

export function saysMore({ text }: TypedSide, storedText: string): boolean {
	return !isBlank(text) && text !== storedText;
}

/** Words that can no longer become my side, because it was locked, closed or removed first. */
export function useLeftover(draft: SideDraft, storedText: string): Leftover | null {
	const outbox = useOutbox();
	const { value } = draft;
	const refused = draft.refused.at(-1);
	if (value && saysMore(value, storedText)) {
		return {
			text: value.text,
			change: (text) => draft.setValue({ ...value, text }),
			async clear() {
				if (value.resolves) await outbox.discard(value.resolves);
				draft.setValue(null);
			},
		};
	}
	if (!refused || isBlank(refused.payload.text)) return null;
	const { id: resolves, base, payload } = refused;
	return {
		text: payload.text,
		change: (text) => draft.setValue({ text, base, topic: payload.topic, resolves }),
		clear: () => outbox.discard(resolves),
	};
}
