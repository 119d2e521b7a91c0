import type { Place } from '@journal/core';
import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { duringSystemDialog } from '@/services/app-presence';

const RECENT_MS = 5 * 60_000;
const PATIENCE_MS = 15_000;
// With no dialog of the system's to wait for, going to the background is leaving, and locks.
const WITHOUT_DIALOG = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

export type Position = Pick<Place, 'lat' | 'lng'>;

async function readPosition(): Promise<Position> {
	const { coords } =
		(await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
		(await getCurrentPositionAsync(WITHOUT_DIALOG));
	return { lat: coords.latitude, lng: coords.longitude };
}

/** On Android even a request that shows nothing can pause the app, which locks Just for me. */
async function isAllowed(): Promise<boolean> {
	if (Platform.OS === 'android' && (await getForegroundPermissionsAsync()).granted) return true;
	return (await duringSystemDialog(requestForegroundPermissionsAsync)).granted;
}

/** Asks for permission if it must. A phone without a fix may never answer, hence the time limit. */
export async function findPosition(): Promise<Position | 'denied' | 'unavailable'> {
	let timer: ReturnType<typeof setTimeout> | undefined;
	try {
		if (!(await isAllowed())) return 'denied';
		const tooLate = new Promise<'unavailable'>((resolve) => {
			timer = setTimeout(resolve, PATIENCE_MS, 'unavailable');
		});
		return await Promise.race([readPosition(), tooLate]);
	} catch {
		return 'unavailable';
	} finally {
		clearTimeout(timer);
	}
}
