// The id of an imported entry is a UUID in three parts, so that no list of them has to be kept:
// - The stem comes from the account and the source entry. It shows what is there already.
// - The mark is random, and the same throughout one import. It shows what an undo removes, and
//   gives a second import new ids, since the server never takes a deleted one again.
// - The check comes from the words and a secret of that import. It shows whether the entry was
//   edited, and keeps a partner who has the same file from guessing the id of a private entry.
import type { Visibility } from '@journal/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Written } from '@/store/entries/entry-content';
import { uuidFrom } from '@/utils/uuid';

const [STEM_END, MARK_END] = [18, 28];

const hashOf = (...parts: unknown[]): Uint8Array => sha256(utf8ToBytes(JSON.stringify(parts)));

export const stemIn = (id: string): string => id.slice(0, STEM_END);
export const markIn = (id: string): string => id.slice(STEM_END, MARK_END);

export function stemOf(userId: string, sourceKey: string): string {
	return stemIn(uuidFrom(hashOf(userId, sourceKey).subarray(0, 16)));
}

/** Private entries have a mark of their own, which the partner has never seen. */
export function markOf(secret: string, visibility: Visibility): string {
	return markIn(uuidFrom(hashOf(secret, visibility).subarray(0, 16)));
}

export function marksOf(secret: string): string[] {
	return [markOf(secret, 'private'), markOf(secret, 'shared')];
}

function checkOf(secret: string, stem: string, entry: Written): string {
	const { text, visibility, dayKey, mood = null, place, photos } = entry;
	const label = Object(place).label ?? null;
	const hash = hashOf(secret, stem, text, visibility, dayKey, mood, label, photos.length);
	return bytesToHex(hash.subarray(0, 4));
}

export function importedId(secret: string, stem: string, entry: Written): string {
	return stem + markOf(secret, entry.visibility) + checkOf(secret, stem, entry);
}

/** It says what it said when the import with this secret brought it. */
export function isAsImported(secret: string, entry: Written & { readonly id: string }): boolean {
	return entry.id.slice(MARK_END) === checkOf(secret, stemIn(entry.id), entry);
}

/** The same for the same entries, whatever the file is called and however it is packed. */
export function fingerprintOf(stems: readonly string[]): string {
	return bytesToHex(hashOf([...stems].sort()).subarray(0, 16));
}
