import { hardWeeksIn, mentionsIn, type AnalysedEntry, type Mood } from './themes';
import { PARTNER_TOPIC, type Topic } from './topic-lexicon';

const NAMED_TOPICS = 3;
const list = new Intl.ListFormat('en-GB');

function days(count: number): string {
	return count === 1 ? '1 day' : `${count} days`;
}

function writingFact(entries: readonly AnalysedEntry[]): string {
	const written = entries.length === 1 ? '1 entry' : `${entries.length} entries`;
	return `They shared ${written} on ${days(new Set(entries.map((one) => one.day_key)).size)}.`;
}

function moodFact(values: readonly number[]): string {
	if (values.length === 0) return '';
	const [lowest, highest] = [Math.min(...values), Math.max(...values)];
	const range = lowest === highest ? `at ${lowest}` : `from ${lowest} to ${highest}`;
	return `They logged a mood on ${days(values.length)}, ${range} out of 10.`;
}

/** The most written about first. The partner is named only for kind words in an easy week. */
function topicFact(entries: readonly AnalysedEntry[], isHardWeek: boolean): string {
	const counts = new Map<Topic, number>();
	for (const { topic, feeling } of mentionsIn(entries)) {
		if (topic === PARTNER_TOPIC && (isHardWeek || feeling !== 'good')) continue;
		counts.set(topic, (counts.get(topic) ?? 0) + 1);
	}
	const names = [...counts]
		.sort(([, a], [, b]) => b - a)
		.slice(0, NAMED_TOPICS)
		.map(([topic]) => (topic === 'outdoors' ? 'the outdoors' : topic));
	return names.length > 0 ? `They mentioned ${list.format(names)}.` : '';
}

/**
 * The week of each person who wrote in it, for their partner to read. It holds counts and topic
 * names alone, so no verdict, quotation, name or diagnosis can get in. A week with a loss names no
 * topics, since a list of the small things would pass over the one that matters.
 */
export function summariesOf(
	entries: readonly AnalysedEntry[],
	moods: readonly Mood[],
): Record<string, string> {
	const hasLoss = entries.some(({ hardship }) => hardship === 'loss');
	function summaryOf(authorId: string): string {
		const own = entries.filter((entry) => entry.author_id === authorId);
		return [
			writingFact(own),
			moodFact(moods.filter((mood) => mood.user_id === authorId).map(({ value }) => value)),
			hasLoss ? '' : topicFact(own, hardWeeksIn(entries, moods).size > 0),
		]
			.filter(Boolean)
			.join(' ');
	}
	const authorIds = new Set(entries.map((entry) => entry.author_id));
	return Object.fromEntries([...authorIds].map((id) => [id, summaryOf(id)]));
}
