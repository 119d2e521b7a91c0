import type { SpinRecord } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useCouple } from '@/hooks/circles/use-couple';
import { eventsApi } from '@/store/events/events-api';

/** The partner's spins that wait to be watched, newest first. A closed circle has none. */
export function useSpinsToWatch(): readonly SpinRecord[] {
	const { circleId, isReadOnly } = useCouple();
	const request = circleId && !isReadOnly ? { query: { circleId } } : skipToken;
	return eventsApi.useAgendaQuery(request).currentData?.unseenSpins ?? [];
}

export function useUnseenSpins(): number {
	return useSpinsToWatch().length;
}
