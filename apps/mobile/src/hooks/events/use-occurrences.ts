import { occurrencesBetween, shiftDay } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, type PagedState } from '@/hooks/read-state';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { OccurrenceView } from '@/store/events/event-overlay';
import { eventsApi } from '@/store/events/events-api';

import { useAgenda } from './use-agenda';

const DAYS_A_PAGE = 20;
const BEFORE_ALL = '1899-01-01';

// Both hooks work the occurrences out again on the device, so that edits in the outbox and a zone
// that has just changed show at once.

/** What has been, newest first. */
export function usePastOccurrences(): PagedState & { readonly past: readonly OccurrenceView[] } {
	const { circleId } = useCouple();
	const [today, zone] = [useToday(), useTimeZone()];
	const result = eventsApi.usePastEventsInfiniteQuery(
		circleId ? { query: { circleId, limit: DAYS_A_PAGE } } : skipToken,
	);
	const pages = result.currentData?.pages;
	const loaded = useMemo(() => pages?.flatMap(({ items }) => items), [pages]);
	const { events } = useAgenda(circleId, loaded);
	const from = (pages?.at(-1)?.nextCursor && loaded?.at(-1)?.occursOn) || BEFORE_ALL;
	const isAnswered = pages !== undefined || result.isError;
	const past = useMemo(() => {
		const range = { from, to: shiftDay(today, -1) };
		return isAnswered ? occurrencesBetween(events, range, zone).reverse() : [];
	}, [isAnswered, events, from, today, zone]);
	return { ...pagedState(result, pages !== undefined), past };
}

/** The month that starts on `firstDay`. One that lies ahead needs no connection. */
export function useMonthOccurrences(firstDay: string): {
	readonly occurrences: readonly OccurrenceView[];
	/** Its past plans could not be fetched. */
	readonly isPartial: boolean;
} {
	const { circleId } = useCouple();
	const [today, zone] = [useToday(), useTimeZone()];
	const range = useMemo(() => {
		const nextMonth = `${shiftDay(firstDay, 31).slice(0, 8)}01`;
		return { from: firstDay, to: shiftDay(nextMonth, -1) };
	}, [firstDay]);
	const { currentData, isError } = eventsApi.useEventsInRangeQuery(
		circleId && firstDay < today ? { query: { circleId, ...range } } : skipToken,
	);
	const { past } = usePastOccurrences();
	const { events } = useAgenda(circleId, currentData?.items ?? past);
	return {
		occurrences: useMemo(() => occurrencesBetween(events, range, zone), [events, range, zone]),
		isPartial: isError && !currentData && firstDay.slice(0, 7) < today.slice(0, 7),
	};
}
