import { z } from 'zod';

import { circleSchema } from './circles';
import { bare, type RouteTable } from './route';
import { putBackFields } from './writes';

/** The one subscription, by the same id in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_ID = 'couples_journal_premium';

export const storeField = z.enum(['apple', 'google', 'local']);

const RECEIPT_MESSAGE = 'The receipt is missing or too long.';
const receiptField = z
	.string(RECEIPT_MESSAGE)
	.trim()
	.min(1, RECEIPT_MESSAGE)
	.max(16_000, RECEIPT_MESSAGE);

export const purchaseSchema = z.discriminatedUnion(
	'store',
	[
		z.object({
			store: storeField.exclude(['local']),
			/** A signed StoreKit 2 transaction, or a Play purchase token. */
			receipt: receiptField,
		}),
		z.object({
			store: z.literal('local'),
			active: z.boolean('active is true or false.'),
			...putBackFields,
		}),
	],
	'store is apple, google or local.',
);

const subscriptionSchema = z.object({
	store: storeField,
	payerId: z.string(),
	/** The end of the period that is paid for. */
	expiresAt: z.string(),
	renews: z.boolean(),
});

export const billingSchema = z.object({
	subscription: subscriptionSchema.nullable(),
	/** Where this server can verify a purchase. The app sells nowhere else. */
	stores: z.array(storeField),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type StoreName = z.infer<typeof storeField>;
export type PurchaseReport = z.infer<typeof purchaseSchema>;

export const premiumRoutes = {
	getSubscription: {
		...bare,
		method: 'GET',
		path: '/circles/premium',
		summary: 'The caller’s running subscription or, without one, their partner’s',
		result: billingSchema,
	},
	reportPurchase: {
		...bare,
		method: 'POST',
		path: '/circles/premium',
		summary: 'Report a purchase, which makes the circle premium for both',
		body: purchaseSchema,
		/** Null for a payer without a circle, whose next one will be premium. */
		result: z.object({ circle: circleSchema.nullable() }),
	},
} as const satisfies RouteTable;
