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

/** A theme of an insight, by its label and kind. Without them, the partner's week. */
export interface EvidenceKey {
	readonly id: string;
	readonly theme?: string;
	readonly kind?: string;
}

interface Evidence {
	readonly insight: Insight;
	readonly theme: Theme | undefined;
	readonly entries: readonly ShownEntry[];
}

/** Undefined when the insight, or this part of it, is no more. */
export function useEvidence({ id, theme: label, kind }: EvidenceKey): Evidence | undefined {
	const partnerId = useCouple().partner?.id ?? '';
	const insight = useAppSelector(selectInsights).find((one) => one.id === id);
	const entries = useAppSelector(selectEntries);
	const theme = insight?.themes.find((one) => one.label === label && one.kind === kind);
	const entryIds = label === undefined ? insight?.entryIdsByAuthor[partnerId] : theme?.entryIds;
	if (!insight || !entryIds) return undefined;
	return { insight, theme, entries: entryIds.flatMap((entryId) => entries.get(entryId) ?? []) };
}
