import { useUnseenSpins } from '@/hooks/events/use-unseen-spins';
import { useWaitingCounts } from '@/hooks/reveals/use-waiting-counts';

/** How many things in the Together tab wait on me. */
export function useTogetherBadge(): number {
	const { memories, questions } = useWaitingCounts();
	return memories + questions + useUnseenSpins();
}
