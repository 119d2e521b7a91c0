import { occurrencesBetween, shiftDay } from '@journal/core';
import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import {
	selectCircleEvents,
	selectOccurrencesSoFar,
	selectUpcoming,
	type OccurrenceView,
} from '@/store/events/event-selectors';

/** The next occurrence of each event, soonest first. */
export function useUpcoming(): readonly OccurrenceView[] {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectUpcoming(state, today, zone));
}

/** What has been, newest first. */
export function usePastOccurrences(): readonly OccurrenceView[] {
	const [today, zone] = [useToday(), useTimeZone()];
	const soFar = useAppSelector((state) => selectOccurrencesSoFar(state, today, zone));
	return useMemo(
		() => soFar.filter(({ occursOn }) => occursOn < today).reverse(),
		[soFar, today],
	);
}

/** From one day to another, earliest first. */
export function useOccurrences(from: string, to: string): readonly OccurrenceView[] {
	const events = useAppSelector(selectCircleEvents);
	const zone = useTimeZone();
	return useMemo(() => occurrencesBetween(events, { from, to }, zone), [events, from, to, zone]);
}

export function useMonthOccurrences(firstDay: string): readonly OccurrenceView[] {
	return useOccurrences(firstDay, shiftDay(`${shiftDay(firstDay, 31).slice(0, 8)}01`, -1));
}
