import { expect, test } from 'vitest';

import type { HttpReply } from '@/services/device-services';
import { entryDelete } from '@/store/entries/entry-delete';
import { keepAsPrivate } from '@/store/review/keep-private';

import { useServer } from '../../../server/src/test/use-server';
import { loseReply, once } from '../device/faults';
import {
	diskText,
	onServer,
	pairWithPhone,
	pickPhoto,
	queueOf,
	refusedOf,
	shown,
	textsOf,
	write,
} from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice, type TestDevice } from '../device/test-device';

const server = await useServer();
const MINUTES = 120_000;

const putsOf = (phone: TestDevice) => phone.requests.filter(({ method }) => method === 'PUT');
const failure = (status: number, code: string): HttpReply => ({
	status,
	body: { error: { code, message: 'Sample reason' } },
});

test('an entry saved offline is stored, pending, and sent after a restart', async () => {
	const { b, phone } = await pairWithPhone(server);
	phone.setOnline(false);
	await write(phone, { text: 'On the train' });
	expect(diskText(phone)).toContain('On the train');

	await phone.launch();
	await phone.settle(MINUTES);
	expect(shown(phone)).toMatchObject([{ text: 'On the train', isPending: true }]);

	phone.setOnline(true);
	await phone.settle();
	expect(textsOf(await onServer(b))).toEqual(['On the train']);
	expect(shown(phone)).toMatchObject([{ isPending: false, version: 1 }]);
	expect(queueOf(phone)).toEqual([]);
});

test('duplicate: a lost reply and a retry make one entry', async () => {
	const { b, phone } = await pairWithPhone(server);
	once(phone, 'PUT', loseReply);
	await write(phone);
	await phone.settle(MINUTES);
	expect(putsOf(phone)).toHaveLength(2);
	expect(await onServer(b)).toHaveLength(1);
	expect(queueOf(phone)).toEqual([]);
});

test('duplicate: saving the same entry twice makes one entry', async () => {
	const { b, phone } = await pairWithPhone(server);
	const { id } = await write(phone, { photos: [] });
	await write(phone, { id });
	await phone.settle();
	expect(await onServer(b)).toMatchObject([{ id }]);
	expect(queueOf(phone)).toEqual([]);
});

test('an edit begun on a pending entry is rebased on its acknowledged version', async () => {
	const { a, phone } = await pairWithPhone(server);
	const { id, writeId } = await write(phone, { text: 'First', photos: [await pickPhoto(phone)] });
	const { photos } = shown(phone)[0]!;
	await phone.settle();
	const [first] = await onServer(a);
	await phone.launch();

	await write(phone, { id, text: 'Second', photos }, { base: writeId });
	await phone.settle();
	expect(await onServer(a)).toMatchObject([{ text: 'Second', photoPaths: first!.photoPaths }]);
});

test('an edit follows a write whose reply was lost', async () => {
	const { a, phone } = await pairWithPhone(server);
	once(phone, 'PUT', loseReply);
	const { id, writeId } = await write(phone, { text: 'First' });
	await phone.settle(0);
	await write(phone, { id, text: 'Second', visibility: 'private' }, { base: writeId });
	await phone.settle();
	expect(await onServer(a)).toEqual([]);
	expect(textsOf(await onServer(a, 'private'))).toEqual(['Second']);
});

test.each(['made private', 'deleted'])(
	'a pending entry that is %s never reaches the partner',
	async (how) => {
		const { b, phone } = await pairWithPhone(server);
		b.signals.length = 0;
		phone.setOnline(false);
		const { id, writeId } = await write(phone);
		await phone.settle();
		if (how === 'deleted')
			await phone.runtime.account().enqueue(entryDelete, { id }, { base: writeId });
		else await write(phone, { id, visibility: 'private' }, { base: writeId });
		phone.setOnline(true);
		await phone.settle(MINUTES);
		expect(b.signals).toEqual([]);
		expect(queueOf(phone)).toEqual([]);
	},
);

