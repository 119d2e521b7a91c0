import { useCouple } from '@/hooks/use-couple';
import { useRuntime } from '@/hooks/use-runtime';
import { entriesApi } from '@/store/entries/entries-api';

const PAGES_KEPT = 2;

/**
 * Every change fetches each loaded page of the Timeline again. Call the result once the reader is
 * back at the top, so that a long scroll into the past does not slow down all that follows.
 */
export function useTimelineTrim(until: string | undefined): () => void {
	const { store } = useRuntime();
	const { circleId } = useCouple();
	return () =>
		void store.dispatch(
			entriesApi.util.updateQueryData(
				'timeline',
				{ query: { circleId, until } },
				(loaded) => {
					loaded.pages.splice(PAGES_KEPT);
					loaded.pageParams.splice(PAGES_KEPT);
				},
			),
		);
}
