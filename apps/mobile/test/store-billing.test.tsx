import { DAY_MS, PREMIUM_PRODUCT_ID as sku } from '@journal/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createStoreBilling } from '@/services/billing/store-billing';

import { press } from './screens/gestures';
import { openApp, server } from './screens/open-app';

// A stand-in for expo-iap, written from its types. The server and its verification are real.
jest.mock('expo-iap', () => ({}));
const iap = jest.requireMock('expo-iap');
const platform = Platform.OS;
process.env.TEST_STORES = 'true';

const phase = (formattedPrice, billingPeriod) => ({ formattedPrice, billingPeriod });
const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
	offerTokenAndroid,
	pricingPhasesAndroid: { pricingPhaseList },
});
const PRODUCTS = {
	ios: {
		displayPrice: '£3.99',
		subscriptionPeriodNumberIOS: '1',
		subscriptionPeriodUnitIOS: 'month',
	},
	android: {
		subscriptionOffers: [
			offer('trial', phase('Free', 'P1W'), phase('£3.99', 'P1M')),
			offer('base', phase('£3.99', 'P1M')),
		],
	},
};

/** A phone whose purchase sheet ends as `sheet` says: with fields of a sale, or an error's code. */
async function phoneWith(sheet = {}) {
	const { a, b } = await server.pair();
	const [updates, errors, owned] = [new Set(), new Set(), []];
	const listen = (set) => (listener) => {
		set.add(listener);
		return { remove: () => set.delete(listener) };
	};
	const sales = [];
	Object.assign(iap, {
		ErrorCode: {
			UserCancelled: 'user-cancelled',
			DeferredPayment: 'deferred-payment',
			Pending: 'pending',
			AlreadyOwned: 'already-owned',
		},
		initConnection: async () => true,
		restorePurchases: async () => undefined,
		fetchProducts: async () => [{ id: sku, type: 'subs', platform, ...PRODUCTS[platform] }],
		getAvailablePurchases: async () => owned,
		finishTransaction: jest.fn(async () => undefined),
		purchaseUpdatedListener: listen(updates),
		purchaseErrorListener: listen(errors),
		async requestPurchase({ request }) {
			if (sheet.code) return errors.forEach((listener) => listener({ code: sheet.code }));
			const accountId =
				platform === 'ios'
					? request.apple.appAccountToken
					: request.google.obfuscatedAccountId;
			const receipt = await server.sell(platform, { accountId, days: 30, ...sheet });
			sales.push({ accountId, receipt, request });
			owned.push({
				productId: sku,
				purchaseToken: receipt,
				purchaseState: 'purchased',
			});
			updates.forEach((listener) => listener(owned.at(-1)));
		},
	});
	const billing = createStoreBilling({
		id: a.id,
		report: (body) => a.call('reportPurchase', { body }),
		activeStore: async () => (await a.call('getSubscription')).subscription?.store,
	});
	const isPremium = async () => (await b.call('getMe')).circle.premium;
	return {
		a,
		billing,
		sales,
		owned,
		isPremium,
		listenerCount: () => updates.size + errors.size,
	};
}

test('the paywall sells through the store, and shows when that has run out', async () => {
	const { a, owned, isPremium } = await phoneWith();
	await openApp({ as: a, route: '/premium' });
	await press('Subscribe for £3.99 a month');
	await screen.findByText('Premium is on for you both');
	expect(await isPremium()).toBe(true);

	owned.length = 0;
	await server.advance(40 * DAY_MS);
	await server.runJobs();
	await press('Restore purchase');
	await screen.findByText(/no subscription to restore/);
});

test('a purchase at the regular price names its payer, and covers the partner', async () => {
	const { a, billing, sales, isPremium, listenerCount } = await phoneWith();
	expect(await billing.getStatus()).toEqual({ isActive: false, price: '£3.99 a month' });
	expect(await billing.restore()).toBe('nothing');
	expect(await billing.purchase()).toBe('active');
	expect(sales[0].accountId).toBe(a.id);
	expect(sales[0].request.google.subscriptionOffers).toEqual(
		platform === 'ios' ? [] : [{ sku, offerToken: 'base' }],
	);
	expect([await isPremium(), listenerCount()]).toEqual([true, 0]);
	expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test.each([
	['user-cancelled', 'cancelled'],
	['deferred-payment', 'pending'],
	['pending', 'pending'],
	['already-owned', 'nothing'],
])('%s changes nothing', async (code, outcome) => {
	const { billing, isPremium } = await phoneWith({ code });
	expect([await billing.purchase(), await isPremium()]).toEqual([outcome, false]);
});

test('a failure of the store is passed on, and leaves no listener', async () => {
	const { billing, isPremium, listenerCount } = await phoneWith({ code: 'network-error' });
	await expect(billing.purchase()).rejects.toEqual({ code: 'network-error' });
	expect([await isPremium(), listenerCount()]).toEqual([false, 0]);
});

test('a cancelled restore changes nothing', async () => {
	const { billing } = await phoneWith();
	iap.restorePurchases = () => Promise.reject({ code: 'user-cancelled' });
	expect(await billing.restore()).toBe('cancelled');
});

test('buying what is already owned restores it', async () => {
	const sheet = { fault: { status: 503 } };
	const { billing, sales, isPremium } = await phoneWith(sheet);
	await expect(billing.purchase()).rejects.toThrow('unavailable');
	await server.endOutage(sales[0].receipt);
	sheet.code = 'already-owned';
	expect([await billing.purchase(), await isPremium()]).toEqual(['active', true]);
});

test('an expired subscription ends for both, is not restored, and can be bought again', async () => {
	const { billing, isPremium, owned } = await phoneWith();
	await billing.purchase();
	await server.advance(40 * DAY_MS);
	await server.runJobs();
	expect(await isPremium()).toBe(false);
	// The phone may still list it, until it next hears from its store.
	await expect(billing.restore()).rejects.toThrow();
	owned.length = 0;
	expect([await billing.restore(), await isPremium()]).toEqual(['nothing', false]);
	expect([await billing.purchase(), await isPremium()]).toEqual(['active', true]);
});

test.each(['restore', 'watch'])(
	'a purchase that the server missed stays unfinished until %s',
	async (next) => {
		const { billing, sales, isPremium } = await phoneWith({ fault: { status: 503 } });
		await expect(billing.purchase()).rejects.toThrow('unavailable');
		expect(iap.finishTransaction).not.toHaveBeenCalled();
		await server.endOutage(sales[0].receipt);
		await billing[next]();
		await waitFor(() => expect(iap.finishTransaction).toHaveBeenCalledTimes(1));
		expect(await isPremium()).toBe(true);
	},
);
