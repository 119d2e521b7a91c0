import { dayKeyAt, shiftDay } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox, useWrites } from '@/hooks/outbox/use-outbox';
import { readState, type ReadState } from '@/hooks/read-state';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { moodPut } from '@/store/moods/mood-writes';
import { moodsApi } from '@/store/moods-api';
import { MOOD_SPANS, type MoodSeries } from '@/utils/mood-chart';

/** A mood logged in another zone can be up to two dates ahead of this device's. */
const DAYS_AHEAD = 2;

export interface Moods extends ReadState {
	/** Where the chart ends: today or the day that the circle closed, unless a mood is later. */
	readonly lastDay: string;
	/** By user id. My own include those that are still on their way. */
	readonly series: ReadonlyMap<string, MoodSeries>;
}

export function useMoods(): Moods {
	const { me, circle, circleId } = useCouple();
	const today = useToday();
	const timeZone = useTimeZone();
	const writes = useWrites(moodPut);
	const end = circle?.closedAt ? dayKeyAt(new Date(circle.closedAt), timeZone) : today;
	const range = { from: shiftDay(end, -Math.max(...MOOD_SPANS)), to: shiftDay(end, DAYS_AHEAD) };
	const result = moodsApi.useYearOfMoodsQuery(
		circleId ? { query: { ...range, circleId } } : skipToken,
	);
	const stored = result.currentData?.items;

	const known = useMemo(() => {
		const local = writes.map(({ payload }) => ({ ...payload, userId: me.id }));
		const series = new Map<string, Map<string, number>>();
		let lastDay = end;
		for (const { userId, dayKey, value, ...mood } of [...(stored ?? []), ...local]) {
			if (mood.circleId !== circleId) continue;
			series.set(userId, (series.get(userId) ?? new Map()).set(dayKey, value));
			if (dayKey > lastDay) lastDay = dayKey;
		}
		return { series, lastDay };
	}, [stored, writes, me.id, circleId, end]);

	return { ...readState(result, stored !== undefined), ...known };
}

/** My mood of this day is safe on the device, but not yet on the server. */
export function useIsMoodPending(dayKey: string): boolean {
	const { circleId } = useCouple();
	return useWrites(moodPut).some(
		({ status, payload }) =>
			status === 'pending' && payload.dayKey === dayKey && payload.circleId === circleId,
	);
}

export function useLogMood(circleId: string): (dayKey: string, value: number) => Promise<unknown> {
	const { enqueue } = useOutbox();
	return (dayKey, value) =>
		enqueue(moodPut, { circleId, dayKey, value, loggedAt: new Date().toISOString() });
}
