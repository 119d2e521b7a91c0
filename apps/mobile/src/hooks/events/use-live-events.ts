import type { CoupleEvent } from '@journal/core';

import { useCouple } from '@/hooks/circles/use-couple';

import { useAgenda } from './use-agenda';

/** The open circle's events that can still occur. Undefined until they are known. */
export function useLiveEvents(): readonly CoupleEvent[] | undefined {
	const { openCircleId } = useCouple();
	const { events, isLoaded } = useAgenda(openCircleId);
	return isLoaded || openCircleId === null ? events : undefined;
}
