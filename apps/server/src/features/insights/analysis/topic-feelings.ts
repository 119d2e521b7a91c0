import {
	ABSENCES,
	COMPLAINTS,
	DOUBTS,
	NEGATIONS,
	NO_JUDGEMENT,
	PRAISE,
	TIREDNESS,
} from './feeling-lexicon';
import type { Clause, Word } from './language';
import { phraseFinder } from './phrases';
import { ACTIVE_TOPICS, LIVING_TOPICS, type Topic } from './topic-lexicon';
import { findCues } from './topics';

/** `absent` is for what was skipped, negated or only planned. */
export type Feeling = 'good' | 'bad' | 'neutral' | 'absent';

type Judgement = 'good' | 'bad' | 'tired' | 'unknown';
type Sign = Judgement | 'negation' | 'absence' | null;

interface Mention {
	readonly topic: Topic;
	/** The position of its cue in the remark. */
	readonly at: number;
	/** False where it only sets the scene, or where the feeling would be someone else's. */
	readonly isJudged: boolean;
	isAbsent: boolean;
	readonly judgements: Judgement[];
}

const setOf = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

const JOINING_WORDS = setOf(`and or then though although yet while whereas because until except
	after before despite when unlike since which instead rather without`);
const SCENE_SETTERS = setOf('after before during over despite until since unlike');
const OTHER_PEOPLE = setOf('you he she they your his her their everyone');
const OWN_SUBJECTS = setOf(`i we it that this there what today tonight yesterday day morning
	afternoon evening night week weekend monday tuesday wednesday thursday friday saturday sunday`);
/** Nouns that bring no new subject into "loved every minute" or "such good fun". */
const EMPTY_NOUNS = setOf('minute second moment bit time today afterwards');
/** Nouns that stand for the topic, as in "an awful day at work". */
const OCCASIONS = setOf(`day days morning afternoon evening night week weekend time hour session
	class lesson shift start chat call visit fun one today`);
/** "I am so sad" is about the writer, whatever came before it. */
const STATE_OF_MIND = /^(?:and |but )?(?:i|we) (?!(?:\w+ly )?(?:loved?|hated?|enjoyed|felt|did)\b)/;
/** How many words may stand between "not" and the word that it turns round. */
const NEGATION_REACH = 3;

const findSigns = phraseFinder<Sign>([
	[PRAISE, 'good'],
	[COMPLAINTS, 'bad'],
	[TIREDNESS, 'tired'],
	[DOUBTS, 'unknown'],
	[NEGATIONS, 'negation'],
	[ABSENCES, 'absence'],
	[NO_JUDGEMENT, null],
]);

const isVerb = ({ pos }: Word): boolean => pos === 'verb' || pos === 'aux';
const isNoun = ({ pos }: Word): boolean => pos === 'noun' || pos === 'propn';

/** Cuts a clause into remarks, at commas and joining words, but never inside a known phrase. */
function remarksOf(clause: Clause): Clause[] {
	const signs = findSigns(clause);
	const inner = new Set(
		[...findCues(clause), ...signs].flatMap(({ start, length }) =>
			Array.from({ length: length - 1 }, (_, offset) => start + offset + 1),
		),
	);
	const signStarts = new Set(signs.map(({ start }) => start));
	const remarks: Word[][] = [];
	clause.forEach((word, at) => {
		const isTherefore = word.text === 'so' && !signStarts.has(at + 1) && !inner.has(at + 1);
		const joins =
			JOINING_WORDS.has(word.text) || (isTherefore && clause[at + 1]?.pos !== 'adv');
		if (at === 0 || word.followsPause || (joins && !inner.has(at))) remarks.push([]);
		remarks.at(-1)?.push(word);
	});
	return remarks;
}

/** What a remark says, and whether it speaks of something that did not happen. */
function readSigns(remark: Clause, cuesAt: readonly number[]) {
	const signs = findSigns(remark);
	const judgements: { at: number; judgement: Judgement }[] = [];
	let isAbsent = false;
	let negatedAt: number | null = null;
	for (const { start: at, length, meanings } of signs) {
		const [sign = null] = meanings;
		if (sign === 'absence') isAbsent = true;
		else if (sign === 'negation') negatedAt = at;
		else if (sign !== null) {
			const from = negatedAt ?? -Infinity;
			const isNegated =
				at - from <= NEGATION_REACH + 1 && !cuesAt.some((cue) => cue > from && cue < at);
			if (isNegated) negatedAt = null;
			// In "terrible weather for our hike", it is the weather that is terrible.
			const next = remark[at + length];
			const describesOther =
				remark[at]?.pos === 'adj' &&
				next?.pos === 'noun' &&
				!OCCASIONS.has(next.text) &&
				!cuesAt.some((cue) => cue >= at && cue <= at + length + 1);
			if (describesOther && sign !== 'unknown') continue;
			// "Not good" is a complaint, but "not bad" is no praise.
			const turned = sign === 'good' ? 'bad' : 'unknown';
			judgements.push({ at, judgement: isNegated ? turned : sign });
		}
	}
	const isSign = (at: number): boolean =>
		signs.some(({ start, length }) => at >= start && at < start + length);
	return { judgements, isAbsent: isAbsent || negatedAt !== null, isSign };
}

