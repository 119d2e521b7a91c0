import type { Circle } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { Refusal } from '../../refusal';
import { recordChoice } from '../restores/setting-queries';

import { changeSubscriptions } from './payer';
import {
	localPayers,
	removeLocalSubscriptions,
	saveSubscription,
	subscriptionId,
} from './subscription-queries';

const UNTIL_SWITCHED_OFF = '9999-12-31T00:00:00.000Z';

/** The switch is the circle's: either partner may turn it off. */
export function switchLocalPremium(
	ctx: Context,
	viewer: Viewer,
	{ active, writtenAt }: { active: boolean; writtenAt?: string },
): Promise<Circle | null> {
	if (ctx.config.BILLING !== 'local') {
		throw new Refusal('forbidden', 'This server takes purchases from the app stores only.');
	}
	return changeSubscriptions(ctx, viewer.id, async (tx, memberIds) => {
		const choice = { kind: 'billing', setting: 'premium', writtenAt } as const;
		if (!(await recordChoice(tx, memberIds, choice))) return;
		await (active
			? saveSubscription(tx.db, {
					id: subscriptionId('local', viewer.id),
					payer_id: viewer.id,
					store: 'local',
					reference: viewer.id,
					expires_at: UNTIL_SWITCHED_OFF,
					renews: 0,
					counts_until: UNTIL_SWITCHED_OFF,
					as_of: tx.now.toISOString(),
				})
			: removeLocalSubscriptions(tx.db, memberIds));
	});
}

/** Local purchases stop counting when the operator goes back to the stores. */
export async function dropLocalPurchases(ctx: Context): Promise<void> {
	if (ctx.config.BILLING === 'local') return;
	for (const payerId of await localPayers(ctx.db)) {
		await changeSubscriptions(ctx, payerId, (tx) => removeLocalSubscriptions(tx.db, [payerId]));
	}
}
