import { isBlank, type RevealKind } from '@journal/core';
import { useMemo } from 'react';
import { z } from 'zod';

import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useDraft, type Draft } from '@/hooks/use-draft';
import { useAppSelector } from '@/hooks/use-runtime';
import { baseSchema } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import { sideWritesOf } from '@/store/reveals/reveal-view';
import type { SidePayload } from '@/store/reveals/reveal-writes';

const typedSchema = z.object({
	text: z.string(),
	base: baseSchema,
	/** Names the draft once its memory or question is gone. */
	topic: z.string(),
	/** The refused write whose words were taken back into this draft. */
	resolves: z.string().optional(),
	/** A copy of an answer that is being withdrawn. It counts only once the answer has gone. */
	isSpare: z.boolean().optional(),
});
const draftSchema = typedSchema.nullable();

export type Typed = z.infer<typeof typedSchema>;

/** Words that only this device has. With null, the editor follows the server and the outbox. */
export interface SideDraft extends Draft<Typed | null> {
	/** The latest refused write to this item that has not been taken back. */
	readonly refused: Write<SidePayload> | undefined;
	/** The refused write whose words are in the draft. */
	readonly takenBack: Write<SidePayload> | undefined;
}

export const sideDraftPrefix = (kind: RevealKind): string => `side:${kind}:`;

export function useSideDraft(kind: RevealKind, id: string): SideDraft {
	const draft = useDraft(sideDraftPrefix(kind) + id, draftSchema, null);
	const writes = useAppSelector(({ outbox }) => outbox.writes);
	const resolves = draft.value?.resolves;
	const refusals = useMemo(() => {
		const all = sideWritesOf(writes, id).filter(({ status }) => status === 'refused');
		return {
			refused: all.filter((write) => write.id !== resolves).at(-1),
			takenBack: all.find((write) => write.id === resolves),
		};
	}, [writes, id, resolves]);
	return { ...draft, ...refusals };
}

export function saysMore({ text }: Typed, storedText: string): boolean {
	return !isBlank(text) && text !== storedText;
}

/** Words that can no longer become my side, because it was locked, closed or removed first. */
export interface Leftover {
	readonly text: string;
	/** Call once the words are safe elsewhere, or unwanted. */
	clear(): Promise<void>;
}

export function useLeftover(draft: SideDraft, storedText: string): Leftover | null {
	const outbox = useOutbox();
	const { value, refused } = draft;
	if (value && saysMore(value, storedText)) {
		return {
			text: value.text,
			async clear() {
				if (value.resolves) await outbox.discard(value.resolves);
				draft.setValue(null);
			},
		};
	}
	if (!refused || isBlank(refused.payload.text)) return null;
	return { text: refused.payload.text, clear: () => outbox.discard(refused.id) };
}
