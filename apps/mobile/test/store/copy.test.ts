import { ROUTES, shiftDay } from '@journal/core';
import { expect, test } from 'vitest';

import { entryDelete } from '@/store/entries/entry-delete';
import { selectCircleEvents } from '@/store/events/event-selectors';
import { selectDays, selectOnThisDay } from '@/store/timeline/timeline-selectors';

import { useServer } from '../../../server/src/test/use-server';
import {
	deviceOf,
	diskText,
	queueOf,
	shown,
	stateOf,
	textsOf,
	write,
} from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice, type TestDevice } from '../device/test-device';

const server = await useServer();
const TODAY = '2027-03-10';

const daysOn = (phone: TestDevice) => selectDays(stateOf(phone), TODAY, 'UTC');
const partKeys = (phone: TestDevice, month = '') =>
	[...phone.disk.records.keys()].filter((key) => key.includes(`/copy/${month}`));
const everythingOn = (phone: TestDevice) =>
	diskText(phone) + JSON.stringify(Object.values(stateOf(phone).copy.tables).map((t) => [...t]));

/** The requests that `act` leads to. */
async function requestsOf(phone: TestDevice, act: () => unknown) {
	phone.requests.length = 0;
	await act();
	await phone.settle();
	return phone.requests.map(({ method, url }) => `${method} ${url.split('/')[3]}`);
}

async function restartOffline(phone: TestDevice) {
	phone.setOnline(false);
	await phone.launch();
	await phone.settle();
}

test('offline, the recent months open first, and then every year', async () => {
	const { a, b } = await server.pair();
	await b.write({ text: 'From Sam' });
	await b.write({ text: 'Long ago', dayKey: '2017-03-10' });
	await a.write({ text: 'Only mine', visibility: 'private', dayKey: '2019-01-01' });
	const phone = await deviceOf(server, a);

	phone.setOnline(false);
	await phone.launch();
	expect(textsOf(shown(phone))).toEqual(['From Sam']);
	expect(stateOf(phone).copy.isWhole).toBe(false);
	await phone.settle();
	expect(stateOf(phone).copy.isWhole).toBe(true);
	expect(textsOf(shown(phone))).toEqual(['From Sam', 'Long ago']);
	expect(textsOf(shown(phone, 'private'))).toEqual(['Only mine']);
});

test('a save costs two requests, the partner’s one, and coming back one', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	expect(await requestsOf(phone, () => write(phone))).toEqual(['PUT entries', 'GET sync']);
	expect(queueOf(phone)).toEqual([]);
	expect(await requestsOf(phone, () => b.write())).toEqual(['GET sync']);
	expect(await requestsOf(phone, () => phone.runtime.wake())).toEqual(['GET sync']);
	expect(await requestsOf(phone, () => phone.launch())).toEqual(['GET sync']);
});

test.each([
	['deleted', 'while the app is open'],
	['deleted', 'while the app is closed'],
	['made private', 'while the app is open'],
	['made private', 'while the app is closed'],
])('what the partner %s %s leaves memory and disk', async (how, when) => {
	const { a, b } = await server.pair();
	const { id } = await b.write({ text: 'Taken back', dayKey: '2020-01-01' });
	const phone = await deviceOf(server, a);
	expect(diskText(phone)).toContain('Taken back');

	if (when.endsWith('closed')) phone.kill();
	if (how === 'deleted') await b.call('deleteEntry', { params: { id } });
	else await b.write({ text: 'Taken back', visibility: 'private', baseVersion: 1 }, id);
	if (when.endsWith('closed')) await phone.launch();
	await phone.settle();
	expect(everythingOn(phone)).not.toContain('Taken back');
});

test('a circle that was left on another device leaves memory and disk', async () => {
	const { a, b } = await server.pair();
	await b.write({ text: 'From before' });
	await a.write({ text: 'Still mine', visibility: 'private' });
	const phone = await deviceOf(server, a);
	await a.call('leaveCircle', { body: {} });
	await phone.settle();
	expect(everythingOn(phone)).not.toContain('From before');
	expect(textsOf(shown(phone, 'private'))).toEqual(['Still mine']);
});

test('a month too large for one of Android’s values is split, and read back whole', async () => {
	const { a, b } = await server.pair();
	for (let count = 0; count < 90; count++)
		await b.write({ dayKey: shiftDay(TODAY, -(count % 9)), text: '語'.repeat(10_000) });
	const phone = await deviceOf(server, a);
	const sealedBytes = partKeys(phone).map(
		(key) => Buffer.from(phone.disk.records.get(key)!).toString('base64').length,
	);
	expect(Math.max(...sealedBytes)).toBeLessThan(2_000_000);
	await restartOffline(phone);
	expect(shown(phone)).toHaveLength(90);
});

test.each([
	['is cut off', (text: string) => text.slice(0, 40)],
	['holds a broken record', (text: string) => text.replace('"dayKey"', '"dayKay"')],
	['is gone', () => undefined],
])('a month that %s is fetched again, and the queue and drafts stay', async (_how, damage) => {
	const { a, b } = await server.pair();
	await b.write({ text: 'Old', dayKey: '2020-01-01' });
	await b.write({ text: 'New' });
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await write(phone, { text: 'Queued', dayKey: '2027-03-01' });
	phone.runtime.account().drafts.set('sample', 'A draft');
	await phone.settle();

	const [key] = partKeys(phone, '2020-01');
	const damaged = damage(phone.disk.records.get(key!)!);
	if (damaged) phone.disk.records.set(key!, damaged);
	else phone.disk.records.delete(key!);
	await restartOffline(phone);
	expect(textsOf(shown(phone))).toEqual(['New', 'Queued']);
	expect(stateOf(phone).copy.isWhole).toBe(false);
	expect(phone.runtime.account().drafts.keys()).toEqual(['sample']);

	phone.setOnline(true);
	await phone.settle();
	await restartOffline(phone);
	expect(textsOf(shown(phone))).toEqual(['New', 'Queued', 'Old']);
	expect(stateOf(phone).copy.isWhole).toBe(true);
});

