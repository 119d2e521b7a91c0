import { instantOfMoment, startOfEvent, type Moment } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCouple } from '@/store/circles/couple';
import { eventView, selectEvents } from '@/store/events/event-selectors';
import type { RootState } from '@/store/store';

import { selectWaitingLetters } from './letter-selectors';

/** What a letter does not follow by itself, and so leaves to its author. */
export type PlanChange =
	{ readonly kind: 'deleted' } | { readonly kind: 'earlier'; readonly start: Moment };

/** By the id of a waiting letter. */
export const selectPlanChanges = createSelector(
	[
		selectWaitingLetters,
		selectEvents,
		(state: RootState) => state.session.timeZone,
		// A plan that has yet to be read is not a deleted one.
		(state: RootState) => state.copy.isWhole && !selectCouple(state).isReadOnly,
	],
	(letters, events, zone, isKnown): ReadonlyMap<string, PlanChange> => {
		const changes = new Map<string, PlanChange>();
		for (const letter of isKnown ? letters : []) {
			if (letter.eventId === null) continue;
			const event = events.get(letter.eventId);
			const start = event && startOfEvent(eventView(event), letter.opensOn);
			if (!start) changes.set(letter.id, { kind: 'deleted' });
			else if (instantOfMoment(start, zone) < instantOfMoment(letter, zone))
				changes.set(letter.id, { kind: 'earlier', start });
		}
		return changes;
	},
);
