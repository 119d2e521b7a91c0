import { FUTURE_MEMORY, type Prompt } from '@journal/core';

import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useToday } from '@/hooks/use-today';
import { invalid } from '@/store/engine/app-error';
import { revealStart, type StartPayload } from '@/store/reveals/reveal-start';

/** Each is queued, so it works offline, and rejects with an AppError. */
export interface RevealStart {
	startMemory(
		id: string,
		memory: { title: string; date: string },
		draftKey: string,
	): Promise<unknown>;
	askOwn(id: string, text: string, draftKey: string): Promise<unknown>;
	askPrompt(id: string, prompt: Prompt): Promise<unknown>;
}

export function useRevealStart(): RevealStart {
	const { openCircleId } = useCouple();
	const { enqueue } = useOutbox();
	const today = useToday();
	const circleId = openCircleId ?? '';

	async function start(payload: StartPayload, draftKey?: string): Promise<unknown> {
		if (!openCircleId) throw invalid('Pair with your partner to share this.');
		if (payload.kind === 'memory' && payload.date > today) throw invalid(FUTURE_MEMORY);
		return enqueue(revealStart, payload, { draftKey });
	}

	return {
		startMemory: (id, { title, date }, draftKey) =>
			start({ kind: 'memory', id, circleId, text: title, date }, draftKey),
		askOwn: (id, text, draftKey) =>
			start({ kind: 'question', id, circleId, text, promptId: null }, draftKey),
		askPrompt: (id, prompt) =>
			start({ kind: 'question', id, circleId, text: prompt.text, promptId: prompt.id }),
	};
}
