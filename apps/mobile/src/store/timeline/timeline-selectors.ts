import { dayKeyAt, daysOf, sameDayInEarlierYears, type DayOf } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCouple } from '@/store/circles/couple';
import type { Shown } from '@/store/engine/outbox/write-kind';
import { selectSharedEntries, type ShownEntry } from '@/store/entries/entry-selectors';
import { selectOccurrencesSoFar, type OccurrenceView } from '@/store/events/event-selectors';
import { selectOpenLetters, type ShownLetter } from '@/store/letters/letter-selectors';
import { selectCircleMoods } from '@/store/moods/mood-selectors';
import { selectCircleReveals, type ShownReveal } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

export type ShownDay = DayOf<ShownEntry, Shown<'mood'>, ShownReveal, OccurrenceView, ShownLetter>;

/** The day on which the circle on screen was made. Takes today and the zone. */
export const selectBegan = createSelector(
	[
		(state: RootState) => selectCouple(state).circle?.createdAt,
		(_state: RootState, _today: string, zone: string) => zone,
	],
	(createdAt, zone) => dayKeyAt(new Date(createdAt ?? 0), zone),
);

/** The days of the circle on screen that hold anything, newest first. Takes today and the zone. */
export const selectDays = createSelector(
	[
		selectSharedEntries,
		selectCircleMoods,
		selectCircleReveals,
		selectOccurrencesSoFar,
		selectOpenLetters,
		selectBegan,
	],
	(entries, moods, reveals, events, letters, began): ShownDay[] =>
		daysOf({ entries, moods, reveals, events, letters }, began),
);

export interface EarlierItem {
	readonly dayKey: string;
	readonly item: ShownEntry | ShownReveal;
}

/** The days that have a day's date in earlier years, newest first. */
export function sameDateBefore(days: readonly ShownDay[], day: string): ShownDay[] {
	const wanted = new Set(sameDayInEarlierYears(day, days.at(-1)?.dayKey ?? day));
	return days.filter(({ dayKey }) => wanted.has(dayKey));
}

/** What was shared or revealed on a day's date in earlier years, newest first. */
export function earlierOn(days: readonly ShownDay[], day: string): EarlierItem[] {
	const found = sameDateBefore(days, day).flatMap(({ dayKey, entries, memories, questions }) =>
		[...entries, ...memories, ...questions].map((item) => ({ dayKey, item })),
	);
	// A memory revealed on the anniversary of its day is here twice.
	return [...new Map(found.map((one) => [one.item.id, one])).values()];
}

export const selectOnThisDay = createSelector(
	[selectDays, (_state: RootState, today: string) => today],
	earlierOn,
);
