import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, type PagedState } from '@/hooks/read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { isNearReader, pageViewed } from '@/store/cache/far-pages';
import { overTimeline, selectOverlay } from '@/store/entries/day-overlay';
import { entriesApi } from '@/store/entries/entries-api';
import type { TimelineDayView } from '@/store/entries/entry-overlay';

export interface Timeline extends PagedState {
	readonly days: readonly TimelineDayView[];
}

function useTimelinePages(until: string | undefined) {
	const { circleId } = useCouple();
	return entriesApi.useTimelineInfiniteQuery(
		circleId ? { query: { circleId, until } } : skipToken,
	);
}

/** The days of the circle on screen, newest first, optionally starting at `until`. */
export function useTimeline(until?: string): Timeline {
	const overlay = useAppSelector(selectOverlay);
	const result = useTimelinePages(until);
	const pages = result.currentData?.pages;
	const days = useMemo(() => overTimeline(pages ?? [], overlay, until), [pages, overlay, until]);
	return { ...pagedState(result, pages !== undefined || days.length > 0), days };
}

/**
 * A change fetches only the pages near the reader again, and leaves outlines of the rest. Tell the
 * result which day is on screen, and outlines are filled in as the reader comes near them.
 */
export function useTimelineReader(until: string | undefined): (dayKey: string) => void {
	const { dispatch } = useRuntime().store;
	const viewedPage = useAppSelector((state) => state.viewedPage);
	const { currentData, isFetching, isError, refetch } = useTimelinePages(until);
	const pages = currentData?.pages;
	const isNearOutline = pages?.some(
		({ items: [first] }, page) =>
			first && 'isOutline' in first && isNearReader(page, viewedPage),
	);

	// After a failure the sync tries again by itself, with backoff.
	useEffect(() => {
		if (isNearOutline && !isFetching && !isError) void refetch();
	}, [isNearOutline, isFetching, isError, refetch]);
	useEffect(() => () => void dispatch(pageViewed(0)), [dispatch]);

	return useCallback(
		(dayKey) => {
			const page = pages?.findIndex(({ items }) => (items.at(-1)?.dayKey ?? '') <= dayKey);
			if (page !== undefined && page >= 0 && page !== viewedPage) dispatch(pageViewed(page));
		},
		[pages, viewedPage, dispatch],
	);
}
