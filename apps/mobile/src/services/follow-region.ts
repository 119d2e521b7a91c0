import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { setRegion, writesMonthFirst } from '@/utils/region';

function readRegion(): void {
	const [{ uses24hourClock, firstWeekday }] = getCalendars();
	setRegion({
		isMonthFirst: writesMonthFirst(getLocales()[0].regionCode),
		is24Hour: uses24hourClock ?? true,
		// The system counts from 1 for Sunday.
		firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
	});
}

/** Reads the phone's settings now, and whenever the person comes back from changing them. */
export function followRegion(): void {
	readRegion();
	AppState.addEventListener('change', readRegion);
}
