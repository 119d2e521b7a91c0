import { shiftDay } from '@journal/core';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectCouple } from '@/store/circles/couple';
import type { RootState } from '@/store/store';
import { placeOfDay, selectDays } from '@/store/timeline/timeline-selectors';

export interface TimelinePlace {
	/** The day that the list starts at, unless that is today. */
	readonly until: string | undefined;
	/** It changes whenever the list should return to its top. */
	readonly topKey: number;
	readonly jumpTo: (dayKey: string) => void;
}

/** Yesterday counts too, for a page that was begun before midnight. */
function countOwnRecent(state: RootState, today: string, zone: string): number {
	const [{ me }, days] = [selectCouple(state), selectDays(state, today, zone)];
	return days
		.slice(0, placeOfDay(days, shiftDay(today, -2)))
		.flatMap(({ entries }) => entries.filter(({ authorId }) => authorId === me.id)).length;
}

/** Where the Timeline is. A press on its open tab, or a new entry for today, brings it to today. */
export function useTimelinePlace(): TimelinePlace {
	const { store } = useRuntime();
	const [today, zone] = [useToday(), useTimeZone()];
	const [place, setPlace] = useState<Omit<TimelinePlace, 'jumpTo'>>({
		until: undefined,
		topKey: 0,
	});
	const jumpTo = useCallback(
		(dayKey: string) =>
			setPlace(({ topKey }) => ({
				until: dayKey < today ? dayKey : undefined,
				topKey: topKey + 1,
			})),
		[today],
	);

	useScrollToTop(
		useMemo(() => ({ current: { scrollToTop: () => jumpTo(today) } }), [jumpTo, today]),
	);

	const countOnLeaving = useRef(Infinity);
	useFocusEffect(
		useCallback(() => {
			const count = (): number => countOwnRecent(store.getState(), today, zone);
			if (count() > countOnLeaving.current) jumpTo(today);
			return () => void (countOnLeaving.current = count());
		}, [store, jumpTo, today, zone]),
	);

	return { ...place, jumpTo };
}
