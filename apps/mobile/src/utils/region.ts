/** How a device's region orders a date, tells the time and begins a week. Words stay English. */
export interface Region {
	readonly isMonthFirst: boolean;
	readonly is24Hour: boolean;
	/** 0 is Sunday. */
	readonly firstWeekday: number;
}

// A list, because the Intl polyfill that phones use carries only one locale's patterns.
const MONTH_FIRST = 'AS CA CN FM GU HU JP KR LT MH MN MP PH PR PW TW UM US VI'.split(' ');

let current: Region = { isMonthFirst: false, is24Hour: true, firstWeekday: 1 };

export function writesMonthFirst(regionCode: string | null | undefined): boolean {
	return MONTH_FIRST.includes(regionCode ?? '');
}

export function region(): Region {
	return current;
}

export function setRegion(next: Region): void {
	current = next;
}
