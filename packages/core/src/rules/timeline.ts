import type { Entry } from '../contract/entries';
import type { OccurrenceTime } from '../contract/events';
import type { MoodLog } from '../contract/moods';
import type { Reveal } from '../contract/reveals';

export type DatedEntry = Pick<Entry, 'id' | 'dayKey' | 'createdAt'>;
type DatedMood = Pick<MoodLog, 'userId' | 'dayKey'>;
export type DatedReveal = Pick<Reveal, 'id' | 'kind' | 'revealedOn' | 'revealedAt'>;
type DatedEvent = Pick<OccurrenceTime, 'occursOn'>;

/** All that one day of a circle holds. The app keeps whole records in it, the server less. */
export interface DayOf<AnEntry, AMood, AReveal, AnEvent> {
	readonly dayKey: string;
	/** Newest first. */
	readonly entries: AnEntry[];
	readonly moods: AMood[];
	/** In the order in which they were revealed. */
	readonly memories: AReveal[];
	/** In the order in which they were given. */
	readonly events: AnEvent[];
}

function compare(one: string, other: string): number {
	return Number(one > other) - Number(one < other);
}

export function newestEntryFirst(one: DatedEntry, other: DatedEntry): number {
	return (
		compare(other.dayKey, one.dayKey) ||
		compare(other.createdAt, one.createdAt) ||
		compare(other.id, one.id)
	);
}

function firstRevealedFirst(one: DatedReveal, other: DatedReveal): number {
	return compare(one.revealedAt ?? '', other.revealedAt ?? '') || compare(one.id, other.id);
}

export function emptyDay(dayKey: string): DayOf<never, never, never, never> {
	return { dayKey, entries: [], moods: [], memories: [], events: [] };
}

/** Puts a circle's shared things on their days, and returns those days, newest first. */
export function daysOf<
	AnEntry extends DatedEntry,
	AMood extends DatedMood,
	AReveal extends DatedReveal,
	AnEvent extends DatedEvent,
>(things: {
	readonly entries: Iterable<AnEntry>;
	readonly moods: Iterable<AMood>;
	readonly reveals: Iterable<AReveal>;
	readonly events: Iterable<AnEvent>;
}): DayOf<AnEntry, AMood, AReveal, AnEvent>[] {
	const days = new Map<string, DayOf<AnEntry, AMood, AReveal, AnEvent>>();
	function dayOf(dayKey: string): DayOf<AnEntry, AMood, AReveal, AnEvent> {
		const known = days.get(dayKey);
		if (known) return known;
		const day = emptyDay(dayKey);
		days.set(dayKey, day);
		return day;
	}

	for (const entry of things.entries) dayOf(entry.dayKey).entries.push(entry);
	for (const mood of things.moods) dayOf(mood.dayKey).moods.push(mood);
	for (const event of things.events) dayOf(event.occursOn).events.push(event);
	for (const reveal of things.reveals) {
		if (reveal.kind === 'memory' && reveal.revealedOn)
			dayOf(reveal.revealedOn).memories.push(reveal);
	}
	for (const { entries, moods, memories } of days.values()) {
		if (entries.length > 1) entries.sort(newestEntryFirst);
		if (moods.length > 1) moods.sort((one, other) => compare(one.userId, other.userId));
		if (memories.length > 1) memories.sort(firstRevealedFirst);
	}
	return [...days.values()].sort((one, other) => compare(other.dayKey, one.dayKey));
}
