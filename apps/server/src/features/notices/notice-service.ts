import { noticeTogglesSchema, type NoticeToggles } from '@journal/core';

import { isBrowserKey } from '../../adapters/push/web-push';
import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { Refusal, signedOut } from '../../refusal';
import { lockViewer } from '../circles/access';
import { recordChoice } from '../restores/setting-queries';

import {
	lockSession,
	noticeSettingsOf,
	saveDevice,
	setToggle,
	type StoredDevice,
} from './notice-queries';
import { scheduleNextReminder } from './reminder-service';

function inSession(ctx: Context, viewer: Viewer, work: (tx: Tx) => Promise<void>): Promise<void> {
	return transact(ctx, async (tx) => {
		await lockViewer(tx, viewer);
		if (!(await lockSession(tx, viewer.tokenHash))) throw signedOut();
		await work(tx);
		tx.signal([viewer.id], 'me');
	});
}

export async function registerDevice(
	ctx: Context,
	viewer: Viewer,
	device: Omit<StoredDevice, 'session'>,
): Promise<void> {
	if (device.keys && !isBrowserKey(device.keys.p256dh)) {
		throw new Refusal('invalid', 'That is not the key of a push subscription.');
	}
	await inSession(ctx, viewer, async (tx) => {
		await saveDevice(tx.db, { session: viewer.tokenHash, ...device });
		if (device.reminders) await scheduleNextReminder(tx, { viewer, choices: device.reminders });
	});
}

export async function readToggles(ctx: Context, viewer: Viewer): Promise<NoticeToggles> {
	return (await noticeSettingsOf(ctx.db, viewer.id)).toggles;
}

export async function changeToggles(
	ctx: Context,
	viewer: Viewer,
	{ writtenAt, ...change }: Partial<NoticeToggles> & { readonly writtenAt?: string },
): Promise<NoticeToggles> {
	await inSession(ctx, viewer, async (tx) => {
		for (const toggle of noticeTogglesSchema.keyof().options) {
			const isOn = change[toggle];
			const choice = { kind: 'notices', setting: `notices.${toggle}`, writtenAt } as const;
			if (isOn !== undefined && (await recordChoice(tx, [viewer.id], choice)))
				await setToggle(tx.db, viewer.id, toggle, isOn);
		}
	});
	return readToggles(ctx, viewer);
}
