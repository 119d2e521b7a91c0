import { randomUUID } from 'node:crypto';

import { LIMITS, type BatchedWrite } from '@journal/core';
import { expect, test } from 'vitest';

import { scratchServer } from '../../test/operations/scratch';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { isoAfter, MINUTE_MS } from '../../time';

const server = await useServer();

function put(fields = {}, id: string = randomUUID()): BatchedWrite {
	const body = { text: 'Sample entry', visibility: 'shared', dayKey: '2027-03-10', ...fields };
	return { route: 'putEntry', params: { id }, body };
}

const puts = (count: number, fields = {}) => Array.from({ length: count }, () => put(fields));

async function outcomes(person: Person, writes: BatchedWrite[]): Promise<string[]> {
	const { replies } = await person.call('batchWrites', { body: { writes } });
	return replies.map(({ status, body }) => `${status} ${Object(body).error?.code ?? ''}`.trim());
}

test('each write gets its own route’s answer, in order, and a refusal undoes no other', async () => {
	const { a, b } = await server.pair();
	const [id, theirs] = [randomUUID(), await b.write({ visibility: 'private' })];
	await a.call('settleWrites', { body: { writeIds: ['settled'] } });
	const writes: BatchedWrite[] = [
		put({ text: 'Kept', writeId: 'kept' }),
		put({}, id),
		put({ text: ' ' }),
		put({ text: 'Stale' }, id),
		put({ writeId: 'settled' }),
		{ route: 'putSealedEntry', params: { id: randomUUID() }, body: { ciphertext: 'AAAA' } },
		{ route: 'deleteEntry', params: { id }, query: { baseVersion: 1 } },
		{ route: 'deleteEntry', params: { id: theirs.id } },
		{ route: 'deleteEntry' },
	];
	expect((await outcomes(a, writes)).join()).toBe(
		'200,200,400 invalid,409 stale,409 stale,200,204,404 not_found,400 invalid',
	);
	expect((await outcomes(a, writes)).slice(0, 2)).toEqual(['200', '409 deleted']);
	expect((await b.call('listEntries')).items).toMatchObject([{ text: 'Kept' }]);
	expect(await a.call('settleWrites', { body: { writeIds: ['kept'] } })).toEqual({ version: 1 });
});

test('a batch that is too long, too large or for another route is refused whole', async () => {
	const { a } = await server.pair();
	const outcome = (writes: unknown[]) => a.outcome('batchWrites', { body: { writes } });
	expect(await outcome(puts(LIMITS.batch + 1))).toBe('400 invalid');
	expect(await outcome(puts(30, { text: 'x'.repeat(10_000) }))).toBe('413 too_large');
	expect(await outcome([put(), { route: 'leaveCircle' }])).toBe('400 invalid');
	expect((await a.call('listEntries')).items).toEqual([]);
});

test('a run of batched and late entries gives one notice, and a new entry still gives its own', async () => {
	const { a, b } = await server.pair();
	const notices = () =>
		server.ctx.notifier.recorded.filter(({ userId }) => userId === b.id).length;
	const before = notices();
	await outcomes(a, puts(2, { visibility: 'private' }));
	for (let round = 0; round < 3; round++) {
		await outcomes(a, puts(3));
		server.advance(9 * MINUTE_MS);
		await a.write({ writtenAt: isoAfter(server.ctx.clock(), -2 * MINUTE_MS) });
	}
	expect(notices() - before).toBe(1);
	await a.write();
	expect(notices() - before).toBe(2);
	server.advance(11 * MINUTE_MS);
	await outcomes(a, puts(3));
	expect(notices() - before).toBe(3);
});

test('another couple is answered in the middle of a batch', async () => {
	const [{ a }, other] = [await server.pair(), await server.pair()];
	a.signals.length = 0;
	const batch = outcomes(a, puts(LIMITS.batch));
	while (a.signals.length === 0) await new Promise((go) => setImmediate(go));
	await other.a.write();
	expect(a.signals.length).toBeLessThan(LIMITS.batch);
	await batch;
});

test('in a full account a batch deletes, and adds nothing', async () => {
	const small = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.05' } });
	const { a } = await small.pair();
	const writes = puts(8, { text: 'x'.repeat(10_000) });
	expect(new Set(await outcomes(a, writes))).toEqual(new Set(['200', '413 account_full']));
	expect(await outcomes(a, [put(), { route: 'deleteEntry', params: writes[0]!.params }])).toEqual(
		['413 account_full', '204'],
	);
});

test('a batch counts as one request, and one more for every ten writes', async () => {
	const limited = await scratchServer({ env: { REQUESTS_PER_MINUTE: '12' } });
	const { a, b } = await limited.pair();
	limited.advance(MINUTE_MS);
	await outcomes(a, puts(100, { visibility: 'private' }));
	expect([await a.outcome('getMe'), await a.outcome('getMe')]).toEqual([
		'200',
		'429 rate_limited',
	]);
	expect(await b.outcome('getMe')).toBe('200');
});
