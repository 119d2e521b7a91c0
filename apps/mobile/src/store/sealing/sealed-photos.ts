import { ROUTES, type PhotoSize } from '@journal/core';
import { NONCE_BYTES, seal, unseal } from '@journal/core/sealing';
import { concatBytes } from '@noble/hashes/utils.js';

import type { AccountContext } from '@/store/engine/account-context';
import { DEVICE_STORAGE, failWith } from '@/store/engine/app-error';
import type { Call } from '@/store/engine/call';
import { suffixOf } from '@/store/engine/photo-names';
import { timedName } from '@/store/engine/records';

export const subjectOf = (size: PhotoSize, entryId: string): string => `${size} ${entryId}`;

/** The entry whose own content names a sealed photo. It opens as a photo of that entry alone. */
export function entryHolding({ getState }: AccountContext, path: string): string | undefined {
	const entries = [...(getState().copy.tables.entry?.values() ?? [])];
	return entries.find(({ photoPaths }) => photoPaths.includes(path))?.id;
}

interface Sending {
	readonly entryId: string;
	readonly file: string;
	readonly call: Call;
	readonly onProgress: (fraction: number) => void;
}

/** Seals a photo of this device and its thumbnail for one entry. Resolves to its path on the server. */
export async function uploadSealedPhoto(
	{ services, keys, userId }: AccountContext,
	{ entryId, file, call, onProgress }: Sending,
): Promise<string> {
	const { photoFiles, random } = services;
	const [key, photo] = [await keys.forSealing(), await photoFiles.read(file)];
	if (!photo) throw DEVICE_STORAGE;
	const sealAs = (size: PhotoSize, bytes: Uint8Array): Uint8Array =>
		seal(key, random.bytes(NONCE_BYTES), subjectOf(size, entryId), bytes);
	const thumbnail = sealAs('thumb', await photoFiles.thumbnailOf(file));

	// A phone uploads only from a file. One that a kill leaves behind is swept like a picked photo.
	const name = timedName(services) + suffixOf(userId);
	const bytes = concatBytes(thumbnail, sealAs('full', photo));
	await photoFiles.write(name, bytes).catch(failWith(DEVICE_STORAGE));
	try {
		const upload = await photoFiles.uploadOf(name);
		if (!upload) throw DEVICE_STORAGE;
		const query = { thumbnailBytes: thumbnail.length };
		return (await call(ROUTES.uploadSealedPhoto, { query, upload, onProgress })).path;
	} finally {
		await photoFiles.remove(name);
	}
}

/** Undefined unless the bytes are that size of a photo of that entry. */
export async function openSealedPhoto(
	{ keys }: AccountContext,
	{ entryId, size }: { readonly entryId: string; readonly size: PhotoSize },
	sealed: Uint8Array,
): Promise<Uint8Array | undefined> {
	return unseal(await keys.all(), subjectOf(size, entryId), sealed);
}
