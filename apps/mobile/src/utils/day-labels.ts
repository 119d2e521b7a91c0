import { daysBetween, twelveHourTime, yearOf, yearsBetween } from '@journal/core';
import { format } from 'date-fns/format';

import { region } from '@/utils/region';

function monthFirst(pattern: string): string {
	return pattern
		.replace(/^(E+) d/, '$1, d')
		.replace(/d (M+)/, '$1 d')
		.replace('d y', 'd, y');
}

/**
 * Formats a day key with a date-fns pattern. Write the day before the month: a region that puts
 * the month first gets it turned round. Local noon keeps it clear of clock changes.
 */
export function formatDay(dayKey: string, pattern: string): string {
	const [year = 0, month = 1, day = 1] = dayKey.split('-').map(Number);
	const ordered = region().isMonthFirst ? monthFirst(pattern) : pattern;
	return format(new Date(year, month - 1, day, 12), ordered);
}

/** An "HH:mm" as the device's clock shows it: "19:30" or "7:30 PM". */
export function clockTime(time: string): string {
	return region().is24Hour ? time : twelveHourTime(time);
}

/** "Saturday, 18 April 2026" */
export function fullDay(dayKey: string): string {
	return formatDay(dayKey, 'EEEE, d MMMM yyyy');
}

/** "18 Apr", with the year when it is not this one. */
export function shortDay(dayKey: string, today: string): string {
	return formatDay(dayKey, yearOf(dayKey) === yearOf(today) ? 'd MMM' : 'd MMM yyyy');
}

/** Always rounded down, so a year is counted only once its date has come round. */
function span(from: string, to: string): string {
	const count = (amount: number, unit: string): string =>
		`${amount} ${unit}${amount === 1 ? '' : 's'}`;
	const [days, years] = [daysBetween(from, to), yearsBetween(from, to)];
	if (years > 0) return count(years, 'year');
	if (days < 14) return count(days, 'day');
	if (days < 61) return count(Math.floor(days / 7), 'week');
	return count(Math.min(11, Math.floor(days / 30.4)), 'month');
}

/** "Today", "Yesterday", "3 days ago", "In 2 weeks" */
export function relativeDay(dayKey: string, today: string): string {
	const days = daysBetween(today, dayKey);
	if (days === 0) return 'Today';
	if (days === -1) return 'Yesterday';
	if (days === 1) return 'Tomorrow';
	return days < 0 ? `${span(dayKey, today)} ago` : `In ${span(today, dayKey)}`;
}

/** "Today", "Yesterday" or "Tomorrow", and otherwise the short date. */
export function dayLabel(dayKey: string, today: string): string {
	const isNear = Math.abs(daysBetween(today, dayKey)) <= 1;
	return isNear ? relativeDay(dayKey, today) : shortDay(dayKey, today);
}
