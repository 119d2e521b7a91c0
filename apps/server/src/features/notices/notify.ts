import type { Notice } from '@journal/core';

import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';

import { isWanted, noticeJob } from './delivery-service';
import { findDevice, noticeSettingsOf } from './notice-queries';

/** Tells a user of something, if the transaction commits. */
export async function notify(tx: Tx, userId: string, notice: Notice): Promise<void> {
	const { notifier } = tx.ctx;
	const settings = await noticeSettingsOf(tx.db, userId);
	if (!isWanted(settings, notice)) return;
	const isReachable = settings.devices.some(({ service }) => notifier.senders.has(service));
	if (isReachable) await noticeJob.enqueue(tx, { userId, notice });
	else tx.afterCommit(() => notifier.record(userId, notice));
}

/** The push token of the device that holds this session. */
export async function pushTokenOf(db: Db, tokenHash: string): Promise<string | null> {
	return (await findDevice(db, tokenHash))?.token ?? null;
}
