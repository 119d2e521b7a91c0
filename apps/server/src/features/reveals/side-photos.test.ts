import { DAY_MS } from '@journal/core';
import { expect, test } from 'vitest';

import { everyRead, exportedFiles } from '../../test/every-read';
import { finish, startMemory } from '../../test/reveal-steps';
import { uploadSample } from '../../test/sample-photo';
import { useServer } from '../../test/use-server';

const server = await useServer();

const setPhoto = (by, item, path) => by.outcome('putMemoryPhoto', { ...item, body: { path } });
const linkTo = async (by, paths) => (await by.call('linkPhotos', { query: { paths } })).items[0];
const statusOf = async (url) => (await server.anonymous.inject({ url })).statusCode;

async function withPhoto() {
	const { a, b } = await server.pair();
	const [item, path] = [await startMemory(a), await uploadSample(a)];
	expect(await setPhoto(a, item, path)).toBe('200');
	return { a, b, item, path };
}

test('the partner gets no link, path or hint of a photo before the reveal', async () => {
	const { a, b, item, path } = await withPhoto();
	await finish(a, item, 'Rain');
	const reads = await everyRead(b, [item.params.id], undefined, [path]);
	expect(Object.values(reads).join()).not.toContain(path.slice(0, 36));
	expect((await b.call('getMemory', item)).perspectives).toEqual({
		[a.id]: { finishedAt: expect.any(String) },
	});
	const { url } = await linkTo(a, path);
	expect([await statusOf(url), await statusOf(url.replace(a.id, b.id))]).toEqual([200, 404]);
	expect(await setPhoto(b, item, path)).toBe('400 photo_missing');

	await finish(b, item, 'Chips');
	expect((await b.call('getMemory', item)).perspectives[a.id].photo).toMatchObject({ path });
	expect(await statusOf((await linkTo(b, path)).url)).toBe(200);
	const files = await exportedFiles(b);
	expect([`photos/${path}` in files, files['memories.md'].includes(path)]).toEqual([true, true]);
});

test('it cannot change after finishing', async () => {
	const { a, item, path } = await withPhoto();
	await finish(a, item, 'Rain');
	expect(await setPhoto(a, item, path)).toBe('200');
	expect(await setPhoto(a, item, null)).toBe('409 locked');
	expect(await setPhoto(a, item, await uploadSample(a))).toBe('409 locked');
});

test('the sweep leaves a side’s photo, and takes one that was taken off or removed', async () => {
	const [kept, takenOff, removed] = [await withPhoto(), await withPhoto(), await withPhoto()];
	async function left() {
		server.advance(2 * DAY_MS);
		await server.jobs.drain();
		const files = [kept, takenOff, removed].map(({ path }) => server.ctx.photos.get(path));
		return (await Promise.all(files)).map(Boolean);
	}
	expect(await left()).toEqual([true, true, true]);
	await setPhoto(takenOff.a, takenOff.item, null);
	await removed.a.call('removeMemory', removed.item);
	expect(await left()).toEqual([true, false, false]);
});

test('a leaver exports only their own photo, and it goes with their account', async () => {
	const { a, b, item, path } = await withPhoto();
	const theirs = await uploadSample(b);
	await setPhoto(b, item, theirs);
	await finish(a, item, 'Rain');
	await finish(b, item, 'Chips');
	await a.call('leaveCircle');
	const names = Object.keys(await exportedFiles(a));
	expect(names.filter((name) => name.startsWith('photos/'))).toEqual([`photos/${path}`]);
	expect(await linkTo(a, theirs)).toBeUndefined();

	const { url } = await linkTo(b, path);
	await a.call('deleteMe');
	await server.jobs.drain();
	expect([await statusOf(url), Boolean(await server.ctx.photos.get(path))]).toEqual([404, false]);
	expect((await b.send('getMemory', item)).body).not.toContain(path);
	expect(await statusOf((await linkTo(b, theirs)).url)).toBe(200);
});
