import { fileKind, isVast, LIMITS, PHOTO_FAULTS, type PhotoFault } from '@journal/core';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

import { Refusal } from '../../refusal';

const PROGRESSIVE_PIXELS = 25_000_000;

// Every photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

export interface EncodedPhoto {
	readonly full: Buffer;
	readonly thumbnail: Buffer;
	readonly width: number;
	readonly height: number;
}

function badPhoto(fault: PhotoFault): Refusal {
	return new Refusal('bad_photo', PHOTO_FAULTS[fault]);
}

/** No other kind of file ever reaches a decoder. */
function requirePhotoFormat(bytes: Buffer): void {
	const kind = fileKind(bytes);
	if (kind === 'jpeg' || kind === 'png' || kind === 'webp') return;
	if (kind === 'heic') throw badPhoto('heicUpload');
	throw badPhoto(kind === 'convertible' ? 'foreign' : kind);
}

/** A progressive picture cannot be decoded a strip at a time, so all of it has to fit in memory. */
function requireRoom({ width, height, isProgressive }: Metadata): void {
	if (isVast({ width, height })) throw new Refusal('too_large', PHOTO_FAULTS.vast);
	if (isProgressive && width * height > PROGRESSIVE_PIXELS) {
		throw new Refusal(
			'too_large',
			`A progressive photo can have at most ${PROGRESSIVE_PIXELS / 1e6} megapixels. Send a smaller copy.`,
		);
	}
}

function within(edge: number): ResizeOptions {
	return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true };
}

function damaged(): never {
	throw badPhoto('damaged');
}

/** An upright sRGB JPEG and its thumbnail. Sharp writes no metadata unless it is asked to. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
	requirePhotoFormat(bytes);
	const source = sharp(bytes, { failOn: 'error', limitInputPixels: false });
	requireRoom(await source.metadata().catch(damaged));
	const { data: full, info } = await source
		.autoOrient()
		.resize(within(LIMITS.photoEdge))
		.flatten({ background: '#ffffff' })
		// Optimised coding would save 3% of the file, for three times the memory.
		.jpeg({ quality: 85, optimiseCoding: false })
		.toBuffer({ resolveWithObject: true })
		.catch(damaged);
	const thumbnail = await sharp(full)
		.resize(within(LIMITS.thumbnailEdge))
		.jpeg({ quality: 75 })
		.toBuffer();
	return { full, thumbnail, width: info.width, height: info.height };
}
