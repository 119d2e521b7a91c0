import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectLettersOutOfReach } from '@/store/letters/delivery';
import { offlineWarning } from '@/utils/letter-labels';

/** What to say before a letter of mine, or the event that it waits for, is changed offline. */
export function useOfflineWarning(id: string | undefined): string | undefined {
	const [today, zone] = [useToday(), useTimeZone()];
	const letter = useAppSelector(selectLettersOutOfReach).find(
		(one) => one.id === id || one.eventId === id,
	);
	return letter && offlineWarning(letter, today, zone);
}
