import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
	search,
	selectPrivateSearchables,
	selectSharedSearchables,
	type Search,
} from '@/store/search/search';

import { reply } from '../../../server/src/test/reveal-steps';
import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, write } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const newItem = () => ({ params: { id: randomUUID() } });

/** Each result as its kind and the writing that it shows. */
function found(phone: TestDevice, asked: Search, select = selectSharedSearchables): string[] {
	const results = search(select(phone.runtime.store.getState()), asked, '2027-03-10');
	return results.map(({ item, writing }) => `${item.kind}: ${writing?.text}`);
}

test('a reveal is found only once I have opened it, and then by its texts and replies', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	const item = newItem();
	await a.call('putQuestion', { ...item, body: { text: 'Best breakfast?' } });
	const steps = [
		() => a.call('putAnswer', { ...item, body: { text: 'Kippers' } }),
		() => b.call('putAnswer', { ...item, body: { text: 'Porridge' } }),
		() => b.call('openQuestion', item),
		() => reply(b, item.params, 'With honey'),
	];
	for (const step of steps) {
		await step();
		await phone.settle();
		expect(found(phone, { query: '' })).toEqual([]);
	}

	await a.call('openQuestion', item);
	await phone.settle();
	expect(found(phone, { query: 'breakfast porridge' })).toEqual(['question: Porridge']);
	expect(found(phone, { query: 'honey' })).toEqual(['reply: With honey']);
	expect(found(phone, { query: 'porridge', authorId: a.id })).toEqual([]);
	expect(found(phone, { query: 'breakfast', authorId: b.id })).toEqual(['question: Porridge']);
});

test('shared and private stay apart, and a pending entry and a plan are found offline', async () => {
	const { a, b } = await server.pair();
	const plan = { kind: 'date_plan', title: 'Picnic', notes: 'Bring plums', date: '2027-04-01' };
	await b.call('putEvent', { ...newItem(), body: plan });
	await a.write({ text: 'Secret plums', visibility: 'private' });
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await write(phone, { text: 'Plums are ripe', dayKey: '2026-08-19' });

	expect(found(phone, { query: 'plums' })).toEqual([
		'event: Bring plums',
		'entry: Plums are ripe',
	]);
	expect(found(phone, { query: 'plums', kind: 'entry' })).toEqual(['entry: Plums are ripe']);
	expect(found(phone, { query: '19 Aug' })).toEqual(['entry: Plums are ripe']);
	expect(found(phone, { query: '?!' })).toEqual([]);
	expect(found(phone, { query: 'plums' }, selectPrivateSearchables)).toEqual([
		'entry: Secret plums',
	]);
});
