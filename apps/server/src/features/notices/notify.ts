import type { Notice } from '@journal/core';

import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';

import { isWanted, noticeJob } from './delivery-service';
import { findDevice } from './notice-queries';

/** Tells a user of something, if the transaction commits. It costs the write one statement. */
export async function notify(tx: Tx, userId: string, notice: Notice): Promise<void> {
	const { notifier } = tx.ctx;
	if (notifier.senders.size > 0) return noticeJob.enqueue(tx, { userId, notice });
	if (await isWanted(tx.db, userId, notice))
		tx.afterCommit(() => notifier.record(userId, notice));
}

/** The push token of the device that holds this session. */
export async function pushTokenOf(db: Db, tokenHash: string): Promise<string | null> {
	return (await findDevice(db, tokenHash))?.token ?? null;
}
