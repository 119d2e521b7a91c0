import { PREMIUM_PRODUCT_ID } from '@journal/core';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import { duringSystemDialog } from '@/services/app-presence';
import type { Billing, BillingOutcome, Payer } from '@/services/billing/billing';
import { offerOf, type StoreOffer } from '@/services/billing/store-offer';

type Library = typeof Iap;

const sku = PREMIUM_PRODUCT_ID;
const failureSchema = z.object({ code: z.string() });

/** While a purchase is under way, its own listener reports it. */
let isBuying = false;

function loadLibrary(): Library {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- on demand, also under jest
	return require('expo-iap');
}

/** Connecting again is harmless, and mends a connection that Play has dropped. */
async function connect(): Promise<Library> {
	const iap = loadLibrary();
	await iap.initConnection();
	return iap;
}

async function fetchOffer(iap: Library): Promise<StoreOffer> {
	const [product] = (await iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
	const offer = product?.type === 'subs' ? offerOf(product) : undefined;
	if (!offer) throw new Error('The store does not offer the subscription.');
	return offer;
}

async function findOwned(iap: Library): Promise<Iap.Purchase | undefined> {
	return (await iap.getAvailablePurchases()).find(({ productId }) => productId === sku);
}

/** The outcome comes as an event or from the call itself, depending on the store and the case. */
async function showPurchaseSheet(iap: Library, payerId: string): Promise<Iap.Purchase> {
	const { offerToken } = await fetchOffer(iap);
	// The payer's id goes into the purchase, which is how the server knows whose it is.
	const request = {
		apple: { sku, appAccountToken: payerId },
		google: {
			skus: [sku],
			obfuscatedAccountId: payerId,
			subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
		},
	};
	const listeners: { remove(): void }[] = [];
	return new Promise<Iap.Purchase>((resolve, reject) => {
		function take(purchase: Iap.Purchase | null | undefined): void {
			if (purchase?.productId === sku) resolve(purchase);
		}
		listeners.push(iap.purchaseUpdatedListener(take), iap.purchaseErrorListener(reject));
		iap.requestPurchase({ type: 'subs', request }).then(
			(result) => take([result].flat()[0]),
			reject,
		);
	}).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The App Store or Google Play. Null in Expo Go, which lacks the native module. */
export function createStoreBilling(payer: Payer): Billing | null {
	if (isRunningInExpoGo()) return null;
	const store = Platform.OS === 'ios' ? 'apple' : 'google';

	// Until it is finished, the store offers a purchase again, so none is lost with the connection.
	async function settle(iap: Library, purchase?: Iap.Purchase): Promise<BillingOutcome> {
		if (!purchase?.purchaseToken) return 'nothing';
		if (purchase.purchaseState === 'pending') return 'pending';
		await payer.report({ store, receipt: purchase.purchaseToken });
		// Premium is on by now. The server acknowledges to Play too, and StoreKit asks again.
		await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
		return 'active';
	}

	async function explain(iap: Library, error: unknown): Promise<BillingOutcome> {
		const { UserCancelled, DeferredPayment, Pending, AlreadyOwned } = iap.ErrorCode;
		const code = failureSchema.safeParse(error).data?.code;
		if (code === UserCancelled) return 'cancelled';
		if (code === DeferredPayment || code === Pending) return 'pending';
		if (code === AlreadyOwned) return settle(iap, await findOwned(iap));
		throw error;
	}

	return {
		store,
		async getStatus() {
			const iap = await connect();
			const [{ price }, owned] = await Promise.all([fetchOffer(iap), findOwned(iap)]);
			return { price, isActive: owned?.purchaseState === 'purchased' };
		},
		async purchase() {
			const iap = await connect();
			isBuying = true;
			return duringSystemDialog(() => showPurchaseSheet(iap, payer.id))
				.then(
					(purchase) => settle(iap, purchase),
					(error: unknown) => explain(iap, error),
				)
				.finally(() => (isBuying = false));
		},
		async restore() {
			const iap = await connect();
			return duringSystemDialog(iap.restorePurchases).then(
				async () => settle(iap, await findOwned(iap)),
				(error: unknown) => explain(iap, error),
			);
		},
		async manage() {
			const packageNameAndroid = Constants.expoConfig?.android?.package;
			await (
				await connect()
			).deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid });
		},
		async watch() {
			const iap = loadLibrary();
			// A failure here is quiet: the store keeps the purchase for the next try, or for "Restore".
			const listener = iap.purchaseUpdatedListener((purchase) => {
				if (!isBuying && purchase.productId === sku)
					settle(iap, purchase).catch(() => undefined);
			});
			async function catchUp(): Promise<void> {
				const owned = await findOwned(await connect());
				if (owned && (await payer.activeStore()) !== store) await settle(iap, owned);
			}
			catchUp().catch(() => undefined);
			return () => listener.remove();
		},
	};
}
