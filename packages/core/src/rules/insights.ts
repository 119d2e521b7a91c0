import type { Insight, PeriodKind, Theme } from '../contract/insights';
import { LIMITS } from '../contract/limits';

import { firstOfMonth, shiftDay, weekdayOf } from './day-keys';

/** A theme needs this many entries of its period behind it. */
export const THEME_EVIDENCE = 2;

const THEME_VERBS: Record<Theme['kind'], string> = {
	lifts: 'Lifts',
	// A drain is a guess about someone's life, so it is worded as one.
	drains: 'May be draining',
	recurring: 'Keeps coming back for',
};

/** Says whose theme it is: "Lifts you", "May be draining Ana", "Keeps coming back for you both". */
export function themeVerdict(
	{ kind, authorIds }: Theme,
	readerId: string,
	nameOf: (userId: string) => string,
): string {
	const names = authorIds.map((id) => (id === readerId ? 'you' : nameOf(id)));
	return `${THEME_VERBS[kind]} ${names.length > 1 ? 'you both' : names.join()}`;
}

export type Period = Pick<Insight, 'period' | 'periodStart'>;

/** The calendar month, or the week from Monday, that holds a day. */
export function periodOf(period: PeriodKind, dayKey: string): Period {
	const periodStart =
		period === 'month' ? firstOfMonth(dayKey) : shiftDay(dayKey, -weekdayOf(dayKey));
	return { period, periodStart };
}

/** The first day of the next period, on which this one's insight is made. */
export function dayAfterPeriod({ period, periodStart }: Period): string {
	return periodOf(period, shiftDay(periodStart, period === 'month' ? 31 : 7)).periodStart;
}

/** How many more shared entries a circle needs. Until this is 0, it has no insights to show. */
export function entriesNeededForInsights(sharedEntries: number): number {
	return Math.max(0, LIMITS.insightEntries - sharedEntries);
}

/**
 * An insight without what rests on an entry that was deleted or made private, or null if that
 * leaves nothing. The server redoes such an insight too, but nobody has to wait for that.
 */
export function standingInsight(
	insight: Insight,
	isStillShared: (entryId: string) => boolean,
): Insight | null {
	const written = Object.entries(insight.entryIdsByAuthor);
	if (written.every(([, entryIds]) => entryIds.every(isStillShared))) return insight;
	const entryIdsByAuthor = Object.fromEntries(
		written.map(([authorId, entryIds]) => [authorId, entryIds.filter(isStillShared)]),
	);
	const themes = insight.themes.flatMap((theme) => {
		const entryIds = theme.entryIds.filter(isStillShared);
		const authorIds = theme.authorIds.filter((authorId) =>
			entryIdsByAuthor[authorId]?.some((id) => entryIds.includes(id)),
		);
		const evidenceCount = entryIds.length;
		return evidenceCount < THEME_EVIDENCE
			? []
			: [{ ...theme, evidenceCount, entryIds, authorIds }];
	});
	const summaries = Object.entries(insight.partnerSummaries).filter(([authorId]) =>
		insight.entryIdsByAuthor[authorId]?.every(isStillShared),
	);
	if (themes.length === 0 && summaries.length === 0) return null;
	return {
		...insight,
		themes,
		partnerSummaries: Object.fromEntries(summaries),
		entryIdsByAuthor,
	};
}
