import { daysOf, sameDayInEarlierYears, type DayOf } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { Shown } from '@/store/engine/outbox/write-kind';
import { selectSharedEntries, type ShownEntry } from '@/store/entries/entry-selectors';
import { selectOccurrencesSoFar, type OccurrenceView } from '@/store/events/event-selectors';
import { selectCircleMoods } from '@/store/moods/mood-selectors';
import { selectCircleReveals, type ShownReveal } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

export type ShownDay = DayOf<ShownEntry, Shown<'mood'>, ShownReveal, OccurrenceView>;

/** The days of the circle on screen that hold anything, newest first. Takes today and the zone. */
export const selectDays = createSelector(
	[selectSharedEntries, selectCircleMoods, selectCircleReveals, selectOccurrencesSoFar],
	(entries, moods, reveals, events): ShownDay[] => daysOf({ entries, moods, reveals, events }),
);

/** Shared entries of today's date in earlier years, newest first. */
export const selectOnThisDay = createSelector(
	[selectDays, (_state: RootState, today: string) => today],
	(days, today) => {
		const wanted = new Set(sameDayInEarlierYears(today, days.at(-1)?.dayKey ?? today));
		return days.filter(({ dayKey }) => wanted.has(dayKey)).flatMap(({ entries }) => entries);
	},
);
