import type { Clause } from './language';
import { phraseFinder } from './phrases';
import { FALSE_CUES, TOPIC_CUES, TOPIC_RANKS, type Topic } from './topic-lexicon';

const SURE = 1;
const HINT = 0.5;
const REPEAT = 0.5;

export interface Cue {
	readonly topic: Topic;
	readonly weight: number;
}

function isTopic(name: string): name is Topic {
	return name in TOPIC_CUES;
}

export const findCues = phraseFinder<Cue | null>([
	[FALSE_CUES, null],
	...Object.keys(TOPIC_CUES)
		.filter(isTopic)
		.flatMap((topic): [string, Cue][] => [
			[TOPIC_CUES[topic].sure, { topic, weight: SURE }],
			[TOPIC_CUES[topic].hints, { topic, weight: HINT }],
		]),
]);

/** The strongest first. Of two equals, the one that the entry opens with. */
export function topicsIn(clauses: readonly Clause[]): Topic[] {
	const scores = new Map<Topic, number>();
	const seen = new Set<string>();
	for (const { meanings, phrase } of clauses.flatMap(findCues)) {
		for (const { topic, weight } of meanings.filter((cue) => cue !== null)) {
			scores.set(topic, (scores.get(topic) ?? 0) + weight * (seen.has(phrase) ? REPEAT : 1));
		}
		seen.add(phrase);
	}
	const rank = ([topic, score]: [Topic, number]): number => score * (TOPIC_RANKS[topic] ?? 1);
	return [...scores]
		.filter(([, score]) => score >= SURE)
		.sort((a, b) => rank(b) - rank(a))
		.map(([topic]) => topic);
}
