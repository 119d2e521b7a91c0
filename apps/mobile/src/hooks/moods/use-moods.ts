import { dayKeyAt, moodId, shiftDay } from '@journal/core';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectMoods, selectMoodSeries } from '@/store/moods/mood-selectors';
import type { MoodSeries } from '@/utils/mood-chart';

/** A mood logged in another zone can be up to two dates ahead of this device's. */
const DAYS_AHEAD = [2, 1];

export interface Moods {
	/** Where the chart ends: today or the day that the circle closed, unless a mood is later. */
	readonly lastDay: string;
	/** By user id. */
	readonly series: ReadonlyMap<string, MoodSeries>;
}

export function useMoods(): Moods {
	const { circle } = useCouple();
	const [today, zone] = [useToday(), useTimeZone()];
	const series = useAppSelector(selectMoodSeries);
	const end = circle?.closedAt ? dayKeyAt(new Date(circle.closedAt), zone) : today;
	const later = DAYS_AHEAD.map((days) => shiftDay(end, days)).find((dayKey) =>
		[...series.values()].some((moods) => moods.has(dayKey)),
	);
	return { series, lastDay: later ?? end };
}

/** My mood of this day is safe on the device, but not yet on the server. */
export function useIsMoodPending(dayKey: string): boolean {
	const { me, circleId } = useCouple();
	const id = moodId({ circleId: circleId ?? '', dayKey, userId: me.id });
	return useAppSelector((state) => selectMoods(state).get(id)?.isPending ?? false);
}
