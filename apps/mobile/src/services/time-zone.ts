import { getCalendars } from 'expo-localization';

/** The device's IANA zone, read afresh: it changes when the user travels. */
export function deviceTimeZone(): string {
	return getCalendars()[0].timeZone ?? 'UTC';
}
