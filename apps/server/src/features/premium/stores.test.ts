import { DAY_MS } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { useServer } from '../../test/use-server';
import { fetchLoopbackOnly } from '../../test/vendors/loopback-only';
import { mockAppStore } from '../../test/vendors/mock-app-store';
import { mockPlay } from '../../test/vendors/mock-play';
import { createTestCa } from '../../test/vendors/test-ca';
import { HOUR_MS, MINUTE_MS } from '../../time';

fetchLoopbackOnly();
const apple = await mockAppStore(() => server.ctx.clock());
const google = await mockPlay();
const env = { ...apple.env, ...google.env, BILLING: 'stores', VENDOR_TIMEOUT_MS: '3000' };
const server = await useServer({ env });
const mocks = { apple, google };

const inDays = (days) => server.ctx.clock().getTime() + days * DAY_MS;
const isPremium = async (person) => (await person.call('getMe')).circle.premium;

async function after(ms) {
	server.advance(ms);
	await server.jobs.drain();
}

/** A couple whose creator has paid the store for 30 days, and not yet told the server. */
async function paid(store, fields = {}) {
	const couple = await server.pair();
	const { purchase, receipt } = mocks[store].sell({
		accountId: couple.a.id,
		expiresAt: inDays(30),
		...fields,
	});
	const report = (person = couple.a) =>
		person.outcome('reportPurchase', { body: { store, receipt } });
	return { ...couple, purchase, receipt, report };
}

async function subscribed(store, fields = {}) {
	const couple = await paid(store, fields);
	expect(await couple.report()).toBe('200');
	await after(0);
	return couple;
}

