import { randomBytes, randomUUID } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { samplePicture, uploadSample } from '../../test/sample-photo';
import { useServer } from '../../test/use-server';
import { HOUR_MS } from '../../time';

const server = await useServer();
const open = (url) => server.anonymous.inject({ url });
const status = async (url) => (await open(url)).statusCode;

async function roundTrip(bytes) {
	const person = await server.signIn();
	const { path } = (await person.upload(bytes)).json();
	const [photo] = (await person.write({ visibility: 'private', photoPaths: [path] })).photos;
	return { photo, served: (await open(photo.url)).rawPayload };
}

async function redCorner(bytes) {
	const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
	const [right, bottom] = [info.width - 10, info.height - 10];
	const corners = {
		'top left': [10, 10],
		'top right': [right, 10],
		'bottom right': [right, bottom],
		'bottom left': [10, bottom],
	};
	return Object.keys(corners).filter(
		(name) => data[(corners[name][1] * info.width + corners[name][0]) * 3] > 150,
	);
}

describe('uploading', () => {
	test.each([
		[1, 'top left'],
		[2, 'top right'],
		[3, 'bottom right'],
		[4, 'bottom left'],
		[5, 'top left'],
		[6, 'top right'],
		[7, 'bottom right'],
		[8, 'bottom left'],
	])(
		'orientation %i with GPS tags is stored upright, with no metadata',
		async (orientation, corner) => {
			const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } };
			const original = await samplePicture()
				.withMetadata({ orientation })
				.withExifMerge(gps)
				.jpeg()
				.toBuffer();
			expect(await sharp(original).metadata()).toMatchObject({
				orientation,
				exif: expect.any(Buffer),
			});
			const { photo, served } = await roundTrip(original);
			expect([photo.width, photo.height]).toEqual(orientation < 5 ? [120, 80] : [80, 120]);
			expect(await redCorner(served)).toEqual([corner]);
			for (const bytes of [served, (await open(photo.thumbnailUrl)).rawPayload]) {
				const { exif, xmp, iptc, icc } = await sharp(bytes).metadata();
				expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
			}
		},
	);

	test.each([
		['PNG', (picture) => picture.png()],
		['WebP', (picture) => picture.webp()],
		['CMYK JPEG', (picture) => picture.toColourspace('cmyk').jpeg()],
		['progressive JPEG', (picture) => picture.jpeg({ progressive: true })],
	])('a large %s becomes a JPEG of 2048 px', async (_, encode) => {
		const plain = await samplePicture(3000, 1500).removeAlpha().png().toBuffer();
		const { served } = await roundTrip(await encode(sharp(plain)).toBuffer());
		expect(await sharp(served).metadata()).toMatchObject({
			format: 'jpeg',
			space: 'srgb',
			width: 2048,
			height: 1024,
		});
		expect(await redCorner(served)).toEqual(['top left']);
	});

	const noise = () =>
		sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });
	const half = (bytes) => bytes.subarray(0, bytes.length / 2);
	const huge = { create: { width: 10_001, height: 10_000, channels: 3, background: '#fff' } };

	test.each([
		['empty', 400, async () => Buffer.alloc(0)],
		['cut short', 400, async () => half(await noise().jpeg().toBuffer())],
		['cut short', 400, async () => half(await noise().png().toBuffer())],
		['cut short', 400, async () => half(await noise().webp().toBuffer())],
		['isn’t a photo', 400, async () => Buffer.from('Dear diary')],
		['SVG', 400, async () => Buffer.from('<?xml version="1.0"?><svg width="9" height="9"/>')],
		['HEIC', 400, async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0')],
		['25 MB', 413, async () => Buffer.alloc(25 * 2 ** 20 + 1)],
		['100 megapixels', 413, () => sharp(huge).jpeg({ optimiseCoding: false }).toBuffer()],
	])('the refusal says "%s"', async (cause, statusCode, make) => {
		const response = await (await server.signIn()).upload(await make());
		expect([response.statusCode, response.json().error.message]).toEqual([
			statusCode,
			expect.stringContaining(cause),
		]);
	});

	test('a photo is usable only by its uploader', async () => {
		const { a, b } = await server.pair();
		for (const path of [await uploadSample(a), `${randomUUID()}.jpg`]) {
			await expect(b.write({ photoPaths: [path] })).rejects.toThrow(/400.*photo_missing/);
		}
	});

	test('one photo on free, five on premium, and extra ones stay after premium ends', async () => {
		const { a, b } = await server.pair();
		const paths = await Promise.all(Array.from({ length: 6 }, () => uploadSample(b)));
		await expect(b.write({ photoPaths: paths.slice(0, 2) })).rejects.toThrow(
			/403.*premium_required/,
		);
		await a.setPremium(true);
		await expect(b.write({ photoPaths: paths })).rejects.toThrow(/400.*at most 5/);
		const { id } = await b.write({ photoPaths: paths.slice(0, 5) });

		await a.setPremium(false);
		const edited = await b.write(
			{ text: 'Edited', photoPaths: paths.slice(0, 4), baseVersion: 1 },
			id,
		);
		expect(edited.photos).toHaveLength(4);
		await expect(
			b.write({ photoPaths: paths.slice(2), baseVersion: edited.version }, id),
		).rejects.toThrow('403');
	});
});

