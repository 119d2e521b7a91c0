import { randomUUID } from 'node:crypto';

import { textBy } from '@journal/core';
import { expect, test } from 'vitest';

import { entryDelete } from '@/store/entries/entry-delete';
import { eventDelete, eventPut } from '@/store/events/event-writes';
import { createRevealActions } from '@/store/reveals/reveal-actions';
import { perspectivePut } from '@/store/reveals/reveal-writes';

import { useServer } from '../../../server/src/test/use-server';
import { holdBack, loseReply, once } from '../device/faults';
import {
	onServer,
	pairWithPhone,
	queueOf,
	samplePlan,
	textsOf,
	write,
} from '../device/paired-devices';

const server = await useServer();

test('a new entry that arrives after its own deletion never reaches the partner', async () => {
	const { b, phone } = await pairWithPhone(server);
	const arrive = holdBack(phone, 'PUT');
	const { id, writeId } = await write(phone);
	await phone.settle(0);
	await phone.runtime.account().enqueue(entryDelete, { id }, { base: writeId });
	await phone.settle();
	await arrive();
	expect(await onServer(b)).toEqual([]);
});

test('sharing that arrives after it was taken back leaves the entry private', async () => {
	const { a, b, phone } = await pairWithPhone(server);
	const { id, writeId } = await write(phone, { visibility: 'private' });
	await phone.settle();
	const arrive = holdBack(phone, 'PUT');
	const sharing = await write(phone, { id }, { base: writeId });
	await phone.settle(0);
	await write(phone, { id, visibility: 'private' }, { base: sharing.writeId });
	await phone.settle();
	await arrive();
	expect(await onServer(b)).toEqual([]);
	expect(await onServer(a, 'private')).toHaveLength(1);
});

test('a new plan that arrives after its own deletion stays deleted', async () => {
	const { b, circleId, phone } = await pairWithPhone(server);
	const { enqueue } = phone.runtime.account();
	const event = samplePlan(randomUUID(), circleId);
	const arrive = holdBack(phone, 'PUT');
	const base = await enqueue(eventPut, { event });
	await phone.settle(0);
	await enqueue(eventDelete, { id: event.id }, { base });
	await phone.settle();
	await arrive();
	expect(await b.outcome('getEvent', { params: { id: event.id } })).toBe('404 not_found');
});

test('an edit whose reply was lost counts as sent, also after another device built on it', async () => {
	const { a, phone } = await pairWithPhone(server);
	const { id } = await a.write();
	once(phone, 'PUT', loseReply);
	await write(phone, { id, text: 'From the phone' }, { base: 1 });
	await phone.settle(0);
	const { version } = await a.call('getEntry', { params: { id } });
	await a.write({ text: 'From the phone, and the tablet', baseVersion: version }, id);
	await phone.settle(60_000);
	expect(queueOf(phone)).toEqual([]);
	expect(textsOf(await onServer(a))).toEqual(['From the phone, and the tablet']);
});

test('a perspective that goes on for many autosaves after a lost reply is not stale', async () => {
	const { a, circleId, phone } = await pairWithPhone(server);
	const params = { id: randomUUID() };
	await a.call('putMemory', { params, body: { title: 'Sample', date: '2027-03-01' } });
	const side = { ...params, circleId, userId: a.id, topic: 'Sample' };
	once(phone, 'PUT', loseReply);
	let base: string | number = 0;
	for (let count = 1; count <= 30; count++) {
		const payload = { ...side, text: `${count} words` };
		base = await phone.runtime.account().enqueue(perspectivePut, payload, { base });
		await phone.settle(0);
		phone.isOnline = false;
	}
	phone.setOnline(true);
	await phone.settle();
	expect(textBy(await a.call('getMemory', { params }), a.id)?.text).toBe('30 words');
});

test('a withdrawal that arrives after a newer answer leaves that answer alone', async () => {
	const { a, phone } = await pairWithPhone(server);
	const params = { id: randomUUID() };
	await a.call('putQuestion', { params, body: { text: 'Sample question' } });
	const seen = await a.call('putAnswer', { params, body: { text: 'First' } });
	const arrive = holdBack(phone, 'DELETE');
	const withdrawing = createRevealActions(phone.runtime.account().sendNow).withdraw(
		seen,
		seen.ownVersion,
	);
	await expect(withdrawing).rejects.toMatchObject({ code: 'unreachable' });
	await a.call('putAnswer', { params, body: { text: 'Second' } });
	await arrive();
	expect(textBy(await a.call('getQuestion', { params }), a.id)?.text).toBe('Second');
});
