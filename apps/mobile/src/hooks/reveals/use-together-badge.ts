import { useAppSelector } from '@/hooks/use-runtime';
import { selectSpinsToWatch } from '@/store/events/event-selectors';
import { selectNewLetters } from '@/store/letters/letter-selectors';
import { selectPlanChanges } from '@/store/letters/plan-changes';
import { selectWaitingCounts } from '@/store/reveals/waiting';

export interface TogetherBadge {
	/** How many things in the Together tab wait on me. */
	readonly count: number;
	/** The same for each of its panes. */
	readonly counts: Readonly<Record<'memories' | 'questions' | 'dates', number>>;
	/** The first pane in which something does. */
	readonly pane: string | undefined;
}

export function useTogetherBadge(): TogetherBadge {
	const counts = {
		...useAppSelector(selectWaitingCounts),
		dates: useAppSelector(
			(state) =>
				selectSpinsToWatch(state).length +
				selectNewLetters(state).length +
				selectPlanChanges(state).size,
		),
	};
	return {
		counts,
		count: Object.values(counts).reduce((sum, count) => sum + count),
		pane: Object.entries(counts).find(([, count]) => count > 0)?.[0],
	};
}
