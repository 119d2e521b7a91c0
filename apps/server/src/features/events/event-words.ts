import { isBlank, lineOrigins, linesOf } from '@journal/core';
import { z } from 'zod';

import type { EventRow } from './tables';

/**
 * Both partners edit one title and one note, yet deleting an account removes only that person's
 * words. So the title, and each line of the note, belong to whoever last changed it.
 */
export type Words = Pick<EventRow, 'title' | 'title_by' | 'notes' | 'notes_by'>;

export const NO_WORDS: Words = { title: '', title_by: null, notes: '', notes_by: '[]' };

const ownersSchema = z.array(z.string());

export function ownersOf({ notes_by }: Pick<Words, 'notes_by'>): string[] {
	return ownersSchema.parse(JSON.parse(notes_by));
}

/** For each line of `notes`, its owner in `source`, if it stands there unchanged. */
function ownersIn(source: Words, notes: string): (string | undefined)[] {
	const owners = ownersOf(source);
	return lineOrigins(source.notes, notes).map((at) => (at === undefined ? at : owners[at]));
}

/** What is taken unchanged from the `copied` idea or plan stays its writer's. */
export function editedWords(
	old: Words,
	{ title, notes }: Pick<Words, 'title' | 'notes'>,
	editorId: string,
	copied = NO_WORDS,
): Words {
	const copiedOwners = ownersIn(copied, notes);
	const owners = ownersIn(old, notes).map((owner, at) => owner ?? copiedOwners[at] ?? editorId);
	const titled = [old, copied].find((source) => source.title === title);
	return {
		title,
		title_by: titled ? titled.title_by : editorId,
		notes,
		notes_by: JSON.stringify(owners),
	};
}

/** The title and the lines whose owner passes `isKept`. */
export function keptWords(row: Words, isKept: (userId: string) => boolean): Words {
	const owners = ownersOf(row);
	const all = linesOf(row.notes).map((text, at) => ({ text, by: owners[at] ?? '' }));
	const kept = all.filter(({ by }) => isKept(by));
	const hasWords = kept.map(({ text }) => !isBlank(text));
	// Blank lines at either end only set these lines apart from the ones that went.
	const lines =
		kept.length === all.length
			? all
			: kept.slice(hasWords.indexOf(true), hasWords.lastIndexOf(true) + 1);
	const { title, title_by } = row.title_by !== null && isKept(row.title_by) ? row : NO_WORDS;
	return {
		title,
		title_by,
		notes: lines.map(({ text }) => text).join('\n'),
		notes_by: JSON.stringify(lines.map(({ by }) => by)),
	};
}

/** A deleted plan keeps its title only for its line in the roulette's history. */
export function deletedWords({ title, title_by }: Words, isInHistory: boolean): Words {
	return isInHistory ? { ...NO_WORDS, title, title_by } : NO_WORDS;
}
