import {
	LIMITS,
	matchesSearch,
	ROUTES,
	type Prompt,
	type PromptCategory,
	type TodaysQuestion,
} from '@journal/core';
import { useEffect, useState } from 'react';

import type { ReadState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { toAppError, type AppError } from '@/store/engine/app-error';

export interface PromptSearch extends ReadState {
	readonly prompts: readonly Prompt[] | undefined;
}

export function usePrompts(category: PromptCategory | null, search: string): PromptSearch {
	const runtime = useRuntime();
	const [all, setAll] = useState<Prompt[]>();
	const [error, setError] = useState<AppError | null>(null);
	useEffect(() => {
		async function from(cursor?: string): Promise<Prompt[]> {
			const query = { cursor, limit: LIMITS.page };
			const { items, nextCursor } = await runtime
				.account()
				.call(ROUTES.listPrompts, { query });
			return nextCursor ? [...items, ...(await from(nextCursor))] : items;
		}
		if (!error) from().then(setAll, (thrown: unknown) => setError(toAppError(thrown)));
	}, [runtime, error]);
	const prompts = all?.filter(
		(prompt) =>
			prompt.category === (category ?? prompt.category) && matchesSearch(prompt, search),
	);
	return { prompts, error, isLoading: !all && !error, retry: () => setError(null) };
}

export function useTodaysQuestion(): TodaysQuestion | null {
	const runtime = useRuntime();
	const reveals = useAppSelector(({ copy }) => copy.tables.reveal);
	const [today, setToday] = useState<TodaysQuestion | null>(null);
	useEffect(() => {
		runtime
			.account()
			.call(ROUTES.getTodaysQuestion, {})
			.then(
				(reply) => setToday(reply.today),
				() => undefined,
			);
	}, [runtime, reveals]);
	return today;
}
