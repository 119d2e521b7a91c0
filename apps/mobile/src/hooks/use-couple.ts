import { useCallback } from 'react';

import { selectCouple, type Couple } from '@/store/session/couple';
import { sessionChanged } from '@/store/session/session-slice';

import { useAppSelector, useRuntime } from './use-runtime';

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
