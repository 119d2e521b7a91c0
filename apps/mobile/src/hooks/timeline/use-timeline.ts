import { emptyDay } from '@journal/core';
import { useMemo } from 'react';

import { useOccurrences } from '@/hooks/events/use-events';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import {
	findDay,
	placeOfDay,
	selectDays,
	selectOnThisDay,
	type EarlierItem,
	type ShownDay,
} from '@/store/timeline/timeline-selectors';

/** The days of the circle on screen, newest first, optionally starting at `until`. */
export function useTimeline(until?: string): readonly ShownDay[] {
	const [today, zone] = [useToday(), useTimeZone()];
	const days = useAppSelector((state) => selectDays(state, today, zone));
	return useMemo(() => (until ? days.slice(placeOfDay(days, until)) : days), [days, until]);
}

/** Unlike the Timeline, a day also shows plans that are still to come. */
export function useDay(dayKey: string): ShownDay {
	const day = findDay(useTimeline(), dayKey) ?? emptyDay(dayKey);
	return { ...day, events: [...useOccurrences(dayKey, dayKey)] };
}

export function useOnThisDay(): readonly EarlierItem[] {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector((state) => selectOnThisDay(state, today, zone));
}
