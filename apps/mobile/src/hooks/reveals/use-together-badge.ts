import { useAppSelector } from '@/hooks/use-runtime';
import { selectSpinsToWatch } from '@/store/events/event-selectors';
import { selectWaitingCounts } from '@/store/reveals/reveal-selectors';

/** How many things in the Together tab wait on me. */
export function useTogetherBadge(): number {
	return useAppSelector((state) => {
		const { memories, questions } = selectWaitingCounts(state);
		return memories + questions + selectSpinsToWatch(state).length;
	});
}
