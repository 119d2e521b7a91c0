import { periodOf, THEME_EVIDENCE, type PeriodKind, type Theme } from '@journal/core';

import type { EntryRow, MoodRow } from '../../../db/tables';

import type { Analysis } from './analyse';
import type { Feeling } from './topic-feelings';
import { LIVING_TOPICS, PARTNER_TOPIC, type Topic } from './topic-lexicon';

export type AnalysedEntry = Analysis & Pick<EntryRow, 'id' | 'author_id' | 'day_key' | 'mood'>;

export type Mood = Pick<MoodRow, 'user_id' | 'day_key' | 'value'>;

interface Mention {
	readonly entry: AnalysedEntry;
	readonly topic: Topic;
	readonly feeling: Feeling;
}

const LOW_MOOD = 3;
const GOOD_MOOD = 6;
const WEEKLY_THEMES_OF_A_KIND = 2;
/** Of equally strong themes, a kind word comes first. */
const KIND_ORDER: readonly Theme['kind'][] = ['lifts', 'drains', 'recurring'];
/** Heavy words about anything else are worry for someone, or a bad review, more often than a drain. */
const MAY_DRAIN: ReadonlySet<Topic> = new Set([
	'work',
	'school',
	'money',
	'chores',
	'home',
	'commuting',
	'travel',
	'sleep',
	'exercise',
]);
/** Praise for these is irony more often than not. */
const NEVER_LIFTS: ReadonlySet<Topic> = new Set(['chores', 'commuting', 'money']);

function weekOf({ day_key }: { readonly day_key: string }): string {
	return periodOf('week', day_key).periodStart;
}

/**
 * No list of words knows "I knew before she said it". So an entry has to show that it is ordinary:
 * by a grumble, glad words or a good mood, or by everyday topics with nobody else in it.
 */
function isOrdinary(entry: AnalysedEntry, dayMood: number | undefined): boolean {
	const { hardship, mood, isHeavy, isCheerful, topics, speaksOfSomeone } = entry;
	if (hardship !== null || (mood !== null && mood <= LOW_MOOD)) return false;
	if (topics.some((one) => one.feeling === 'bad' && MAY_DRAIN.has(one.topic))) return true;
	if (isHeavy) return false;
	if (isCheerful || topics.some((one) => one.feeling === 'good')) return true;
	if ((mood ?? dayMood ?? 0) >= GOOD_MOOD) return true;
	const isEveryday = topics.every(({ topic }) => topic !== 'health' && !LIVING_TOPICS.has(topic));
	return topics.length > 0 && isEveryday && !speaksOfSomeone;
}

/** The Mondays of weeks that get nothing cheerful, since either partner may have had a hardship. */
export function hardWeeksIn(
	entries: readonly AnalysedEntry[],
	moods: readonly Mood[],
): Set<string> {
	const dayMoodOf = ({ author_id, day_key }: AnalysedEntry): number | undefined =>
		moods.find((mood) => mood.user_id === author_id && mood.day_key === day_key)?.value;
	const doubtful = entries.filter((entry) => !isOrdinary(entry, dayMoodOf(entry)));
	const lows = moods.filter(({ value }) => value <= LOW_MOOD);
	return new Set([...doubtful, ...lows].map(weekOf));
}

/** Leaves out what did not happen, and entries about a loss, an illness or a fight. */
export function mentionsIn(entries: readonly AnalysedEntry[]): Mention[] {
	return entries
		.filter(({ hardship }) => hardship === null || hardship === 'low')
		.flatMap((entry) => entry.topics.map((one) => ({ entry, ...one })))
		.filter(({ feeling }) => feeling !== 'absent');
}

/** The mentions with this feeling, by those who have it in half of theirs and seldom the opposite. */
function prevailing(mentions: readonly Mention[], feeling: Feeling, opposite: Feeling): Mention[] {
	const authorIds = [...new Set(mentions.map(({ entry }) => entry.author_id))].filter((id) => {
		const own = mentions.filter(({ entry }) => entry.author_id === id);
		const count = (which: Feeling): number => own.filter((one) => one.feeling === which).length;
		return count(feeling) >= Math.max(own.length / 2, 3 * count(opposite));
	});
	return mentions.filter(
		(one) => one.feeling === feeling && authorIds.includes(one.entry.author_id),
	);
}

function themeFrom(label: Topic, kind: Theme['kind'], behind: readonly Mention[]): Theme[] {
	if (behind.length < THEME_EVIDENCE) return [];
	const entryIds = behind.map(({ entry }) => entry.id);
	const authorIds = [...new Set(behind.map(({ entry }) => entry.author_id))];
	return [{ label, kind, evidenceCount: entryIds.length, entryIds, authorIds }];
}

/** Every theme with enough behind it, the strongest first. A period with a loss in it has none. */
function allThemes(entries: readonly AnalysedEntry[], moods: readonly Mood[]): Theme[] {
	if (entries.some(({ hardship }) => hardship === 'loss')) return [];
	const hardWeeks = hardWeeksIn(entries, moods);
	const mayCheer = ({ entry }: Mention): boolean =>
		!entry.isHeavy && !hardWeeks.has(weekOf(entry));
	const all = mentionsIn(entries);

	function themesOf(topic: Topic): Theme[] {
		const mentions = all.filter((one) => one.topic === topic);
		const glad = NEVER_LIFTS.has(topic) ? [] : prevailing(mentions, 'good', 'bad');
		const lifts = themeFrom(topic, 'lifts', glad.filter(mayCheer));
		// The partner can lift, but is never what drains or what keeps coming back.
		if (topic === PARTNER_TOPIC) return lifts;
		const heavy = MAY_DRAIN.has(topic) ? prevailing(mentions, 'bad', 'good') : [];
		const felt = [...lifts, ...themeFrom(topic, 'drains', heavy)];
		return felt.length > 0 ? felt : themeFrom(topic, 'recurring', mentions);
	}

	const leads = ({ label }: Theme): number =>
		entries.filter((entry) => entry.topics[0]?.topic === label).length;
	return [...new Set(all.map(({ topic }) => topic))]
		.sort()
		.flatMap(themesOf)
		.sort(
			(a, b) =>
				b.evidenceCount - a.evidenceCount ||
				leads(b) - leads(a) ||
				KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind),
		);
}

export function themesFor(
	period: PeriodKind,
	entries: readonly AnalysedEntry[],
	moods: readonly Mood[],
): Theme[] {
	const themes = allThemes(entries, moods);
	if (period === 'month') return themes.slice(0, 1);
	return KIND_ORDER.flatMap((kind) =>
		themes.filter((theme) => theme.kind === kind).slice(0, WEEKLY_THEMES_OF_A_KIND),
	);
}
