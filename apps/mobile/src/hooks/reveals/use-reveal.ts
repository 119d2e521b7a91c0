import type { Reveal, RevealKind } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { readState, type ReadState } from '@/hooks/read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { coupleOf } from '@/store/circles/couple';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import { selectListedReveal } from '@/store/reveals/listed-reveal';
import { overReveal, type RevealView } from '@/store/reveals/reveal-overlay';
import { revealsApi } from '@/store/reveals/reveals-api';

export interface OneReveal extends ReadState {
	readonly reveal: Reveal | undefined;
	/** Removed, out of reach since leaving, or never there. */
	readonly isGone: boolean;
}

export function useReveal(kind: RevealKind, id: string): OneReveal {
	const request = { params: { id } };
	const memory = revealsApi.useMemoryQuery(kind === 'memory' ? request : skipToken);
	const question = revealsApi.useQuestionQuery(kind === 'question' ? request : skipToken);
	const listed = useAppSelector((state) => selectListedReveal(state, id));
	const result = kind === 'memory' ? memory : question;
	const isGone = result.error !== undefined && isRefusal(toAppError(result.error));
	const reveal = isGone ? undefined : (result.currentData ?? listed);
	return { ...readState(result, isGone || reveal !== undefined), reveal, isGone };
}

export function useRevealView(reveal: Reveal): RevealView {
	const writes = useAppSelector(({ outbox }) => outbox.writes);
	const me = useAppSelector(({ session }) => session.me);
	return useMemo(
		() => overReveal(reveal, writes, coupleOf(me, reveal.circleId)),
		[reveal, writes, me],
	);
}
