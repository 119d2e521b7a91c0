import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useRecentEntries } from '@/hooks/entries/use-recent-entries';
import { readState, type ReadState } from '@/hooks/read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { dayFromLists, overDay, selectOverlay, type DayView } from '@/store/entries/day-overlay';
import { entriesApi } from '@/store/entries/entries-api';
import { overEntries, type EntryView } from '@/store/entries/entry-overlay';

import { useTimeline } from './use-timeline';

export function useDay(dayKey: string): ReadState & { readonly day: DayView | undefined } {
	const overlay = useAppSelector(selectOverlay);
	const { circleId } = overlay.viewer;
	const result = entriesApi.useDayQuery(
		circleId ? { params: { dayKey }, query: { circleId } } : skipToken,
	);
	const { days } = useTimeline();
	const recent = useRecentEntries('shared');
	const fromServer = result.currentData;

	const day = useMemo(() => {
		if (fromServer) return overDay(fromServer, overlay);
		const pieced = overDay(dayFromLists(dayKey, circleId ?? '', days, recent ?? []), overlay);
		const listed = days.find((other) => other.dayKey === dayKey && !other.isOutline);
		// Half a day would read as "Nothing shared", so it shows only if no entry is missing.
		return listed && pieced.entries.length >= listed.entries.length ? pieced : undefined;
	}, [fromServer, overlay, dayKey, circleId, days, recent]);

	return { ...readState(result, day !== undefined), day };
}

/** Shared entries of this date in earlier years, newest first. */
export function useOnThisDay(dayKey: string): readonly EntryView[] {
	const { viewer, entries } = useAppSelector(selectOverlay);
	const { circleId } = viewer;
	const items = entriesApi.useOnThisDayQuery(
		circleId ? { params: { dayKey }, query: { circleId } } : skipToken,
	).currentData?.items;
	return useMemo(
		() =>
			overEntries(
				items ?? [],
				entries,
				({ id, visibility }) =>
					visibility === 'shared' && (items ?? []).some((item) => item.id === id),
			),
		[items, entries],
	);
}
