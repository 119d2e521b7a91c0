import { hash } from 'node:crypto';

import type { StoreName } from '@journal/core';

import type { Db } from '../../db/tables';
import { HOUR_MS, isoAfter } from '../../time';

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
		.orderBy('counts_until', 'desc')
		.orderBy('id')
		.execute();
}

export function findSubscription(db: Db, id: string): Promise<SubscriptionRow | undefined> {
	return db.selectFrom('subscriptions').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Leaves alone a row of another payer, and one that holds a newer word from the store. */
export async function saveSubscription(db: Db, row: SubscriptionRow): Promise<void> {
	await db
		.insertInto('subscriptions')
		.values(row)
		.onConflict((conflict) =>
			conflict
				.column('id')
				.doUpdateSet(row)
				.where('subscriptions.payer_id', '=', row.payer_id)
				.where((where) =>
					where.or([
						where('subscriptions.as_of', '<=', row.as_of),
						// No answer is that much newer, unless the clock has been set back.
						where('subscriptions.as_of', '>', isoAfter(new Date(row.as_of), HOUR_MS)),
					]),
				),
		)
		.execute();
}

export async function removeSubscription(db: Db, id: string): Promise<void> {
	await db.deleteFrom('subscriptions').where('id', '=', id).execute();
}

export async function localPayers(db: Db): Promise<string[]> {
	const rows = await db
		.selectFrom('subscriptions')
		.select('payer_id')
		.where('store', '=', 'local')
		.execute();
	return rows.map((row) => row.payer_id);
}

export async function removeLocalSubscriptions(db: Db, payerIds: readonly string[]): Promise<void> {
	await db
		.deleteFrom('subscriptions')
		.where('store', '=', 'local')
		.where('payer_id', 'in', payerIds)
		.execute();
}
