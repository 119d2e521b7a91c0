import {
	foldForSearch,
	holdsTerms,
	isTimeZone,
	searchTerms,
	type Prompt,
	type PromptCategory,
	type PromptSubject,
	type TodaysQuestion,
} from '@journal/core';
import { promptsFor, todaysQuestion } from '@journal/core/prompts';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTodayIn } from '@/hooks/use-today';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

const selectOpenCircle = ({ session }: RootState) => session.me?.circle;

const selectAsked = createSelector([selectReveals, selectOpenCircle], (reveals, circle) =>
	[...reveals.values()].flatMap((reveal) =>
		reveal.kind === 'question' && reveal.circleId === circle?.id ? reveal : [],
	),
);

const selectPrompts = createSelector([selectOpenCircle, selectAsked], (circle, asked) =>
	circle ? promptsFor(circle.id, asked) : [],
);

export type PromptGroup = PromptCategory | PromptSubject;

export function groupOf({ subject, category }: Prompt): PromptGroup {
	return subject ?? category;
}

/** The library, marked where the two have asked a prompt. */
export function usePrompts(group: PromptGroup | null, search: string): readonly Prompt[] {
	const prompts = useAppSelector(selectPrompts);
	return useMemo(() => {
		const terms = searchTerms(search);
		return prompts
			.filter((prompt) => group === null || group === groupOf(prompt))
			.filter(({ text }) => holdsTerms(foldForSearch(text), terms));
	}, [prompts, group, search]);
}

/** Null until the device has every question, or it could offer one that was asked long ago. */
export function useTodaysQuestion(): TodaysQuestion | null {
	const { isPaired, isReadOnly } = useCouple();
	const circle = useAppSelector(selectOpenCircle);
	const isKnown = useAppSelector(({ copy }) => copy.isWhole) && isPaired && !isReadOnly;
	const asked = useAppSelector(selectAsked);
	const id = circle?.id;
	// A zone newer than this device's data must not break the screen.
	const timeZone = circle && isTimeZone(circle.timeZone) ? circle.timeZone : 'UTC';
	const today = useTodayIn(timeZone);
	return useMemo(
		() => (id && isKnown ? todaysQuestion({ id, timeZone }, today, asked) : null),
		[id, isKnown, timeZone, today, asked],
	);
}