test('an entry made private during its upload never reaches the partner', async () => {
	const { a, b, phone } = await pairWithPhone(server);
	b.signals.length = 0;
	const photos = [await pickPhoto(phone)];
	once(phone, 'POST', async (_request, deliver) => {
		const { id, base } = shown(phone)[0]!;
		await write(phone, { id, photos, visibility: 'private' }, { base });
		return deliver();
	});
	await write(phone, { photos });
	await phone.settle(MINUTES);
	expect(b.signals).toEqual([]);
	expect((await onServer(a, 'private'))[0]?.photos).toHaveLength(1);
});

test('an acknowledged entry stays on screen although the refetch fails and the app restarts', async () => {
	const { phone } = await pairWithPhone(server);
	phone.network = (request, deliver) =>
		request.method === 'GET' ? Promise.reject(new Error('Lost')) : deliver();
	await write(phone, { text: 'Here' });
	await phone.settle(MINUTES);
	await phone.launch();
	await phone.settle(MINUTES);
	expect(shown(phone)).toMatchObject([{ text: 'Here', isPending: false }]);
});

test('a saved entry is on screen in every state from the save to the end of the sync', async () => {
	const { phone } = await pairWithPhone(server);
	await write(phone);
	const counts = new Set<number>();
	phone.runtime.store.subscribe(() => counts.add(shown(phone).length));
	await phone.settle();
	expect([...counts]).toEqual([1]);
	expect(queueOf(phone)).toEqual([]);
});

test('5xx backs off without ever giving up, and each request has 15 seconds', async () => {
	const { phone } = await pairWithPhone(server);
	const times: number[] = [];
	phone.network = async (request, deliver) => {
		if (request.method !== 'PUT') return deliver();
		times.push(phone.clock.now());
		return failure(503, 'unavailable');
	};
	await write(phone);
	await phone.settle(900_000);
	const gaps = times.slice(1).map((time, index) => time - times[index]!);
	expect(gaps.slice(0, 8)).toEqual([750, 1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000]);
	expect(queueOf(phone)).toMatchObject([{ status: 'pending' }]);
	expect(putsOf(phone)[0]?.timeoutMs).toBe(15_000);
});

test('Retry-After holds the queue, also when the app returns', async () => {
	const { phone } = await pairWithPhone(server);
	once(phone, 'PUT', async () => ({ ...failure(429, 'rate_limited'), retryAfter: '30' }));
	await write(phone);
	await phone.settle(10_000);
	phone.runtime.wake();
	await phone.settle(19_000);
	expect(putsOf(phone)).toHaveLength(1);
	await phone.settle(2000);
	expect(queueOf(phone)).toEqual([]);
});

test.each([200, 401, 403, 404])(
	'a Wi-Fi sign-in page that answers %i decides nothing',
	async (status) => {
		const { phone } = await pairWithPhone(server);
		phone.network = async () => ({ status, body: '<html>Accept our terms</html>' });
		await write(phone);
		await phone.settle(MINUTES);
		expect(queueOf(phone)).toMatchObject([{ status: 'pending' }]);
		expect(phone.runtime.store.getState().session).toMatchObject({
			status: 'signed-in',
			isOffline: true,
		});
	},
);

test('a stalled photo holds back only its own entry, and survives a restart', async () => {
	const { b, phone } = await pairWithPhone(server);
	phone.network = (request, deliver) =>
		request.url.endsWith('/photos') ? new Promise(() => undefined) : deliver();
	await write(phone, { text: 'With a photo', photos: [await pickPhoto(phone)] });
	await write(phone, { text: 'Without' });
	await phone.settle();
	expect(textsOf(await onServer(b))).toEqual(['Without']);

	phone.network = (_request, deliver) => deliver();
	phone.clock.setNow(phone.clock.now() + 86_400_000);
	await phone.launch();
	await phone.settle();
	expect((await onServer(b)).find(({ text }) => text !== 'Without')?.photos).toHaveLength(1);

	await phone.launch();
	await phone.settle();
	expect([...phone.disk.files.keys()]).toEqual([expect.stringMatching(/^full-/)]);
});

