import { daysBetween, type Occurrence } from '@journal/core';

import { shortName } from '@/utils/names';

export function counted(amount: number, unit: string): string {
	return `${amount.toLocaleString('en')} ${unit}${amount === 1 ? '' : 's'}`;
}

/** "Today", "Tomorrow", "In 128 days": a countdown stays in days. */
export function countdownTo(dayKey: string, today: string): string {
	const days = daysBetween(today, dayKey);
	if (days === 0) return 'Today';
	return days === 1 ? 'Tomorrow' : `In ${counted(days, 'day')}`;
}

/** Which anniversary it is: "5 years". Null for a plan, and for the day itself. */
export function yearsLabel({ kind, years }: Pick<Occurrence, 'kind' | 'years'>): string | null {
	return kind === 'anniversary' && years > 0 ? counted(years, 'year') : null;
}

/** "Los Angeles" for America/Los_Angeles. */
export function zoneLabel(timeZone: string): string {
	if (/^Etc\//i.test(timeZone)) return timeZone;
	return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "You" for the viewer, so that a sentence can start with it. */
export function whoLabel({ isMe, name }: { isMe: boolean; name: string }): string {
	return isMe ? 'You' : name;
}

/** "You organise" or "Sam organises" */
export function organiserLabel(person: { isMe: boolean; name: string }): string {
	return `${shortName(whoLabel(person))} organise${person.isMe ? '' : 's'}`;
}

export function dotted(...parts: readonly (string | null | false | undefined)[]): string {
	return parts.filter(Boolean).join(' · ');
}
