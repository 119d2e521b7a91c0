import { keptSize } from '@journal/core';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedPhoto } from './device-services';
import { pickedFolder } from './picked-folder';

export function readPicked(uri: string): Promise<Uint8Array> {
	return new File(uri).bytes();
}

/** Where the decoder can read them, until `dropPicked`. It goes with the picked archive's folder. */
export function uriOfBytes(bytes: Uint8Array): string {
	// The system's decoder keeps pictures by address, so no two may share a name.
	const file = new File(pickedFolder(), randomUUID());
	file.create({ intermediates: true });
	file.write(bytes);
	return file.uri;
}

/** An upright JPEG without metadata. The size comes from the decoder, which applies the rotation. */
export async function toJpeg(uri: string, quality: number, edge?: number): Promise<PickedPhoto> {
	const context = ImageManipulator.manipulate(uri);
	const original = await context.renderAsync();
	const kept = await context.resize(keptSize(original, edge)).renderAsync();
	try {
		return await kept.saveAsync({ format: SaveFormat.JPEG, compress: quality });
	} finally {
		[kept, original, context].forEach((native) => native.release());
	}
}

/** The picker's copy still holds the photo's metadata. */
export function dropPicked(uri: string): void {
	// Android hands over a file of unknown type as the user's own, not as a copy.
	if (!uri.startsWith('file://')) return;
	const copy = new File(uri);
	if (copy.exists) copy.delete();
}
