import { perspectiveTextField } from '@journal/core';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import type { RevealView } from '@/store/reveals/reveal-view';
import {
	draftOfSide,
	followSide,
	saveSide,
	sideDraftPrefix,
	type TypedSide,
} from '@/store/reveals/side-draft';

import type { SideDraft } from './use-side-draft';

/** A perspective goes to the server after this long without a keystroke. */
const PAUSE_MS = 1200;

export interface SideEditor extends Pick<TypedSide, 'text' | 'topic' | 'wasMerged'> {
	setText(text: string): void;
	/** Hands what is on screen to the outbox. Resolves to the write's id. */
	queue(mayReveal?: boolean): Promise<string>;
}

export function useSideEditor(view: RevealView, { value, setValue }: SideDraft): SideEditor {
	const runtime = useRuntime();
	const { kind, id } = view.reveal;
	const follow = (typed: TypedSide | null): TypedSide =>
		typed ? followSide(typed, view) : draftOfSide(view);
	const shown = follow(value);
	const isQueuing = useRef(false);

	async function queue(mayReveal = false): Promise<string> {
		isQueuing.current = true;
		const how = { mayReveal, draftKey: sideDraftPrefix(kind) + id };
		const writeId = await saveSide(runtime, view, shown, how).finally(
			() => (isQueuing.current = false),
		);
		// Whatever was typed meanwhile is an edit of this write.
		setValue((now) =>
			now && now.text !== value?.text
				? { text: now.text, base: writeId, before: shown.text, topic: view.topic }
				: null,
		);
		return writeId;
	}

	const autosave = useEffectEvent(() => {
		if (kind !== 'memory' || !value || isQueuing.current) return;
		// On a failure the words stay in the draft, and the store reports a full device.
		if (perspectiveTextField.safeParse(shown.text).success) queue().catch(() => undefined);
	});
	useEffect(() => {
		const timer = setTimeout(() => autosave(), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [value]);
	useEffect(() => () => autosave(), []);

	return {
		...shown,
		setText: (text) => setValue((now) => ({ ...follow(now), text, isSpare: undefined })),
		queue,
	};
}
