import {
	isTimeZone,
	occurrencesBetween,
	upcomingOccurrences,
	type OccurrenceTime,
	type SpinRecord,
} from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircleId, selectCouple } from '@/store/circles/couple';
import { tableSelector } from '@/store/engine/copy/table-selector';
import { editable, type Editable, type Shown } from '@/store/engine/outbox/write-kind';
import { givenToday, givenZone } from '@/store/given-day';
import type { RootState } from '@/store/store';

export type EventView = Editable<Shown<'event'>>;
export type OccurrenceView = EventView & OccurrenceTime;

const BEFORE_ALL = '1899-01-01';

export const selectEvents = tableSelector('event');
export const selectSpins = tableSelector('spin');

export function eventView(event: Shown<'event'>): EventView {
	// A zone newer than this device's data reads as the viewer's own rather than breaking a screen.
	const timeZone = event.timeZone && isTimeZone(event.timeZone) ? event.timeZone : null;
	return editable({ ...event, timeZone });
}

function eventsOf(events: ReturnType<typeof selectEvents>, circleId: string | null): EventView[] {
	return [...events.values()].filter((event) => event.circleId === circleId).map(eventView);
}

/** Those of the circle on screen, in no order. */
export const selectCircleEvents = createSelector([selectEvents, selectCircleId], eventsOf);

/** Those that can still be reminded of, whichever circle is on screen. */
export const selectOpenCircleEvents = createSelector(
	[selectEvents, (state: RootState) => selectCouple(state).openCircleId],
	eventsOf,
);

const givenLimit = (_state: RootState, _today: string, _zone: string, limit: number): number =>
	limit;

/** The next occurrence of each event, soonest first. Takes today, the zone and how many. */
export const selectUpcoming = createSelector(
	[selectCircleEvents, givenToday, givenZone, givenLimit],
	upcomingOccurrences<EventView>,
);

/** Every occurrence up to the end of today, earliest first. */
export const selectOccurrencesSoFar = createSelector(
	[selectCircleEvents, givenToday, givenZone],
	(events, today, zone) => occurrencesBetween(events, { from: BEFORE_ALL, to: today }, zone),
);

/** Newest first. */
export const selectSpinHistory = createSelector(
	[selectSpins, selectCircleId],
	(spins, circleId): SpinRecord[] =>
		[...spins.values()]
			.filter((spin) => spin.circleId === circleId)
			.sort((a, b) => (a.spunAt < b.spunAt ? 1 : -1)),
);

/** The partner's spins that wait to be watched, newest first. A closed circle has none. */
export const selectSpinsToWatch = createSelector(
	[selectSpinHistory, (state: RootState) => selectCouple(state).isReadOnly],
	(spins, isReadOnly) => (isReadOnly ? [] : spins.filter(({ isSeen }) => !isSeen)),
);

/** Until it has been watched or skipped, nothing may say who organises the plan. */
export function selectIsSpinHidden(state: RootState, eventId: string): boolean {
	return selectSpinsToWatch(state).some((spin) => spin.eventId === eventId);
}
