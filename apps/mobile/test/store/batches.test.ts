import { randomUUID } from 'node:crypto';

import { LIMITS, ROUTES, type Visibility } from '@journal/core';
import { expect, test } from 'vitest';

import type { HttpRequest } from '@/services/device-services';
import { recordsOf } from '@/store/engine/account-id';
import { countUnsent } from '@/store/engine/session/unsent-count';
import { contentOf } from '@/store/entries/entry-content';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';

import { useServer } from '../../../server/src/test/use-server';
import { holdBack, loseReply, once } from '../device/faults';
import {
	deviceOf,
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
const LONG_AGO = '2016-05-04T08:30:00.000Z';

const isBatch = ({ url }: HttpRequest) => url.endsWith('/writes/batch');
const batchesOf = (phone: TestDevice) =>
	phone.requests.filter(isBatch).map(({ body }) => ROUTES.batchWrites.body.parse(body).writes);

function bring(
	phone: TestDevice,
	count: number,
	fields: (at: number) => Partial<EntryPayload> = () => ({}),
) {
	const circleId = phone.runtime.store.getState().session.me?.circle?.id;
	const changes = Array.from({ length: count }, (_, at) => ({
		payload: {
			id: randomUUID(),
			text: `Sample entry ${at}`,
			visibility: 'private' as Visibility,
			dayKey: LONG_AGO.slice(0, 10),
			writtenAt: LONG_AGO,
			photos: [],
			circleId,
			...fields(at),
		},
	}));
	return phone.runtime.account().enqueueMany(entryPut, changes);
}

function undo(phone: TestDevice) {
	const changes = shown(phone, 'private').map((entry) => ({
		payload: { id: entry.id, onlyIfUnchanged: true },
		base: entry.base,
		before: contentOf(entry),
	}));
	return phone.runtime.account().enqueueMany(entryDelete, changes);
}

const mixed = (at: number) => ({ visibility: at % 2 ? 'shared' : 'private' }) as const;

test('many entries keep their time, go in batches of one audience, and give one notice', async () => {
	const { b, phone } = await pairWithPhone(server);
	let updates = 0;
	phone.runtime.store.subscribe(() => (updates += 1));
	await bring(phone, 240, mixed);
	expect([shown(phone).length, shown(phone, 'private').length, updates]).toEqual([120, 120, 1]);
	await phone.settle();

	expect(
		batchesOf(phone).map(
			(writes) => `${writes.length} ${[...new Set(writes.map(({ route }) => route))]}`,
		),
	).toEqual(['100 putEntry', '20 putEntry', '100 putSealedEntry', '20 putSealedEntry']);
	expect(updates).toBeLessThan(30);
	expect(queueOf(phone)).toEqual([]);
	expect(phone.runtime.store.getState().copy.tables.entry?.size).toBe(240);
	const times = [...shown(phone), ...shown(phone, 'private')].map(({ createdAt }) => createdAt);
	expect(times).toEqual(Array(240).fill(LONG_AGO));
	const notices = server.ctx.notifier.recorded.filter(({ userId }) => userId === b.id);
	expect(notices).toHaveLength(1);
});

test('a queue that was written offline is one batch, in which a refusal and a photo stand alone', async () => {
	const { a, b, phone } = await pairWithPhone(server);
	const [edited, deleted] = [await a.write({ text: 'First' }), await a.write()];
	phone.setOnline(false);
	await write(phone, { text: 'With a photo', photos: [await pickPhoto(phone)] });
	await write(phone, { id: edited.id, text: 'From the phone' }, { base: 1 });
	await write(phone, { text: 'New' });
	await phone.runtime
		.account()
		.enqueue(entryDelete, deleted, { base: 1, before: contentOf(deleted) });
	await a.write({ text: 'From the tablet', baseVersion: 1 }, edited.id);
	phone.network = (request, deliver) =>
		request.url.endsWith('/photos') ? new Promise(() => undefined) : deliver();
	await phone.launch();
	phone.requests.length = 0;
	phone.setOnline(true);
	await phone.settle();
	expect(batchesOf(phone).map(({ length }) => length)).toEqual([3]);
	expect(textsOf(await onServer(b)).sort()).toEqual(['From the tablet', 'New']);
	expect(refusedOf(phone)).toMatchObject([{ text: 'From the phone' }]);
});

test('a new entry, and an edit of a waiting one, overtake a stalled import', async () => {
	const { a, phone } = await pairWithPhone(server);
	phone.network = (request, deliver) =>
		isBatch(request) ? new Promise(() => undefined) : deliver();
	await bring(phone, 150);
	await phone.settle();
	const { id, base } = shown(phone, 'private').find(({ text }) => text.endsWith(' 149'))!;
	await write(phone, { id, text: 'Edited', visibility: 'private' }, { base });
	await write(phone, { text: 'New', visibility: 'private' });
	await phone.settle();
	expect(textsOf(await onServer(a, 'private')).sort()).toEqual(['Edited', 'New']);

	phone.network = (_request, deliver) => deliver();
	await phone.launch();
	await phone.settle();
	expect([shown(phone, 'private').length, queueOf(phone)]).toEqual([151, []]);
});

test('long entries are split over requests that fit, and each gets time for its size', async () => {
	const { a, phone } = await pairWithPhone(server);
	await bring(phone, 20, () => ({ text: '語'.repeat(LIMITS.entryText) }));
	await phone.settle();
	expect(batchesOf(phone).map(({ length }) => length)).toEqual([6, 6, 6, 2]);
	expect(phone.requests.find(isBatch)?.timeoutMs).toBeGreaterThan(35_000);
	expect(await onServer(a, 'private')).toHaveLength(20);
});

test.each([
	['a lost reply', loseReply],
	['a 503', async () => ({ status: 503, body: { error: { code: 'unavailable', message: '' } } })],
	['a proxy’s 413', async () => ({ status: 413, body: '' })],
	['too few replies', async () => ({ status: 200, body: { replies: [{ status: 204 }] } })],
])('after %s, each entry of a batch arrives once', async (_, network) => {
	const { a, phone } = await pairWithPhone(server);
	once(phone, 'POST', network);
	await bring(phone, 5);
	await phone.settle(MINUTES);
	expect((await onServer(a, 'private')).map(({ version }) => version)).toEqual([1, 1, 1, 1, 1]);
	expect(queueOf(phone)).toEqual([]);
});

test('a 429 for a batch holds the queue, and a 401 keeps it for the next sign-in', async () => {
	const { a, phone } = await pairWithPhone(server);
	const error = (code: string) => ({ error: { code, message: '' } });
	once(phone, 'POST', async () => ({
		status: 429,
		body: error('rate_limited'),
		retryAfter: '30',
	}));
	await bring(phone, 5);
	await phone.settle(29_000);
	expect(batchesOf(phone)).toHaveLength(1);
	once(phone, 'POST', async () => ({ status: 401, body: error('signed_out') }));
	await phone.settle();
	await phone.settle();
	expect(phone.runtime.store.getState().session.status).toBe('signed-out');
	await phone.signIn(a.email);
	await phone.settle();
	expect(await onServer(a, 'private')).toHaveLength(5);
});

test('an entry that is made private after its batch timed out is not shared by the late batch', async () => {
	const { b, phone } = await pairWithPhone(server);
	const arrive = holdBack(phone, 'POST');
	await bring(phone, 2, () => ({ visibility: 'shared' }));
	await phone.settle(0);
	const [hidden, other] = shown(phone);
	await write(phone, { id: hidden!.id, visibility: 'private' }, { base: hidden!.base });
	await phone.settle(MINUTES);
	await arrive();
	expect(await onServer(b)).toMatchObject([{ id: other!.id }]);
});

test('writes that are discarded while an earlier part of their batch is out are not sent', async () => {
	const { a, phone } = await pairWithPhone(server);
	once(phone, 'POST', async (_request, deliver) => {
		await phone.runtime.account().discardMany(ids.slice(6));
		return deliver();
	});
	const ids = await bring(phone, 12, () => ({ text: '語'.repeat(LIMITS.entryText) }));
	await phone.settle(MINUTES);
	expect([(await onServer(a, 'private')).length, queueOf(phone)]).toEqual([6, []]);
});

test('undoing removes what was sent, what is on its way and what waits, but no edited entry', async () => {
	const { a, phone } = await pairWithPhone(server);
	await bring(phone, 3);
	await phone.settle();
	const tablet = await deviceOf(server, a);
	const arrive = holdBack(phone, 'POST');
	await bring(phone, 3);
	await phone.settle(0);
	phone.setOnline(false);
	await bring(phone, 3);
	const { id, base } = shown(tablet, 'private')[0]!;
	await write(tablet, { id, text: 'Edited', visibility: 'private' }, { base });
	await tablet.settle();
	await undo(phone);
	expect(shown(phone, 'private')).toEqual([]);
	await phone.launch();
	phone.setOnline(true);
	await phone.settle(MINUTES);
	await arrive();
	expect(textsOf(await onServer(a, 'private'))).toEqual(['Edited']);
	expect([textsOf(shown(phone, 'private')), queueOf(phone)]).toEqual([['Edited'], []]);
});

test('a full device, or one bad entry, queues none of them', async () => {
	const { phone } = await pairWithPhone(server);
	phone.setOnline(false);
	await expect(bring(phone, 3, (at) => ({ text: 'x'.repeat(at) }))).rejects.toMatchObject({
		code: 'invalid',
	});
	phone.capacity = 10_000;
	await expect(bring(phone, 50)).rejects.toMatchObject({ code: 'device_storage' });
	expect(queueOf(phone)).toEqual([]);
	expect(diskText(phone)).not.toContain('Sample entry');
});

test('a waiting import keeps its photos, counts as unsent, and goes with a sign-out', async () => {
	const { phone } = await pairWithPhone(server);
	phone.setOnline(false);
	const photos = [await pickPhoto(phone)];
	await bring(phone, 1, () => ({ photos }));
	phone.clock.setNow(phone.clock.now() + 86_400_000);
	await phone.launch();
	await phone.settle();
	const { runtime } = phone;
	await runtime.account().photos.sweep();
	expect(phone.disk.files.size).toBe(1);
	expect(await countUnsent(recordsOf(runtime.services, runtime.account().credentials))).toBe(1);
	await runtime.session.signOut();
	expect(diskText(phone)).not.toContain('Sample entry');
});

test('a draft that was begun from an imported entry can be saved after a restart', async () => {
	const { a, phone } = await pairWithPhone(server);
	const [base] = await bring(phone, 3);
	const { id } = shown(phone, 'private').find((entry) => entry.base === base)!;
	phone.runtime.account().drafts.set('sample', { base });
	await phone.settle();
	await phone.launch();
	await phone.settle();
	expect([...phone.disk.records.keys()].filter((key) => key.includes('receipts'))).toHaveLength(
		1,
	);
	await write(phone, { id, text: 'Edited', visibility: 'private' }, { base });
	await phone.settle();
	expect(textsOf(await onServer(a, 'private'))).toContain('Edited');
});

test('two tabs show one import, and both sending it doubles nothing', async () => {
	const { a, phone } = await pairWithPhone(server);
	const tab = createTestDevice(backendOf(server), { disk: phone.disk, clock: phone.clock });
	await tab.launch();
	[phone, tab].forEach((each) => each.setOnline(false));
	await bring(phone, 20, mixed);
	await tab.settle();
	expect(queueOf(tab)).toHaveLength(20);
	[phone, tab].forEach((each) => each.setOnline(true));
	for (const each of [phone, tab, phone, tab, phone, tab]) await each.settle();
	expect([(await onServer(a)).length, (await onServer(a, 'private')).length]).toEqual([10, 10]);
	expect([...queueOf(phone), ...queueOf(tab)]).toEqual([]);
});

test.each(['replaces an unanswered one', 'is refused when it is tried again'])(
	'if settling can’t be read, a write that %s moves to “Couldn’t send” with its words',
	async (which) => {
		const { a, phone } = await pairWithPhone(server);
		holdBack(phone, 'PUT');
		const { id, writeId } = await write(phone, { text: 'Mine' });
		await phone.settle(0);
		phone.network = async ({ url }, deliver) =>
			url.endsWith('/settle') ? { status: 200, body: { version: 'new' } } : deliver();
		if (which.startsWith('replaces'))
			await write(phone, { id, text: 'Mine' }, { base: writeId });
		else await a.write({ text: 'Theirs' }, id);
		await phone.settle(MINUTES);
		const code = which.startsWith('replaces') ? 'update_needed' : 'stale';
		expect(refusedOf(phone)).toMatchObject([{ text: 'Mine', write: { refusal: { code } } }]);
	},
);
