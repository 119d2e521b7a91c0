import { lastOfMonth, occurrencesBetween, type Occurrence } from '@journal/core';
import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import {
	selectCircleEvents,
	selectUpcoming,
	type OccurrenceView,
} from '@/store/events/event-selectors';
import {
	selectAfterwards,
	selectNearOccasions,
	selectPast,
	type Afterwards,
} from '@/store/events/occasion-selectors';

/** The next occurrence of each event, soonest first, up to `limit` of them. */
export function useUpcoming(limit = Infinity): readonly OccurrenceView[] {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectUpcoming(state, today, zone, limit));
}

/** What has been, newest first. */
export function usePastOccurrences(): readonly OccurrenceView[] {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectPast(state, today, zone));
}

/** The anniversaries and milestones of today and the week ahead, soonest first. */
export function useNearOccasions(): readonly OccurrenceView[] {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectNearOccasions(state, today, zone));
}

export function useAfterwards(occurrence: Occurrence): Afterwards {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectAfterwards(state, today, zone, occurrence));
}

/** From one day to another, earliest first. */
export function useOccurrences(from: string, to: string): readonly OccurrenceView[] {
	const events = useAppSelector(selectCircleEvents);
	const zone = useTimeZone();
	return useMemo(() => occurrencesBetween(events, { from, to }, zone), [events, from, to, zone]);
}

export function useMonthOccurrences(firstDay: string): readonly OccurrenceView[] {
	return useOccurrences(firstDay, lastOfMonth(firstDay));
}