describe('links', () => {
	async function sharedPhoto() {
		const { a, b } = await server.pair();
		const entry = await a.write({ photoPaths: [await uploadSample(a)] });
		const { url } = (await b.call('getEntry', { params: entry })).photos[0];
		expect(await status(url)).toBe(200);
		return { a, b, entry, url };
	}

	test('need their signature, and expire within a day', async () => {
		const { url } = await sharedPhoto();
		expect(await status(url.split('?')[0])).toBe(404);
		expect(await status(url.replace(/sig=.{4}/, 'sig=AAAA'))).toBe(404);
		expect(await status(url.replace('expires=', 'expires=9'))).toBe(404);
		server.advance(DAY_MS);
		expect(await status(url)).toBe(404);
	});

	test('are given for what the caller may see, and the rest looks unknown', async () => {
		const { a, b, entry } = await sharedPhoto();
		const [secret, loose] = [await uploadSample(a), await uploadSample(a)];
		await a.write({ visibility: 'private', photoPaths: [secret] });
		const paths = [secret, loose, `${randomUUID()}.jpg`, ...entry.photoPaths].join();
		const linked = async (person) =>
			(await person.call('linkPhotos', { query: { paths } })).items;

		const [shared, ...others] = await linked(b);
		expect([shared.path, others]).toEqual([entry.photoPaths[0], []]);
		expect([await status(shared.url), await status(shared.thumbnailUrl)]).toEqual([200, 200]);
		expect((await linked(a)).map(({ path }) => path)).toEqual([secret, shared.path]);
		expect(await linked(await server.signIn())).toEqual([]);
		const tooMany = { paths: Array(51).fill(secret).join() };
		expect(await a.outcome('linkPhotos', { query: tooMany })).toBe('400 invalid');
	});

	test.each([
		[
			'made private',
			({ a, entry }) =>
				a.write({ ...entry, visibility: 'private', baseVersion: 1 }, entry.id),
		],
		['deleted', ({ a, entry }) => a.call('deleteEntry', { params: entry })],
		['without the photo', ({ a, entry }) => a.write({ baseVersion: 1 }, entry.id)],
		['in a circle that the viewer left', ({ b }) => b.call('leaveCircle')],
	])('stop working when the entry is %s', async (_, change) => {
		const shared = await sharedPhoto();
		await change(shared);
		expect(await status(shared.url)).toBe(404);
	});
});

test('photos that no entry holds are gone within a day, and the rest stay', async () => {
	const { a } = await server.pair();
	const [orphan, dropped, kept] = await Promise.all([1, 2, 3].map(() => uploadSample(a)));
	await a.write({ photoPaths: [kept] });
	const doomed = [
		await a.write({ photoPaths: [kept] }),
		await a.write({ photoPaths: [dropped] }),
	];
	async function storedAfterADay() {
		server.advance(DAY_MS - HOUR_MS / 2);
		await server.jobs.drain();
		return Promise.all(
			[orphan, dropped, kept].map(
				async (path) => (await server.ctx.photos.get(path)) !== null,
			),
		);
	}
	expect(await storedAfterADay()).toEqual([false, true, true]);
	for (const entry of doomed) await a.call('deleteEntry', { params: entry });
	expect(await storedAfterADay()).toEqual([false, false, true]);
});
