import {
	LIMITS,
	matchesSearch,
	type Prompt,
	type PromptCategory,
	type TodaysQuestion,
} from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { readState, type ReadState } from '@/hooks/read-state';
import { revealsApi } from '@/store/reveals/reveals-api';

export interface PromptSearch extends ReadState {
	readonly prompts: readonly Prompt[] | undefined;
}

/** Loads the whole library, a few pages, so that filter and search answer on every keystroke. */
export function usePrompts(category: PromptCategory | null, search: string): PromptSearch {
	const { openCircleId: circleId } = useCouple();
	const result = revealsApi.usePromptPagesInfiniteQuery(
		circleId ? { query: { circleId, limit: LIMITS.page } } : skipToken,
	);
	const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = result;
	useEffect(() => {
		if (hasNextPage && !isFetching && !isError) void fetchNextPage();
	}, [currentData, hasNextPage, isFetching, isError, fetchNextPage]);

	const found = useMemo(
		() =>
			currentData?.pages
				.flatMap(({ items }) => items)
				.filter((prompt) => prompt.category === (category ?? prompt.category))
				.filter((prompt) => matchesSearch(prompt, search)),
		[currentData, category, search],
	);
	// "Nothing found" is true only of the whole library.
	const prompts = found?.length === 0 && hasNextPage ? undefined : found;
	return { ...readState(result, prompts !== undefined), prompts };
}

export function useTodaysQuestion(): TodaysQuestion | null {
	const { isPaired, isReadOnly } = useCouple();
	const { currentData } = revealsApi.useTodaysQuestionQuery(
		isPaired && !isReadOnly ? {} : skipToken,
		{ refetchOnMountOrArgChange: true },
	);
	return currentData?.today ?? null;
}
