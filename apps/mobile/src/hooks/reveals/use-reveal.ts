import type { Reveal, RevealKind } from '@journal/core';
import { useMemo } from 'react';

import { useItemState, type ItemState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { coupleOf } from '@/store/circles/couple';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView, type RevealView } from '@/store/reveals/reveal-view';

export interface OneReveal extends ItemState {
	readonly reveal: Reveal | undefined;
}

export function useReveal(kind: RevealKind, id: string): OneReveal {
	const shown = useAppSelector((state) => selectReveals(state).get(id));
	const reveal = shown?.kind === kind ? shown : undefined;
	return { ...useItemState(reveal), reveal };
}

export function useRevealView(reveal: Reveal): RevealView {
	const me = useAppSelector(({ session }) => session.me);
	return useMemo(() => revealView(reveal, coupleOf(me, reveal.circleId)), [reveal, me]);
}