/** True for "Sam hated work" and "your job is awful", which are not the writer's feelings. */
function isSomeoneElses(remark: Clause, cueAt: number, isSign: (at: number) => boolean): boolean {
	const before = remark.slice(0, cueAt);
	if (before.some(({ text }) => OTHER_PEOPLE.has(text))) return true;
	const subject = before.slice(0, Math.max(0, before.findIndex(isVerb)));
	if (subject.some(({ text }, at) => OWN_SUBJECTS.has(text) || isSign(at))) return false;
	return subject.some(isNoun);
}

/** True for "it was awful" and "loved every minute", which go on about the remark before. */
function goesOn(remark: Clause, isSign: (at: number) => boolean): boolean {
	const bringsSubject = (word: Word, at: number): boolean =>
		OTHER_PEOPLE.has(word.text) || (isNoun(word) && !isSign(at) && !EMPTY_NOUNS.has(word.text));
	return !remark.some(bringsSubject) && !STATE_OF_MIND.test(remark.map((w) => w.text).join(' '));
}

/** A judgement is about the nearest topic. Praise is also for the company, as in "with Mum". */
function judge(mentions: readonly Mention[], at: number, judgement: Judgement): void {
	const distance = (mention: Mention): number => Math.abs(mention.at - at);
	const least = Math.min(...mentions.map(distance));
	const nearest = new Set(
		mentions.filter((one) => distance(one) === least).map((one) => one.topic),
	);
	for (const mention of mentions) {
		const isNearest = nearest.size === 1 && nearest.has(mention.topic);
		const isCompany = judgement === 'good' && LIVING_TOPICS.has(mention.topic);
		if (isNearest || isCompany) mention.judgements.push(judgement);
	}
}

function mentionsIn(clauses: readonly Clause[], topics: readonly Topic[]): Mention[] {
	const all: Mention[] = [];
	let last: Mention[] = [];
	for (const remark of clauses.flatMap(remarksOf)) {
		const cues = findCues(remark).flatMap(({ start, meanings }) =>
			meanings.flatMap((cue) =>
				cue && topics.includes(cue.topic) ? { ...cue, at: start } : [],
			),
		);
		const { judgements, isAbsent, isSign } = readSigns(
			remark,
			cues.map(({ at }) => at),
		);
		if (cues.length === 0) {
			if (!goesOn(remark, isSign)) last = [];
			for (const mention of last)
				mention.isAbsent ||= isAbsent && mention.judgements.length === 0;
			if (!isAbsent) for (const { judgement } of judgements) judge(last, 0, judgement);
			continue;
		}
		// In "skipped the gym and the laundry", the laundry was skipped too.
		const isListed =
			/^(?:and|or)$/.test(remark[0]?.text ?? '') &&
			judgements.length === 0 &&
			!remark.some(isVerb);
		const isListedAbsent = isListed && last.some((mention) => mention.isAbsent);
		const setsScene = SCENE_SETTERS.has(remark[0]?.text ?? '');
		last = cues.map(({ topic, at }) => ({
			topic,
			at,
			isJudged:
				!SCENE_SETTERS.has(remark[at]?.text ?? '') &&
				!(setsScene && judgements.length === 0) &&
				!isSomeoneElses(remark, at, isSign),
			isAbsent: isAbsent || isListedAbsent,
			judgements: [],
		}));
		for (const { at, judgement } of judgements) judge(last, at, judgement);
		all.push(...last);
	}
	return all;
}

function feelingOf(topic: Topic, mentions: readonly Mention[]): Feeling {
	const said = new Set(
		mentions.flatMap((one) => (one.isJudged && !one.isAbsent ? one.judgements : [])),
	);
	if (said.delete('tired') && !ACTIVE_TOPICS.has(topic)) said.add('bad');
	if (said.size === 1 && said.has('bad')) return 'bad';
	if (said.size === 1 && said.has('good')) return 'good';
	return said.size === 0 && mentions.some((one) => one.isAbsent) ? 'absent' : 'neutral';
}

/** How the writer felt about each topic, from the words about that topic alone. */
export function feelingsAbout(
	topics: readonly Topic[],
	clauses: readonly Clause[],
): { topic: Topic; feeling: Feeling }[] {
	const mentions = mentionsIn(clauses, topics);
	return topics.map((topic) => ({
		topic,
		feeling: feelingOf(
			topic,
			mentions.filter((one) => one.topic === topic),
		),
	}));
}
