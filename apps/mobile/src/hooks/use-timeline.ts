import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { overTimeline, selectOverlay } from '@/store/entries/day-overlay';
import { entriesApi } from '@/store/entries/entries-api';
import type { TimelineDayView } from '@/store/entries/entry-overlay';

import { pagedState, type PagedState } from './read-state';
import { useAppSelector } from './use-runtime';

export interface Timeline extends PagedState {
	readonly days: readonly TimelineDayView[];
}

/** The days of the circle on screen, newest first, optionally starting at `until`. */
export function useTimeline(until?: string): Timeline {
	const overlay = useAppSelector(selectOverlay);
	const { circleId } = overlay.viewer;
	const result = entriesApi.useTimelineInfiniteQuery(
		circleId ? { query: { circleId, until } } : skipToken,
	);
	const pages = result.currentData?.pages;
	const days = useMemo(() => overTimeline(pages ?? [], overlay, until), [pages, overlay, until]);
	return { ...pagedState(result, pages !== undefined || days.length > 0), days };
}
