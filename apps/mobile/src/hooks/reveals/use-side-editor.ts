import { isBlank, perspectiveTextField } from '@journal/core';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useOutbox } from '@/hooks/outbox/use-outbox';
import type { RevealView } from '@/store/reveals/reveal-view';
import { answerPut, perspectivePut } from '@/store/reveals/reveal-writes';

import { sideDraftPrefix, type SideDraft, type Typed } from './use-side-draft';

/** A perspective goes to the server after this long without a keystroke. */
const PAUSE_MS = 1200;

export interface SideEditor {
	readonly text: string;
	setText(text: string): void;
	/** Hands what is on screen to the outbox. Resolves to the write's id. */
	queue(mayReveal?: boolean): Promise<string>;
	/** Puts a refused write's words under the current ones, so that both are kept. */
	takeBack(): void;
}

export function useSideEditor(
	{ reveal, couple, topic, mine }: RevealView,
	draft: SideDraft,
): SideEditor {
	const outbox = useOutbox();
	const { value, refused, setValue } = draft;
	const shown: Typed = value ?? { text: mine.text, base: mine.base, topic };
	const isQueuing = useRef(false);

	async function queue(mayReveal = false): Promise<string> {
		const { id, circleId, kind } = reveal;
		const { text, base, resolves } = shown;
		const payload = { id, circleId, topic, text, userId: couple.me.id };
		const how = { base, resolves, draftKey: sideDraftPrefix(kind) + id };
		isQueuing.current = true;
		const writeId = await (
			kind === 'memory'
				? outbox.enqueue(perspectivePut, payload, how)
				: outbox.enqueue(answerPut, { ...payload, mayReveal }, how)
		).finally(() => (isQueuing.current = false));
		// Whatever was typed meanwhile is an edit of this write.
		setValue((now) =>
			now && now.text !== text ? { text: now.text, base: writeId, topic } : null,
		);
		return writeId;
	}

	function takeBack(): void {
		if (!refused) return;
		const words = refused.payload.text;
		const isAlone = isBlank(shown.text) || words.startsWith(shown.text);
		const text = isAlone ? words : `${shown.text}\n\n${words}`;
		setValue({ text, base: mine.base, topic, resolves: refused.id });
	}

	const autosave = useEffectEvent(() => {
		if (reveal.kind !== 'memory' || !value || isQueuing.current) return;
		// On a failure the words stay in the draft, and the store reports a full device.
		if (perspectiveTextField.safeParse(value.text).success) queue().catch(() => undefined);
	});
	useEffect(() => {
		const timer = setTimeout(() => autosave(), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [value]);
	useEffect(() => () => autosave(), []);

	const fillEmptyEditor = useEffectEvent(() => !value && isBlank(mine.text) && takeBack());
	useEffect(() => void fillEmptyEditor(), [refused]);

	return {
		text: shown.text,
		setText: (text) => setValue((now) => ({ ...(now ?? shown), text, isSpare: undefined })),
		queue,
		takeBack,
	};
}