describe.each([
	{
		store: 'apple',
		expired: { status: 2 },
		refunded: { status: 5 },
		unpaid: { status: 3 },
		cancelled: { renews: false },
		inGrace: (until) => ({ status: 4, graceUntil: until }),
		otherProduct: { transaction: { productId: 'other' } },
		sandbox: { transaction: { environment: 'Sandbox' } },
	},
	{
		store: 'google',
		expired: { state: 'EXPIRED' },
		refunded: { state: 'EXPIRED' },
		unpaid: { state: 'ON_HOLD' },
		cancelled: { state: 'CANCELED', renews: false },
		inGrace: (until) => ({ state: 'IN_GRACE_PERIOD', expiresAt: until }),
		otherProduct: { productId: 'other' },
		sandbox: { isTest: true },
	},
])('$store', ({ store, ...says }) => {
	test('one purchase covers both, and reporting it again changes nothing', async () => {
		const { a, b, purchase, report } = await subscribed(store);
		expect(await isPremium(b)).toBe(true);
		b.signals.length = 0;
		expect(await report()).toBe('200');
		expect(b.signals).toEqual([]);
		expect(await b.call('getSubscription')).toEqual({
			subscription: {
				store,
				payerId: a.id,
				renews: true,
				expiresAt: new Date(purchase.expiresAt).toISOString(),
			},
			stores: ['apple', 'google'],
		});
	});

	test('someone else’s receipt is refused, before and after its payer reports it', async () => {
		const { b, report } = await paid(store);
		const stranger = (await server.pair()).a;
		expect(await report(stranger)).toBe('403 forbidden');
		await report();
		expect([await report(stranger), await report(b)]).toEqual([
			'403 forbidden',
			'403 forbidden',
		]);
		expect(await isPremium(stranger)).toBe(false);
	});

	test('a purchase that names nobody goes to one of two who restore it at once', async () => {
		const { a, report } = await paid(store, { accountId: undefined });
		const stranger = (await server.pair()).a;
		const outcomes = await Promise.all([report(), report(stranger)]);
		expect(outcomes.toSorted()).toEqual(['200', '403 forbidden']);
		expect([await isPremium(a), await isPremium(stranger)]).toEqual(
			outcomes.map((outcome) => outcome === '200'),
		);
	});

	test('a payer who deleted their account can restore it into a new one', async () => {
		const { a, report } = await subscribed(store);
		await a.call('deleteMe');
		const again = (await server.pair()).a;
		expect(await report(again)).toBe('200');
		expect(await isPremium(again)).toBe(true);
	});

	test.each(['expired', 'refunded', 'unpaid', 'otherProduct', 'sandbox'])(
		'a receipt that is %s changes nothing',
		async (kind) => {
			const { b, purchase, report } = await paid(store);
			Object.assign(purchase, says[kind]);
			const fresh = await paid(store, says[kind]);
			expect(await fresh.report()).toBe('400 bad_receipt');
			// The receipt from before the change looks fine by itself.
			expect(await report()).not.toBe('200');
			expect([await isPremium(b), await isPremium(fresh.b)]).toEqual([false, false]);
		},
	);

	test.each(['made-up', 'a.b.c', '..', 'a/b?c', '💌'])(
		'the receipt %s is refused',
		async (receipt) => {
			const { a } = await server.pair();
			expect(await a.outcome('reportPurchase', { body: { store, receipt } })).toBe(
				'400 bad_receipt',
			);
		},
	);

	test('a renewal is followed without the app, and without a gap', async () => {
		const { b, purchase } = await subscribed(store);
		server.advance(30 * DAY_MS + MINUTE_MS);
		expect(await isPremium(b)).toBe(true);
		purchase.expiresAt = inDays(30);
		await after(0);
		server.advance(29 * DAY_MS);
		expect(await isPremium(b)).toBe(true);
	});

	test('a cancelled subscription runs to its end, and both are told when it is over', async () => {
		const { b, purchase } = await subscribed(store);
		Object.assign(purchase, says.cancelled);
		await after(30 * DAY_MS - MINUTE_MS);
		expect((await b.call('getSubscription')).subscription.renews).toBe(false);
		b.signals.length = 0;
		Object.assign(purchase, says.expired);
		await after(MINUTE_MS);
		expect(await isPremium(b)).toBe(false);
		expect(b.signals.flat()).toContain('me');
	});

	test('a refund ends premium within six hours, and the old receipt cannot bring it back', async () => {
		const { b, purchase, report } = await subscribed(store);
		Object.assign(purchase, says.refunded);
		await after(6 * HOUR_MS);
		expect(await isPremium(b)).toBe(false);
		expect(await report()).toBe('400 bad_receipt');
	});

	test('a failed payment counts through its grace, lapses, and returns when it is paid', async () => {
		const { b, purchase } = await subscribed(store);
		Object.assign(purchase, says.inGrace(inDays(46)));
		await after(30 * DAY_MS);
		server.advance(15 * DAY_MS);
		expect(await isPremium(b)).toBe(true);
		Object.assign(purchase, says.unpaid);
		await after(DAY_MS);
		expect(await isPremium(b)).toBe(false);
		Object.assign(purchase, { status: 1, state: 'ACTIVE', expiresAt: inDays(30) });
		await after(DAY_MS);
		expect(await isPremium(b)).toBe(true);
	});

	test('a store that is down never ends premium early, nor keeps it on for ever', async () => {
		const { b, purchase } = await subscribed(store);
		for (const status of [500, 401, 404, 429]) {
			purchase.fault = { status };
			await after(8 * DAY_MS);
			expect(await isPremium(b)).toBe(true);
		}
		await after(DAY_MS);
		expect(await isPremium(b)).toBe(false);
		Object.assign(purchase, { fault: undefined, expiresAt: inDays(27) });
		await after(HOUR_MS);
		expect(await isPremium(b)).toBe(true);
	});

	test.each([{ status: 503 }, 'silence'])(
		'a report during an outage can be repeated (%#)',
		async (fault) => {
			const { purchase, receipt, report } = await paid(store, { fault });
			expect(await report()).toBe('503 unavailable');
			expect(server.logged.join()).not.toContain(receipt);
			purchase.fault = undefined;
			expect(await report()).toBe('200');
		},
	);

	test('the subscription follows its payer into a new circle', async () => {
		const { a, b, purchase } = await subscribed(store);
		await b.call('leaveCircle');
		purchase.expiresAt = inDays(60);
		await after(40 * DAY_MS);
		const next = await server.pair(undefined, a);
		await server.pair(b);
		expect([await isPremium(next.a), await isPremium(b)]).toEqual([true, false]);
	});
});

