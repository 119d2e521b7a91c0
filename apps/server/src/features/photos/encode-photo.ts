import { LIMITS } from '@journal/core';
import sharp, { type ResizeOptions } from 'sharp';

import { Refusal } from '../../refusal';

const THUMBNAIL_EDGE = 480;
const FORMATS = 'Use a JPEG, PNG or WebP photo.';

// Every photo is decoded once, so a cache would only hold memory.
sharp.cache(false);

export interface EncodedPhoto {
	readonly full: Buffer;
	readonly thumbnail: Buffer;
	readonly width: number;
	readonly height: number;
}

function badPhoto(message: string): Refusal {
	return new Refusal('bad_photo', message);
}

/** Goes by the first bytes, so that no other kind of file ever reaches a decoder. */
function requirePhotoFormat(bytes: Buffer): void {
	const head = bytes.toString('latin1', 0, 1024);
	if (/^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head)) return;
	if (bytes.length === 0) throw badPhoto('That file is empty.');
	if (/<svg/i.test(head)) throw badPhoto(`That is an SVG drawing, not a photo. ${FORMATS}`);
	if (/^.{4}ftyp(hei|hev|mif1)/s.test(head))
		throw badPhoto(`The server can’t read HEIC. ${FORMATS}`);
	throw badPhoto(`That file isn’t a photo we can read. ${FORMATS}`);
}

function within(edge: number): ResizeOptions {
	return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true };
}

function damaged(): never {
	throw badPhoto('That photo is damaged or cut short. Try another copy of it.');
}

/** An upright sRGB JPEG and its thumbnail. Sharp writes no metadata unless it is asked to. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
	requirePhotoFormat(bytes);
	const source = sharp(bytes, { failOn: 'error', limitInputPixels: false });
	const { width, height } = await source.metadata().catch(damaged);
	if (width * height > LIMITS.photoPixels) {
		throw new Refusal(
			'too_large',
			`That photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`,
		);
	}
	const { data: full, info } = await source
		.autoOrient()
		.resize(within(LIMITS.photoEdge))
		.flatten({ background: '#ffffff' })
		.jpeg({ quality: 85 })
		.toBuffer({ resolveWithObject: true })
		.catch(damaged);
	const thumbnail = await sharp(full)
		.resize(within(THUMBNAIL_EDGE))
		.jpeg({ quality: 75 })
		.toBuffer();
	return { full, thumbnail, width: info.width, height: info.height };
}
