import sharp from 'sharp';
import { expect, test } from 'vitest';

import { keptSize, photoFault } from './photo-check';

const UNKNOWN = { width: 0, height: 0 };
const noise = () =>
	sharp({
		create: {
			width: 96,
			height: 64,
			channels: 3,
			background: 'grey',
			noise: { type: 'gaussian', mean: 128, sigma: 60 },
		},
	});

const PHOTOS = {
	JPEG: () => noise().jpeg(),
	'progressive JPEG': () => noise().jpeg({ progressive: true }),
	'CMYK JPEG': () => noise().toColourspace('cmyk').jpeg(),
	'rotated JPEG': () => noise().withMetadata({ orientation: 6 }).jpeg(),
	PNG: () => noise().png(),
	WebP: () => noise().webp(),
};

test.each(Object.entries(PHOTOS))('a %s passes whole, and fails cut anywhere', async (_, make) => {
	const bytes = await make().toBuffer();
	expect(photoFault(bytes, UNKNOWN)).toBeNull();
	for (let length = 12; length < bytes.length - 8; length += 1 + Math.floor(length / 20)) {
		expect(photoFault(bytes.subarray(0, length), UNKNOWN)).toBe('damaged');
	}
});

test('a motion photo passes, and the end of a thumbnail does not hide a cut', async () => {
	const jpeg = await noise().jpeg().toBuffer();
	expect(photoFault(Buffer.concat([jpeg, Buffer.alloc(5000, 7)]), UNKNOWN)).toBeNull();
	const thumbnail = Buffer.from([0xff, 0xe1, 0, 8, 0xff, 0xda, 1, 2, 0xff, 0xd9]);
	const cut = Buffer.concat([jpeg.subarray(0, 2), thumbnail, jpeg.subarray(2, -100)]);
	expect(photoFault(cut, UNKNOWN)).toBe('damaged');
});

test('over 100 megapixels is read from the header', async () => {
	const png = await noise().png().toBuffer();
	png.writeUInt32BE(10_000, 16);
	png.writeUInt32BE(10_000, 20);
	expect(photoFault(png, UNKNOWN)).toBeNull();
	png.writeUInt32BE(10_001, 20);
	expect(photoFault(png, UNKNOWN)).toBe('vast');

	const jpeg = await noise().jpeg().toBuffer();
	jpeg.writeUInt32BE(0x7fff7fff, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);
	expect(photoFault(jpeg, UNKNOWN)).toBe('vast');
});

test.each([
	['', 'empty'],
	['<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>', 'drawing'],
	['%PDF-1.7', 'foreign'],
	['\0\0\0\x18ftypheic', null],
])('%j is %s', (content, fault) => {
	expect(photoFault(Buffer.from(content, 'latin1'), UNKNOWN)).toBe(fault);
});

test.each([
	[4032, 3024, 2048, 1536],
	[3024, 4032, 1536, 2048],
	[640, 480, 640, 480],
	[30_000, 2, 2048, 1],
])('%i by %i is kept at %i by %i', (width, height, keptWidth, keptHeight) => {
	expect(keptSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
});