test('a photo that the server has lost is uploaded again', async () => {
	const { b, phone } = await pairWithPhone(server);
	once(phone, 'PUT', async () => failure(400, 'photo_missing'));
	await write(phone, { photos: [await pickPhoto(phone)] });
	await phone.settle();
	expect(phone.requests.filter(({ url }) => url.endsWith('/photos'))).toHaveLength(2);
	expect((await onServer(b))[0]?.photos).toHaveLength(1);
});

test('a refused photo keeps the text and the file, with the reason', async () => {
	const { phone } = await pairWithPhone(server);
	await write(phone, { text: 'Look', photos: [await pickPhoto(phone, new Uint8Array(9))] });
	await phone.settle(86_400_000);
	await phone.launch();
	await phone.settle();
	expect(refusedOf(phone)).toMatchObject([
		{ text: 'Look', canKeepPrivate: false, write: { refusal: { code: 'bad_photo' } } },
	]);
	expect(phone.disk.files.size).toBe(1);
});

test('the later of two devices’ edits is refused, and can be kept as private', async () => {
	const { a, phone } = await pairWithPhone(server);
	const { id } = await a.write({ text: 'First' });
	phone.setOnline(false);
	await write(phone, { id, text: 'From the phone', mood: 7 }, { base: 1 });
	await a.write({ text: 'From the tablet', baseVersion: 1 }, id);
	phone.setOnline(true);
	await phone.settle();
	expect(textsOf(shown(phone))).toEqual(['From the tablet']);
	expect(refusedOf(phone)).toMatchObject([
		{ text: 'From the phone', changes: { text: 'From the tablet' } },
	]);

	await keepAsPrivate(phone.runtime, refusedOf(phone)[0]!);
	await phone.settle();
	expect(await onServer(a, 'private')).toMatchObject([
		{ id, text: 'From the tablet\nFrom the phone', mood: 7 },
	]);
	expect(queueOf(phone)).toEqual([]);
});

test('a shared write stays bound to its circle, so a new partner never gets it', async () => {
	const { a, b, phone } = await pairWithPhone(server);
	phone.setOnline(false);
	await write(phone, { text: 'For Sam', photos: [await pickPhoto(phone)] });
	await b.call('leaveCircle', { body: {} });
	const { b: next } = await server.pair(a);
	phone.setOnline(true);
	await phone.settle();
	expect(await onServer(next)).toEqual([]);

	await keepAsPrivate(phone.runtime, refusedOf(phone)[0]!);
	await phone.settle();
	expect(await onServer(a, 'private')).toMatchObject([{ text: 'For Sam', photos: [{}] }]);
});

test('a full device gives the copy’s room to the queue, and then says that it is full', async () => {
	const { b, phone } = await pairWithPhone(server);
	await b.write({ text: 'x'.repeat(9000) });
	await phone.settle();
	phone.setOnline(false);
	phone.capacity = 12_000;
	await write(phone, { text: 'y'.repeat(8000) });
	await expect(write(phone, { text: 'z'.repeat(8000) })).rejects.toMatchObject({
		code: 'device_storage',
	});
	expect(queueOf(phone)).toHaveLength(1);
	expect(diskText(phone)).toContain('y'.repeat(8000));
});

test('text that the server would refuse is refused before it is queued', async () => {
	const { phone } = await pairWithPhone(server);
	await expect(write(phone, { text: ' \n' })).rejects.toMatchObject({
		message: 'An entry can’t be empty.',
	});
	expect(queueOf(phone)).toEqual([]);
});

test('two browser tabs keep each other’s writes, and send each once', async () => {
	const { b, phone } = await pairWithPhone(server);
	const tab = createTestDevice(backendOf(server), { disk: phone.disk, clock: phone.clock });
	await tab.launch();
	[phone, tab].forEach((each) => each.setOnline(false));
	await Promise.all([write(phone, { text: 'One' }), write(tab, { text: 'Two' })]);
	await tab.settle();
	expect(textsOf(shown(tab)).sort()).toEqual(['One', 'Two']);

	[phone, tab].forEach((each) => each.setOnline(true));
	for (const each of [phone, tab, phone, tab]) await each.settle();
	expect(textsOf(await onServer(b)).sort()).toEqual(['One', 'Two']);
	expect([...queueOf(phone), ...queueOf(tab)]).toEqual([]);
});
