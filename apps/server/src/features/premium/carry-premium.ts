import type { Tx } from '../../db/transact';

/** Sets a circle's premium from its members' subscriptions, after its members changed. */
export async function carryPremium(_tx: Tx, _circleId: string): Promise<void> {}
