import { offsetAt } from './zone-offset';

export const DAY_MS = 86_400_000;

// Arithmetic on day keys runs on a UTC day counter, where every day has 24 hours. The counter
// never leaves this file: a day key is a calendar date, not an instant.
function toCounter(dayKey: string): number {
	return Date.parse(`${dayKey}T00:00:00Z`);
}

function fromCounter(counter: number): string {
	return new Date(counter).toISOString().slice(0, 10);
}

export function yearOf(dayKey: string): number {
	return Number(dayKey.slice(0, 4));
}

export function isDayKey(value: string): boolean {
	if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
	const counter = toCounter(value);
	return !Number.isNaN(counter) && fromCounter(counter) === value;
}

/** The date and the "HH:mm" that a clock in `timeZone` shows at `instant`. */
export function wallClockAt(instant: Date, timeZone: string): { dayKey: string; time: string } {
	const counter = instant.getTime() + offsetAt(instant.getTime(), timeZone);
	return { dayKey: fromCounter(counter), time: new Date(counter).toISOString().slice(11, 16) };
}

/** The calendar date that a clock in `timeZone` shows at `instant`. */
export function dayKeyAt(instant: Date, timeZone: string): string {
	return wallClockAt(instant, timeZone).dayKey;
}

/**
 * When a clock in `timeZone` shows this date and "HH:mm". Around a clock change the rule is
 * iCalendar's (RFC 5545, 3.3.5): a repeated time means its first showing, and a skipped time
 * moves forward by the length of the gap, so 02:30 becomes 03:30.
 */
export function instantAt(dayKey: string, time: string, timeZone: string): Date {
	const wall = Date.parse(`${dayKey}T${time}:00Z`);
	const before = offsetAt(wall - DAY_MS, timeZone);
	const after = offsetAt(wall + DAY_MS, timeZone);
	const fits = (offset: number): boolean => offsetAt(wall - offset, timeZone) === offset;
	const isPastChange = before !== after && !fits(before) && fits(after);
	return new Date(wall - (isPastChange ? after : before));
}

export function shiftDay(dayKey: string, days: number): string {
	return fromCounter(toCounter(dayKey) + days * DAY_MS);
}

export function firstOfMonth(dayKey: string): string {
	return `${dayKey.slice(0, 8)}01`;
}

export function lastOfMonth(dayKey: string): string {
	return shiftDay(firstOfMonth(shiftDay(firstOfMonth(dayKey), 31)), -1);
}

/** Positive when `to` is later. */
export function daysBetween(from: string, to: string): number {
	return (toCounter(to) - toCounter(from)) / DAY_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(dayKey: string): number {
	return (new Date(toCounter(dayKey)).getUTCDay() + 6) % 7;
}

export function isTimeZone(name: string): boolean {
	if (!/^[A-Za-z][\w+/-]{0,63}$/.test(name)) return false;
	try {
		offsetAt(0, name);
		return true;
	} catch {
		return false;
	}
}

/** This date in each earlier year back to `firstDay`'s. 28 February stands in for a missing 29th. */
export function sameDayInEarlierYears(dayKey: string, firstDay: string): string[] {
	const year = yearOf(dayKey);
	const coversLeapDay = dayKey.endsWith('-02-28') && !isDayKey(`${year}-02-29`);
	const dates = coversLeapDay ? ['-02-29', '-02-28'] : [dayKey.slice(4)];
	const years = Array.from({ length: year - yearOf(firstDay) }, (_, back) => year - back - 1);
	return years.flatMap((earlier) => dates.map((date) => `${earlier}${date}`)).filter(isDayKey);
}
