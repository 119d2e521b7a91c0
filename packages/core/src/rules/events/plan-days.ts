import { isDayKey, lastOfMonth, shiftDay, weekdayOf } from '../day-keys';

export type AgainIn = 'week' | 'month';

/** Weeks begin on Monday here whatever the region, so that both partners mean the same days. */
function dayOfWeek(today: string, weeksAhead: number, weekday: number): string {
	return shiftDay(today, 7 * weeksAhead + weekday - weekdayOf(today));
}

/** Saturday and Sunday. */
export function thisWeekend(today: string): [string, string] {
	return [dayOfWeek(today, 0, 5), dayOfWeek(today, 0, 6)];
}

/** Its Friday, and then its other days. */
export function nextWeek(today: string): [string, ...string[]] {
	return [dayOfWeek(today, 1, 4), ...[0, 1, 2, 3, 5, 6].map((day) => dayOfWeek(today, 1, day))];
}

/** The same weekday in the week after today's, or the same date in the month after, or its last. */
export function dayAgain(past: string, again: AgainIn, today: string): string {
	if (again === 'week') return dayOfWeek(today, 1, weekdayOf(past));
	const nextMonth = shiftDay(lastOfMonth(today), 1);
	const sameDate = nextMonth.slice(0, 8) + past.slice(8);
	return isDayKey(sameDate) ? sameDate : lastOfMonth(nextMonth);
}
