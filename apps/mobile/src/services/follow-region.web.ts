import { setRegion, writesMonthFirst } from '@/utils/region';

interface Week {
	/** 1 is Monday, and 7 is Sunday. */
	readonly firstDay: number;
}

/** expo-localization reads neither the clock nor the week in a browser, so this asks Intl. */
export function followRegion(): void {
	const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
	const locale: Intl.Locale & { getWeekInfo?(): Week; weekInfo?: Week } = new Intl.Locale(
		clock.locale,
	).maximize();
	const isMonthFirst = writesMonthFirst(locale.region);
	// Older browsers have the property, and Firefox neither. Most month-first regions start on Sunday.
	const week = locale.getWeekInfo?.() ?? locale.weekInfo ?? { firstDay: isMonthFirst ? 7 : 1 };
	setRegion({ isMonthFirst, is24Hour: !clock.hour12, firstWeekday: week.firstDay % 7 });
}
