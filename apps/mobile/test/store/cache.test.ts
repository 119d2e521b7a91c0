import { ROUTES, shiftDay } from '@journal/core';
import { expect, test } from 'vitest';

import { api } from '@/store/api';
import { CACHE_BOUNDS } from '@/store/cache/cache-bounds';
import { onlineOnly } from '@/store/endpoints';
import { overTimeline, selectOverlay } from '@/store/entries/day-overlay';
import { entriesApi } from '@/store/entries/entries-api';
import { entryDelete } from '@/store/entries/entry-delete';

import { uploadSample } from '../../../server/src/test/sample-photo';
import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, diskText, shown, textsOf, write } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const { day, entry, timeline } = entriesApi.endpoints;
const TODAY = '2027-03-10';

const memoryText = (phone: TestDevice) => JSON.stringify(phone.runtime.store.getState());
const cached = (phone: TestDevice) =>
	[...phone.disk.records].filter(([key]) => key.includes('/cache/')).map(([, text]) => text);

/** Opens a day and leaves it again. */
async function visitDay(phone: TestDevice, circleId: string, dayKey = TODAY) {
	const visit = phone.runtime.store.dispatch(
		day.initiate({ params: { dayKey }, query: { circleId } }),
	);
	const result = await visit;
	visit.unsubscribe();
	await phone.settle(0);
	return result;
}

const openTimeline = (phone: TestDevice, circleId: string) =>
	phone.runtime.store.dispatch(timeline.initiate({ query: { circleId } }));

test('opened offline, the timeline, a day and both lists come from the device', async () => {
	const { a, b, circleId } = await server.pair();
	await b.write({ text: 'From Sam' });
	await a.write({ text: 'Only mine', visibility: 'private' });
	const phone = await deviceOf(server, a);
	await openTimeline(phone, circleId);
	await visitDay(phone, circleId);

	phone.setOnline(false);
	await phone.launch();
	await phone.settle();
	const { data, error } = await openTimeline(phone, circleId);
	expect(data?.pages[0]?.items).toMatchObject([{ entries: [{ excerpt: 'From Sam' }] }]);
	expect(error).toMatchObject({ code: 'unreachable' });
	expect(textsOf((await visitDay(phone, circleId)).data!.entries)).toEqual(['From Sam']);
	expect(textsOf([...shown(phone), ...shown(phone, 'private')])).toEqual([
		'From Sam',
		'Only mine',
	]);
});

test('the stored copy shows while a request hangs', async () => {
	const { a, b } = await server.pair();
	await b.write({ text: 'From Sam' });
	const phone = await deviceOf(server, a);
	phone.network = () => new Promise(() => undefined);
	await phone.launch();
	await phone.settle(0);
	expect(textsOf(shown(phone))).toEqual(['From Sam']);
});

test.each([
	['deleted', 'while the app is open'],
	['deleted', 'while the app is closed'],
	['made private', 'while the app is open'],
	['made private', 'while the app is closed'],
])('what the partner %s %s leaves memory and disk', async (how, when) => {
	const { a, b, circleId } = await server.pair();
	const { id } = await b.write({ text: 'Taken back', photoPaths: [await uploadSample(b)] });
	const phone = await deviceOf(server, a);
	openTimeline(phone, circleId).unsubscribe();
	await phone.runtime.store.dispatch(entry.initiate({ params: { id } }));
	await visitDay(phone, circleId);
	for (let back = 1; back < 10; back++) {
		await phone.settle(10);
		await visitDay(phone, circleId, shiftDay(TODAY, -back));
	}
	expect(cached(phone).filter((text) => text.includes('Taken back'))).toHaveLength(3);

	if (when.endsWith('closed')) phone.kill();
	if (how === 'deleted') await b.call('deleteEntry', { params: { id } });
	else await b.write({ text: 'Taken back', visibility: 'private', baseVersion: 1 }, id);
	if (when.endsWith('closed')) await phone.launch();
	await phone.settle();
	expect(diskText(phone) + memoryText(phone)).not.toContain('Taken back');
});

