import { storeField, type RecordOf, type StoreName, type Subscription } from '@journal/core';

import { storesOf } from '../../adapters/stores';
import type { Context, Viewer } from '../../context';
import { readersOf } from '../circles/access';
import { findCircle } from '../circles/circle-queries';

import { subscriptionsOf } from './subscription-queries';

/** The viewer's own comes first, so that they can manage it even when both pay. */
async function readSubscription(
	{ db, clock }: Context,
	viewer: Viewer,
): Promise<Subscription | null> {
	const circle = viewer.circleId ? await findCircle(db, viewer.circleId) : undefined;
	const all = await subscriptionsOf(db, circle ? readersOf(circle) : [viewer.id]);
	const running = all.filter((row) => row.counts_until > clock().toISOString());
	const row = running.find((candidate) => candidate.payer_id === viewer.id) ?? running[0];
	if (!row) return null;
	return {
		store: row.store,
		payerId: row.payer_id,
		expiresAt: row.expires_at,
		renews: row.renews === 1,
	};
}

function acceptedStores({ env, config }: Context): StoreName[] {
	return storeField.options.filter((name) =>
		name === 'local' ? config.BILLING === 'local' : storesOf(env)[name],
	);
}

export async function readBilling(ctx: Context, viewer: Viewer): Promise<RecordOf<'billing'>> {
	return { subscription: await readSubscription(ctx, viewer), stores: acceptedStores(ctx) };
}
