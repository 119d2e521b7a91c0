import { base64 } from '@scure/base';
import { z } from 'zod';

import { photoFileSchema } from '../contract/photos';
import type { RecordOf } from '../contract/sync';

import { HEADER_BYTES, keyIdOf, seal, unseal, type Key } from './seal';

type Entry = RecordOf<'entry'>;

/** All that a private entry says. It checks no limit, so a later one can't lock an entry out. */
const sealedContentSchema = z.object({
	text: z.string(),
	dayKey: z.string(),
	mood: z.number().nullable(),
	place: z
		.object({ label: z.string(), lat: z.number().optional(), lng: z.number().optional() })
		.nullable(),
	photos: z.array(photoFileSchema),
	createdAt: z.string(),
	/** The plain version that this says the same as, until it is next edited. */
	sealedFrom: z.int().optional(),
});

export type SealedContent = z.infer<typeof sealedContentSchema>;

const subjectOf = (id: string): string => `entry ${id}`;

export function sealEntry(key: Key, nonce: Uint8Array, id: string, content: SealedContent): string {
	const json = JSON.stringify(sealedContentSchema.parse(content));
	return base64.encode(seal(key, nonce, subjectOf(id), new TextEncoder().encode(json)));
}

/** The id of the key that a ciphertext names. Undefined if even that is damaged. */
export function keyIdIn(ciphertext: string): string | undefined {
	try {
		return keyIdOf(base64.decode(ciphertext.slice(0, (HEADER_BYTES / 3) * 4)));
	} catch {
		return undefined;
	}
}

function contentIn(
	keys: readonly Key[],
	id: string,
	ciphertext: string,
): SealedContent | undefined {
	try {
		const plain = unseal(keys, subjectOf(id), base64.decode(ciphertext));
		return plain && sealedContentSchema.parse(JSON.parse(new TextDecoder().decode(plain)));
	} catch {
		return undefined;
	}
}

function saying(entry: Entry, content: SealedContent): Entry {
	return { ...entry, ...content, photoPaths: content.photos.map(({ path }) => path) };
}

/**
 * An entry that opens loses its `ciphertext`. One that does not is locked: it keeps it, and has no
 * `version`, so that no write from this device can replace it.
 */
export function openEntry(keys: readonly Key[], entry: Entry): Entry {
	const {
		ciphertext,
		lockedVersion,
		version = lockedVersion,
		isDamaged: _,
		sealedFrom: __,
		...fields
	} = entry;
	if (ciphertext === undefined) return entry;
	// Whatever the server says of it, a sealed entry is private.
	const own = { ...fields, isSealed: true, visibility: 'private', circleId: null } as const;
	const locked = { ...own, ciphertext, lockedVersion: version };
	const keyId = keyIdIn(ciphertext);
	if (keyId !== undefined && !keys.some(({ id }) => id === keyId)) return locked;
	const content = contentIn(keys, entry.id, ciphertext);
	return content ? saying({ ...own, version }, content) : { ...locked, isDamaged: true };
}

export function isLocked({ ciphertext }: Entry): boolean {
	return ciphertext !== undefined;
}

/** A locked entry goes on saying what this device could last read of it. */
export function keepReadable(entry: Entry, old: Entry): Entry {
	const isKept = isLocked(entry) && old.visibility === 'private' && old.text !== '';
	return isKept ? saying(entry, sealedContentSchema.parse(old)) : entry;
}
