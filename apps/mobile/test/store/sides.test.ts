import { EventEmitter, once as eventOf } from 'node:events';

import { isOpened } from '@journal/core';
import { expect, test } from 'vitest';

import { coupleOf } from '@/store/circles/couple';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealItem } from '@/store/reveals/reveal-start';
import { revealView } from '@/store/reveals/reveal-view';
import { envelopeOpen } from '@/store/reveals/reveal-writes';
import { saveSidePhoto } from '@/store/reveals/side-draft';
import { selectRefused } from '@/store/review/refused';

import { finish, startMemory } from '../../../server/src/test/reveal-steps';
import { samplePicture } from '../../../server/src/test/sample-photo';
import { useServer } from '../../../server/src/test/use-server';
import { loseReply, once } from '../device/faults';
import { deviceOf, pickPhoto, queueOf, stateOf } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

function viewOn(device: TestDevice, id: string) {
	const reveal = selectReveals(stateOf(device)).get(id)!;
	return revealView(reveal, coupleOf(stateOf(device).session.me, reveal.circleId));
}

/** Each photo is told from the others by its width. */
async function choose(device: TestDevice, id: string, width: number) {
	const photo = await pickPhoto(device, await samplePicture(width, 48).jpeg().toBuffer());
	await saveSidePhoto(device.runtime, viewOn(device, id), photo);
}

async function withMemory() {
	const { a } = await server.pair();
	const item = await startMemory(a);
	const storedWidth = async () =>
		(await a.call('getMemory', item)).perspectives[a.id]?.photo?.width;
	return { a, id: item.params.id, storedWidth, phone: await deviceOf(server, a) };
}

test('a photo that another device chose meanwhile is replaced only after a review', async () => {
	const { a, id, storedWidth, phone } = await withMemory();
	const tablet = await deviceOf(server, a);
	phone.setOnline(false);
	await choose(phone, id, 50);
	await choose(tablet, id, 60);
	await tablet.settle();
	phone.setOnline(true);
	await phone.settle(5000);
	const [held] = selectRefused(stateOf(phone));
	expect([await storedWidth(), held?.changes?.photos[0]?.width]).toEqual([60, 60]);

	await held!.resend!.run(phone.runtime);
	await phone.settle();
	expect([await storedWidth(), queueOf(phone)]).toEqual([50, []]);
});

test('one device changes its mind freely, also when a reply is lost', async () => {
	const { id, storedWidth, phone } = await withMemory();
	await choose(phone, id, 50);
	await phone.settle();
	once(phone, 'PUT', loseReply);
	await choose(phone, id, 60);
	await phone.settle();
	await choose(phone, id, 70);
	await phone.settle(5000);
	expect([await storedWidth(), queueOf(phone)]).toEqual([70, []]);
});

test('waiting for a slow photo is not blamed on the connection', async () => {
	const { id, phone } = await withMemory();
	const upload = new EventEmitter();
	once(phone, 'POST', (_request, deliver) => eventOf(upload, 'done').then(deliver));
	await choose(phone, id, 50);
	await expect.poll(() => upload.listenerCount('done')).toBe(1);
	const waited = whenItemSent(phone.runtime, revealItem({ id })).catch((error) => error.message);
	const until = phone.clock.now() + 15_000;
	while (phone.clock.runNext(until));
	expect(await waited).toBe('Still sending. Try again in a moment.');
	upload.emit('done');
	await phone.settle();
});

test.each(['leaveCircle', 'deleteMe'] as const)(
	'an envelope that had arrived can be opened after the partner’s %s',
	async (parting) => {
		const { a, b, circleId } = await server.pair();
		const item = await startMemory(b);
		const { id } = item.params;
		for (const person of [a, b]) await finish(person, item, 'Sample');
		await a.call(parting);
		const [phone, tablet] = [await deviceOf(server, b), await deviceOf(server, b)];
		expect(viewOn(phone, id).stage).toBe('sealed');
		await phone.runtime.account().enqueue(envelopeOpen, { kind: 'memory', id, circleId });
		for (const device of [phone, tablet]) await device.settle();
		expect(isOpened(viewOn(tablet, id).reveal)).toBe(true);
		expect(await a.outcome('openMemory', item)).toMatch(/^40[14]/);
	},
);
