import type { Insight, PeriodKind, Theme } from '../contract/insights';

import { shiftDay, weekdayOf } from './day-keys';

/** A theme needs this many entries of its period behind it. */
export const THEME_EVIDENCE = 2;

/** A drain is a guess about someone's life, so it is worded as one. */
export const THEME_KIND_NAMES: Record<Theme['kind'], string> = {
	lifts: 'Lifts you',
	drains: 'May be draining',
	recurring: 'Keeps coming back',
};

export type Period = Pick<Insight, 'period' | 'periodStart'>;

/** The calendar month, or the week from Monday, that holds a day. */
export function periodOf(period: PeriodKind, dayKey: string): Period {
	const periodStart =
		period === 'month' ? `${dayKey.slice(0, 7)}-01` : shiftDay(dayKey, -weekdayOf(dayKey));
	return { period, periodStart };
}

/** The first day of the next period, on which this one's insight is made. */
export function dayAfterPeriod({ period, periodStart }: Period): string {
	return periodOf(period, shiftDay(periodStart, period === 'month' ? 31 : 7)).periodStart;
}
