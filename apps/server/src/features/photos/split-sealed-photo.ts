import { Refusal } from '../../refusal';

import type { EncodedPhoto } from './encode-photo';

/** Cuts an upload in two, and looks at neither part. Both are copies, as `bytes` is used again. */
export function splitSealedPhoto(bytes: Buffer, thumbnailBytes: number): EncodedPhoto {
	if (thumbnailBytes >= bytes.length)
		throw new Refusal('invalid', 'The file holds no photo after its thumbnail.');
	return {
		thumbnail: Buffer.from(bytes.subarray(0, thumbnailBytes)),
		full: Buffer.from(bytes.subarray(thumbnailBytes)),
		width: 0,
		height: 0,
	};
}
