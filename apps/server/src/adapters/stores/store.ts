import { z } from 'zod';

import { Refusal } from '../../refusal';
import { appIdSetting, timeoutSetting } from '../service-settings';

export const storeSettings = z.object({
	APP_ID: appIdSetting,
	TEST_PURCHASES: z.enum(['refuse', 'accept']).default('refuse'),
	VENDOR_TIMEOUT_MS: timeoutSetting,
});

/** What a store says of one subscription now. */
export interface Standing {
	/** The end of the period that is paid for, or of its grace. Null once it no longer counts. */
	readonly expiresAt: Date | null;
	readonly renews: boolean;
	/** The user id that the app attached to the purchase. */
	readonly accountId?: string;
	/** The reference of an earlier subscription that this one continues. */
	readonly continues?: string;
	/** Set while the store still waits to hear that the purchase was granted. */
	readonly acknowledge?: () => Promise<void>;
}

export const ENDED: Standing = { expiresAt: null, renews: false };

/** A `Refusal` is the store's "no". Any other error means that it gave no answer. */
export interface Store {
	/** The name by which the store knows a receipt's subscription through all its renewals. */
	referenceOf(receipt: string): Promise<string>;
	standingOf(reference: string, now: Date): Promise<Standing>;
}

export function badReceipt(): Refusal {
	return new Refusal('bad_receipt', 'The store doesn’t recognise that purchase.');
}

export function testPurchase(): Refusal {
	return new Refusal('bad_receipt', 'This server doesn’t take test purchases.');
}
