import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../../test/test-database';
import { startTestServer } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();
const local = (active: boolean) => ({ body: { store: 'local' as const, active } });

test('one purchase covers both, and either may switch it off', async () => {
	const { a, b } = await server.pair();
	b.signals.length = 0;
	expect((await a.call('reportPurchase', local(true))).circle?.premium).toBe(true);
	expect((await b.call('getMe')).circle?.premium).toBe(true);
	expect(b.signals.flat()).toContain('me');
	await b.call('reportPurchase', local(false));
	expect((await a.call('getMe')).circle).toMatchObject({ premium: false, premiumUntil: null });
});

test('the payer’s premium goes to their next circle, and the other partner’s next is free', async () => {
	const { a, b } = await server.pair();
	await b.call('reportPurchase', local(true));
	await b.call('leaveCircle');
	expect((await a.call('getMe')).pastCircles[0].premium).toBe(false);
	await server.pair(a);
	await server.pair(undefined, b);
	expect((await a.call('getMe')).circle?.premium).toBe(false);
	expect((await b.call('getMe')).circle?.premium).toBe(true);
});

test('a purchase before pairing waits for the circle', async () => {
	const a = await server.signIn();
	expect(await a.call('reportPurchase', local(true))).toEqual({ circle: null });
	const { b } = await server.pair(a);
	expect(await b.call('getSubscription')).toMatchObject({
		subscription: { store: 'local', payerId: a.id },
		stores: ['local'],
	});
});

test('a purchase and a join at the same moment still make the circle premium', async () => {
	for (let round = 0; round < 10; round += 1) {
		const [a, b] = [await server.signIn(), await server.signIn()];
		const { code } = await a.call('createCircle');
		const [outcome] = await Promise.all([
			b.outcome('reportPurchase', local(true)),
			b.call('joinCircle', { body: { code } }),
		]);
		if (outcome === '503 unavailable') await b.call('reportPurchase', local(true));
		expect((await a.call('getMe')).circle?.premium).toBe(true);
	}
});

test('deleting the payer’s account removes the subscription', async () => {
	const { a, b } = await server.pair();
	await a.call('reportPurchase', local(true));
	await a.call('deleteMe');
	expect((await b.call('getSubscription')).subscription).toBeNull();
	const rows = server.ctx.db.selectFrom('subscriptions').selectAll().where('payer_id', '=', a.id);
	expect(await rows.execute()).toEqual([]);
});

test.each([
	[{ store: 'apple', receipt: 'sample' }, '400 bad_receipt'],
	[{ store: 'google', receipt: 'sample' }, '400 bad_receipt'],
	[{ store: 'apple' }, '400 invalid'],
	[{ store: 'local', active: 'yes' }, '400 invalid'],
	[{ store: 'other' }, '400 invalid'],
])('%j is refused by a server without stores', async (body, outcome) => {
	const { a } = await server.pair();
	expect(await a.outcome('reportPurchase', { body })).toBe(outcome);
	expect((await a.call('getMe')).circle?.premium).toBe(false);
});

test('back on BILLING=stores, local purchases end and new ones are refused', async () => {
	const database = await createTestDatabase();
	const env = {
		DATA_DIR: await mkdtemp(join(tmpdir(), 'journal-test-')),
		DATABASE_URL: database.url,
	};
	const before = await startTestServer({ inMemory: false, env });
	const { a } = await before.pair();
	await a.call('reportPurchase', local(true));
	await before.close();

	const after = await startTestServer({ inMemory: false, env: { ...env, BILLING: 'stores' } });
	onTestFinished(async () => {
		await after.close();
		await Promise.all([database.drop(), rm(env.DATA_DIR, { recursive: true })]);
	});
	const again = await after.signIn(a.email);
	expect((await again.call('getMe')).circle?.premium).toBe(false);
	expect(await again.outcome('reportPurchase', local(true))).toBe('403 forbidden');
});
