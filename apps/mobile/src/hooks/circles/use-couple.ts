import { useCallback } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { selectCouple, type Couple } from '@/store/circles/couple';
import { sessionChanged } from '@/store/engine/session/session-slice';

export function useCouple(): Couple {
	return useAppSelector(selectCouple);
}

/** Puts a past circle on screen. Null goes back to the current one. */
export function useViewCircle(): (circleId: string | null) => void {
	const { store } = useRuntime();
	return useCallback(
		(viewedCircleId) => void store.dispatch(sessionChanged({ viewedCircleId })),
		[store],
	);
}
