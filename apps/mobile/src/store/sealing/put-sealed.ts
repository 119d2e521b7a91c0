import { ROUTES, type PhotoFile, type RecordOf } from '@journal/core';
import {
	isLocked,
	NONCE_BYTES,
	openEntry,
	sealEntry,
	type SealedContent,
} from '@journal/core/sealing';

import { toAppError } from '@/store/engine/app-error';
import type { SendContext } from '@/store/engine/outbox/write-kind';
import { saysTheSame, type Written } from '@/store/entries/entry-content';

type Sending = Pick<SendContext, 'account' | 'call'>;

/** Its photos are sealed ones on the server. Resolves to the entry's new version. */
export async function putSealed(
	id: string,
	content: SealedContent,
	stamp: Partial<SendContext['stamp']>,
	{ account: { keys, services }, call }: Sending,
): Promise<number | undefined> {
	const key = await keys.forSealing();
	const ciphertext = sealEntry(key, services.random.bytes(NONCE_BYTES), id, content);
	const body = { ...stamp, ciphertext, photoPaths: content.photos.map(({ path }) => path) };
	return (await call(ROUTES.putSealedEntry, { params: { id }, body })).version;
}

/**
 * The server cannot tell whether two ciphertexts say the same, so it calls a write stale even when
 * no word has changed. This gives the sealed entry that the write met, and rethrows anything else.
 */
export async function sealedEntryBehind(
	error: unknown,
	id: string,
	{ account, call }: Sending,
): Promise<RecordOf<'entry'> & { version: number }> {
	if (toAppError(error).code !== 'stale') throw error;
	const served = await call(ROUTES.getEntry, { params: { id } });
	const { version, ...entry } = openEntry(await account.keys.all(), { ...served, id });
	if (!served.ciphertext || isLocked(entry) || version === undefined) throw error;
	return { ...entry, version };
}

/** Sealing keeps a photo's size and its place in the entry. Nothing else links the two. */
export function mayBeSealOf(plain: PhotoFile, { width, height }: PhotoFile): boolean {
	return plain.path.endsWith('.jpg') && width === plain.width && height === plain.height;
}

/** It has been sealed since `before`, which gave its photos new paths, and nothing else changed. */
export function wasOnlySealed(before: Written, now: Written): boolean {
	const photos = before.photos.map((photo, at) => {
		const sealed = now.photos[at];
		return sealed && mayBeSealOf(photo, sealed) ? { ...photo, path: sealed.path } : photo;
	});
	return saysTheSame({ ...before, photos }, now);
}
