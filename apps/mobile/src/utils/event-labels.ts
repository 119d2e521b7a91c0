import { daysBetween, milestoneOf, type Occurrence } from '@journal/core';

import { formatDay } from '@/utils/day-labels';
import { shortName } from '@/utils/names';
import { counted } from '@/utils/wording';

/** "Today", "Tomorrow", "In 128 days": a countdown stays in days. */
export function countdownTo(dayKey: string, today: string): string {
	const days = daysBetween(today, dayKey);
	if (days === 0) return 'Today';
	return days === 1 ? 'Tomorrow' : `In ${counted(days, 'day')}`;
}

type Counted = Pick<Occurrence, 'kind' | 'years' | 'date' | 'isStart' | 'occursOn'>;

/** Which occasion it is: "5 years" or "1,000 days". Null for a plan, and for the day itself. */
export function yearsLabel(occurrence: Counted): string | null {
	const { kind, years } = occurrence;
	const days = milestoneOf(occurrence);
	if (days) return counted(days, 'day');
	return kind === 'anniversary' && years > 0 ? counted(years, 'year') : null;
}

const IN_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];

/** "Five years today" or "1,000 days today". On another day: "Five years". */
export function occasionHeadline(occasion: Counted, today: string): string | null {
	const label = yearsLabel(occasion)?.replace(/^\d+ /, (n) => `${IN_WORDS[+n - 1] ?? +n} `);
	if (occasion.occursOn !== today) return label ?? null;
	return label ? `${label} today` : 'Today’s the day';
}

/** A milestone has no title of its own, and is named by the start that it counts from. */
export function occasionTitle(occurrence: Counted & Pick<Occurrence, 'title'>): string {
	return milestoneOf(occurrence)
		? `Together since ${formatDay(occurrence.date, 'd MMM yyyy')}`
		: occurrence.title;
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