test.each([
	['signed by another authority', { signer: createTestCa() }],
	['for another app', { transaction: { bundleId: 'other.app' } }],
	[
		'from Xcode, which the library would not verify',
		{ transaction: { environment: 'Xcode' }, signer: createTestCa() },
	],
])('an Apple receipt %s is refused', async (_, fields) => {
	const { b, report } = await paid('apple', fields);
	expect(await report()).toBe('400 bad_receipt');
	expect(await isPremium(b)).toBe(false);
});

test('an Apple receipt with a changed payload is refused', async () => {
	const [{ a, receipt }, other] = [await paid('apple'), await paid('apple')];
	const changed = receipt.split('.').with(1, other.receipt.split('.')[1]).join('.');
	expect(await a.outcome('reportPurchase', { body: { store: 'apple', receipt: changed } })).toBe(
		'400 bad_receipt',
	);
});

test('an Apple subscription bought again under another account moves there', async () => {
	const { b, purchase } = await subscribed('apple');
	const next = await server.pair();
	purchase.accountId = next.a.id.toUpperCase();
	await after(6 * HOUR_MS);
	expect([await isPremium(b), await isPremium(next.b)]).toEqual([false, true]);
});

test('a Play purchase is acknowledged once it is granted, also after a failed try', async () => {
	const { b, purchase, report } = await paid('google', { acknowledgeFault: { status: 503 } });
	await report(b);
	await report();
	await after(0);
	expect(await isPremium(b)).toBe(true);
	expect(purchase.isAcknowledged).toBe(false);
	purchase.acknowledgeFault = undefined;
	await after(MINUTE_MS);
	expect(purchase.isAcknowledged).toBe(true);
});

test('a pending Play purchase is neither granted nor acknowledged', async () => {
	const { purchase, report } = await paid('google', { state: 'PENDING' });
	expect(await report()).toBe('400 bad_receipt');
	await after(HOUR_MS);
	expect(purchase.isAcknowledged).toBeUndefined();
});

test('a Play purchase that continues another belongs to the same payer', async () => {
	const first = await subscribed('google');
	const { report } = await paid('google', { accountId: undefined, linkedTo: first.receipt });
	expect([await report(), await report(first.a)]).toEqual(['403 forbidden', '200']);
});

test('when both pay, one refund leaves the circle premium', async () => {
	const { b, purchase } = await subscribed('apple');
	const { receipt } = google.sell({ accountId: b.id, expiresAt: inDays(10) });
	await b.call('reportPurchase', { body: { store: 'google', receipt } });
	expect((await b.call('getSubscription')).subscription.payerId).toBe(b.id);
	purchase.status = 5;
	await after(DAY_MS);
	expect(await isPremium(b)).toBe(true);
});

describe('with TEST_PURCHASES=accept', async () => {
	const lenient = await useServer({
		env: { ...env, TEST_PURCHASES: 'accept' },
		clock: server.ctx.clock,
	});

	test.each([
		['apple', { transaction: { environment: 'Sandbox' } }],
		['google', { isTest: true }],
	])('a test purchase from %s counts', async (store, fields) => {
		const { a } = await lenient.pair();
		const { receipt } = mocks[store].sell({ accountId: a.id, expiresAt: inDays(1), ...fields });
		expect((await a.call('reportPurchase', { body: { store, receipt } })).circle.premium).toBe(
			true,
		);
	});
});
