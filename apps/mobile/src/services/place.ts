import type { Place } from '@journal/core';
import {
	Accuracy,
	getCurrentPositionAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
} from 'expo-location';

import { duringSystemDialog } from '@/services/app-presence';

const RECENT_MS = 5 * 60_000;
const PATIENCE_MS = 15_000;

export type Position = Pick<Place, 'lat' | 'lng'>;

async function readPosition(): Promise<Position> {
	const { coords } =
		(await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
		(await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
	return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission if it must. A phone without a fix may never answer, hence the time limit. */
export function findPosition(): Promise<Position | 'denied' | 'unavailable'> {
	return duringSystemDialog(async () => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		try {
			const { status } = await requestForegroundPermissionsAsync();
			if (status !== 'granted') return 'denied';
			const tooLate = new Promise<'unavailable'>((resolve) => {
				timer = setTimeout(resolve, PATIENCE_MS, 'unavailable');
			});
			return await Promise.race([readPosition(), tooLate]);
		} catch {
			return 'unavailable';
		} finally {
			clearTimeout(timer);
		}
	});
}
