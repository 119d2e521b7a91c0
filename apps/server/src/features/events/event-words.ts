import { rewritten, UNWRITTEN, wordsBy, type Authored } from './authorship';
import type { EventRow } from './tables';

export type Words = Pick<EventRow, 'title' | 'title_authors' | 'notes' | 'notes_authors'>;

function toColumns(title: Authored, notes: Authored): Words {
	return {
		title: title.text,
		title_authors: title.authors,
		notes: notes.text,
		notes_authors: notes.authors,
	};
}

function titleOf(row: Words): Authored {
	return { text: row.title, authors: row.title_authors };
}

function notesOf(row: Words): Authored {
	return { text: row.notes, authors: row.notes_authors };
}

export const NO_WORDS = toColumns(UNWRITTEN, UNWRITTEN);

export function editedWords(
	old: Words,
	{ title, notes }: Pick<Words, 'title' | 'notes'>,
	editorId: string,
): Words {
	return toColumns(
		rewritten(titleOf(old), title, editorId),
		rewritten(notesOf(old), notes, editorId),
	);
}

export function keptWords(row: Words, isKept: (userId: string) => boolean): Words {
	return toColumns(wordsBy(titleOf(row), isKept), wordsBy(notesOf(row), isKept));
}

/** A deleted plan keeps its title only for its line in the roulette's history. */
export function deletedWords(row: Words, isInHistory: boolean): Words {
	return toColumns(isInHistory ? titleOf(row) : UNWRITTEN, UNWRITTEN);
}