test('a full device says so, shows what it cannot store, and stores it once there is room', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.capacity = 8000;
	await b.write({ text: 'x'.repeat(9000) });
	await phone.settle();
	expect(shown(phone)).toHaveLength(1);
	expect(stateOf(phone).session.hasStorageFailed).toBe(true);

	phone.capacity = Infinity;
	await phone.launch();
	await phone.settle();
	await restartOffline(phone);
	expect(shown(phone)).toHaveLength(1);
});

test('what a newer server sends is skipped, and shows once the app understands it', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.network = async (_request, deliver) => {
		const reply = await deliver();
		const body = JSON.parse(JSON.stringify(reply.body).replaceAll('date_plan', 'holiday'));
		body.items?.push({ kind: 'voice-note', id: '1', record: { seconds: 3 } });
		return { ...reply, body };
	};
	const body = { kind: 'date_plan', title: 'Sample plan', date: TODAY } as const;
	await b.call('putEvent', { params: { id: crypto.randomUUID() }, body });
	await b.write({ text: 'Still here' });
	await phone.settle();
	expect(daysOn(phone)).toMatchObject([{ entries: [{ text: 'Still here' }], events: [] }]);
	expect(stateOf(phone).copy.error?.code).toBe('update_needed');

	// The app cannot be updated here, so the stored record is made one that it knows.
	const [key] = partKeys(phone, 'unshown');
	phone.disk.records.set(key!, phone.disk.records.get(key!)!.replace('holiday', 'date_plan'));
	await restartOffline(phone);
	expect(selectCircleEvents(stateOf(phone))).toMatchObject([{ title: 'Sample plan' }]);
});

test('pending writes move the days and On this day, and private ones never show', async () => {
	const { a, b } = await server.pair();
	await b.write({ text: 'From Sam' });
	const moved = await a.write({ dayKey: '2026-03-10' });
	const deleted = await a.write({ dayKey: '2027-03-01' });
	const phone = await deviceOf(server, a);
	expect(selectOnThisDay(stateOf(phone), TODAY, 'UTC')).toMatchObject([
		{ item: { id: moved.id } },
	]);
	phone.setOnline(false);
	await write(phone, { id: moved.id, dayKey: '2027-03-05', text: 'Moved' }, { base: 1 });
	await write(phone, { dayKey: '2027-03-07', visibility: 'private' });
	await phone.runtime.account().enqueue(entryDelete, { id: deleted.id });

	expect(daysOn(phone)).toMatchObject([
		{ dayKey: TODAY, entries: [{ text: 'From Sam' }] },
		{ dayKey: '2027-03-05', entries: [{ text: 'Moved', isPending: true }] },
	]);
	expect(selectOnThisDay(stateOf(phone), TODAY, 'UTC')).toEqual([]);
});

test('a write that is never queued fails at once offline, and otherwise shows', async () => {
	const phone = await deviceOf(server, await server.signIn());
	const rename = () =>
		phone.runtime.account().sendNow(ROUTES.updateMe, { body: { displayName: 'Robin' } });
	phone.setOnline(false);
	await expect(rename()).rejects.toMatchObject({ message: 'Needs a connection' });
	phone.isOnline = true;
	await rename();
	expect(stateOf(phone).session.me?.user.displayName).toBe('Robin');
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

test('two tabs that hear the same changes at different times leave a whole copy', async () => {
	const { a, b } = await server.pair();
	const tab = await deviceOf(server, a);
	const sleeper = createTestDevice(backendOf(server), { disk: tab.disk });
	await sleeper.launch();
	await sleeper.settle();
	sleeper.setOnline(false);
	for (const dayKey of ['2020-01-01', '2021-01-01']) {
		await b.write({ dayKey });
		await tab.settle();
	}
	sleeper.setOnline(true);
	await sleeper.settle();
	sleeper.kill();
	await b.write();
	await tab.settle();

	await restartOffline(tab);
	expect(shown(tab)).toHaveLength(3);
	expect(stateOf(tab).copy.isWhole).toBe(true);
});

test('wherever a save is cut short, the copy ends up as the server has it', async () => {
	const { a, b } = await server.pair();
	let stepsLeft = Infinity;
	const step = async () => void (--stepsLeft === 0 && phone.kill());
	const phone: TestDevice = await deviceOf(server, a, { step });
	for (let steps = 1; stepsLeft <= 0 || steps === 1; steps++) {
		stepsLeft = Infinity;
		const moved = await b.write({ dayKey: '2020-01-01' });
		const deleted = await b.write({ text: 'Taken back', dayKey: '2021-01-01' });
		await phone.settle();
		phone.setOnline(false);
		await phone.settle();
		await b.write({ dayKey: TODAY, baseVersion: 1 }, moved.id);
		await b.call('deleteEntry', { params: deleted });
		stepsLeft = steps;
		phone.setOnline(true);
		await phone.settle();
		const left = stepsLeft;
		stepsLeft = Infinity;
		await phone.launch();
		await phone.settle();
		await restartOffline(phone);
		expect(shown(phone).map(({ dayKey }) => dayKey)).toEqual(Array(steps).fill(TODAY));
		expect(diskText(phone)).not.toContain('Taken back');
		expect(stateOf(phone).copy.isWhole).toBe(true);
		phone.setOnline(true);
		stepsLeft = left;
	}
});
