import { useWaitingCounts } from '@/hooks/reveals/use-waiting-counts';
import { useUnseenSpins } from '@/hooks/use-unseen-spins';

/** How many things in the Together tab wait on me. */
export function useTogetherBadge(): number {
	const { memories, questions } = useWaitingCounts();
	return memories + questions + useUnseenSpins();
}
