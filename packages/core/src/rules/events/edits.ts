import { eventFieldsSchema, type EventFields } from '../../contract/events';

export interface MergedEdit {
	readonly fields: EventFields;
	/** The fields that both changed, each in their own way. */
	readonly clashes: readonly (keyof EventFields)[];
}

/** What the form edits, out of an event or an occurrence. */
export function fieldsOf(event: EventFields): EventFields {
	return eventFieldsSchema.parse(event);
}

/** Their note, then the lines that I added or changed. */
function bothNotes(before: string, mine: string, theirs: string): string {
	const known = new Set([...before.split('\n'), ...theirs.split('\n')]);
	const added = mine.split('\n').filter((line) => !known.has(line));
	return [theirs, ...added].filter((part) => part !== '').join('\n');
}

/** Both titles, for a person to keep or trim. One that holds the other stands alone. */
function bothTitles(mine: string, theirs: string): string {
	if (mine.includes(theirs)) return mine;
	return theirs.includes(mine) ? theirs : `${theirs} / ${mine}`;
}

/**
 * Joins two edits that started from `before`. Each field takes the value of whoever changed it.
 * Where both did, mine stands, except that a title and a note keep the words of both.
 */
export function mergeEdits(
	before: EventFields,
	mine: EventFields,
	theirs: EventFields,
): MergedEdit {
	const names = eventFieldsSchema.keyof().options;
	const changed = names.filter((name) => mine[name] !== before[name]);
	const clashes = changed.filter((name) => ![before[name], mine[name]].includes(theirs[name]));
	const fields = fieldsOf({
		...theirs,
		...Object.fromEntries(changed.map((name) => [name, mine[name]])),
	});
	if (clashes.includes('title')) fields.title = bothTitles(mine.title, theirs.title);
	if (clashes.includes('notes')) fields.notes = bothNotes(before.notes, mine.notes, theirs.notes);
	return { fields, clashes };
}
