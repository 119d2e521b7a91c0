import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_ID } from '@journal/core';

import { googleError, mockGoogle, type Reply } from './mock-google';

interface PlayPurchase {
	accountId?: string;
	expiresAt: number;
	state?: string;
	renews?: boolean;
	productId?: string;
	linkedTo?: string;
	isTest?: boolean;
	isAcknowledged?: boolean;
	fault?: Reply;
	acknowledgeFault?: Reply;
}

const BASE = '/androidpublisher/v3/applications/app.couplesjournal/purchases';

function present(purchase: PlayPurchase): object {
	const { accountId, state = 'ACTIVE', renews = true, productId = PREMIUM_PRODUCT_ID } = purchase;
	return {
		kind: 'androidpublisher#subscriptionPurchaseV2',
		subscriptionState: `SUBSCRIPTION_STATE_${state}`,
		acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
		linkedPurchaseToken: purchase.linkedTo,
		testPurchase: purchase.isTest ? {} : undefined,
		externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
		lineItems: [
			{
				productId,
				expiryTime: new Date(purchase.expiresAt).toISOString(),
				// Google's JSON leaves out a flag that is false.
				autoRenewingPlan: renews ? { autoRenewEnabled: true } : {},
			},
		],
	};
}

/** The Play Developer API's `subscriptionsv2.get` and `subscriptions.acknowledge`. */
export async function mockPlay() {
	const purchases = new Map<string, PlayPurchase>();

	const { url, keyFile } = await mockGoogle('androidpublisher', (method, path) => {
		const token = /\/tokens\/([^:]+)/.exec(path)?.[1] ?? '';
		const purchase = purchases.get(token);
		if (!purchase) return googleError(400, 'INVALID_ARGUMENT');
		if (purchase.fault) return purchase.fault;
		switch (`${method} ${path}`) {
			case `GET ${BASE}/subscriptionsv2/tokens/${token}`:
				return { status: 200, body: present(purchase) };
			case `POST ${BASE}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${token}:acknowledge`:
				purchase.isAcknowledged = !purchase.acknowledgeFault;
				return purchase.acknowledgeFault ?? { status: 204 };
			default:
				return googleError(404, 'NOT_FOUND');
		}
	});

	/** Change the returned `purchase` to change what Play says from then on. */
	function sell(purchase: PlayPurchase) {
		const receipt = `sample.AO-J1O${randomUUID()}`;
		purchases.set(receipt, purchase);
		return { purchase, receipt };
	}
	return { env: { PLAY_URL: url, PLAY_KEY_FILE: keyFile }, sell };
}
