import type { Reveal, RevealKind } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, type PagedState } from '@/hooks/read-state';
import { revealsApi } from '@/store/reveals/reveals-api';

/** A page holds whole texts, and the first is kept on the device. */
const PAGE = 20;

export interface RevealList extends PagedState {
	readonly reveals: readonly Reveal[] | undefined;
}

export function useRevealList(kind: RevealKind): RevealList {
	const { circleId } = useCouple();
	const request = circleId ? { query: { circleId, limit: PAGE } } : skipToken;
	const memories = revealsApi.useMemoryPagesInfiniteQuery(
		kind === 'memory' ? request : skipToken,
	);
	const questions = revealsApi.useQuestionPagesInfiniteQuery(
		kind === 'question' ? request : skipToken,
	);
	const result = kind === 'memory' ? memories : questions;
	const pages = result.currentData?.pages;
	const reveals = useMemo(() => {
		const all = pages?.flatMap<Reveal>(({ items }) => items);
		// An item that moved down the list between two pages is in both.
		return all && [...new Map(all.map((reveal) => [reveal.id, reveal])).values()];
	}, [pages]);
	return { ...pagedState(result, reveals !== undefined), reveals };
}
