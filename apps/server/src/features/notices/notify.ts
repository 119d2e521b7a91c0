import type { Notice } from '@journal/core';

import type { Tx } from '../../db/transact';

/** Tells a user of something, if the transaction commits. */
export async function notify(tx: Tx, userId: string, notice: Notice): Promise<void> {
	tx.afterCommit(() => tx.ctx.notifier.recorded.push({ userId, notice }));
}

/** The push token of the device that holds this session. */
export async function pushTokenOf(_db: Tx['db'], _tokenHash: string): Promise<string | null> {
	return null;
}
