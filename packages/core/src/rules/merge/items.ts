import type { Place, Visibility } from '../../contract/entries';
import type { EventFields } from '../../contract/events';
import type { IdeaFields } from '../../contract/ideas';
import type { Letter } from '../../contract/letters';

import { mergeText } from './lines';

/**
 * Every merge takes what my edit was made from, my edit, and what the item says now. `before` is
 * undefined when it is not known, and then nothing that either side has counts as removed.
 */
export type Merge<Content> = (
	before: Content | undefined,
	mine: Content,
	theirs: Content,
) => Content;

/** For plain JSON values, in whatever order their keys are. */
export function isSame(one: unknown, other: unknown): boolean {
	if (!one || !other || typeof one !== 'object' || typeof other !== 'object')
		return one === other;
	const [ones, others] = [new Map(Object.entries(one)), new Map(Object.entries(other))];
	return [...ones.keys(), ...others.keys()].every((key) =>
		isSame(ones.get(key), others.get(key)),
	);
}

/** The value of whoever changed it. Mine, if both did. */
function mergeField<Value>(before: Value | undefined, mine: Value, theirs: Value): Value {
	return isSame(before ?? null, mine) ? theirs : mine;
}

const BESIDE = ' / ';

/** A title is one line, so two new ones stand side by side, each once. */
export const mergeTitle: Merge<string> = (before, mine, theirs) => {
	if (theirs === before) return mine;
	if (mine === before) return theirs;
	const titles = new Set([theirs, mine].flatMap((title) => title.split(BESIDE)));
	return [...titles].filter(Boolean).join(BESIDE);
};

interface HasPath {
	readonly path: string;
}

function mergePhotos<Photo extends HasPath>(
	before: readonly HasPath[],
	mine: readonly Photo[],
	theirs: readonly Photo[],
): Photo[] {
	const isIn = (photos: readonly HasPath[], { path }: HasPath): boolean =>
		photos.some((photo) => photo.path === path);
	return [
		...theirs.filter((photo) => isIn(mine, photo) || !isIn(before, photo)),
		...mine.filter((photo) => !isIn(theirs, photo) && !isIn(before, photo)),
	];
}

/** What the author of an entry can change. */
export interface EntryContent<Photo extends HasPath = HasPath> {
	readonly text: string;
	readonly visibility: Visibility;
	readonly dayKey: string;
	readonly mood: number | null;
	readonly place: Place | null;
	readonly photos: Photo[];
}

export function mergeEntry<Photo extends HasPath>(
	before: EntryContent | undefined,
	mine: EntryContent<Photo>,
	theirs: EntryContent<Photo>,
): EntryContent<Photo> {
	return {
		text: mergeText(before?.text, mine.text, theirs.text),
		visibility: mine.visibility === 'private' ? 'private' : theirs.visibility,
		dayKey: mergeField(before?.dayKey, mine.dayKey, theirs.dayKey),
		mood: mergeField(before?.mood, mine.mood, theirs.mood),
		place: mergeField(before?.place, mine.place, theirs.place),
		photos: mergePhotos(before?.photos ?? [], mine.photos, theirs.photos),
	};
}

type When = Pick<EventFields, 'date' | 'time' | 'timeZone'>;

/** One field: my time in their zone would be a moment that neither chose. */
export function whenOf({ date, time, timeZone }: When): When {
	return { date, time, timeZone };
}

export const mergeEvent: Merge<EventFields> = (before, mine, theirs) => {
	const kind = mergeField(before?.kind, mine.kind, theirs.kind);
	const isStart = mergeField(before?.isStart, mine.isStart, theirs.isStart);
	return {
		kind,
		title: mergeTitle(before?.title, mine.title, theirs.title),
		...mergeField(before && whenOf(before), whenOf(mine), whenOf(theirs)),
		recursYearly: mergeField(before?.recursYearly, mine.recursYearly, theirs.recursYearly),
		organiserId: mergeField(before?.organiserId, mine.organiserId, theirs.organiserId),
		notes: mergeText(before?.notes, mine.notes, theirs.notes),
		isStart: isStart && kind === 'anniversary',
		ideaId: mine.ideaId ?? theirs.ideaId,
	};
};

export const mergeIdea: Merge<IdeaFields> = (before, mine, theirs) => ({
	title: mergeTitle(before?.title, mine.title, theirs.title),
	notes: mergeText(before?.notes, mine.notes, theirs.notes),
	setting: mergeField(before?.setting, mine.setting, theirs.setting),
	cost: mergeField(before?.cost, mine.cost, theirs.cost),
	duration: mergeField(before?.duration, mine.duration, theirs.duration),
});

/** A side that was withdrawn or emptied takes no line out of my edit. */
export const mergeSide: Merge<string> = (before, mine, theirs) =>
	theirs === '' ? mine : mergeText(before, mine, theirs);

/** A memory's title and date, or a question's text. */
export const mergeWording: Merge<{ title: string; date: string }> = (before, mine, theirs) => ({
	title: mergeTitle(before?.title, mine.title, theirs.title),
	date: mergeField(before?.date, mine.date, theirs.date),
});

/** When it opens, and with which event, is one field. */
export const mergeLetter: Merge<
	Pick<Letter, 'text' | 'opensOn' | 'opensAt' | 'eventId' | 'isSurprise'>
> = (before, mine, theirs) => ({
	...mergeField(
		before && { ...before, text: '' },
		{ ...mine, text: '' },
		{ ...theirs, text: '' },
	),
	text: mergeText(before?.text, mine.text, theirs.text),
});
