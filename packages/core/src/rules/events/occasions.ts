import type { CoupleEvent, OccurrenceTime } from '../../contract/events';
import { daysBetween, shiftDay } from '../day-keys';

import { togetherness } from './milestones';
import { earliestFirst, occurrencesBetween, type DayRange, type Schedule } from './occurrences';

type Start = Pick<CoupleEvent, 'date' | 'isStart'>;

/** The days together, if this is the couple's start as seen on one of its milestones. */
export function milestoneOf(day: Start & Pick<OccurrenceTime, 'occursOn'>): number | null {
	const count = day.isStart ? togetherness(day.date, day.occursOn) : null;
	return count && count.days === count.milestone ? count.days : null;
}

/** A start's milestones within `range`, earliest first, each as an all-day occurrence of it. */
export function milestonesOf<Event extends Start>(
	event: Event,
	range: DayRange,
): (Event & OccurrenceTime)[] {
	if (!event.isStart) return [];
	const from = daysBetween(event.date, range.from) > 0 ? range.from : event.date;
	const occursOn = togetherness(event.date, from)?.milestoneOn;
	if (!occursOn || occursOn > range.to) return [];
	return [
		{ ...event, occursOn, localTime: null, startsAt: null, years: 0 },
		...milestonesOf(event, { ...range, from: shiftDay(occursOn, 1) }),
	];
}

/** The anniversaries and milestones within `range`, earliest first. */
export function occasionsBetween<Event extends Schedule & Start & Pick<CoupleEvent, 'id' | 'kind'>>(
	events: readonly Event[],
	range: DayRange,
	viewerZone: string,
): (Event & OccurrenceTime)[] {
	const anniversaries = events.filter(({ kind }) => kind === 'anniversary');
	return [
		...anniversaries.flatMap((event) => milestonesOf(event, range)),
		...occurrencesBetween(anniversaries, range, viewerZone),
	].sort(earliestFirst);
}
