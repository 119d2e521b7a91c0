import { getCalendars } from 'expo-localization';

import { setDefaultTimeZone } from '@/services/intl';

let lastSeen: string | undefined;

/** The device's IANA zone, read afresh: it changes when the user travels. */
export function deviceTimeZone(): string {
	const timeZone = getCalendars()[0].timeZone ?? 'UTC';
	if (timeZone !== lastSeen) setDefaultTimeZone(timeZone);
	lastSeen = timeZone;
	return timeZone;
}
