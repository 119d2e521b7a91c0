import type { Insight, Theme } from '@journal/core';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectEntries, type ShownEntry } from '@/store/entries/entry-selectors';
import { selectInsights } from '@/store/insights/insight-selectors';

/** The latest month, and then the rest, newest first. */
export function useInsights(): readonly Insight[] {
	const partnerId = useCouple().partner?.id ?? '';
	const insights = useAppSelector(selectInsights);
	return useMemo(() => {
		// A week may hold nothing but the summary of my own, which is for my partner to read.
		const all = insights.filter(
			(one) => one.themes.length > 0 || one.partnerSummaries[partnerId],
		);
		const month = all.find((one) => one.period === 'month');
		return month ? [month, ...all.filter((one) => one !== month)] : all;
	}, [insights, partnerId]);
}

/** Undefined when the insight, or this theme of it, is no more. */
export function useThemeEvidence(
	id: string,
	label: string | undefined,
): { insight: Insight; theme: Theme; entries: readonly ShownEntry[] } | undefined {
	const insight = useAppSelector(selectInsights).find((one) => one.id === id);
	const entries = useAppSelector(selectEntries);
	const theme = insight?.themes.find((one) => one.label === label);
	if (!insight || !theme) return undefined;
	return {
		insight,
		theme,
		entries: theme.entryIds.flatMap((entryId) => entries.get(entryId) ?? []),
	};
}
