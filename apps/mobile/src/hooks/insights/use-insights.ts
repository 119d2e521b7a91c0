import type { Entry, Insight, Theme } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { pagedState, readState, type PagedState, type ReadState } from '@/hooks/read-state';
import { insightsApi } from '@/store/insights-api';

export interface Insights extends PagedState {
	/** The latest month, and then the rest, newest first. */
	readonly insights: readonly Insight[];
}

export function useInsights(): Insights {
	const { circleId, partner } = useCouple();
	const result = insightsApi.useInsightsInfiniteQuery(
		circleId ? { query: { circleId } } : skipToken,
	);
	const pages = result.currentData?.pages;
	const insights = useMemo(() => {
		// A week may hold nothing but the summary of my own, which is for my partner to read.
		const all = (pages ?? [])
			.flatMap((page) => page.items)
			.filter((one) => one.themes.length > 0 || one.partnerSummaries[partner?.id ?? '']);
		const month = all.find((one) => one.period === 'month');
		return month ? [month, ...all.filter((one) => one !== month)] : all;
	}, [pages, partner?.id]);
	return { ...pagedState(result, pages !== undefined), insights };
}

export function useEntriesNeeded(): ReadState & { readonly entriesNeeded: number } {
	const { circleId } = useCouple();
	const result = insightsApi.useInsightProgressQuery(
		circleId ? { query: { circleId } } : skipToken,
	);
	const progress = result.currentData;
	return { ...readState(result, Boolean(progress)), entriesNeeded: progress?.entriesNeeded ?? 0 };
}

export interface ThemeEvidence extends ReadState {
	/** Undefined when the insight, or this theme of it, is no more. */
	readonly found?: { insight: Insight; theme: Theme; entries: readonly Entry[] };
}

export function useThemeEvidence(id: string, label: string | undefined): ThemeEvidence {
	const result = insightsApi.useInsightQuery({ params: { id } });
	const insight = result.currentData;
	const read = readState(result, insight !== undefined);
	const theme = insight?.themes.find((one) => one.label === label);
	if (!insight || !theme)
		return read.error?.code === 'not_found' ? { ...read, error: null } : read;
	const entries = theme.entryIds.flatMap(
		(entryId) => insight.entries.find((entry) => entry.id === entryId) ?? [],
	);
	return { ...read, found: { insight, theme, entries } };
}
