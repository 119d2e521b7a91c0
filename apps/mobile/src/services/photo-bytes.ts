import { LIMITS } from '@journal/core';

import { dropPicked, readPicked, toJpeg } from '@/services/photo-decoder';

const THUMBNAIL_QUALITY = 0.75;

export async function thumbnailAt(photoUri: string): Promise<Uint8Array> {
	const { uri } = await toJpeg(photoUri, THUMBNAIL_QUALITY, LIMITS.thumbnailEdge);
	return readPicked(uri).finally(() => dropPicked(uri));
}

export async function bytesOfReply(response: Response): Promise<Uint8Array | null> {
	if (response.status === 404) return null;
	if (!response.ok) throw new Error('The answer is not a photo.');
	return new Uint8Array(await response.arrayBuffer());
}