test('a circle that was left on another device leaves memory and disk', async () => {
	const { a, b, circleId } = await server.pair();
	await b.write({ text: 'From before' });
	const phone = await deviceOf(server, a);
	await visitDay(phone, circleId);
	await a.call('leaveCircle', { body: {} });
	await phone.settle();
	expect(diskText(phone) + memoryText(phone)).not.toContain('From before');
});

test('a stored read that is not on screen stays fresh for the next time offline', async () => {
	const { a, b, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	await visitDay(phone, circleId);
	await b.write({ text: 'Later' });
	await phone.settle();
	phone.setOnline(false);
	expect(textsOf((await visitDay(phone, circleId)).data!.entries)).toEqual(['Later']);
});

test('the cache stays within its bounds, and keeps the latest entries', async () => {
	const { a, b, circleId } = await server.pair();
	const days = Array.from({ length: 70 }, (_, back) => shiftDay(TODAY, -back));
	for (const dayKey of [...days, ...days]) await b.write({ dayKey, text: '語'.repeat(10_000) });
	const phone = await deviceOf(server, a);
	for (const dayKey of days) await visitDay(phone, circleId, dayKey);

	const records = cached(phone);
	expect(records.length).toBeLessThanOrEqual(CACHE_BOUNDS.records);
	expect(records.join('').length).toBeLessThan(CACHE_BOUNDS.total * 1.02);
	const sealedBytes = records.map((text) => Buffer.from(text).toString('base64').length);
	expect(Math.max(...sealedBytes)).toBeLessThan(2_000_000);
	phone.setOnline(false);
	await phone.launch();
	await phone.settle();
	expect(shown(phone)[0]?.dayKey).toBe(TODAY);
});

test('pending writes move the timeline’s days and counts, and private ones never show', async () => {
	const { a, b, circleId } = await server.pair();
	await b.write();
	const moved = await a.write();
	const deleted = await a.write({ dayKey: '2027-03-01' });
	const phone = await deviceOf(server, a);
	const { data } = await openTimeline(phone, circleId);
	phone.setOnline(false);
	await write(phone, { id: moved.id, dayKey: '2027-03-05', text: 'Backdated' }, { base: 1 });
	await write(phone, { dayKey: '2027-03-07', visibility: 'private' });
	await phone.runtime.account().enqueue(entryDelete, { id: deleted.id });

	expect(overTimeline(data!.pages, selectOverlay(phone.runtime.store.getState()))).toMatchObject([
		{ dayKey: TODAY, entryCounts: { [a.id]: 0, [b.id]: 1 } },
		{ dayKey: '2027-03-05', entries: [{ excerpt: 'Backdated', isPending: true }] },
	]);
});

test('an online-only write fails at once offline, and otherwise leaves `me` fresh', async () => {
	const { rename } = api.injectEndpoints({
		endpoints: (build) => ({ rename: onlineOnly(build, ROUTES.updateMe, ['me']) }),
	}).endpoints;
	const phone = await deviceOf(server, await server.signIn());
	const { store } = phone.runtime;
	const request = { body: { displayName: 'Alex' } };
	phone.setOnline(false);
	expect((await store.dispatch(rename.initiate(request))).error).toMatchObject({
		message: 'Needs a connection',
	});
	phone.isOnline = true;
	await store.dispatch(rename.initiate(request));
	expect(store.getState().session.me?.user.displayName).toBe('Alex');
	await phone.settle();
});

test('the socket comes back by itself, and what was missed is fetched', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await phone.settle(5000);
	await b.write({ text: 'Missed' });
	phone.isOnline = true;
	await phone.settle(60_000);
	await b.write({ text: 'Live' });
	await phone.settle(0);
	expect(textsOf(shown(phone)).sort()).toEqual(['Live', 'Missed']);
});
