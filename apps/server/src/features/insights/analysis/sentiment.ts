import vader from 'vader-sentiment';

import type { Clause } from './language';
import { phraseFinder } from './phrases';

const HEAVY = -0.25;
const CHEERFUL = 0.4;
/** People soften bad days with kind words far more than the reverse. */
const NEGATIVE_WEIGHT = 1.25;
const FILLER = 'it';
const NEGATIONS = new Set(['not', 'never', 'without']);

/** VADER learnt from social media. A journal's own phrases are reworded into ones that it knows. */
const findRewordings = phraseFinder([
	[
		`knackered, shattered, drained, draining, wear out, worn out, burn out, burnt out, burnout,
		fed up, sick of, overwhelmed, overwhelming, swamped, slammed, gutted, not sleep, no sleep,
		barely sleep, hardly sleep, little sleep, not enough sleep, not get enough, toss and turn,
		not fall asleep, lie awake, lay awake, up all night, insomnia, migraine, too much work,
		rough day, rough night, hectic, groggy, foggy, grueling, gruelling, let down, feel down,
		feel low, laid off, pass away, pile up, behind on, not stand, snap at, sleepless, jetlagged,
		so slow, drag on, wore me out, wearing me out, wearing me down`,
		'miserable',
	],
	[
		'stuck, overslept, oversleep, overdue, overtime, too much, too many, fever, headache',
		'uneasy',
	],
	[
		`cosy, cozy, rested, restful, refreshed, refreshing, restorative, productive, recharge, unwind,
		look forward, can not wait, tasty, make my day, go well, sleep well, like a baby, like a log,
		not stop laughing, not stop smiling, not be happier, not be better, never been happier,
		pain free, stress relief, relieve stress, release stress, reduce stress, help with stress,
		clear my head, clear my mind, paid off, take care of me, there for me`,
		'glad',
	],
	['able to, finally, accomplish, finished', 'fine'],
	['no', 'not'],
	['super, pretty', 'very'],
	// These name a subject or fill a sentence, and say nothing of how it felt.
	[
		`friend, best friend, party, credit, number, share, yes, no matter, not only, pay, cut,
		work hard, work very hard, hard work, lose weight, weight loss, low carb, low fat, dark,
		feel like, look like, seem like, would like, wish, surprising, hungry`,
		FILLER,
	],
]);

/** Words that name the writer's feeling. They say more than words about what happened. */
const NAMED_FEELINGS = new Set(
	`happy glad grateful thankful proud satisfied satisfying content calm relaxed relaxing relieved
	excited enjoy enjoyed enjoyable fun loved lovely wonderful fantastic great amazing nice blessed
	peaceful joy sad angry mad upset annoyed annoying irritated frustrated frustrating frustration
	anxious anxiety worried nervous afraid scared stressed stressful ashamed embarrassed awkward
	bored jealous disgusted confused disappointed lonely guilty miserable awful terrible horrible
	hate hated depressed`.split(/\s+/),
);

function polarity(text: string): number {
	return vader.SentimentIntensityAnalyzer.polarity_scores(text).compound;
}

/** VADER is slow, and most clauses name no feeling, which leaves nothing but filler to score. */
function score(words: readonly string[]): number {
	return words.every((word) => word === FILLER) ? 0 : polarity(words.join(' '));
}

/** Below zero is negative. One plain word of praise or complaint is worth about a half. */
function sentimentOf(clause: Clause): number {
	const words = clause.map((word) => word.text);
	for (const { start, length, meanings } of findRewordings(clause).reverse()) {
		words.splice(start, length, ...meanings);
	}
	const isTelling = (word: string): boolean => NAMED_FEELINGS.has(word) || NEGATIONS.has(word);
	return score(words) + score(words.map((word) => (isTelling(word) ? word : FILLER)));
}

/** Whether the text as a whole reads as a bad day, or as a good one. */
export function toneOf(clauses: readonly Clause[]): { isHeavy: boolean; isCheerful: boolean } {
	const weighted = clauses.map(sentimentOf).map((one) => (one < 0 ? one * NEGATIVE_WEIGHT : one));
	const total = weighted.reduce((sum, one) => sum + one, 0);
	return { isHeavy: total <= HEAVY, isCheerful: total >= CHEERFUL };
}
