import { linesOf, type CoupleEvent } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import { editable, type Editable, type Shown } from '@/store/engine/outbox/write-kind';
import { selectCircleEvents } from '@/store/events/event-selectors';
import { selectOpenLetters } from '@/store/letters/letter-selectors';

export type IdeaView = Editable<Shown<'idea'>>;

export const selectIdeas = tableSelector('idea');

/** Those of the circle on screen, newest first. */
export const selectCircleIdeas = createSelector(
	[selectIdeas, selectCircleId],
	(ideas, circleId): IdeaView[] =>
		[...ideas.values()]
			.filter((idea) => idea.circleId === circleId)
			.map(editable)
			.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1)),
);

export type PlansOfIdea = (idea: { id: string; title: string }) => CoupleEvent[];

/** Finds the plans that were made from an idea, or have its title as theirs or in an opened surprise. */
export const selectPlansOfIdea = createSelector(
	[selectCircleEvents, selectOpenLetters],
	(events, letters): PlansOfIdea => {
		const surprises = new Map<string | null, string[]>();
		for (const { eventId, text, isSurprise, isNew } of letters)
			if (isSurprise && !isNew)
				surprises.set(eventId, linesOf(text).concat(surprises.get(eventId) ?? []));
		const byKey = new Map<string, CoupleEvent[]>();
		const titleKey = (title: string): string => `title ${title.trim().toLowerCase()}`;
		for (const plan of events.filter(({ kind }) => kind === 'date_plan')) {
			const titles = [plan.title, ...(surprises.get(plan.id) ?? [])];
			for (const key of titles.map(titleKey).concat(plan.ideaId ?? [])) {
				const plans = byKey.get(key) ?? [];
				plans.push(plan);
				byKey.set(key, plans);
			}
		}
		return ({ id, title }) => [id, titleKey(title)].flatMap((key) => byKey.get(key) ?? []);
	},
);
