import type { Circle } from '@journal/core';

import type { Context } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../refusal';
import { lockViewer, readersOf } from '../circles/access';
import { findUsers, lockCircle } from '../circles/circle-queries';
import { currentCircle } from '../circles/present-circle';

import { carryPremium } from './carry-premium';

/** Changes subscriptions under the payer's lock, then brings their open circle in line. */
export function changeSubscriptions(
	ctx: Context,
	payerId: string,
	change: (tx: Tx, memberIds: readonly string[]) => Promise<void>,
): Promise<Circle | null> {
	return transact(ctx, async (tx) => {
		const [seen] = await findUsers(tx.db, [payerId]);
		const circle = seen?.circle_id ? await lockCircle(tx, seen.circle_id) : undefined;
		const payer = await lockViewer(tx, { id: payerId });
		if (payer.circle_id !== (circle?.id ?? null)) {
			throw new Refusal('unavailable', 'Your circle changed just now. Please try again.', 1);
		}
		const memberIds = circle ? readersOf(circle) : [payerId];
		await change(tx, memberIds);
		if (!circle) return null;
		await carryPremium(tx, circle.id);
		return currentCircle(tx, circle.id);
	});
}
