import type { Notice } from '@journal/core';

import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { isWithin, MINUTE_MS, theLast } from '../../time';

import { isWanted, noticeJob } from './delivery-service';
import { extendRun, findDevice, noticeSettingsOf } from './notice-queries';

/** A run has ended once nothing of it has arrived for this long. */
const RUN_GAP_MS = 10 * MINUTE_MS;

/** Tells a user of something, if the transaction commits. */
export async function notify(tx: Tx, userId: string, notice: Notice): Promise<void> {
	const { notifier } = tx.ctx;
	const settings = await noticeSettingsOf(tx.db, userId);
	if (!isWanted(settings, notice)) return;
	const isReachable = settings.devices.some(({ service }) => notifier.senders.has(service));
	if (isReachable) await noticeJob.enqueue(tx, { userId, notice });
	else tx.afterCommit(() => notifier.record(userId, notice));
}

/** For what arrives in a run, as an import or a queue does. Only the first is told. */
export async function notifyOfRun(tx: Tx, userId: string, notice: Notice): Promise<void> {
	const lastAt = await extendRun(tx, userId);
	if (!lastAt || !isWithin(lastAt, theLast(RUN_GAP_MS, tx.now))) await notify(tx, userId, notice);
}

/** The push token of the device that holds this session. */
export async function pushTokenOf(db: Db, tokenHash: string): Promise<string | null> {
	return (await findDevice(db, tokenHash))?.token ?? null;
}
