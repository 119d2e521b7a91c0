import type { StoreName } from '@journal/core';

export interface SubscriptionRow {
	/** The store and a hash of the reference, which can be too long for an index. */
	id: string;
	payer_id: string;
	store: StoreName;
	/** What the store knows it by: an original transaction id, or a purchase token. */
	reference: string;
	expires_at: string;
	renews: number;
	/** When it stops giving premium unless the store says more. */
	counts_until: string;
	/** When the store said so. An older word never replaces a newer one. */
	as_of: string;
}

export interface PremiumTables {
	subscriptions: SubscriptionRow;
}
