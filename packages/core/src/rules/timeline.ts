import type { Entry } from '../contract/entries';
import type { Occurrence } from '../contract/events';
import type { Letter } from '../contract/letters';
import type { MoodLog } from '../contract/moods';
import type { Reveal } from '../contract/reveals';

import { compareText } from './text';

export type DatedEntry = Pick<Entry, 'id' | 'dayKey' | 'createdAt'>;
type DatedMood = Pick<MoodLog, 'userId' | 'dayKey'>;
export type DatedReveal = Pick<Reveal, 'id' | 'kind' | 'revealedOn' | 'revealedAt'> & {
	/** The day that a memory tells of. */
	readonly date?: string | null;
};
type DatedLetter = Pick<Letter, 'id' | 'opensOn' | 'createdAt'>;
type DatedEvent = Pick<Occurrence, 'occursOn' | 'recursYearly'>;

/** All that one day of a circle holds. The app keeps whole records in it, the server less. */
export interface DayOf<AnEntry, AMood, AReveal, AnEvent, ALetter> {
	readonly dayKey: string;
	/** Newest first. */
	readonly entries: AnEntry[];
	readonly moods: AMood[];
	/** Memories and questions are each in the order in which they were revealed. */
	readonly memories: AReveal[];
	readonly questions: AReveal[];
	/** In the order in which they were given. */
	readonly events: AnEvent[];
	/** Those that have opened, in the order in which they were written. */
	readonly letters: ALetter[];
}

export function newestEntryFirst(one: DatedEntry, other: DatedEntry): number {
	return (
		compareText(other.dayKey, one.dayKey) ||
		compareText(other.createdAt, one.createdAt) ||
		compareText(other.id, one.id)
	);
}

export function firstRevealedFirst(one: DatedReveal, other: DatedReveal): number {
	return (
		compareText(one.revealedAt ?? '', other.revealedAt ?? '') || compareText(one.id, other.id)
	);
}

export function firstLetterFirst(one: DatedLetter, other: DatedLetter): number {
	return compareText(
		one.opensOn + one.createdAt + one.id,
		other.opensOn + other.createdAt + other.id,
	);
}

/** The day of the reveal, and the earlier day that a memory tells of. None before the reveal. */
export function daysShowing({ revealedOn, date }: DatedReveal): string[] {
	if (!revealedOn) return [];
	return date && date < revealedOn ? [revealedOn, date] : [revealedOn];
}

/** A yearly event in a year before the day on which the journal `began`. */
export function predatesJournal({ recursYearly, occursOn }: DatedEvent, began: string): boolean {
	return recursYearly && occursOn < began;
}

export function emptyDay(dayKey: string): DayOf<never, never, never, never, never> {
	return { dayKey, entries: [], moods: [], memories: [], questions: [], events: [], letters: [] };
}

/**
 * Puts a circle's shared things on their days, and returns those days, newest first. An event that
 * predates the journal joins a day that holds something else, but makes none.
 */
export function daysOf<
	AnEntry extends DatedEntry,
	AMood extends DatedMood,
	AReveal extends DatedReveal,
	AnEvent extends DatedEvent,
	ALetter extends DatedLetter,
>(
	things: {
		readonly entries: Iterable<AnEntry>;
		readonly moods: Iterable<AMood>;
		readonly reveals: Iterable<AReveal>;
		readonly events: readonly AnEvent[];
		readonly letters: readonly ALetter[];
	},
	began: string,
): DayOf<AnEntry, AMood, AReveal, AnEvent, ALetter>[] {
	const days = new Map<string, DayOf<AnEntry, AMood, AReveal, AnEvent, ALetter>>();
	function dayOf(dayKey: string): DayOf<AnEntry, AMood, AReveal, AnEvent, ALetter> {
		const known = days.get(dayKey);
		if (known) return known;
		const day = emptyDay(dayKey);
		days.set(dayKey, day);
		return day;
	}

	for (const entry of things.entries) dayOf(entry.dayKey).entries.push(entry);
	for (const mood of things.moods) dayOf(mood.dayKey).moods.push(mood);
	for (const reveal of things.reveals) {
		const list = reveal.kind === 'memory' ? 'memories' : 'questions';
		for (const dayKey of daysShowing(reveal)) dayOf(dayKey)[list].push(reveal);
	}
	for (const letter of [...things.letters].sort(firstLetterFirst))
		dayOf(letter.opensOn).letters.push(letter);
	for (const event of things.events) if (!predatesJournal(event, began)) dayOf(event.occursOn);
	for (const event of things.events) days.get(event.occursOn)?.events.push(event);
	for (const { entries, moods, memories, questions } of days.values()) {
		if (entries.length > 1) entries.sort(newestEntryFirst);
		if (moods.length > 1) moods.sort((one, other) => compareText(one.userId, other.userId));
		if (memories.length > 1) memories.sort(firstRevealedFirst);
		if (questions.length > 1) questions.sort(firstRevealedFirst);
	}
	return [...days.values()].sort((one, other) => compareText(other.dayKey, one.dayKey));
}
