import { readClauses, type Clause } from './language';
import { phraseFinder } from './phrases';
import type { Analysis, Feeling, Writing } from './reading';
import { sentimentOf } from './sentiment';
import { FALSE_CUES, TOPIC_CUES, TOPIC_RANKS, type Topic } from './topic-lexicon';

const SURE = 1;
const HINT = 0.5;
const REPEAT = 0.5;
const GOOD_MOOD = 7;
const BAD_MOOD = 4;
const GOOD_SENTIMENT = 0.3;
const BAD_SENTIMENT = -0.25;
/** People soften bad days with kind words far more than the reverse. */
const NEGATIVE_WEIGHT = 1.25;

interface Cue {
	readonly topic: Topic;
	readonly weight: number;
}

interface Mention {
	score: number;
	readonly phrases: Set<string>;
	readonly clauses: Set<number>;
}

function isTopic(name: string): name is Topic {
	return name in TOPIC_CUES;
}

const findCues = phraseFinder<Cue | null>([
	[FALSE_CUES, null],
	...Object.keys(TOPIC_CUES)
		.filter(isTopic)
		.flatMap((topic): [string, Cue][] => [
			[TOPIC_CUES[topic].sure, { topic, weight: SURE }],
			[TOPIC_CUES[topic].hints, { topic, weight: HINT }],
		]),
]);

/** The strongest first. Of two equals, the one that the entry opens with. */
function mentionsIn(clauses: readonly Clause[]): [Topic, Mention][] {
	const mentions = new Map<Topic, Mention>();
	clauses.forEach((clause, index) => {
		for (const { meanings, phrase } of findCues(clause)) {
			for (const { topic, weight } of meanings.filter((cue) => cue !== null)) {
				const mention = mentions.get(topic) ?? {
					score: 0,
					phrases: new Set(),
					clauses: new Set(),
				};
				mention.score += mention.phrases.has(phrase) ? weight * REPEAT : weight;
				mention.phrases.add(phrase);
				mention.clauses.add(index);
				mentions.set(topic, mention);
			}
		}
	});
	const rank = ([topic, { score }]: [Topic, Mention]): number =>
		score * (TOPIC_RANKS[topic] ?? 1);
	return [...mentions].filter(([, { score }]) => score >= SURE).sort((a, b) => rank(b) - rank(a));
}

function guessedFeeling(sentiments: readonly number[]): Feeling {
	const sum = sentiments.reduce((all, one) => all + (one < 0 ? one * NEGATIVE_WEIGHT : one), 0);
	if (sum >= GOOD_SENTIMENT) return 'good';
	return sum <= BAD_SENTIMENT ? 'bad' : 'neutral';
}

function statedFeeling(mood: number): Feeling {
	if (mood >= GOOD_MOOD) return 'good';
	return mood <= BAD_MOOD ? 'bad' : 'neutral';
}

export function analyse({ text, mood }: Writing): Analysis {
	const clauses = readClauses(text);
	const sentiments = clauses.map(sentimentOf);
	const feeling = mood === null ? guessedFeeling(sentiments) : statedFeeling(mood);
	const topics = mentionsIn(clauses).map(([topic, mention]) => ({
		topic,
		feeling: guessedFeeling(sentiments.filter((_, index) => mention.clauses.has(index))),
	}));

	// In "Work was awful, but dinner was lovely" one topic explains the entry's feeling, and the
	// other must not be given it. Otherwise every topic shares the feeling of the whole entry.
	const isExplained = topics.some((one) => one.feeling === feeling);
	function feelingAbout(own: Feeling): Feeling {
		if (mood === null && own !== 'neutral' && topics.length > 1) return own;
		return isExplained && own !== feeling ? 'neutral' : feeling;
	}
	return {
		feeling,
		topics: topics.map((one) => ({ ...one, feeling: feelingAbout(one.feeling) })),
	};
}
