import type { PhotoSize } from '@journal/core';
import { expect, test } from 'vitest';

import { serverFileOf, suffixOf } from '@/store/engine/photo-names';
import { MOST_SEEN_PHOTOS } from '@/store/photos/seen-photos';

import { uploadSample } from '../../../server/src/test/sample-photo';
import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, onServer, pickPhoto, SAMPLE_JPEG, write } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const HOUR_MS = 3_600_000;

/** What an image view would be given for each photo. */
async function show(device: TestDevice, paths: string[], size: PhotoSize = 'thumb') {
	const uris: (string | undefined)[] = paths.map(() => undefined);
	const { load } = device.runtime.account().photos;
	paths.forEach((path, at) => load({ path, size, onReady: (uri) => (uris[at] = uri) }));
	await device.settle();
	return uris;
}

const FILE = expect.stringMatching(/^file:/);
const photoRequests = ({ requests }: TestDevice) =>
	requests.filter(({ method, url }) => method === 'GET' && url.includes('/photo'));

test('photos in view share one request for links, and then show offline', async () => {
	const { a, b } = await server.pair();
	const paths = [await uploadSample(b), await uploadSample(b), await uploadSample(b)];
	for (const path of paths) await b.write({ photoPaths: [path] });
	const phone = await deviceOf(server, a);
	const scrolledPast = { path: paths[2], size: 'thumb', onReady() {} } as const;
	phone.runtime.account().photos.load(scrolledPast)();
	expect(await show(phone, [paths[0], paths[1], paths[0]])).toEqual([FILE, FILE, FILE]);
	expect(photoRequests(phone)).toHaveLength(3);

	phone.setOnline(false);
	phone.kill();
	await phone.settle(48 * HOUR_MS);
	await phone.launch();
	expect(await show(phone, paths)).toEqual([FILE, FILE, undefined]);
});

test('an uploaded photo is never fetched, and can be uploaded again', async () => {
	const { a } = await server.pair();
	const phone = await deviceOf(server, a);
	await write(phone, { photos: [await pickPhoto(phone)] });
	await phone.settle(2 * HOUR_MS);
	await phone.launch();
	await phone.settle();
	expect([...phone.disk.files.values()]).toEqual([SAMPLE_JPEG]);

	const [photo] = (await onServer(a))[0].photos;
	expect(await show(phone, [photo.path])).toEqual([FILE]);
	expect(await show(phone, [photo.path], 'full')).toEqual([FILE]);
	expect(photoRequests(phone)).toEqual([]);
});

test('past the limit the least recently seen photo goes, and an unsent one never', async () => {
	const { a, b } = await server.pair();
	const paths = [await uploadSample(b), await uploadSample(b)];
	for (const path of paths) await b.write({ photoPaths: [path] });
	const phone = await deviceOf(server, a);
	await show(phone, paths);
	await phone.settle(HOUR_MS);
	phone.setOnline(false);
	const unsent = await pickPhoto(phone);
	await write(phone, { photos: [unsent] });
	await phone.launch();
	await phone.settle(2 * HOUR_MS);

	for (let count = 1; count < MOST_SEEN_PHOTOS; count++) {
		const name = serverFileOf(`${crypto.randomUUID()}.jpg`, 'thumb', suffixOf(a.id));
		phone.disk.files.set(name, SAMPLE_JPEG);
	}
	await show(phone, [paths[0]]);
	await phone.settle(60_000);
	expect(await show(phone, [...paths, unsent.path])).toEqual([FILE, undefined, FILE]);
	expect(phone.disk.files.size).toBe(MOST_SEEN_PHOTOS + 1);
});

test('a device that is full drops the photos it has seen, and saves the words', async () => {
	const { a, b } = await server.pair();
	const { photoPaths } = await b.write({ photoPaths: [await uploadSample(b)] });
	const phone = await deviceOf(server, a);
	await show(phone, photoPaths);
	const picked = await pickPhoto(phone);
	phone.setOnline(false);
	Object.defineProperty(phone, 'capacity', {
		get: () => (phone.disk.files.size > 1 ? 0 : Infinity),
	});
	await write(phone, { photos: [picked] });
	expect([...phone.disk.files.keys()].map((name) => `kept:${name}`)).toEqual([picked.path]);
});

test.each(['deleted', 'made private', 'taken off its entry'])(
	'a photo that is %s leaves the partner’s device',
	async (how) => {
		const { a, b } = await server.pair();
		const photoPaths = [await uploadSample(b)];
		const { id } = await b.write({ photoPaths, dayKey: '2020-01-01' });
		const phone = await deviceOf(server, a);
		await show(phone, photoPaths);
		await show(phone, photoPaths, 'full');
		expect(phone.disk.files.size).toBe(2);

		if (how === 'deleted') await b.call('deleteEntry', { params: { id } });
		else if (how === 'made private')
			await b.write({ photoPaths, visibility: 'private', baseVersion: 1 }, id);
		else await b.write({ photoPaths: [], baseVersion: 1 }, id);
		await phone.settle();
		expect(await show(phone, photoPaths)).toEqual([undefined]);
		expect(phone.disk.files.size).toBe(0);
	},
);

test('a photo that arrives after its entry was taken back is not kept', async () => {
	const { a, b } = await server.pair();
	const { id, photoPaths } = await b.write({ photoPaths: [await uploadSample(b)] });
	const phone = await deviceOf(server, a);
	const { photoFiles } = phone.runtime.services;
	let arrive = () => {};
	photoFiles.download = async (name) => {
		await new Promise<void>((resolve) => (arrive = resolve));
		phone.disk.files.set(name, SAMPLE_JPEG);
	};
	await show(phone, photoPaths);
	await b.call('deleteEntry', { params: { id } });
	await phone.settle();
	arrive();
	await phone.settle();
	expect(phone.disk.files.size).toBe(0);
});

test('a photo that stays in view is asked for again after a failure', async () => {
	const { a, b } = await server.pair();
	const { photoPaths } = await b.write({ photoPaths: [await uploadSample(b)] });
	const phone = await deviceOf(server, a);
	phone.network = () => Promise.reject(new Error('Dropped'));
	const uris = await show(phone, photoPaths);
	expect(uris).toEqual([undefined]);
	phone.network = (_request, deliver) => deliver();
	await phone.settle(60_000);
	expect(uris).toEqual([FILE]);
});
