import type { StoreName } from '@journal/core';

export interface SubscriptionRow {
	/** The store and a hash of the reference, which can be too long for an index. */
	id: string;
	payer_id: string;
	store: StoreName;
	/** What the store knows it by: an original transaction id, or a purchase token. */
	reference: string;
	paid_until: string;
	/** When the store said so. An older word never replaces a newer one. */
	as_of: string;
}

export interface PremiumTables {
	subscriptions: SubscriptionRow;
}
