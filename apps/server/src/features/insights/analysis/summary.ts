import type { Feeling } from './reading';
import { allThemes, PARTNER_TOPIC, prevailingFeeling, type AnalysedEntry } from './themes';
import type { Topic } from './topic-lexicon';

const NAMED_TOPICS = 3;
const list = new Intl.ListFormat('en-GB');

const OPENINGS: Record<Feeling, string> = {
	good: 'It reads like a good week.',
	bad: 'It may have been a heavier week.',
	neutral: '',
};

function nameOf(topic: Topic): string {
	return topic === 'outdoors' ? 'the outdoors' : topic;
}

/** The most written about first. The partner is left out wherever the entry was a hard one. */
function subjectsOf(entries: readonly AnalysedEntry[]): Topic[] {
	const counts = new Map<Topic, number>();
	for (const { topic, feeling } of entries.flatMap((entry) => entry.topics)) {
		if (topic === PARTNER_TOPIC && feeling !== 'good') continue;
		counts.set(topic, (counts.get(topic) ?? 0) + 1);
	}
	return [...counts]
		.sort(([, a], [, b]) => b - a)
		.slice(0, NAMED_TOPICS)
		.map(([topic]) => topic);
}

/**
 * One person's week, for their partner to read, or '' when there is nothing sure to say. It is
 * made of fixed sentences and topic names alone: no quotation, name or diagnosis can get in.
 */
export function summaryOf(entries: readonly AnalysedEntry[]): string {
	const feeling = prevailingFeeling(entries.map((entry) => entry.feeling));
	const subjects = subjectsOf(entries);
	const themes = allThemes(entries);
	const lift = themes.find((theme) => theme.kind === 'lifts');
	const drain = themes.find((theme) => theme.kind === 'drains');
	return [
		OPENINGS[feeling],
		subjects.length > 0 && `They wrote about ${list.format(subjects.map(nameOf))}.`,
		lift && `There seemed to be joy in ${nameOf(lift.label)}.`,
		drain && `Things around ${nameOf(drain.label)} may have taken some energy.`,
		(drain || feeling === 'bad') && 'It might be kind to ask how they are.',
	]
		.filter(Boolean)
		.join(' ');
}
