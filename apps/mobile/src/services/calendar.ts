import { instantAt, type Occurrence } from '@journal/core';
import {
	createEventInCalendarAsync,
	type Event,
	Frequency,
	requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { duringSystemDialog } from '@/services/app-presence';
import { deviceTimeZone } from '@/services/time-zone';

const HOUR_MS = 3_600_000;

function timingOf({ occursOn, startsAt, timeZone }: Occurrence): Partial<Event> {
	if (startsAt !== null && timeZone !== null) {
		const startDate = new Date(startsAt);
		return { startDate, endDate: new Date(startDate.getTime() + HOUR_MS), timeZone };
	}
	// Some calendars read an all-day event's date in UTC, and others in the phone's zone.
	// Halfway between the two noons it is the same date in both.
	const noonIn = (zone: string): number => instantAt(occursOn, '12:00', zone).getTime();
	const day = new Date((noonIn('UTC') + noonIn(deviceTimeZone())) / 2);
	return { allDay: true, startDate: day, endDate: day };
}

/** Before iOS 17 the editor needs access to the calendar. Since then, and on Android, it needs none. */
async function isAllowed(): Promise<boolean> {
	if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= 17) return true;
	return (await requestCalendarPermissionsAsync()).granted;
}

/** A plain yearly rule would skip the years without a 29 February, so that date is added once. */
export function losesRepeat({ recursYearly, date }: Occurrence): boolean {
	return recursYearly && date.endsWith('-02-29');
}

/** Opens the system's editor, filled in. Saving or cancelling there is up to the person. */
export function openCalendarEditor(occurrence: Occurrence): Promise<'shown' | 'denied'> {
	const { title, notes, recursYearly } = occurrence;
	const repeats = recursYearly && !losesRepeat(occurrence);
	return duringSystemDialog(async () => {
		if (!(await isAllowed())) return 'denied';
		await createEventInCalendarAsync({
			title,
			notes,
			...timingOf(occurrence),
			...(repeats && { recurrenceRule: { frequency: Frequency.YEARLY } }),
		});
		return 'shown';
	});
}
