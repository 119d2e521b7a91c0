import type { CoupleEvent, OccurrenceTime } from '../../contract/events';
import { instantAt, isDayKey, shiftDay, wallClockAt, yearOf } from '../day-keys';
import { compareText } from '../text';

import { organisedIn } from './roulette';

export type Schedule = Pick<CoupleEvent, 'date' | 'time' | 'timeZone' | 'recursYearly'>;

/** Inclusive, in the viewer's own days. */
export interface DayRange {
	readonly from: string;
	readonly to: string;
}

/** Zones lie up to 26 hours apart, so a viewer's date is at most this far from an event's own. */
export const ZONE_SPREAD_DAYS = 2;

/** 28 February stands in for the 29th in a year that has none. */
export function sameDateIn(year: number, date: string): string {
	const dayKey = `${year}${date.slice(4)}`;
	return !date.endsWith('-02-29') || isDayKey(dayKey) ? dayKey : `${year}-02-28`;
}

/** The occurrence `years` after the original date, as someone in `viewerZone` sees it. */
export function occurrenceAfter(
	{ date, time, timeZone }: Schedule,
	years: number,
	viewerZone: string,
): OccurrenceTime {
	const ownDate = sameDateIn(yearOf(date) + years, date);
	if (time === null) return { occursOn: ownDate, localTime: null, startsAt: null, years };
	const start = instantAt(ownDate, time, timeZone ?? viewerZone);
	const local = wallClockAt(start, viewerZone);
	return { occursOn: local.dayKey, localTime: local.time, startsAt: start.toISOString(), years };
}

/** The date of an occurrence in the event's own zone. */
export function ownDateOf({ date, years }: Pick<Schedule, 'date'> & { years: number }): string {
	return sameDateIn(yearOf(date) + years, date);
}

/** Whole years from one day to a later one. */
export function yearsBetween(from: string, to: string): number {
	const years = yearOf(to) - yearOf(from);
	return sameDateIn(yearOf(to), from) > to ? years - 1 : years;
}

type Finder = <Event extends Schedule>(event: Event) => (Event & OccurrenceTime)[];

/** Works out the range's edges once, since most of a journal's events lie outside it. */
function finderOf(range: DayRange, viewerZone: string): Finder {
	const earliest = shiftDay(range.from, -ZONE_SPREAD_DAYS);
	const latest = shiftDay(range.to, ZONE_SPREAD_DAYS);
	return (event) => {
		if (event.date > latest || (event.date < earliest && !event.recursYearly)) return [];
		const firstYear = yearOf(event.date);
		const lastYear = event.recursYearly ? yearOf(latest) : firstYear;
		const found = [];
		for (let year = Math.max(firstYear, yearOf(earliest)); year <= lastYear; year += 1) {
			const ownDate = sameDateIn(year, event.date);
			if (ownDate < earliest || ownDate > latest) continue;
			const when = occurrenceAfter(event, year - firstYear, viewerZone);
			if (when.occursOn >= range.from && when.occursOn <= range.to)
				found.push({ ...organisedIn(event, year), ...when });
		}
		return found;
	};
}

/** Each time that an event falls within `range` for someone in `viewerZone`, earliest first. */
export function occurrencesOf<Event extends Schedule>(
	event: Event,
	range: DayRange,
	viewerZone: string,
): (Event & OccurrenceTime)[] {
	return finderOf(range, viewerZone)(event);
}

/** The year that a spin made today is for, by the plan's own date. */
export function yearToSpin(plan: Schedule, today: string, viewerZone: string): number {
	return yearOf(plan.date) + (nextOccurrence(plan, today, viewerZone)?.years ?? 0);
}

/** The first occurrence on or after `today`: one that falls today stays until the day ends. */
export function nextOccurrence<Event extends Schedule>(
	event: Event,
	today: string,
	viewerZone: string,
): (Event & OccurrenceTime) | undefined {
	const from = event.date > today ? event.date : today;
	const range = { from: today, to: shiftDay(from, 366 + ZONE_SPREAD_DAYS) };
	return occurrencesOf(event, range, viewerZone)[0];
}

type Placed = OccurrenceTime & { readonly id: string };

/** By day, all-day events first, then by time. The id settles ties alike on every device. */
export function earliestFirst(one: Placed, other: Placed): number {
	if (one.occursOn !== other.occursOn) return one.occursOn < other.occursOn ? -1 : 1;
	const keyOf = ({ startsAt, id }: Placed): string => `${startsAt ?? ''} ${id}`;
	return compareText(keyOf(one), keyOf(other));
}

export function occurrencesBetween<Event extends Schedule & { readonly id: string }>(
	events: readonly Event[],
	range: DayRange,
	viewerZone: string,
): (Event & OccurrenceTime)[] {
	return events.flatMap(finderOf(range, viewerZone)).sort(earliestFirst);
}

/**
 * The next occurrence of each event that has one, soonest first, up to `limit` of them. It looks no
 * further ahead than it has to, because working out a time in another zone is slow on a phone.
 */
export function upcomingOccurrences<Event extends Schedule & { readonly id: string }>(
	events: readonly Event[],
	today: string,
	viewerZone: string,
	limit = Infinity,
): (Event & OccurrenceTime)[] {
	// No event falls twice in either span.
	for (const days of events.length > limit ? [30, 360] : []) {
		const range = { from: today, to: shiftDay(today, days) };
		const near = occurrencesBetween(events, range, viewerZone);
		if (near.length >= limit) return near.slice(0, limit);
	}
	const earliest = shiftDay(today, -ZONE_SPREAD_DAYS);
	return events
		.filter(({ date, recursYearly }) => recursYearly || date >= earliest)
		.flatMap((event) => nextOccurrence(event, today, viewerZone) ?? [])
		.sort(earliestFirst)
		.slice(0, limit);
}
