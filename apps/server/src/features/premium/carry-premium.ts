import type { Tx } from '../../db/transact';
import { isPremium, readersOf } from '../circles/access';
import { changeCircle, findCircle } from '../circles/circle-queries';
import { premiumStarted } from '../insights/premium-started';

import { subscriptionsOf } from './subscription-queries';

/** Sets a locked circle's premium from its members' subscriptions, after either changed. */
export async function carryPremium(tx: Tx, circleId: string): Promise<void> {
	const circle = await findCircle(tx.db, circleId);
	if (!circle) return;
	const members = readersOf(circle);
	const [longest] = circle.closed_at ? [] : await subscriptionsOf(tx.db, members);
	const until = longest?.counts_until ?? null;
	if (until === circle.premium_until) return;
	await changeCircle(tx.db, circleId, { premium_until: until });
	tx.signal(members, 'me');
	const hasStarted = !isPremium(circle, tx.now) && isPremium({ premium_until: until }, tx.now);
	if (hasStarted) await premiumStarted(tx, circleId);
}
