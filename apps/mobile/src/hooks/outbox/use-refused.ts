import { useAppSelector } from '@/hooks/use-runtime';
import { selectRefused, type Refused } from '@/store/review/refused';

/** Everything under "Couldn't send", oldest first. */
export function useRefused(): readonly Refused[] {
	return useAppSelector(selectRefused);
}

/** Whether a write to this item is under "Couldn't send", other than the one named. */
export function useIsHeld(item: string, exceptId?: string): boolean {
	return useAppSelector(({ outbox }) =>
		outbox.writes.some(
			(write) => write.item === item && write.status === 'refused' && write.id !== exceptId,
		),
	);
}
