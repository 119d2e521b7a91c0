import {
	dayAfterPeriod,
	periodOf,
	shiftDay,
	themeVerdict,
	type Period,
	type Theme,
} from '@journal/core';

import { formatDay, shortDay } from '@/utils/day-labels';
import { shortName } from '@/utils/names';

/** "March 2027", "8 Mar – 14 Mar" */
export function periodLabel(period: Period, today: string): string {
	if (period.period === 'month') return formatDay(period.periodStart, 'MMMM yyyy');
	const sunday = shiftDay(dayAfterPeriod(period), -1);
	return `${formatDay(period.periodStart, 'd MMM')} – ${shortDay(sunday, today)}`;
}

export function themeTitle({ label }: Theme): string {
	return label.charAt(0).toUpperCase() + label.slice(1);
}

interface Readers {
	readonly me: { readonly id: string };
	readonly partner: { readonly name: string } | null;
}

export function verdictLabel(theme: Theme, { me, partner }: Readers): string {
	return themeVerdict(theme, me.id, () => shortName(partner?.name ?? ''));
}

export function partnerWeekTitle(name: string): string {
	return `${shortName(name)}’s week`;
}

export function themeSentence({ kind, evidenceCount }: Theme): string {
	if (kind === 'lifts') return `${evidenceCount} entries speak warmly of it.`;
	if (kind === 'drains') return `${evidenceCount} entries speak of it as hard going.`;
	return `It came up in ${evidenceCount} entries.`;
}

/** When a theme can next come, and from which entries. Earlier ones will not count towards it. */
export function nextThemeSentence(today: string, isPremium: boolean): string {
	const first = formatDay(dayAfterPeriod(periodOf('month', today)), 'd MMMM');
	const month = formatDay(today, 'MMMM');
	const monthly = `${month}’s theme comes on ${first}`;
	const when = isPremium ? `This week’s themes come on Monday, and ${monthly}` : monthly;
	const period = isPremium ? 'that week or month' : month;
	return `${when}, if a subject stands out in two shared entries from ${period}.`;
}
