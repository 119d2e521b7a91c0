import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import { expect, test } from 'vitest';

import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();

async function settle(person: Person, ...writeIds: string[]): Promise<number | null> {
	return (await person.call('settleWrites', { body: { writeIds } })).version;
}

test('settling tells the version that a write led to, and only its author', async () => {
	const { a, b } = await server.pair();
	const { id } = await a.write({ writeId: 'first' });
	const edited = await a.write({ text: 'Edited', baseVersion: 1, writeId: 'second' }, id);
	expect(await settle(a, 'first')).toBe(1);
	expect(await settle(a, 'first', 'second', 'second', 'never-sent')).toBe(edited.version);
	expect(await settle(b, 'first', 'second')).toBeNull();
});

test('a settled write is refused without a trace, and the partner cannot settle it', async () => {
	const { a, b } = await server.pair();
	await settle(b, 'one');
	await a.write({ writeId: 'one' });

	await settle(a, 'two');
	b.signals.length = 0;
	const body = { text: 'Late', visibility: 'shared', dayKey: '2027-03-10' } as const;
	const late = { params: { id: randomUUID() }, body: { ...body, writeId: 'two' } };
	expect(await a.outcome('putEntry', late)).toBe('409 stale');
	expect(await a.outcome('getEntry', { params: late.params })).toBe('404 not_found');
	expect(b.signals).toEqual([]);
});

test('a write and its settling that arrive together agree on what happened', async () => {
	const { a } = await server.pair();
	const body = { text: 'Racing', visibility: 'shared', dayKey: '2027-03-10' } as const;
	for (let round = 0; round < 10; round++) {
		const writeId = randomUUID();
		const [outcome, version] = await Promise.all([
			a.outcome('putEntry', { params: { id: writeId }, body: { ...body, writeId } }),
			settle(a, writeId),
		]);
		expect(version).toBe(outcome === '200' ? 1 : null);
	}
});

test('a write is remembered for 30 days', async () => {
	const { a } = await server.pair();
	await a.write({ writeId: 'old' });
	server.advance(29 * DAY_MS);
	await server.jobs.drain();
	expect(await settle(a, 'old')).toBe(1);
	server.advance(2 * DAY_MS);
	await server.jobs.drain();
	expect(await settle(a, 'old')).toBeNull();
});
