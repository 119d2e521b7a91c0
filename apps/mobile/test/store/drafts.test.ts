import { expect, test } from 'vitest';
import { z } from 'zod';

import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, diskText, queueOf, sessionOf, write } from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice, type TestDevice } from '../device/test-device';

const server = await useServer();
const LINES = 'One\nTwo\nThree';

const draftsOf = (phone: TestDevice) => phone.runtime.account().drafts;
const draftOf = (phone: TestDevice) => draftsOf(phone).get('entry', z.string());
const newPhone = async () => deviceOf(server, (await server.pair()).a);

test('lost draft: three lines are back after a kill', async () => {
	const phone = await newPhone();
	draftsOf(phone).set('entry', LINES);
	await phone.settle(250);
	await phone.launch();
	expect(draftOf(phone)).toBe(LINES);
});

test('leaving the app stores a draft at once', async () => {
	const phone = await newPhone();
	draftsOf(phone).set('entry', LINES);
	await phone.runtime.sleep();
	await phone.launch();
	expect(draftOf(phone)).toBe(LINES);
});

test('a discarded draft never comes back, whatever autosave was due', async () => {
	const phone = await newPhone();
	draftsOf(phone).set('entry', LINES);
	await phone.settle();
	draftsOf(phone).set('entry', `${LINES}!`);
	await draftsOf(phone).discard('entry');
	await phone.settle();
	await phone.launch();
	expect(draftOf(phone)).toBeUndefined();
});

test('stale draft: killed at any step of a save, the words are a draft or queued, never both', async () => {
	const outcomes = new Set<string>();
	for (let killAt = 1; killAt <= 8; killAt++) {
		let steps = -Infinity;
		const step = async () => void (++steps === killAt && phone.kill());
		const phone: TestDevice = await deviceOf(server, (await server.pair()).a, { step });
		phone.setOnline(false);
		draftsOf(phone).set('entry', LINES);
		await phone.settle();
		steps = 0;
		void write(phone, { text: LINES }, { draftKey: 'entry' });
		await phone.settle(0);
		await phone.launch();
		outcomes.add(`${draftsOf(phone).keys().length} drafted, ${queueOf(phone).length} queued`);
	}
	expect([...outcomes]).toEqual(['1 drafted, 0 queued', '0 drafted, 1 queued']);
});

test('a draft that cannot be stored is reported, and stored when there is room', async () => {
	const phone = await newPhone();
	phone.capacity = 0;
	draftsOf(phone).set('entry', LINES);
	await phone.settle();
	expect(sessionOf(phone).hasStorageFailed).toBe(true);
	phone.capacity = Infinity;
	await phone.runtime.sleep();
	expect(diskText(phone)).toContain('Three');
});

test('two browser tabs that continue one draft both keep their words', async () => {
	const phone = await newPhone();
	draftsOf(phone).set('entry', 'Start');
	await phone.settle();
	const tab = createTestDevice(backendOf(server), { disk: phone.disk, clock: phone.clock });
	await tab.launch();
	draftsOf(phone).set('entry', 'Start, left');
	await phone.settle();
	draftsOf(tab).set('entry', 'Start, right');
	await tab.settle();

	await phone.launch();
	expect(draftOf(phone)).toBe('Start, right');
	await write(phone, { text: 'Start, right' }, { draftKey: 'entry' });
	await draftsOf(phone).discard('entry');
	await phone.launch();
	expect(draftOf(phone)).toBe('Start, left');
});

test('records that cannot be read are counted and left alone', async () => {
	const phone = await newPhone();
	draftsOf(phone).set('entry', { of: 'another shape' });
	await phone.settle();
	const folder = [...phone.disk.records.keys()].find((key) => key.endsWith('/me'))!.slice(0, -2);
	phone.disk.records.set(`${folder}outbox/damaged`, '{"format":1,"val');
	phone.disk.records.set(`${folder}drafts/later`, '{"format":2,"value":"Later words"}');
	await phone.launch();
	expect(draftOf(phone)).toBeUndefined();
	draftsOf(phone).set('entry', LINES);
	await phone.settle();
	expect(sessionOf(phone).unreadableCount).toBe(3);
	expect(diskText(phone)).toMatch(/(?=.*damaged)(?=.*Later words)(?=.*another shape)/);
});
