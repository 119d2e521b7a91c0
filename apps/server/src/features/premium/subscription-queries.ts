import { hash } from 'node:crypto';

import type { StoreName } from '@journal/core';

import type { Db } from '../../db/tables';

import type { SubscriptionRow } from './tables';

export function subscriptionId(store: StoreName, reference: string): string {
	return `${store}:${hash('sha256', reference, 'base64url')}`;
}

/** Longest-running first. */
export function subscriptionsOf(db: Db, payerIds: readonly string[]): Promise<SubscriptionRow[]> {
	return db
		.selectFrom('subscriptions')
		.selectAll()
		.where('payer_id', 'in', payerIds)
		.orderBy('paid_until', 'desc')
		.orderBy('id')
		.execute();
}

export async function saveSubscription(db: Db, row: SubscriptionRow): Promise<void> {
	await db
		.insertInto('subscriptions')
		.values(row)
		.onConflict((conflict) => conflict.column('id').doUpdateSet(row))
		.execute();
}

export async function removeLocalSubscriptions(db: Db, payerIds: readonly string[]): Promise<void> {
	await db
		.deleteFrom('subscriptions')
		.where('store', '=', 'local')
		.where('payer_id', 'in', payerIds)
		.execute();
}
