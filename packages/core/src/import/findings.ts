import { entryBodySchema, type Place } from '../contract/entries';
import { instantField } from '../contract/fields';

/** A photo's file in the archive. */
export interface FoundPhoto {
	readonly file: string;
	/** The id of the entry for which the file was sealed. */
	readonly sealedFor?: string;
}

/** An entry of another journal, in this one's terms. */
export interface FoundEntry {
	/** The same whenever this entry is read, from any export. */
	readonly key: string;
	/** Its id in the journal that it was exported from, if that was one of ours. */
	readonly originalId?: string;
	/** Its text, in as many parts as the limit of length asks for. */
	readonly parts: readonly string[];
	readonly dayKey: string;
	readonly writtenAt: string;
	readonly mood: number | null;
	readonly place: Place | null;
	readonly photos: readonly FoundPhoto[];
	/** Its text only stands in for the words that it lacks. */
	readonly isCaption?: boolean;
	/** It goes to Just for me, whatever is chosen. */
	readonly isPrivate: boolean;
}

/** Something that does not come in, or in the case of `zone` comes in on a guessed day. */
export interface Omission {
	readonly kind:
		| 'video'
		| 'audio'
		| 'pdf'
		| 'photo'
		| 'empty'
		| 'unreadable'
		| 'locked'
		| 'partner'
		| 'file'
		| 'section'
		| 'zone';
	/** What a person could look for in the file. */
	readonly name?: string;
	readonly dayKey?: string;
}

export type Finding = FoundEntry | Omission;

/** What a reader knows of the archive around its file. */
export interface ReadContext {
	/** The archive's name for a usable photo at this path from the file's folder. */
	photoAt(path: string): string | undefined;
}

const fieldsSchema = entryBodySchema
	.pick({ dayKey: true, mood: true, place: true })
	.extend({ writtenAt: instantField });

/** The server would take its day, time, mood and place. */
export function isAcceptable(entry: FoundEntry): boolean {
	return fieldsSchema.safeParse(entry).success;
}

/** No database keeps a NUL, or half a surrogate pair. */
export function storable(text: string): string {
	return text.replace(/[\0\p{Surrogate}]/gu, '\ufffd');
}
