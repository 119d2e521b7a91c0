import {
	dayKeyAt,
	daysOf,
	daysShowing,
	earliestFirst,
	sameDayInEarlierYears,
	type DayOf,
} from '@journal/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { circleMonth, monthsIn } from '@/store/circles/circle-months';
import { selectCircleId, selectCouple } from '@/store/circles/couple';
import { groupSelector } from '@/store/engine/copy/group-selector';
import type { Shown } from '@/store/engine/outbox/write-kind';
import { selectEntryGroups, type ShownEntry } from '@/store/entries/entry-selectors';
import { selectOccurrencesSoFar, type OccurrenceView } from '@/store/events/event-selectors';
import { givenToday, givenZone } from '@/store/given-day';
import { selectOpenLetters, type ShownLetter } from '@/store/letters/letter-selectors';
import { selectMoods } from '@/store/moods/mood-selectors';
import { selectReveals, type ShownReveal } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

export type ShownDay = DayOf<ShownEntry, Shown<'mood'>, ShownReveal, OccurrenceView, ShownLetter>;

/** The day on which the circle on screen was made. Takes today and the zone. */
export const selectBegan = createSelector(
	[(state: RootState) => selectCouple(state).circle?.createdAt, givenZone],
	(createdAt, zone) => dayKeyAt(new Date(createdAt ?? 0), zone),
);

const selectMoodGroups = groupSelector(selectMoods, (mood) => [
	circleMonth(mood.circleId, mood.dayKey),
]);
const selectRevealGroups = groupSelector(selectReveals, (reveal) => [
	...new Set(daysShowing(reveal).map((dayKey) => circleMonth(reveal.circleId, dayKey))),
]);
const selectEventGroups = groupSelector(selectOccurrencesSoFar, (event) => [
	circleMonth(event.circleId, event.occursOn),
]);
const selectLetterGroups = groupSelector(selectOpenLetters, (letter) => [
	circleMonth(letter.circleId, letter.opensOn),
]);

/** A month's days stay the same objects until something in it changes. */
const daysOfMonth = weakMapMemoize(
	(
		month: string,
		began: string,
		entries: readonly ShownEntry[] = [],
		moods: readonly Shown<'mood'>[] = [],
		reveals: readonly ShownReveal[] = [],
		events: readonly OccurrenceView[] = [],
		letters: readonly ShownLetter[] = [],
	): ShownDay[] =>
		daysOf(
			{ entries, moods, reveals, letters, events: [...events].sort(earliestFirst) },
			began,
			// A memory is on two days, and the other may belong to another month.
		).filter(({ dayKey }) => dayKey.startsWith(month)),
);

/** The days of the circle on screen that hold anything, newest first. Takes today and the zone. */
export const selectDays = createSelector(
	[
		selectCircleId,
		selectBegan,
		selectEntryGroups,
		selectMoodGroups,
		selectRevealGroups,
		selectEventGroups,
		selectLetterGroups,
	],
	(circleId, began, ...all): ShownDay[] => {
		const [entries, moods, reveals, events, letters] = all;
		const names = new Set(all.flatMap((groups) => monthsIn(groups, circleId)));
		const months = [...names]
			.sort()
			.reverse()
			.map((name) =>
				daysOfMonth(
					name.slice(-7),
					began,
					entries.get(name),
					moods.get(name),
					reveals.get(name),
					events.get(name),
					letters.get(name),
				),
			);
		return new Array<ShownDay>().concat(...months);
	},
);

export interface EarlierItem {
	readonly dayKey: string;
	readonly item: ShownEntry | ShownReveal;
}

/** The place of a day among days that run newest first, or of the next earlier one. */
export function placeOfDay(days: readonly ShownDay[], dayKey: string): number {
	let [low, high] = [0, days.length];
	while (low < high) {
		const middle = (low + high) >> 1;
		if ((days[middle]?.dayKey ?? '') > dayKey) low = middle + 1;
		else high = middle;
	}
	return low;
}

export function findDay(days: readonly ShownDay[], dayKey: string): ShownDay | undefined {
	const day = days[placeOfDay(days, dayKey)];
	return day?.dayKey === dayKey ? day : undefined;
}

/** The days that have a day's date in earlier years, newest first. */
export function sameDateBefore(days: readonly ShownDay[], day: string): ShownDay[] {
	return sameDayInEarlierYears(day, days.at(-1)?.dayKey ?? day).flatMap(
		(dayKey) => findDay(days, dayKey) ?? [],
	);
}

/** What was shared or revealed on a day's date in earlier years, newest first. */
export function earlierOn(days: readonly ShownDay[], day: string): EarlierItem[] {
	const found = sameDateBefore(days, day).flatMap(({ dayKey, entries, memories, questions }) =>
		[...entries, ...memories, ...questions].map((item) => ({ dayKey, item })),
	);
	// A memory revealed on the anniversary of its day is here twice.
	return [...new Map(found.map((one) => [one.item.id, one])).values()];
}

function isSameItems(one: readonly EarlierItem[], other: readonly EarlierItem[]): boolean {
	return one.length === other.length && one.every((item, at) => shallowEqual(item, other[at]));
}

export const selectOnThisDay = createSelector([selectDays, givenToday], earlierOn, {
	memoizeOptions: { resultEqualityCheck: isSameItems },
});
