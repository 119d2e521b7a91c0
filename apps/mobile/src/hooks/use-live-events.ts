import type { CoupleEvent } from '@journal/core';

import { useAgenda } from './use-agenda';
import { useCouple } from './use-couple';

/** The open circle's events that can still occur. Undefined until they are known. */
export function useLiveEvents(): readonly CoupleEvent[] | undefined {
	const { openCircleId } = useCouple();
	const { events, isLoaded } = useAgenda(openCircleId);
	return isLoaded || openCircleId === null ? events : undefined;
}
