import { dayAfterPeriod, shiftDay, type Period, type Theme } from '@journal/core';

import { formatDay, shortDay } from '@/utils/day-labels';

/** "March 2027", "8 Mar – 14 Mar" */
export function periodLabel(period: Period, today: string): string {
	if (period.period === 'month') return formatDay(period.periodStart, 'MMMM yyyy');
	const sunday = shiftDay(dayAfterPeriod(period), -1);
	return `${formatDay(period.periodStart, 'd MMM')} – ${shortDay(sunday, today)}`;
}

export function themeTitle({ label }: Theme): string {
	return label.charAt(0).toUpperCase() + label.slice(1);
}

export function themeSentence({ kind, evidenceCount }: Theme): string {
	const cameUp = `It came up in ${evidenceCount} entries`;
	if (kind === 'lifts') return `${cameUp} that read as good days.`;
	if (kind === 'drains') return `${cameUp} that read as heavier days. You will know best.`;
	return `${cameUp}.`;
}
