import { isSealedPhoto, photoAllowance, type EntryBody } from '@journal/core';

import { Refusal } from '../../refusal';

import type { ShownEntry } from './entry-queries';

/** A sealed entry is saved as a private one that says nothing, with its ciphertext. */
export type Saved = EntryBody & { readonly ciphertext?: string; readonly isBatched?: boolean };

/** An entry keeps the photos that it got under premium, but gains none beyond the allowance. */
export function requirePhotoRoom(
	paths: readonly string[],
	before: readonly string[],
	premium: boolean,
): void {
	const isKept = (path: string): boolean =>
		before.includes(path) ||
		// Sealing an entry, or sharing a sealed one, uploads each of its photos anew.
		before.some((old) => isSealedPhoto(old) !== isSealedPhoto(path));
	if (paths.length <= photoAllowance(premium)) return;
	if (paths.length <= before.length && paths.every(isKept)) return;
	throw new Refusal(
		'premium_required',
		'Free circles add one photo to an entry. Premium allows five.',
	);
}

export function requireSealKept(old: ShownEntry | undefined, body: Saved): void {
	const isSealed = body.ciphertext !== undefined;
	if (body.photoPaths?.some((path) => isSealedPhoto(path) !== isSealed))
		throw new Refusal(
			'invalid',
			'A sealed entry takes sealed photos, and no other entry does.',
		);
	// A program that knows nothing of sealing sees an empty entry, and must not save over it.
	if (old?.ciphertext && !isSealed && body.visibility === 'private')
		throw new Refusal('conflict', 'This entry is sealed. Change it in an up-to-date app.');
}
