import type { PurchaseReport, StoreName } from '@journal/core';

export interface BillingStatus {
	/** This device's store account has a running subscription, whatever the server knows. */
	readonly isActive: boolean;
	/** In the store's own words and currency: "£3.99 a month". Null where nothing is charged. */
	readonly price: string | null;
}

/** `pending`: the store waits for a parent's approval or a slow payment. */
export type BillingOutcome = 'active' | 'cancelled' | 'pending' | 'nothing';

/** The signed-in account, as far as billing needs it. */
export interface Payer {
	readonly id: string;
	/** Rejects unless the server accepted it. */
	report(purchase: PurchaseReport): Promise<unknown>;
	/** The store behind the circle's running subscription, as the server has it. */
	activeStore(): Promise<StoreName | undefined>;
}

export interface Billing {
	readonly store: StoreName;
	getStatus(): Promise<BillingStatus>;
	purchase(): Promise<BillingOutcome>;
	restore(): Promise<BillingOutcome>;
	/** Opens the store's page for cancelling, or switches the local purchase off. */
	manage(): Promise<void>;
	/** Reports purchases that finish outside `purchase()`. Resolves to the function that stops it. */
	watch?(): Promise<() => void>;
}
