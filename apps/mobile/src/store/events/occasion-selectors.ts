import {
	daysBetween,
	daysShowing,
	earliestFirst,
	isOpened,
	milestonesOf,
	occasionsBetween,
	ownDateOf,
	predatesJournal,
	sameDateIn,
	shiftDay,
	yearOf,
	ZONE_SPREAD_DAYS,
	type Memory,
	type Occurrence,
} from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { ShownEntry } from '@/store/entries/entry-selectors';
import { givenToday, givenZone } from '@/store/given-day';
import type { ShownLetter } from '@/store/letters/letter-selectors';
import { selectCircleReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';
import { photosOf, type DayPhoto } from '@/store/timeline/photo-selectors';
import {
	earlierOn,
	findDay,
	sameDateBefore,
	selectBegan,
	selectDays,
	type EarlierItem,
	type ShownDay,
} from '@/store/timeline/timeline-selectors';

import { selectCircleEvents, selectOccurrencesSoFar, type OccurrenceView } from './event-selectors';

const WEEK = 7;
/** The same days, whatever further arguments a selector is given. */
const selectShownDays = (state: RootState, today: string, zone: string): ShownDay[] =>
	selectDays(state, today, zone);

/** The anniversaries and milestones of today and the week ahead. Takes today and the zone. */
export const selectNearOccasions = createSelector(
	[selectCircleEvents, givenToday, givenZone],
	(events, today, zone): OccurrenceView[] =>
		occasionsBetween(events, { from: today, to: shiftDay(today, WEEK) }, zone),
);

/** What has been, with the milestones, newest first. Takes today and the zone. */
export const selectPast = createSelector(
	[selectCircleEvents, selectOccurrencesSoFar, selectBegan, givenToday],
	(events, soFar, began, today): OccurrenceView[] =>
		soFar
			.filter((occurrence) => !predatesJournal(occurrence, began))
			.concat(events.flatMap((event) => milestonesOf(event, { from: began, to: today })))
			.filter(({ occursOn }) => occursOn < today)
			.sort((one, other) => earliestFirst(other, one)),
);

/** Each list is newest first. */
export interface LookBack {
	readonly photos: readonly DayPhoto[];
	readonly memories: readonly Memory[];
	readonly plans: readonly OccurrenceView[];
	/** What was written on this date in earlier years. */
	readonly earlier: readonly EarlierItem[];
	readonly earlierLetters: readonly ShownLetter[];
}

/**
 * The year that ends on a day. It reads the Timeline's days, which hold nothing private or
 * unrevealed, and leaves out envelopes that I have yet to open. Takes today, the zone and that day.
 */
export const selectLookBack = createSelector(
	[selectShownDays, (_state: RootState, _today: string, _zone: string, dayKey: string) => dayKey],
	(days, lastDay): LookBack => {
		const yearBefore = sameDateIn(yearOf(lastDay) - 1, lastDay);
		const year = days.filter(({ dayKey }) => dayKey > yearBefore && dayKey <= lastDay);
		return {
			photos: year.flatMap((day) =>
				photosOf(day).map((photo) => ({ ...photo, dayKey: day.dayKey })),
			),
			memories: year.flatMap(({ dayKey, memories }) =>
				memories.flatMap((one) =>
					one.kind === 'memory' && isOpened(one) && daysShowing(one).at(-1) === dayKey
						? [one]
						: [],
				),
			),
			plans: year.flatMap(({ dayKey, events }) =>
				dayKey < lastDay ? events.filter(({ kind }) => kind === 'date_plan') : [],
			),
			earlierLetters: sameDateBefore(days, lastDay).flatMap(({ letters }) =>
				letters.filter(({ isNew }) => !isNew),
			),
			earlier: earlierOn(days, lastDay).filter(
				({ item }) => !('stage' in item) || isOpened(item),
			),
		};
	},
);

export interface Afterwards {
	/** Oldest first. */
	readonly entries: readonly ShownEntry[];
	readonly memories: readonly Memory[];
}

/**
 * What was shared on the day of a plan, and the memories that tell of that day. Across zones a plan
 * has two dates, so its own counts too, and so does a memory that has its title and a date nearby.
 * Takes today, the zone and the plan.
 */
export const selectAfterwards = createSelector(
	[
		selectShownDays,
		selectCircleReveals,
		(_state: RootState, _today: string, _zone: string, occurrence: Occurrence) => occurrence,
	],
	(days, reveals, { occursOn, title, startsAt, ...plan }): Afterwards => ({
		entries: [...new Set([occursOn, startsAt ? ownDateOf(plan) : occursOn])]
			.flatMap((dayKey) => findDay(days, dayKey)?.entries ?? [])
			.sort((one, other) => (one.createdAt < other.createdAt ? -1 : 1)),
		memories: reveals.flatMap((reveal) => {
			if (reveal.kind !== 'memory' || reveal.state === 'removed') return [];
			const isAbout =
				reveal.date === occursOn ||
				(reveal.title === title &&
					Math.abs(daysBetween(reveal.date, occursOn)) <= ZONE_SPREAD_DAYS);
			return isAbout ? [reveal] : [];
		}),
	}),
);
