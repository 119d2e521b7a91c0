import { PREMIUM_PRODUCT_ID } from '@journal/core';
import { z } from 'zod';

import { googleApi, serviceAccountFile } from '../google-api';
import { ServiceError } from '../service-error';
import { urlSetting } from '../service-settings';

import { badReceipt, ENDED, storeSettings, testPurchase, type Store } from './store';

export const playSettings = storeSettings.extend({
	PLAY_KEY_FILE: serviceAccountFile,
	PLAY_URL: urlSetting('https://androidpublisher.googleapis.com'),
});

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A cancelled subscription runs to the end of its period. */
const PAID_STATES = [
	'SUBSCRIPTION_STATE_ACTIVE',
	'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
	'SUBSCRIPTION_STATE_CANCELED',
];

const purchaseSchema = z.object({
	subscriptionState: z.string(),
	acknowledgementState: z.string().optional(),
	linkedPurchaseToken: z.string().optional(),
	testPurchase: z.object({}).optional(),
	externalAccountIdentifiers: z
		.object({ obfuscatedExternalAccountId: z.string().optional() })
		.optional(),
	lineItems: z.array(
		z.object({
			productId: z.string(),
			expiryTime: z.coerce.date().optional(),
			autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
		}),
	),
});

export function playStore(settings: z.infer<typeof playSettings>): Store {
	const call = googleApi(settings.PLAY_KEY_FILE, SCOPE, settings.VENDOR_TIMEOUT_MS);
	const purchases = `${settings.PLAY_URL}/androidpublisher/v3/applications/${settings.APP_ID}/purchases`;

	async function acknowledge(token: string): Promise<void> {
		const url = `${purchases}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${token}:acknowledge`;
		const response = await call(url, {});
		await response.text();
		if (!response.ok) throw new ServiceError(`Play acknowledgement ${response.status}`);
	}

	return {
		async referenceOf(receipt) {
			// The token becomes part of a path, so it may not be "..", or hold a slash or a query.
			if (!/^[\w-][\w.-]{1,2000}$/.test(receipt)) throw badReceipt();
			return receipt;
		},
		async standingOf(token) {
			const response = await call(`${purchases}/subscriptionsv2/tokens/${token}`);
			const body = await response.text();
			// Play forgets a subscription 60 days after it has expired.
			if (response.status === 410) return ENDED;
			if (response.status === 400 || response.status === 404) throw badReceipt();
			if (!response.ok) throw new ServiceError(`Play ${response.status}`);

			const purchase = purchaseSchema.parse(JSON.parse(body));
			const item = purchase.lineItems.find((line) => line.productId === PREMIUM_PRODUCT_ID);
			if (!item) throw badReceipt();
			if (purchase.testPurchase && settings.TEST_PURCHASES === 'refuse') throw testPurchase();
			const isPaid = PAID_STATES.includes(purchase.subscriptionState);
			const isNew = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
			return {
				expiresAt: (isPaid && item.expiryTime) || null,
				renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
				accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
				continues: purchase.linkedPurchaseToken,
				acknowledge: isPaid && isNew ? () => acknowledge(token) : undefined,
			};
		},
	};
}
